import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

/** Opens the group from its card on the home screen. */
export async function openGroup({ page }: Phone, groupName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${groupName}`) }).click();
  await page.getByRole('button', { name: `${groupName}, group menu` }).waitFor();
}

/** A pin's accessible name is "Leo, just now". */
export function getPin({ page }: Phone, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

/** A row's accessible name is "Leo. OK. Home · just now". */
export function getMemberRow({ page }: Phone, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}\\. `) });
}

/** Opens a member's details from the Group screen. The first tap on a row with a pin selects it. */
export async function openMember(phone: Phone, name: string): Promise<void> {
  const row = getMemberRow(phone, name);
  const detailsButton = phone.page.getByRole('button', { name: `Details for ${name}` });
  await row.click();
  await phone.page.waitForFunction(() => new Promise(requestAnimationFrame));
  if (await detailsButton.isVisible()) await detailsButton.click();
}

export async function checkInFromSheet(
  { page }: Phone,
  choice: 'With location' | 'Without location',
): Promise<void> {
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('button', { name: choice, exact: true }).click();
}
