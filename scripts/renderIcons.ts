// Draws the app's icons into assets/images. Run `npx tsx scripts/renderIcons.ts` after a change.
import { chromium } from '@playwright/test';
import playwrightConfig from '@/playwright.config';
import { colorsByScheme } from '@/styles/theme';

const { night, primaryDeep, sharing } = colorsByScheme.light;

// All shapes use a 100 × 100 view box.
const DOOR_PATH = 'M38 84V54a3 3 0 0 1 3-3h18a3 3 0 0 1 3 3v30z';
const ROOF_PATH = 'M17 42 50 15l33 27';
const SHADE_PATH = 'M49 18h2v7.1a9.5 8.5 0 0 1 8.5 8.4h-19a9.5 8.5 0 0 1 8.5-8.4z';

const SKY = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${night}"/><stop offset="1" stop-color="${primaryDeep}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <path d="M0 84h100v16H0z" fill="${night}"/>`;

const PORCH = `
  <linearGradient id="beam" x2="0" y2="1">
    <stop stop-color="#FDE68A"/>
    <stop offset=".45" stop-color="${sharing}"/>
    <stop offset="1" stop-color="#F59E0B"/>
  </linearGradient>
  <path d="M42 33h16l22 51H20z" fill="url(#beam)"/>
  <path d="${DOOR_PATH}" fill="${primaryDeep}"/>
  <circle cx="57.5" cy="69" r="1.7" fill="#FDE68A"/>
  <circle cx="50" cy="34" r="4.6" fill="#fff"/>
  <path d="${SHADE_PATH}" fill="#93C5FD"/>
  <path d="${ROOF_PATH}" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;

// Android draws a notification icon from its alpha channel alone.
const SILHOUETTE = `
  <path d="M10 46 50 12l40 34" fill="none" stroke="#fff" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M37 48a13 13 0 0 1 26 0z" fill="#fff"/>
  <path d="M41 54h18l18 38H23z" fill="#fff"/>`;

// Android masks the adaptive icon and the splash icon to a circle about 60% as wide as the image.
const MASKED_PORCH = `<g transform="translate(22 21) scale(.56)">${PORCH}</g>`;

const ICONS = [
  { name: 'icon', size: 1024, content: SKY + PORCH, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, content: MASKED_PORCH, isOpaque: false },
  { name: 'splash-icon', size: 1024, content: MASKED_PORCH, isOpaque: false },
  { name: 'notification-icon', size: 96, content: SILHOUETTE, isOpaque: false },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, content, isOpaque } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();
