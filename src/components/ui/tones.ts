import type { ColorName } from '@/lib/theme/colors';

/** Pairs of a tinted background and the text or icon color that is readable on it. */
export const TONES = {
  primary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
  success: { fill: 'successContainer', content: 'success' },
  warning: { fill: 'warningContainer', content: 'warning' },
  danger: { fill: 'dangerContainer', content: 'danger' },
  header: { fill: 'headerControl', content: 'onFill' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  link: { fill: 'transparent', content: 'primary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
