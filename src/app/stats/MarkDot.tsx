import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { DAY_MARKS } from '@/components/WeekStrip';
import { radius } from '@/constants/theme';
import type { DayMark } from '@/domain/streaks/week';

interface MarkDotProps {
  mark: DayMark;
  size: number;
}

export function MarkDot({ mark, size }: MarkDotProps) {
  const { icon, ink, fill } = DAY_MARKS[mark];
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={Math.round(size * 0.54)} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
