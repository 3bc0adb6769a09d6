import { randomUUID } from 'node:crypto';
import { startSos } from '@/api/generated';
import { createAccount, createGroup } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a sheet reopens after closing, and gives way to an incoming SOS', async ({ openPhone }) => {
  const [ana, leo] = await Promise.all([createAccount('Ana'), createAccount('Leo')]);
  await createGroup('Flat 4', [ana, leo]);
  const { page } = await openPhone(leo);
  const checkInButton = page.getByRole('button', { name: 'Check in', exact: true });
  const sheetButton = page.getByRole('button', { name: 'Without location' });

  await checkInButton.click();
  await sheetButton.hover();
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 80 } });
  await expect(sheetButton).toBeHidden();
  await checkInButton.click();
  await sheetButton.hover();
  const now = new Date().toISOString();
  await startSos({ client: ana.client, body: { id: randomUUID(), capturedAt: now, sentAt: now } });

  await expect(page.getByRole('heading', { name: 'Ana needs help' })).toBeVisible();
  await expect(sheetButton).toBeHidden();
});
