import { ringsUntil } from '../alarms/upcoming';
import { type Situation, shownStreak } from '../Situation';
import { type LocalDate, shiftDate } from '../time/calendar';
import { DAY } from '../time/units';
import { dateAt, toInstant } from '../time/wallClock';
import { markDay } from './week';

/**
 * The first day, from today to `lastDay`, that would end a live streak because it has no morning, no alarm and
 * no rest. Alarms asks about tomorrow; Skip next asks about the date that it leaves out.
 */
export function lapseDate(situation: Situation, lastDay: LocalDate): LocalDate | null {
  const { now, offsetAt, mornings, restDays } = situation;
  if (shownStreak(situation).current === 0) return null;
  const rings = ringsUntil(toInstant({ date: lastDay, time: '12:00' }, offsetAt) + DAY, situation);
  for (let day = dateAt(now, offsetAt); day <= lastDay; day = shiftDate(day, 1)) {
    if (markDay(day, mornings, restDays).mark === 'none' && !rings.some(({ date }) => date === day))
      return day;
  }
  return null;
}

/** Whether leaving one date out of an alarm is what would end a live streak. */
export function skipEndsStreak(situation: Situation, alarmId: string, skipDate: LocalDate): boolean {
  const alarms = situation.alarms.map((alarm) => (alarm.id === alarmId ? { ...alarm, skipDate } : alarm));
  return lapseDate({ ...situation, alarms }, skipDate) === skipDate;
}
