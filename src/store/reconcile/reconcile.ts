import { withNotice } from '@/domain/notice';
import { bedtimeLocks } from '@/domain/pro/bedtimeLock';
import { widgetFile } from '@/domain/widgets/widgetFile';
import type { RingReport } from '@/services/scheduler/AlarmScheduler';

import type { Context } from '../Context';
import { flush } from '../persistence/save';
import { situationOf } from '../selectors';
import { catchUp, RETRY_DELAY } from './catchUp';
import { holdsUnstoredResult } from './journal';
import { closeOldMonths } from './recentMonths';
import { armAlarms } from './systemAlarms';

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/**
 * Makes storage, the scheduler, the widgets and the lock agree with what has happened. Running it twice changes
 * nothing. One step's failure never holds up the others, and is tried again while the app is open.
 */
export async function reconcile(context: Context): Promise<void> {
  const { get, set, services } = context;
  const mayCancel = !context.shelf.isInDoubt('alarms');

  const report = await catchUp(context);
  dropRevokedLocks(context);
  const stored = await flush(context);
  if (stored) closeOldMonths(context);

  const steps = [report !== null];
  if (report) {
    const last = report.journal.at(-1);
    steps.push(await succeeds(stopSettledRings(context, report)));
    if (last && stored && !holdsUnstoredResult(report.journal, context.shelf))
      steps.push(await succeeds(services.scheduler.acknowledge(last.sequence)));
    steps.push(await armAlarms(context, report.armed, mayCancel));
  } else {
    set({ unarmedIds: get().alarms.flatMap(({ id, enabled }) => (enabled ? id : [])) });
  }
  await flush(context);
  steps.push(await succeeds(publishWidgets(context)));
  steps.push(!get().saveFailed, await succeeds(setLocks(context)));

  const waits = Object.values(get().deadlines).map((deadline) => deadline - services.clock.monotonic());
  if (get().foreground && steps.includes(false)) waits.push(RETRY_DELAY);
  context.reconcileAfter(waits.length > 0 ? Math.min(...waits) : null);
}

/** Runs one of the user's changes on an up-to-date state, and carries it out to the system. */
export const change = <T>(context: Context, task: () => Promise<T>): Promise<T> =>
  context.inTurn(async () => {
    await catchUp(context);
    try {
      return await task();
    } finally {
      await reconcile(context);
    }
  });

export async function publishWidgets({ get, services: { clock, widgets } }: Context): Promise<void> {
  await widgets.publish(JSON.stringify(widgetFile(situationOf(get(), clock))));
}

async function setLocks({ get, services: { appLock, clock } }: Context): Promise<void> {
  await appLock.setLocks(bedtimeLocks(situationOf(get(), clock), get().preferences.appSelectionToken));
}

/** Silences whatever still rings for a morning that has its result or never was one, and a test that is over. */
async function stopSettledRings(
  { get, services, testEnded }: Context,
  { pending, test }: RingReport,
): Promise<void> {
  for (const { morningId } of pending) {
    const outcome = get().mornings.find(({ id }) => id === morningId)?.outcome ?? 'lost';
    if (outcome !== 'pending') await services.scheduler.recordResult(morningId, outcome);
  }
  if (testEnded && test !== 'none') await services.scheduler.stopTest();
}

function dropRevokedLocks({ get, set }: Context): void {
  const { alarms, notices, permissions } = get();
  if (permissions.screenTime !== 'denied' || !alarms.some(({ bedtimeLockAt }) => bedtimeLockAt)) return;
  set({
    alarms: alarms.map((alarm) => ({ ...alarm, bedtimeLockAt: null })),
    notices: withNotice(notices, { kind: 'lockRevoked' }),
  });
}
