import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { DAY } from './units';

/** `YYYY-MM-DD` on the wall calendar. These sort as text. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type MonthKey = string;

/** Day 0 is Sunday, whatever order a locale shows them in. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

// Hermes caches the local zone while the app runs, so calendar arithmetic stays in UTC.
const parse = (date: LocalDate) => new UTCDateMini(Date.parse(date));
const print = (date: Date): LocalDate => date.toISOString().slice(0, 10);

export const shiftDate = (date: LocalDate, days: number): LocalDate => print(addDays(parse(date), days));

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: LocalDate): Weekday => parse(date).getUTCDay() as Weekday;

export const mondayOf = (date: LocalDate): LocalDate => print(startOfISOWeek(parse(date)));

export const monthOf = (date: LocalDate): MonthKey => date.slice(0, 7);

export const shiftMonth = (month: MonthKey, months: number): MonthKey =>
  monthOf(print(addMonths(parse(`${month}-01`), months)));

export const weekdaysFrom = (first: Weekday): Weekday[] => [
  ...WEEKDAYS.slice(first),
  ...WEEKDAYS.slice(0, first),
];
