import { MINUTE, SECOND } from '@/domain/time/units';
import type { RingReport, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { firstSetTime } from './catchUp';
import { deadlineOf } from './mornings';
import { nextSleepCheck } from './smartWake';
import type { RingState, Steady } from './state';

/** Long enough for the hardest mission, and no burden to someone who walked away from a test. */
export const TEST_LENGTH = 10 * MINUTE;
/** How often running code moves the watchdog on while it rings. */
const HEARTBEAT = 10 * SECOND;

/** The one sound that all pending mornings share, or the test alarm's. */
export interface Ring {
  /** Gives the sound and the words. */
  alarm: SystemAlarm;
  throughSilent: boolean;
  /** When the newest morning joined. */
  joinedAt: Steady;
  endsAt: Steady;
}

export const testRing = ({ test }: RingState): Ring | null =>
  test && {
    alarm: test.alarm,
    throughSilent: test.alarm.ringThroughSilent,
    joinedAt: test.startsAt,
    endsAt: test.startsAt + TEST_LENGTH,
  };

export function testStatus({ test, steady }: RingState): RingReport['test'] {
  if (!test) return 'none';
  return steady < test.startsAt ? 'armed' : 'ringing';
}

export function currentRing(state: RingState): Ring | null {
  const first = state.pending[0];
  if (!first) return testStatus(state) === 'ringing' ? testRing(state) : null;
  const newest = state.pending.reduce((a, b) => (b.startedAt > a.startedAt ? b : a));
  return {
    alarm: first.alarm,
    throughSilent: state.pending.some((morning) => morning.alarm.ringThroughSilent),
    joinedAt: newest.startedAt,
    endsAt: deadlineOf(newest),
  };
}

/** How long running code may wait before its next tick. */
export function nextTickIn(state: RingState): number | null {
  const { steady, hold, test } = state;
  const waits = state.pending.map((morning) => deadlineOf(morning) - steady);
  if (currentRing(state)) waits.push(HEARTBEAT);
  if (hold) waits.push(hold.until - steady);
  if (test) waits.push(test.startsAt + (steady < test.startsAt ? 0 : TEST_LENGTH) - steady);
  const setTime = firstSetTime(state);
  if (setTime) waits.push(setTime.next.at - state.seen.now);
  const sleepCheck = nextSleepCheck(state);
  if (sleepCheck !== null) waits.push(sleepCheck - state.seen.now);
  return waits.length === 0 ? null : Math.min(...waits);
}

export const reportOf = (state: RingState): Omit<RingReport, 'readiness'> => ({
  armed: state.alarms.map(({ alarm }) => ({ systemAlarmId: alarm.id, alarm })),
  pending: state.pending.map((morning) => ({
    morningId: morning.morningId,
    remainingMs: deadlineOf(morning) - state.steady,
  })),
  journal: state.journal,
  test: testStatus(state),
});
