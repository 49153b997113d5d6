import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useSeparator } from '@/components/display';
import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { nextRing } from '@/domain/alarms/upcoming';
import { describeMission } from '@/domain/missions/missions';
import type { Attempt } from '@/hooks/useAttempt';
import { useSituation } from '@/hooks/useSituation';

import { describeRing, describeWait } from '../wording';
import { ReadyLine } from './ReadyLine';
import { StreakChip } from './StreakChip';

interface HeroProps {
  attempt: Attempt;
}

export function Hero({ attempt }: HeroProps) {
  return (
    <View style={styles.hero}>
      <View style={styles.sky}>
        <Sunrise low sun={50} sunAt={0.84} hills={16} />
        <View style={styles.top}>
          <Text preset="section" color={colors.softText}>
            Next alarm
          </Text>
          <StreakChip />
        </View>
        <Countdown />
      </View>
      <ReadyLine attempt={attempt} />
    </View>
  );
}

function Countdown() {
  const situation = useSituation();
  const { width } = useSafeAreaFrame();
  const separator = useSeparator();
  const next = nextRing(situation);
  const wait = next ? describeWait(next.at, situation.now) : 'None set';
  return (
    <View accessible role="timer" style={styles.countdown}>
      <Text preset="hero" size={Math.min(35, width / 10.8)}>
        {wait}
      </Text>
      <Text size={15}>
        {next
          ? `${describeRing(next, situation)}${separator}${describeMission(next.alarm)}`
          : 'All your alarms are off'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero, backgroundColor: colors.nearHill, overflow: 'hidden' },
  sky: { paddingHorizontal: space.margin, paddingTop: space.gap, paddingBottom: 42 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.hair,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  countdown: { gap: 2 },
});
