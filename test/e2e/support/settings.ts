import type { Page } from '@playwright/test';

/** Opens the Settings tab and presses the row whose name matches `rowName`. */
export async function openSetting(page: Page, rowName: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
}

export async function choosePhoto(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'image/png', buffer });
}
