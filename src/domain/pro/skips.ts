import * as z from 'zod/v3';

import { Refusal } from '../Refusal';
import { type MonthKey, shiftMonth } from '../time/calendar';
import { monthKeySchema } from '../time/schemas';

export const SKIP_LIMIT = 3;

export const skipsSchema = z.object({
  /** One for each month in which a skip was used. */
  ledgers: z.array(
    z.object({ monthKey: monthKeySchema, used: z.number().int().safe(), limit: z.number().int().safe() }),
  ),
  /** The mornings that the latest skip paid for. If the app dies in mid-skip, they are skipped at no second charge. */
  paidFor: z.array(z.string()),
});
export type Skips = z.infer<typeof skipsSchema>;

export const NO_SKIPS_USED: Skips = { ledgers: [], paidFor: [] };

/** Moving the date back refills nothing. A ledger over a year ahead came from a wrong clock, and costs nothing. */
function usedIn({ ledgers }: Skips, month: MonthKey): number {
  const binding = ledgers.filter(
    ({ monthKey }) => monthKey === month || (monthKey > month && monthKey <= shiftMonth(month, 12)),
  );
  return Math.max(0, ...binding.map(({ used }) => used));
}

export const skipsLeft = (skips: Skips, month: MonthKey): number =>
  Math.max(0, SKIP_LIMIT - usedIn(skips, month));

export function chargeSkip(skips: Skips, month: MonthKey, morningIds: string[]): Skips {
  if (skipsLeft(skips, month) === 0) throw new Refusal('You have 0 emergency skips left this month.');
  const others = skips.ledgers.filter(({ monthKey }) => monthKey !== month);
  const ledger = { monthKey: month, used: usedIn(skips, month) + 1, limit: SKIP_LIMIT };
  return { ledgers: [...others, ledger], paidFor: morningIds };
}
