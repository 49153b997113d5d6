import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';

import { remembered } from '../remembered';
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

/** Days since 1970-01-01. Each reconcile converts the same few dates hundreds of times, so both ways are kept. */
export const dayNumber = remembered((date: LocalDate) => Date.parse(date) / DAY);
export const dateOfDay = remembered((day: number) => print(new Date(day * DAY)));

export const shiftDate = (date: LocalDate, days: number): LocalDate => dateOfDay(dayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number => dayNumber(to) - dayNumber(from);

export const weekdayOf = remembered((date: LocalDate) => parse(date).getUTCDay() as Weekday);

export const mondayOf = (date: LocalDate): LocalDate => shiftDate(date, -((weekdayOf(date) + 6) % 7));

export const monthOf = (date: LocalDate): MonthKey => date.slice(0, 7);

export const shiftMonth = (month: MonthKey, months: number): MonthKey =>
  monthOf(print(addMonths(parse(`${month}-01`), months)));

export const weekdaysFrom = (first: Weekday): Weekday[] => [
  ...WEEKDAYS.slice(first),
  ...WEEKDAYS.slice(0, first),
];
