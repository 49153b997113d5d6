import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { nextRing } from '@/domain/alarms/upcoming';
import { useFact } from '@/hooks/useSituation';

import { describeRing } from '../wording';

interface DayOneProps {
  onAddAlarm: () => void;
}

export function DayOne({ onAddAlarm }: DayOneProps) {
  const firstRing = useFact((situation) => {
    const next = nextRing(situation);
    return next ? describeRing(next, situation) : null;
  });
  return (
    <View style={styles.card}>
      <View style={styles.sky}>
        <Sunrise low rising sun={64} sunAt={0.8} hills={22} />
        <Text role="heading" aria-level={2} preset="title" size={26}>
          Day one is ahead
        </Text>
        <Text size={15}>Win one morning to start your streak and unlock your first achievement.</Text>
      </View>
      <View style={styles.ground}>
        {firstRing ? (
          <Text size={15} style={styles.next}>
            First alarm: {firstRing}
          </Text>
        ) : (
          <Button variant="link" icon="add" title="Set an alarm" onPress={onAddAlarm} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, backgroundColor: colors.nearHill, overflow: 'hidden' },
  sky: { gap: space.hair, padding: space.margin, paddingBottom: 56 },
  ground: { alignItems: 'flex-start', paddingHorizontal: space.tight, paddingBottom: space.hair },
  next: { padding: space.tight },
});
