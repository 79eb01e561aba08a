import type { ColorRole } from '@/theme';

/** Background and foreground pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { className: 'bg-inset', color: 'secondary' },
  accent: { className: 'bg-accent-tint', color: 'accent' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  photo: { className: 'bg-photo-pill', color: 'on-photo' },
} as const satisfies Record<string, { className: string; color: ColorRole }>;

export type Tone = keyof typeof TONES;
