import { Animated, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { across, useGlide } from '@/components/motion';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { WeekStrip } from '@/components/WeekStrip';
import { colors } from '@/constants/theme';
import type { Outcome } from '@/domain/mornings/morning';
import type { Verdict } from '@/domain/mornings/verdict';
import { shownStreak } from '@/domain/Situation';
import { comingLapse, describeLapse } from '@/domain/streaks/lapse';
import { weekOf } from '@/domain/streaks/week';
import { dateAt } from '@/domain/time/wallClock';
import { useSituation } from '@/hooks/useSituation';

const TOGETHER: Partial<Record<Outcome, string>> = {
  won: 'alarms were won with one mission',
  skipped: 'alarms were skipped with one skip',
  lost: 'mornings were lost',
};

interface StreakCardProps {
  verdict: Verdict;
}

/** What a morning did to the streak, and where it sits in its week. */
export function StreakCard({ verdict: { morning, mornings, counted, streakBefore } }: StreakCardProps) {
  const situation = useSituation();
  const { current } = shownStreak(situation);
  // Many will lock the phone here, and not see Alarms again before the streak has gone.
  const lapse = comingLapse(situation);
  const today = dateAt(situation.now, situation.offsetAt);
  const changed = counted && current !== streakBefore;
  const ticked = useGlide(1, { from: changed && current > 0 ? 0 : 1, duration: 700, delay: 450 });
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`${current} day streak${changed ? `, was ${streakBefore}` : ''}`}
        style={styles.streak}
      >
        <Icon name="flame" size={34} color={current > 0 ? colors.morning : colors.secondaryText} />
        {changed && (
          <>
            <Text size={28} color={colors.secondaryText}>
              {streakBefore}
            </Text>
            <Icon name="arrow-forward" color={colors.secondaryText} />
          </>
        )}
        <Animated.View style={{ transform: [{ scale: across(ticked, [0.6, 1, 1.35, 1]) }] }}>
          <Text preset="display" size={48}>
            {current}
          </Text>
        </Animated.View>
        <Text color={colors.secondaryText}>day streak</Text>
      </View>
      <WeekStrip
        days={weekOf(morning.date, situation.mornings, situation.restDays)}
        locale={situation.locale}
        today={morning.date}
      />
      {mornings > 1 && (
        <Note>{`${mornings === 2 ? 'Both' : `All ${mornings}`} ${TOGETHER[morning.outcome]}.`}</Note>
      )}
      {!counted && <Note>This day was already counted by its first alarm.</Note>}
      {lapse !== null && (
        <Note tone="warning">{`${describeLapse(lapse, today, situation.locale)}. That would end your streak.`}</Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
  },
});
