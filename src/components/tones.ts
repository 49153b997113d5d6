import { colors } from '@/constants/theme';

/** Each has its own icon, so that colour never carries the meaning alone. */
export const TONES = {
  info: { color: colors.link, icon: 'information-circle' },
  good: { color: colors.good, icon: 'checkmark-circle' },
  warning: { color: colors.morning, icon: 'warning' },
  error: { color: colors.destructiveText, icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof TONES;
