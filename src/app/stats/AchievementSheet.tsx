import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import type { Standing } from '@/domain/stats/standings';
import { dateAt } from '@/domain/time/wallClock';
import { formatDate } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

import { Medal } from './Medal';
import { formatCount } from './statWords';

interface AchievementSheetProps {
  standing: Standing;
  onUpgrade: () => void;
  onClose: () => void;
}

export function AchievementSheet({ standing, onUpgrade, onClose }: AchievementSheetProps) {
  const { clock } = useServices();
  const locale = useLocale();
  const { rules, reached, unlockedAt, needsPro } = standing;
  return (
    <Sheet
      title={rules.title}
      onClose={onClose}
      footer={
        <>
          {needsPro && <Button variant="morning" title="See Daywon Pro" onPress={onUpgrade} />}
          <Button variant="secondary" title="Done" onPress={onClose} />
        </>
      }
    >
      <View style={styles.medal}>
        <Medal standing={standing} size={104} />
      </View>
      <View style={styles.words}>
        <Text centered>{rules.how}</Text>
        <Text preset="label" size={15} color={unlockedAt ? colors.gold : colors.morning} centered>
          {unlockedAt
            ? `Unlocked ${formatDate(dateAt(Date.parse(unlockedAt), clock.offsetAt), 'withYear', locale)}`
            : `${formatCount(reached)} of ${formatCount(rules.goal)}`}
        </Text>
      </View>
      {needsPro && (
        <Text preset="secondary" centered>
          {reached === rules.goal
            ? 'You’ve earned this one. It unlocks with Pro.'
            : 'It unlocks with Pro. Your progress counts either way.'}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', paddingVertical: space.hair },
  words: { gap: space.hair },
});
