import { expect, test } from './support/fixtures';
import { createFlatmatePair } from './support/flatmates';
import { raiseSos } from './support/sos';

test('a sheet reopens after closing, and gives way to an incoming SOS', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const { page } = await openPhone(leo);
  const checkInButton = page.getByRole('button', { name: 'Check in', exact: true });
  const sheetButton = page.getByRole('button', { name: 'Without location' });

  await checkInButton.click();
  await sheetButton.hover();
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 80 } });
  await expect(sheetButton).toBeHidden();
  await checkInButton.click();
  await sheetButton.hover();
  await raiseSos(ana, { pointCount: 0 });

  await expect(page.getByRole('heading', { name: 'Ana needs help' })).toBeVisible();
  await expect(sheetButton).toBeHidden();
});
