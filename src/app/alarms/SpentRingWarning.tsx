import { Banner } from '@/components/Banner';
import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { ringsUntil, spentRing } from '@/domain/alarms/upcoming';
import type { Situation } from '@/domain/Situation';
import { HOUR, MINUTE } from '@/domain/time/units';
import { type Instant, toWallClock } from '@/domain/time/wallClock';
import { formatDate, formatTime } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';
import { useFact } from '@/hooks/useSituation';

/** Unless another alarm rings within an hour of it. */
function silentSetTime(situation: Situation): Instant | null {
  const spent = spentRing(situation);
  if (!spent) return null;
  return ringsUntil(spent.at + HOUR, situation).some(({ at }) => at >= spent.at - HOUR) ? null : spent.at;
}

interface SpentRingWarningProps {
  onSetAlarm: (draft: AlarmDraft) => void;
}

/** Someone who crosses the date line eastwards wakes twice on one date, and their alarm rings only once. */
export function SpentRingWarning({ onSetAlarm }: SpentRingWarningProps) {
  const { clock } = useServices();
  const locale = useLocale();
  const at = useFact(silentSetTime);
  if (at === null) return null;

  const { date, time } = toWallClock(at, clock.offsetAt);
  // The same minute would clash.
  const standIn = { ...NEW_ALARM, ...toWallClock(at - MINUTE, clock.offsetAt) };
  return (
    <Banner
      icon="alarm"
      title={`No ring at ${formatTime(time, locale)} on ${formatDate(date, 'weekday', locale)}`}
      message="That alarm already rang for that day, before the clock or time zone changed."
      actions={[{ title: 'Set a one-off alarm', onPress: () => onSetAlarm(standIn) }]}
    />
  );
}
