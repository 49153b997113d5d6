import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { DayMark } from '@/domain/streaks/week';

import { Icon, type IconName } from './Icon';

export const DAY_MARKS: Record<DayMark, { words: string; icon: IconName | null; ink: string; fill: string }> =
  {
    won: { words: 'won', icon: 'mdi:check-bold', ink: colors.onMorning, fill: colors.morning },
    lost: { words: 'lost', icon: 'close', ink: colors.destructiveText, fill: colors.selected },
    skipped: { words: 'skipped', icon: 'mdi:skip-next', ink: colors.text, fill: colors.selected },
    pending: { words: 'ringing', icon: 'alarm', ink: colors.morning, fill: colors.selected },
    rest: { words: 'rest day', icon: 'moon', ink: colors.link, fill: colors.selected },
    none: { words: 'no morning', icon: null, ink: colors.text, fill: colors.raised },
  };

interface MarkDotProps {
  mark: DayMark;
  size: number;
}

export function MarkDot({ mark, size }: MarkDotProps) {
  const { icon, ink, fill } = DAY_MARKS[mark];
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
