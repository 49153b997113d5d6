import type { Morning, Result } from '@/domain/mornings/morning';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { type Mornings, settle } from '@/domain/mornings/transitions';

import type { Context } from '../Context';
import { flush } from '../persistence/save';
import { showMornings } from '../reconcile/showMornings';

/**
 * Stores a result and then stops the ring, even if the write failed. The scheduler's journal then holds the
 * result until it is stored, and `reconcile` stops any ring that this could not.
 */
export async function endMornings(
  context: Context,
  ending: readonly Morning[],
  result: Result,
): Promise<void> {
  const { clock, scheduler } = context.services;
  const state = context.get();
  const at = clock.now();
  const monotonic = clock.monotonic();

  let current: Mornings = state;
  for (const { id } of ending) {
    const elapsedMs = MORNING_LENGTH - ((state.deadlines[id] ?? monotonic) - monotonic);
    current = settle(current, id, { result, at, elapsedMs }, clock.offsetAt);
  }
  context.set(showMornings(state, current, at));

  await flush(context);
  await Promise.allSettled(ending.map(({ id }) => scheduler.recordResult(id, result)));
}
