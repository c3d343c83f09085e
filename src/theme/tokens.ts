export const colors = {
  background: '#0F0E0D',
  surface: '#1B1917',
  surfaceRaised: '#272421',
  divider: '#2B2825',
  border: '#3A3632',
  backdrop: '#000000A6',
  textPrimary: '#F7F4F0',
  textSecondary: '#B5AEA4',
  textMuted: '#968F85',
  accent: '#FF8A2B',
  onAccent: '#1C0F03',
  success: '#55D69B',
  warning: '#F7C64F',
  danger: '#FF7D73',
} as const;

export type ColorName = keyof typeof colors;

/** Session type and avatar colours. Each has a contrast of at least 4.5:1 on its own tint. */
export const palette = [
  { name: 'Rose', colorHex: '#FF82B2' },
  { name: 'Sky', colorHex: '#52C7F2' },
  { name: 'Lavender', colorHex: '#B39BFF' },
  { name: 'Lime', colorHex: '#C6D663' },
  { name: 'Teal', colorHex: '#4FD8CB' },
  { name: 'Peach', colorHex: '#FFB899' },
  { name: 'Cornflower', colorHex: '#86A8FF' },
  { name: 'Orchid', colorHex: '#E891F2' },
  { name: 'Sand', colorHex: '#E3CF9E' },
  { name: 'Silver', colorHex: '#C3CBD4' },
] as const;

/** On a device each weight is a separate font family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export const radii = { control: 12, card: 16, sheet: 20 } as const;

export const layout = {
  gutter: 20,
  minTouchTarget: 44,
  twoPaneMinWidth: 700,
  twoPaneMinHeight: 480,
  contentMaxWidth: 680,
  dialogMaxWidth: 560,
} as const;

export const ANIMATION_DURATION_MS = 200;

/** Returns `colorHex` (`#RRGGBB`) with an alpha channel. The default is the theme's tint. */
export function applyOpacity(colorHex: string, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255);
  return `${colorHex}${alpha.toString(16).padStart(2, '0')}`;
}
