import { StyleSheet, View } from 'react-native';

import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { SKIP_LIMIT } from '@/domain/pro/skips';
import { useServices } from '@/hooks/useServices';

import { type Benefit, Benefits } from './Benefits';

const BEDTIME_LOCK: Benefit = { icon: 'moon', title: 'Bedtime lock on distracting apps' };

const BENEFITS: Benefit[] = [
  { icon: 'partly-sunny', title: 'Sky, math and meditation missions' },
  { icon: 'play-skip-forward', title: `${SKIP_LIMIT} emergency skips a month` },
  { icon: 'stats-chart', title: 'Full history and achievements' },
  BEDTIME_LOCK,
];

const SMART_WAKE_CAVEATS = {
  ios: 'Phones often can’t supply sleep data in time, and an iPhone must be unlocked with Daywon open. Otherwise your alarm rings at its set time.',
  android: 'Phones often can’t supply sleep data in time. Then your alarm rings at its set time.',
};

export function Pitch() {
  const { appLock, device } = useServices();
  const benefits: Benefit[] = [
    ...BENEFITS.filter((benefit) => appLock.available || benefit !== BEDTIME_LOCK),
    {
      icon: 'pulse',
      title: 'Smart Wake, when sleep data allows',
      caveat: SMART_WAKE_CAVEATS[device.platform],
    },
  ];
  return (
    <View style={styles.pitch}>
      <Sunrise low rising sun={42} sunAt={0.84} hills={18} />
      <Text role="heading" preset="hero">
        Daywon{' '}
        <Text preset="hero" color={colors.gold}>
          Pro
        </Text>
      </Text>
      <Benefits benefits={benefits} />
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    gap: space.gap,
    marginHorizontal: -space.margin,
    marginBottom: -space.hair,
    paddingHorizontal: space.margin,
    paddingTop: space.hair,
    paddingBottom: 50,
  },
});
