import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { nextRing } from '@/domain/alarms/upcoming';
import { startRun } from '@/domain/missions/missionRun';
import { asEntitled } from '@/domain/pro/entitlement';
import { Refusal } from '@/domain/Refusal';

import type { Context } from '../Context';
import { change } from '../reconcile/reconcile';
import { toSystemAlarm } from '../reconcile/systemAlarms';
import { situationOf } from '../selectors';

/** Never rejects: `reconcile` stops a ring that this could not. */
export async function endTest(context: Context): Promise<void> {
  context.testEnded = true;
  await Promise.allSettled([context.services.scheduler.stopTest()]);
}

export function rehearsalActions(context: Context) {
  const { get, set, services } = context;
  const { clock, scheduler } = services;

  return {
    tryMission(draft: AlarmDraft): void {
      const { entitlement, run } = get();
      if (!run) set({ run: startRun('try', asEntitled(draft, entitlement.isPro)), rehearsalFinished: false });
    },

    /** Rings in ten seconds like the next alarm. */
    testAlarm: () =>
      change(context, async () => {
        const state = get();
        if (!state.readiness.canRing)
          throw new Refusal('Allow alarms first. Without that, nothing can ring.');
        context.testEnded = false;
        context.tested = nextRing(situationOf(state, clock))?.alarm ?? NEW_ALARM;
        await scheduler
          .startTest(toSystemAlarm({ ...context.tested, id: 'test' }, state.entitlement.isPro))
          .catch(() => Promise.reject(new Refusal('Your phone refused to set the test alarm. Try again.')));
      }),

    /** Leaves Try mission or Test alarm, or calls off a test that hasn't rung yet. */
    leaveRehearsal: () =>
      change(context, async () => {
        if (get().test !== 'none') await endTest(context);
        if (get().run?.purpose !== 'morning') set({ run: null, rehearsalFinished: false });
      }),
  };
}
