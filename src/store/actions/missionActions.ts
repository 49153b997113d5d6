import { type Fallback, withFallback } from '@/domain/missions/missionRun';
import { isPending } from '@/domain/mornings/morning';
import { chargeSkip } from '@/domain/pro/skips';
import { Refusal } from '@/domain/Refusal';
import { monthOf } from '@/domain/time/calendar';

import type { Context } from '../Context';
import { flush } from '../persistence/save';
import { change, publishWidgets } from '../reconcile/reconcile';
import { todayOn } from '../selectors';
import { endMornings } from './endMornings';
import { endTest } from './rehearsalActions';

export function missionActions(context: Context) {
  const { get, set, services } = context;
  const { clock, scheduler } = services;
  const pending = () => get().mornings.filter(isPending);

  const keepProgress = () =>
    context.inTurn(() => Promise.allSettled([flush(context), publishWidgets(context)]));

  return {
    /**
     * Sets the count at once, and turns the ring down for 20 s, or with `full` brings it straight back. It never
     * rejects: a ring that couldn't be turned down just stays loud.
     */
    async recordProgress(done: number, ring: 'quiet' | 'silent' | 'full' = 'quiet'): Promise<void> {
      const { run } = get();
      if (!run) return;
      set({ run: { ...run, done } });
      if (run.purpose === 'try') return;
      const sound =
        ring === 'full' ? pending().map(({ id }) => scheduler.refire(id)) : [scheduler.hold(ring)];
      await Promise.allSettled([...sound, keepProgress()]);
    },

    /** Swaps the planned mission for math. */
    async fallBack(fallback: Fallback): Promise<void> {
      const { run } = get();
      if (!run) return;
      set({ run: withFallback(run, fallback) });
      await keepProgress();
    },

    /** Wins every morning that shares the mission and is still inside its 30 minutes. */
    finishMission(): Promise<void> {
      const finished = get().run;
      return change(context, async () => {
        // Catching up may have brought a new ring, whose mission is still to be done.
        const { run } = get();
        if (!run || run.purpose !== finished?.purpose || run.morningIds[0] !== finished.morningIds[0]) return;
        if (run.purpose === 'morning') return endMornings(context, pending(), 'won');
        set({ rehearsalFinished: true });
        if (run.purpose === 'test') await endTest(context);
      });
    },

    emergencySkip: () =>
      change(context, async () => {
        const { entitlement, skips } = get();
        const ids = pending().map(({ id }) => id);
        if (!entitlement.isPro) throw new Refusal('Emergency skip needs Daywon Pro.');
        if (ids.length === 0) throw new Refusal('No alarm is ringing.');
        set({ skips: chargeSkip(skips, monthOf(todayOn(clock)), ids) });
        await endMornings(context, pending(), 'skipped');
      }),

    dismissVerdict: () => set({ verdict: null }),
  };
}
