import { StyleSheet, View } from 'react-native';

import { ICONS } from '@/domain/widgets/format';

import { Glyph } from './Glyph';
import { Line } from './Line';

interface StreakProps {
  streak: number;
  color: string;
}

export function Streak({ streak, color }: StreakProps) {
  if (streak === 0) return null;
  return (
    <View style={styles.streak}>
      <Glyph icon={ICONS.streak} size={15} color={color} />
      <Line weight="bold" color={color}>
        {streak}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({ streak: { flexDirection: 'row', alignItems: 'center', gap: 1 } });
