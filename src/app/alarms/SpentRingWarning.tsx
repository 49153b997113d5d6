import { Banner } from '@/components/Banner';
import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { silentSetTime } from '@/domain/alarms/upcoming';
import { MINUTE } from '@/domain/time/units';
import { toWallClock } from '@/domain/time/wallClock';
import { formatDate, formatTime } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';
import { useFact } from '@/hooks/useSituation';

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
