import { avatarColors, colorsByScheme, tones, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Implements WCAG 2's relative luminance for a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS = ['foreground', 'muted', 'accent', 'success', 'pending', 'danger'] as const;
const PAGE_FILLS = ['background', 'surface', 'field'] as const;
const TEXT_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...PAGE_TEXT_COLORS.flatMap((text) => PAGE_FILLS.map((fill) => [text, fill] as const)),
  ...Object.values(tones).map(({ content, fill }) => [content, fill] as const),
  ['onPrimaryMuted', 'primary'],
  ['onPrimaryMuted', 'dusk'],
  ['primary', 'white'],
];

test('the contrast formula gives 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(colorsByScheme))('in the %s scheme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text is legible on %s', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('a switch that is off stands out from its card', () => {
    expect(computeContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(avatarColors)('a white initial is legible on the avatar colour %s', (color) => {
  expect(computeContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
