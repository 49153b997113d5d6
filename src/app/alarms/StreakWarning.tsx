import { Banner } from '@/components/Banner';
import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { shownStreak } from '@/domain/Situation';
import { comingLapse, describeLapse } from '@/domain/streaks/lapse';
import { chosenRestDays, REST_DAY_LIMIT } from '@/domain/streaks/restDays';
import { weekdayOf } from '@/domain/time/calendar';
import { MINUTE } from '@/domain/time/units';
import { toWallClock } from '@/domain/time/wallClock';
import { formatDate } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import type { Attempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useFact } from '@/hooks/useSituation';
import { todayOn } from '@/store/selectors';

interface StreakWarningProps {
  attempt: Attempt;
  onSetAlarm: (draft: AlarmDraft) => void;
}

/** A streak never ends by surprise. */
export function StreakWarning({ attempt, onSetAlarm }: StreakWarningProps) {
  const { clock } = useServices();
  const { setRestDays } = useActions();
  const locale = useLocale();
  const restDays = useAppState(({ preferences }) => chosenRestDays(preferences.restDays));
  const today = useFact(() => todayOn(clock));
  const streak = useFact((situation) => shownStreak(situation).current);
  const date = useFact(comingLapse);
  if (!date) return null;

  const when = () => (date === today ? toWallClock(clock.now() + 10 * MINUTE, clock.offsetAt) : { date });
  const actions = [{ title: 'Set an alarm', onPress: () => onSetAlarm({ ...NEW_ALARM, ...when() }) }];
  // A new rest day applies from tomorrow on.
  if (date !== today && restDays.length < REST_DAY_LIMIT) {
    actions.push({
      title: `Make ${formatDate(date, 'weekday', locale)} a rest day`,
      onPress: () => attempt(() => setRestDays([...restDays, weekdayOf(date)])),
    });
  }

  return (
    <Banner
      icon="flame"
      title={describeLapse(date, today, locale)}
      message={`That would end your ${streak}-day streak.`}
      actions={actions}
    />
  );
}
