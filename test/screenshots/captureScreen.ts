import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE_SIZES, type Phone } from '@/test/e2e/support/phone';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 500;
export const SHEET_SPRING_DURATION_MS = 1500;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A resize or a new colour scheme reaches React with the next frame, and may start an animation. */
async function waitForRender(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** A sheet that is resized while it moves stops at the wrong position. */
async function waitForSheet(page: Page) {
  if ((await page.getByRole('dialog').count()) > 0)
    await page.waitForTimeout(SHEET_SPRING_DURATION_MS);
}

/** Sets the insets first: a sheet reads them only when the height of its container changes. */
export async function resizePhone(phone: Phone, size: typeof PHONE_SIZES.regular) {
  const { page } = phone;
  await phone.resize({ insets: size.insets, viewport: page.viewportSize() ?? size.viewport });
  await waitForRender(page);
  await phone.resize(size);
  if (await page.getByRole('button', { name: 'Expand or shrink the member list' }).isVisible())
    await page.waitForTimeout(SHEET_SPRING_DURATION_MS);
}

async function setFontScale(phone: Phone, fontScale: number) {
  await phone.setState({ fontScale });
  await waitForRender(phone.page);
  await phone.page.evaluate(scaleText, fontScale);
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForRender(page);
  await expect(page.locator('[data-map-state]:not([data-map-state="idle"]):visible')).toHaveCount(
    0,
  );
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

export async function expectNoAccessibilityViolation(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/**
 * Saves the current screen in light and dark at each phone size, and once with text at 200%.
 * Fails the test if axe finds a violation in either colour scheme.
 */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  await waitForSheet(page);
  for (const size of [PHONE_SIZES.small, PHONE_SIZES.large, PHONE_SIZES.regular]) {
    await resizePhone(phone, size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${size.viewport.width}.${colorScheme}`);
      if (size === PHONE_SIZES.regular)
        await expectNoAccessibilityViolation(page, `${name} (${colorScheme})`);
    }
  }
  await setFontScale(phone, 2);
  await saveScreenshot(page, `${name}.390.large-text`);
  await setFontScale(phone, 1);
  await waitForSheet(page);
}
