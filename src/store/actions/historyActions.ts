import type { Morning } from '@/domain/mornings/morning';
import { Refusal } from '@/domain/Refusal';
import { type MonthKey, monthOf } from '@/domain/time/calendar';

import type { Context } from '../Context';
import { ERASING } from '../persistence/erase';
import { encode } from '../persistence/format';
import { readMonths } from '../persistence/history';
import { load } from '../persistence/load';
import { writeRefusal } from '../persistence/Shelf';
import { reconcile } from '../reconcile/reconcile';

export function historyActions(context: Context) {
  const { get, set, services } = context;
  return {
    /** The mornings of a span of months, both ends included. Rejects if any can't be read. */
    readHistory: (from: MonthKey, to: MonthKey): Promise<Morning[]> =>
      context.inTurn(async () => {
        const { shelf } = context;
        const { earlier, mornings } = get();
        const inSpan = (month: MonthKey) => month >= from && month <= to;
        const closed = await readMonths(shelf, (month) => inSpan(month) && month < earlier.before);
        if ([...shelf.unread.keys()].some((key) => inSpan(key.slice(-from.length)))) {
          throw new Refusal('This part of your history couldn’t be read. Nothing was deleted.');
        }
        return [...closed, ...mornings.filter(({ date }) => inSpan(monthOf(date)))];
      }),

    eraseAll: (): Promise<void> =>
      context.inTurn(async () => {
        await services.storage.setItem(ERASING, encode(true)).catch(() => Promise.reject(writeRefusal()));
        set({ verdict: null });
        await load(context);
        await reconcile(context);
        if (!context.shelf.keys)
          throw new Refusal('The erase was interrupted. Daywon finishes it when next opened.');
      }),
  };
}
