import * as z from 'zod/v3';

import { Refusal } from '../Refusal';
import { type LocalDate, shiftDate, type Weekday, weekdayOf } from '../time/calendar';
import { localDateSchema, weekdaySchema } from '../time/schemas';

export const REST_DAY_LIMIT = 2;

/** Every choice ever made, oldest first, so that a change never rewrites the past. */
export const restDaysSchema = z.array(
  z.object({ from: localDateSchema, days: z.array(weekdaySchema).max(REST_DAY_LIMIT) }),
);
export type RestDays = z.infer<typeof restDaysSchema>;

/** The latest choice, which may not apply until tomorrow. */
export const chosenRestDays = (restDays: RestDays): Weekday[] => restDays.at(-1)?.days ?? [];

export const isRestDay = (restDays: RestDays, date: LocalDate): boolean =>
  restDays.findLast(({ from }) => from <= date)?.days.includes(weekdayOf(date)) ?? false;

export function changeRestDays(restDays: RestDays, chosen: readonly Weekday[], today: LocalDate): RestDays {
  const days = [...new Set(chosen)].sort();
  if (days.length > REST_DAY_LIMIT) throw new Refusal('You can have at most two rest days. Clear one first.');
  return [...restDays.filter(({ from }) => from <= today), { from: shiftDate(today, 1), days }];
}
