import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { shownStreak } from '@/domain/Situation';
import { useFact } from '@/hooks/useSituation';

import { StreakChip } from './StreakChip';

export function NoAlarms() {
  const size = Math.round(useSafeAreaFrame().height * 0.22);
  const hasStreak = useFact((situation) => shownStreak(situation).current > 0);
  return (
    <View style={styles.empty}>
      <View style={[styles.window, { width: size, height: size }]}>
        <Sunrise rising sun={size * 0.36} hills={Math.round(size * 0.14)} ground={Math.round(size * 0.2)} />
      </View>
      <Text role="heading" preset="title" centered>
        No alarms yet
      </Text>
      <Text color={colors.secondaryText} centered style={styles.pitch}>
        Pick a time and a mission.{'\n'}Only the mission stops the ring.
      </Text>
      {hasStreak && <StreakChip />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingBottom: space.section,
  },
  window: { borderRadius: radius.pill, marginBottom: space.margin, overflow: 'hidden' },
  pitch: { maxWidth: 288 },
});
