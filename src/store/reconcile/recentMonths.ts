import { tallyMornings } from '@/domain/achievements/tally';
import { isPending } from '@/domain/mornings/morning';
import { type LocalDate, monthOf, shiftDate } from '@/domain/time/calendar';

import type { Context } from '../Context';
import { readMonths, storedMonths } from '../persistence/history';
import { FRESH_RECORDS } from '../persistence/records';
import { todayOn } from '../selectors';

const DAYS_NEEDED = 7;
/** More than is needed, so that flying west doesn't reopen a month that was just closed. */
const DAYS_KEPT = 10;

/** Folds stored months that are no longer needed into the tally, so that no later launch reads them. */
export function closeOldMonths({ get, set, shelf, services }: Context): void {
  const { earlier, mornings, preferences } = get();
  const before = monthOf(shiftDate(todayOn(services.clock), -DAYS_KEPT));
  const old = mornings.filter(({ date }) => monthOf(date) < before);
  if (old.length === 0 || old.some(isPending) || shelf.unread.size > 0) return;
  set({
    earlier: { before, tally: tallyMornings(earlier.tally, old, preferences.restDays) },
    mornings: mornings.filter(({ date }) => monthOf(date) >= before),
    firstMonth: storedMonths(shelf)[0] ?? null,
  });
}

/** A clock set far back can put a morning in a closed month. Then all history is counted again. */
export async function reopenMonthsFor(
  { get, set, shelf, services }: Context,
  dates: LocalDate[],
): Promise<void> {
  const { before } = get().earlier;
  const needed = [...dates, shiftDate(todayOn(services.clock), -DAYS_NEEDED)];
  if (needed.every((date) => monthOf(date) >= before)) return;
  const closed = await readMonths(shelf, (month) => month < before);
  // Ahead of the month itself, so that the stored tally never covers a month that has changed since.
  await shelf.write('earlier', FRESH_RECORDS.earlier).catch(() => set({ saveFailed: true }));
  set({ earlier: FRESH_RECORDS.earlier, mornings: [...closed, ...get().mornings] });
}
