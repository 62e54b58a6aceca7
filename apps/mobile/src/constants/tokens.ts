/** The look, written once. Tailwind reads it, so `PALETTE.navy` is also `bg-navy` and `text-navy`. */
export const PALETTE = {
  page: '#e9f6fe',
  white: '#ffffff',
  line: '#cfd9df',
  outline: '#7d8b96',
  ink: '#021526',
  muted: '#5b6873',
  navy: '#004060',
  green: '#1c753b',
  amber: '#825f0b',
  red: '#b43931',
  teal: '#006e8a',
  leaf: '#1f8140',
  spring: '#62d98b',
  sky: '#d7f2ff',
  mint: '#e0fbef',
  cream: '#fdf3d8',
  blush: '#fdecea',
} as const;
export type ColorName = keyof typeof PALETTE;

export const GRADIENT_STOPS = {
  button: ['#004e71', '#003d5e'],
  header: ['#003554', '#006071'],
} as const;

export const CORNERS = { none: 0, sm: 8, md: 12, button: 13, lg: 18, xl: 20, full: 9999 } as const;

export const SIZES = { gutter: 14, target: 44, tabs: 76, column: 480 } as const;

export const SHADOWS = {
  card: '0px 2px 8px rgba(0, 53, 84, 0.07)',
  raised: '0px 4px 14px rgba(0, 53, 84, 0.2)',
} as const;
