import type { Alarm } from '@/domain/alarms/alarm';
import { ringsOf } from '@/domain/alarms/upcoming';
import { skipEndsStreak } from '@/domain/streaks/lapse';
import { toInstant } from '@/domain/time/wallClock';
import { useApp } from '@/hooks/AppContext';
import type { Attempt } from '@/hooks/useAttempt';
import { useFact } from '@/hooks/useSituation';
import { situationOf } from '@/store/selectors';

/** What Skip next can do for an alarm right now, if anything. It asks first where it would end a streak. */
export function useSkipNext(alarm: Alarm, attempt: Attempt, onAsk: (question: 'skip' | null) => void) {
  const { services, store } = useApp();
  const { skipNext, undoSkipNext } = store.actions;
  const { id, enabled, skipDate, time } = alarm;
  const skipped = useFact(({ now, offsetAt }) =>
    enabled && skipDate && toInstant({ date: skipDate, time }, offsetAt) > now ? skipDate : null,
  );
  const next = useFact((situation) =>
    alarm.date ? null : (ringsOf(alarm, situation).next().value?.date ?? null),
  );

  const finish = async (action: typeof skipNext) => {
    if (await attempt(() => action(id))) onAsk(null);
  };
  if (skipped)
    return { title: 'Undo skip', date: skipped, skipped: true, onPress: () => finish(undoSkipNext) };
  if (!next) return null;

  const endsStreak = () => skipEndsStreak(situationOf(store.getState(), services.clock), id, next);
  return {
    title: 'Skip next',
    date: next,
    skipped: false,
    onPress: () => (endsStreak() ? onAsk('skip') : finish(skipNext)),
  };
}
