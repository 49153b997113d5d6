import * as z from 'zod/v3';

import { type Morning, morningSchema } from '@/domain/mornings/morning';
import { type LocalDate, type MonthKey, monthOf } from '@/domain/time/calendar';

import type { Shelf } from './Shelf';

const PREFIX = 'mornings/';
const monthSchema = z.array(morningSchema);

/** Oldest first. */
export const storedMonths = (shelf: Shelf): MonthKey[] =>
  [...(shelf.keys ?? [])]
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length))
    .sort();

export const canStoreMorningOn = (shelf: Shelf, date: LocalDate): boolean =>
  shelf.canWrite(PREFIX + monthOf(date));

async function readMonth(shelf: Shelf, month: MonthKey): Promise<Morning[]> {
  const key = PREFIX + month;
  const mornings = await shelf.read(key, monthSchema, []);
  // An old month is never saved again, and would be set aside at each reading. If this fails, it just is.
  if (shelf.damaged.has(key)) await shelf.write(key, mornings).catch(() => {});
  return mornings;
}

export async function readMonths(shelf: Shelf, wanted: (month: MonthKey) => boolean): Promise<Morning[]> {
  const months = storedMonths(shelf).filter(wanted);
  return (await Promise.all(months.map((month) => readMonth(shelf, month)))).flat();
}

/** Mornings under their storage keys. */
export function byMonthKey(mornings: readonly Morning[]): [key: string, mornings: Morning[]][] {
  const months = new Map<string, Morning[]>();
  for (const morning of mornings) {
    const key = PREFIX + monthOf(morning.date);
    const month = months.get(key) ?? [];
    month.push(morning);
    months.set(key, month);
  }
  return [...months];
}
