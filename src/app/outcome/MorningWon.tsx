import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useSeparator } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { ACHIEVEMENTS } from '@/domain/achievements/achievements';
import { describeMission } from '@/domain/missions/missions';
import type { Verdict } from '@/domain/mornings/verdict';
import { formatTime } from '@/domain/time/words';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

import { Confetti } from './Confetti';
import { OutcomeLayout } from './OutcomeLayout';
import { StreakCard } from './StreakCard';

export interface VerdictProps {
  verdict: Verdict;
  onDone: () => void;
}

export function MorningWon({ verdict, onDone }: VerdictProps) {
  const { feedback } = useServices();
  const locale = useLocale();
  const separator = useSeparator();
  const saveFailed = useAppState((state) => state.saveFailed);
  const { morning, unlocked } = verdict;
  const work = (morning.repsCounted ? `${morning.repsCounted} / ` : '') + describeMission(morning);

  useEffect(() => {
    feedback.cue('won');
    feedback.announce('Morning won');
  }, [feedback]);

  return (
    <OutcomeLayout
      icon="sunny"
      iconColor={colors.gold}
      glow={colors.morning}
      title="Morning won"
      summary={morning.upAt ? `${work}${separator}up at ${formatTime(morning.upAt, locale)}` : work}
      art={<Confetti />}
      button={<Button variant="morning" title="Start the day" onPress={onDone} />}
    >
      <StreakCard verdict={verdict} />
      {ACHIEVEMENTS.filter(({ key }) => unlocked.includes(key)).map(({ key, icon, title }) => (
        <Card key={key} accessible style={styles.achievement}>
          <Icon name={`mdi:${icon}`} size={32} color={colors.gold} />
          <View style={styles.words}>
            <Text preset="section" size={12} color={colors.gold}>
              Achievement unlocked
            </Text>
            <Text weight="bold">{title}</Text>
          </View>
        </Card>
      ))}
      {saveFailed && (
        <Note tone="error">This win isn’t saved yet. Free up some space; Daywon keeps trying.</Note>
      )}
    </OutcomeLayout>
  );
}

const styles = StyleSheet.create({
  achievement: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.goldTint,
  },
  words: { flex: 1 },
});
