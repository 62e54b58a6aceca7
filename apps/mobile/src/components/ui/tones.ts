import type { TextColor } from './AppText';

export type Tone = 'plain' | 'info' | 'success' | 'warning' | 'danger';

/** A tint with the border and the text colour that keep their contrast on it. */
export const TONES: Record<Tone, { fill: string; border: string; color: TextColor }> = {
  plain: { fill: 'bg-white', border: 'border-line', color: 'navy' },
  info: { fill: 'bg-sky', border: 'border-teal/20', color: 'navy' },
  success: { fill: 'bg-mint', border: 'border-green/25', color: 'green' },
  warning: { fill: 'bg-cream', border: 'border-amber/30', color: 'amber' },
  danger: { fill: 'bg-blush', border: 'border-red/30', color: 'red' },
};
