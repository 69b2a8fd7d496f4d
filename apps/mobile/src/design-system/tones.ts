import type { Ink, Palette } from './palette';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

/** What a status means, as an ink and the fill that it stays readable on. */
export const tones: Record<Tone, { ink: Ink; fill: keyof Palette }> = {
  neutral: { ink: 'secondary', fill: 'muted' },
  brand: { ink: 'brand', fill: 'brandTint' },
  success: { ink: 'success', fill: 'successTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
};
