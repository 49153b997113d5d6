import { REFIRE_DELAY } from '@/domain/mornings/timing';
import { MINUTE } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';

import { firstSetTime } from './catchUp';
import { currentRing, nextTickIn, type Ring } from './ring';
import { nextSleepCheck, wantsSleep } from './smartWake';
import { instantOf, type RingState } from './state';

/** The least share of the alarm stream's range at which a ring plays. */
export const VOLUME_FLOOR = 0.5;
const CALL_COURTESY = MINUTE;

export interface AndroidConditions {
  /** The ringer is on silent or vibrate. */
  silent: boolean;
  inCall: boolean;
}

export interface ServiceRing {
  sound: string;
  title: string;
  body: string;
  level: 'full' | 'quiet' | 'silent';
  vibrate: boolean;
}

/** What Android should hold after a step. Each of the three instants is one exact alarm that delivers a tick. */
export interface AndroidPlan {
  /** The next set time, which the system shows as its next alarm. */
  alarmAt: Instant | null;
  /** Brings the ring back if the process dies, and starts the test alarm. */
  watchdogAt: Instant | null;
  sleepCheckAt: Instant | null;
  readSleep: boolean;
  /** The foreground service runs for exactly as long as there is one. */
  ring: ServiceRing | null;
  /** For the service, or the open app. */
  tickInMs: number | null;
}

function serviceRing(state: RingState, ring: Ring, { silent, inCall }: AndroidConditions): ServiceRing {
  const { sound, title, body } = ring.alarm;
  const startedAt = state.pending[0]?.startedAt ?? ring.joinedAt;
  const courteous = inCall && state.steady - startedAt < CALL_COURTESY;
  const level = state.hold?.level ?? (courteous ? 'quiet' : 'full');
  return {
    sound,
    title,
    body,
    level: silent && !ring.throughSilent ? 'silent' : level,
    vibrate: level === 'full',
  };
}

export function planAndroid(state: RingState, conditions: AndroidConditions): AndroidPlan {
  const ring = currentRing(state);
  const testAt = state.test && instantOf(state, state.test.startsAt);
  return {
    alarmAt: firstSetTime(state)?.next.at ?? null,
    watchdogAt: ring ? state.seen.now + REFIRE_DELAY : testAt,
    sleepCheckAt: nextSleepCheck(state),
    readSleep: wantsSleep(state),
    ring: ring && serviceRing(state, ring, conditions),
    tickInMs: nextTickIn(state),
  };
}
