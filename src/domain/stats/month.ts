import type { Morning } from '../mornings/morning';
import { completion } from '../streaks/week';
import { type LocalDate, type MonthKey, monthOf, shiftDate, shiftMonth } from '../time/calendar';

interface Finish {
  date: LocalDate;
  /** From the first ring to the end of the mission. */
  seconds: number;
}

export interface FinishTrend {
  finishes: Finish[];
  /** The median, which one slow morning doesn't move. */
  typical: number;
  fastest: number;
  slowest: number;
  /** Against the month before, negative when faster. Null when that month has no win. */
  change: number | null;
}

export const lastDateOf = (month: MonthKey): LocalDate => shiftDate(`${shiftMonth(month, 1)}-01`, -1);

const inMonth = (month: MonthKey, counted: readonly Morning[]) =>
  counted.filter(({ date }) => monthOf(date) === month);

export const monthCompletion = (month: MonthKey, counted: readonly Morning[]): number | null =>
  completion(inMonth(month, counted).map(({ date, outcome }) => ({ date, mark: outcome })));

const finishesIn = (month: MonthKey, counted: readonly Morning[]): Finish[] =>
  inMonth(month, counted).flatMap(({ date, outcome, secondsToDismiss: seconds }) =>
    outcome === 'won' && seconds !== null ? { date, seconds } : [],
  );

function median(finishes: readonly Finish[]): number | null {
  const sorted = finishes.map(({ seconds }) => seconds).sort((a, b) => a - b);
  const below = sorted[Math.floor((sorted.length - 1) / 2)];
  const above = sorted[Math.floor(sorted.length / 2)];
  return below === undefined || above === undefined ? null : Math.round((below + above) / 2);
}

/** Null for a month without a win. `counted` has to cover the month before too. */
export function finishTrend(month: MonthKey, counted: readonly Morning[]): FinishTrend | null {
  const finishes = finishesIn(month, counted);
  const typical = median(finishes);
  if (typical === null) return null;
  const before = median(finishesIn(shiftMonth(month, -1), counted));
  const times = finishes.map(({ seconds }) => seconds);
  return {
    finishes,
    typical,
    fastest: Math.min(...times),
    slowest: Math.max(...times),
    change: before === null ? null : typical - before,
  };
}
