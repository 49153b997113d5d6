import type { DatedOutcome } from '../streaks/streak';
import { completion, weekOf } from '../streaks/week';
import { type LocalDate, mondayOf, type MonthKey, monthOf, shiftDate } from '../time/calendar';

/** Also the most weeks that a month can touch. */
const WEEKS_CHARTED = 6;

export interface WeekScore {
  monday: LocalDate;
  /** Null for a week with no won or lost morning. */
  percent: number | null;
}

const mondaysFrom = (first: LocalDate) =>
  Array.from({ length: WEEKS_CHARTED }, (_, week) => shiftDate(first, week * 7));

export const firstRecentMonday = (today: LocalDate): LocalDate =>
  shiftDate(mondayOf(today), -7 * (WEEKS_CHARTED - 1));

/** Oldest first, ending with this week's. */
export const recentMondays = (today: LocalDate): LocalDate[] => mondaysFrom(firstRecentMonday(today));

/** Of every week that touches a month and has begun. */
export const mondaysOfMonth = (month: MonthKey, today: LocalDate): LocalDate[] =>
  mondaysFrom(mondayOf(`${month}-01`)).filter((monday) => monthOf(monday) <= month && monday <= today);

/** A past week is Pro's to show. One from before history began holds nothing, so it isn't offered for sale. */
export const needsPro = (monday: LocalDate, today: LocalDate, firstDate: LocalDate | null): boolean =>
  firstDate !== null && monday >= mondayOf(firstDate) && monday < mondayOf(today);

export const scoreWeek = (monday: LocalDate, mornings: readonly DatedOutcome[]): WeekScore => ({
  monday,
  percent: completion(weekOf(monday, mornings, [])),
});
