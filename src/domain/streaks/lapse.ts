import { ringsUntil } from '../alarms/upcoming';
import { type Situation, shownStreak } from '../Situation';
import { daysBetween, type LocalDate, shiftDate } from '../time/calendar';
import { DAY } from '../time/units';
import { dateAt, toInstant } from '../time/wallClock';
import { formatDate, type Locale } from '../time/words';
import { isRestDay } from './restDays';
import { markDay } from './week';

/**
 * The first day, up to `lastDay`, that would end a live streak because it has no morning, no alarm and
 * no rest.
 */
export function lapseDate(situation: Situation, lastDay: LocalDate): LocalDate | null {
  const { offsetAt, mornings, restDays } = situation;
  const { current, lastCountedDate } = shownStreak(situation);
  if (current === 0 || !lastCountedDate) return null;
  const rings = ringsUntil(toInstant({ date: lastDay, time: '12:00' }, offsetAt) + DAY, situation);
  // Not from today, which after a flight can be a day before the streak began.
  for (let day = lastCountedDate; day <= lastDay; day = shiftDate(day, 1)) {
    if (markDay(day, mornings, restDays).mark === 'none' && !rings.some(({ date }) => date === day))
      return day;
  }
  return null;
}

/** Looks as far as tomorrow, and on past rest days, since nothing brings anyone to the app on those. */
export function comingLapse(situation: Situation): LocalDate | null {
  let lastDay = shiftDate(dateAt(situation.now, situation.offsetAt), 1);
  while (isRestDay(situation.restDays, lastDay)) lastDay = shiftDate(lastDay, 1);
  return lapseDate(situation, lastDay);
}

/** "No alarm tomorrow", or "No alarm on Sunday". */
export function describeLapse(date: LocalDate, today: LocalDate, locale: Locale): string {
  const day = ['today', 'tomorrow'][daysBetween(today, date)] ?? `on ${formatDate(date, 'weekday', locale)}`;
  return `No alarm ${day}`;
}

/** Whether leaving one date out of an alarm is what would end a live streak. */
export function skipEndsStreak(situation: Situation, alarmId: string, skipDate: LocalDate): boolean {
  const alarms = situation.alarms.map((alarm) => (alarm.id === alarmId ? { ...alarm, skipDate } : alarm));
  return lapseDate({ ...situation, alarms }, skipDate) === skipDate;
}
