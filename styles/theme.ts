// The design tokens. tailwind.config.js turns each colour into a class: `dangerTint` is `bg-danger-tint`.

/** Colours that are the same in both schemes. */
const fixedColors = {
  white: '#FFFFFF',
  primary: '#2563EB',
  primaryDeep: '#1E40AF',
  onPrimaryMuted: '#EFF6FF',
  sos: '#DC2626',
  sosDeep: '#991B1B',
  sharing: '#FBBF24',
  onSharing: '#422006',
  slate: '#334155',
  night: '#0C1740',
  dusk: '#2450C8',
};

const lightColors = {
  ...fixedColors,
  background: '#F0F5FF',
  surface: '#FFFFFF',
  field: '#F8FAFF',
  raised: '#FFFFFF',
  border: 'rgba(37, 99, 235, 0.12)',
  outline: '#8291A8',
  handle: '#CBD5E1',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  foreground: '#0F172A',
  muted: '#56657C',
  accent: '#1D4ED8',
  accentTint: '#DBEAFE',
  success: '#15803D',
  successTint: '#DCFCE7',
  pending: '#6D28D9',
  pendingTint: '#EDE9FE',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutralTint: '#E8EEF8',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#151F33',
  field: '#0F1829',
  raised: '#3A4A66',
  border: 'rgba(148, 163, 184, 0.18)',
  outline: '#64748B',
  handle: '#475569',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  foreground: '#F1F5F9',
  muted: '#9FB0C8',
  accent: '#93C5FD',
  accentTint: '#1B2F5C',
  success: '#4ADE80',
  successTint: '#12321F',
  pending: '#C4B5FD',
  pendingTint: '#2C2255',
  danger: '#FCA5A5',
  dangerTint: '#45181C',
  neutralTint: '#202C44',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

/** Each tone has one meaning; LOOK.md lists them. `content` is legible on `fill`. */
export const tones = {
  accent: { fill: 'accentTint', content: 'accent' },
  success: { fill: 'successTint', content: 'success' },
  pending: { fill: 'pendingTint', content: 'pending' },
  danger: { fill: 'dangerTint', content: 'danger' },
  neutral: { fill: 'neutralTint', content: 'muted' },
  primary: { fill: 'primary', content: 'white' },
  sos: { fill: 'sos', content: 'white' },
  sharing: { fill: 'sharing', content: 'onSharing' },
  offline: { fill: 'slate', content: 'white' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  '#2563EB',
  '#0F766E',
  '#BE185D',
  '#C2410C',
  '#7C3AED',
  '#0369A1',
  '#4D7C0F',
] as const;

/** Android selects the weight of a bundled font by family name, not by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const radii = { tile: 12, field: 14, card: 16, hero: 20, bar: 22, sheet: 24 };

export const sizes = { gutter: 20, touch: 44, control: 52, bar: 64 };

/** Styles for elements that float above content. Nothing else has a shadow. */
export const shadows = {
  floating: { boxShadow: '0px 6px 18px rgba(15, 23, 42, 0.14)' },
  sos: { boxShadow: '0px 6px 18px rgba(220, 38, 38, 0.38)' },
};

/** Text in a box of fixed size, such as a tab label, scales up to this multiple. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** Text that must stay in view, such as a banner, scales up to this multiple. */
export const PINNED_FONT_SCALE_LIMIT = 1.5;
