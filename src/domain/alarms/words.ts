import { weekdaysFrom } from '../time/calendar';
import { formatDate, formatTime, formatWeekday, type Locale } from '../time/words';
import type { Alarm } from './alarm';
import type { Schedule } from './occurrence';

const NAMED_DAYS: Record<string, string> = { '0123456': 'Every day', '12345': 'Weekdays', '06': 'Weekends' };

export function describeDays({ repeatDays, date }: Schedule, locale: Locale): string {
  if (date) return formatDate(date, 'short', locale);
  const named = NAMED_DAYS[[...repeatDays].sort().join('')];
  if (named) return named;
  const week = weekdaysFrom(locale.firstWeekday);
  const days = week.filter((day) => repeatDays.includes(day));
  const names = days.map((day) => formatWeekday(day, 'weekdayShort', locale));
  const isRun = days.length > 2 && week.join('').includes(days.join(''));
  return isRun ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}

/** "7:00 AM alarm", or "7:00 AM alarm “Gym”". */
export const nameAlarm = ({ time, label }: Pick<Alarm, 'time' | 'label'>, locale: Locale): string =>
  `${formatTime(time, locale)} alarm${label ? ` “${label}”` : ''}`;
