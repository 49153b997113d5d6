import type { Outcome } from '../mornings/morning';
import { type LocalDate, mondayOf, shiftDate } from '../time/calendar';
import { isRestDay, type RestDays } from './restDays';
import type { DatedOutcome } from './streak';

export type DayMark = Outcome | 'rest' | 'none';

export interface MarkedDay {
  date: LocalDate;
  mark: DayMark;
}

export const markDay = (
  date: LocalDate,
  mornings: readonly DatedOutcome[],
  restDays: RestDays,
): MarkedDay => ({
  date,
  mark:
    mornings.find((morning) => morning.date === date)?.outcome ??
    (isRestDay(restDays, date) ? 'rest' : 'none'),
});

/** Monday to Sunday around a date, each day marked by its first morning. */
export function weekOf(date: LocalDate, mornings: readonly DatedOutcome[], restDays: RestDays): MarkedDay[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, day) => markDay(shiftDate(monday, day), mornings, restDays));
}

/** Won ÷ (won + lost) as a whole percentage, or null with neither. */
export function completion(days: readonly MarkedDay[]): number | null {
  const won = days.filter(({ mark }) => mark === 'won').length;
  const lost = days.filter(({ mark }) => mark === 'lost').length;
  return won + lost === 0 ? null : Math.round((100 * won) / (won + lost));
}
