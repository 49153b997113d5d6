import { type Alarm, NEW_ALARM } from '@/domain/alarms/alarm';
import { isOver } from '@/domain/alarms/oneOff';
import { type MissionRun, startRun } from '@/domain/missions/missionRun';
import { isPending, type Morning } from '@/domain/mornings/morning';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { type Mornings, resume, ring, settle } from '@/domain/mornings/transitions';
import { withNotice } from '@/domain/notice';
import { asEntitled } from '@/domain/pro/entitlement';
import { SECOND } from '@/domain/time/units';
import type { JournalEvent, RingReport } from '@/services/scheduler/AlarmScheduler';

import type { Context } from '../Context';
import type { AppState } from '../state';
import { forgottenRings, readableEvents } from './journal';
import { reopenMonthsFor } from './recentMonths';
import { showMornings } from './showMornings';
import { withBackups } from './systemAlarms';

export const RETRY_DELAY = 10 * SECOND;

/** Brings the state up to what the ring has done. Resolves with the scheduler's report, or null if it gave none. */
export async function catchUp(context: Context): Promise<RingReport | null> {
  const { clock, scheduler } = context.services;
  const report = await scheduler.report().catch(() => null);
  const journal = readableEvents(report?.journal ?? []);
  const events = [
    ...forgottenRings(report?.pending ?? [], context.get().mornings, journal, clock),
    ...journal,
  ];
  await reopenMonthsFor(
    context,
    events.flatMap((event) => (event.kind === 'rang' ? event.date : [])),
  );

  const state = context.get();
  const now = clock.now();
  const inDoubt = context.shelf.isInDoubt('alarms');
  const alarms = inDoubt ? withBackups(state.alarms, report?.armed ?? []) : state.alarms;
  if (report) context.hasBackups = true;
  const { deadlines, ...current } = loseOverdue(context, replay(context, events, alarms), report);

  const missed = events.filter((event) => event.kind === 'couldNotRing');
  const missedIds = missed.map((event) => morningId(event.alarmId, event));
  const outlook = { mornings: current.mornings, now, offsetAt: clock.offsetAt };

  let { notices } = state;
  for (const { kind, date, time, cause } of missed)
    notices = withNotice(notices, { kind, date, time, cause });
  if (journal.length < (report?.journal.length ?? 0)) notices = withNotice(notices, { kind: 'dataSetAside' });

  const test = context.testEnded ? 'none' : (report?.test ?? state.test);
  context.set({
    ...showMornings(state, { ...current, run: withTestRing(context, current.run, test) }, now),
    // Without a report, a one-off's ring may still be waiting in the journal.
    alarms: alarms.map((alarm) =>
      report && isOver(alarm, outlook, missedIds) ? { ...alarm, enabled: false } : alarm,
    ),
    deadlines,
    notices,
    test,
    readiness: report?.readiness ?? state.readiness,
    unread: context.shelf.unread.values().next().value ?? null,
    clockSetting: readClockSetting(context),
    ready: true,
  });
  return report;
}

function replay(
  { get, shelf, services: { clock } }: Context,
  events: JournalEvent[],
  alarms: Alarm[],
): Mornings {
  const state = get();
  let current = resume(state, state.skips.paidFor, alarms, clock.now(), clock.offsetAt);
  for (const event of events) {
    if (event.kind === 'settled') current = settle(current, event.morningId, event, clock.offsetAt);
    if (event.kind !== 'rang') continue;
    // A ring that no enabled alarm owns makes no morning, unless the list of alarms is itself in doubt.
    const alarm =
      alarms.find(({ id, enabled }) => enabled && id === event.alarmId) ??
      (shelf.isInDoubt('alarms') ? NEW_ALARM : null);
    if (alarm) current = ring(current, event, asEntitled(alarm, state.entitlement.isPro));
  }
  return current;
}

/**
 * The scheduler keeps the deadlines. The clock may have been set, so it stands in only for a morning that the
 * scheduler has forgotten, or once the scheduler has had a second chance to answer.
 */
function loseOverdue({ get, services: { clock } }: Context, replayed: Mornings, report: RingReport | null) {
  const now = clock.now();
  const monotonic = clock.monotonic();
  const deadlineOf = ({ id, rangAt }: Morning) => {
    const known = get().deadlines[id];
    const left = report?.pending.find((pending) => pending.morningId === id)?.remainingMs;
    // Two reports of one deadline differ by the moment that each took to arrive.
    if (left !== undefined)
      return known && Math.abs(monotonic + left - known) < SECOND ? known : monotonic + left;
    const byClock = MORNING_LENGTH - Math.max(0, now - Date.parse(rangAt));
    return known ?? monotonic + (report ? byClock : Math.max(byClock, RETRY_DELAY));
  };

  let current = replayed;
  const deadlines: AppState['deadlines'] = {};
  for (const morning of replayed.mornings.filter(isPending)) {
    const deadline = deadlineOf(morning);
    const loss = { result: 'lost', at: now + deadline - monotonic, elapsedMs: MORNING_LENGTH } as const;
    if (deadline > monotonic) deadlines[morning.id] = deadline;
    else current = settle(current, morning.id, loss, clock.offsetAt);
  }
  return { ...current, deadlines };
}

function withTestRing({ get, tested }: Context, run: MissionRun | null, test: RingReport['test']) {
  const { entitlement, rehearsalFinished } = get();
  if (run?.purpose === 'morning') return run;
  if (run?.purpose === 'test') return test === 'ringing' || rehearsalFinished ? run : null;
  return test === 'ringing' ? startRun('test', asEntitled(tested ?? NEW_ALARM, entitlement.isPro)) : run;
}

function readClockSetting({ get, services: { clock } }: Context): AppState['clockSetting'] {
  const now = clock.now();
  const ahead = now - clock.monotonic();
  const known = get().clockSetting.aheadOfMonotonic;
  return { aheadOfMonotonic: Math.abs(ahead - known) < SECOND ? known : ahead, offset: clock.offsetAt(now) };
}
