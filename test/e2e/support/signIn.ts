import type { Page } from '@playwright/test';
import { createEmail, readCodeFromMail } from './accounts';

/** Submits `email` on the sign-in screen, and resolves to the code that arrives over SMTP. */
export async function requestCodeOnScreen(page: Page, email: string): Promise<string> {
  await page.getByLabel('Email address').fill(email);
  return readCodeFromMail(email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
}

/** Creates an account through the app's screens, and grants its permission requests. */
export async function signUpOnScreen(page: Page, displayName: string): Promise<void> {
  const code = await requestCodeOnScreen(page, createEmail());
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('only three cases').waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}
