import { widgetColors } from '@/constants/widgetArt';
import type { Card, WidgetState } from '@/domain/widgets/format';

const { text, softText, faint, gold, morning, morningWash, onMorning, warning } = widgetColors;

/** The same choices as targets/widgets/Ink.swift. */
export function inkOf({ state }: Card, onBackdrop: boolean) {
  const onSunrise = state === 'ringing' && onBackdrop;
  const tints: Partial<Record<WidgetState, string>> = {
    ringing: onBackdrop ? onMorning : morning,
    won: gold,
    silent: onBackdrop ? warning : text,
  };
  return {
    text: onSunrise ? onMorning : text,
    tint: tints[state] ?? softText,
    streak: onSunrise ? onMorning : gold,
    button: onBackdrop ? onMorning : faint,
    wonDay: onBackdrop ? morning : morningWash,
    wonTick: onBackdrop ? onMorning : morning,
  };
}

export interface InkProps {
  ink: ReturnType<typeof inkOf>;
}
