import type { Facts, Outcome } from './facts';
import { type Day, dayOf, weekdayOn } from './time';

export interface Streak {
  current: number;
  best: number;
}

/** Walks the calendar from the first morning of all, a day at a time. */
export function streakOf({ mornings, restDays, now, zone }: Facts): Streak {
  const firsts = new Map<Day, Outcome>();
  for (const { reading, outcome } of mornings) {
    if (!firsts.has(dayOf(reading))) firsts.set(dayOf(reading), outcome);
  }
  const rests = (day: Day) => restDays.findLast(({ from }) => from <= day)?.weekdays.includes(weekdayOn(day));

  const yesterday = dayOf(zone.reading(now)) - 1;
  const last = Math.max(yesterday, ...firsts.keys());
  let current = 0;
  let best = 0;
  for (let day = Math.min(...firsts.keys()); day <= last; day++) {
    const outcome = firsts.get(day);
    if (outcome === 'won') best = Math.max(best, ++current);
    else if (outcome === 'lost' || (!outcome && !rests(day))) current = 0;
  }
  return { current, best };
}
