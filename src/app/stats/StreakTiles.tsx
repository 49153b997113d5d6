import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { shownStreak } from '@/domain/Situation';
import { useFact } from '@/hooks/useSituation';

import { countDays } from '../wording';

export function StreakTiles() {
  const current = useFact((situation) => shownStreak(situation).current);
  const best = useFact((situation) => shownStreak(situation).best);
  const stacked = useLargeText();
  const tiles = [
    { title: 'Current streak', days: current, icon: 'flame', color: colors.morning },
    { title: 'Best streak', days: best, icon: 'trophy', color: colors.gold },
  ] as const;
  return (
    <View style={[styles.tiles, !stacked && styles.inLine]}>
      {tiles.map(({ title, days, icon, color }) => (
        <Card
          key={title}
          accessible
          role="img"
          aria-label={`${title}: ${countDays(days)}`}
          style={[styles.tile, !stacked && styles.half]}
        >
          <View style={styles.count}>
            <Icon name={icon} size={26} color={color} />
            <Text preset="time" size={best < 1000 ? 36 : 28}>
              {days}
            </Text>
          </View>
          <Text preset="secondary">{title}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.gap },
  inLine: { flexDirection: 'row' },
  half: { flex: 1 },
  tile: { gap: 0, paddingVertical: 14 },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
