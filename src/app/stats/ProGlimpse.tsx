import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import type { MonthKey } from '@/domain/time/calendar';
import { formatDate } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';

import { type Benefit, Benefits } from '../paywall/Benefits';

const PRO_STATS: Benefit[] = [
  { icon: 'calendar', title: 'A calendar of your wake-up times' },
  { icon: 'trending-down', title: 'Your trend from ring to finish' },
  { icon: 'stats-chart', title: 'Every week, filtered by mission' },
];

interface ProGlimpseProps {
  since: MonthKey;
  onUpgrade: () => void;
}

export function ProGlimpse({ since, onUpgrade }: ProGlimpseProps) {
  const locale = useLocale();
  return (
    <LinearGradient colors={[colors.dusk, colors.card]} style={styles.card}>
      <View style={styles.opening}>
        <Text role="heading" aria-level={2} preset="heading">
          See your whole history
        </Text>
        <Text size={15} color={colors.softText}>
          Every morning since {formatDate(`${since}-01`, 'month', locale)} is kept on this phone. Pro shows
          them all.
        </Text>
      </View>
      <Benefits benefits={PRO_STATS} />
      <Button variant="morning" title="See Daywon Pro" onPress={onUpgrade} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.margin, padding: space.margin, borderRadius: radius.hero },
  opening: { gap: space.hair },
});
