import { REFIRE_DELAY } from '@/domain/mornings/timing';
import { SECOND } from '@/domain/time/units';

import { currentRing } from '../ring';
import type { RingEvent, RingState, Steady } from '../state';

import { type Access, usesAlarmKit } from './alert';

/** Arming is asynchronous, and the system refuses a time that has passed. */
const ARMING_LEAD = 2 * SECOND;
/** A watchdog further off than this is left where it is, which spares the system a call for each rep. */
const WATCHDOG_SLACK = 20 * SECOND;
/** AlarmKit can report an alarm as alerting after a volume button muted it, so running code starts it afresh. */
export const RESTART_AFTER = 25 * SECOND;

/** When the system's own ring starts next, or last started. */
export interface Refire {
  cause: 'watchdog' | 'dismissal' | 'due';
  at: Steady;
}

export interface IosState extends RingState {
  refire?: Refire | null;
}

export interface IosConditions extends Access {
  /** The app's own ring is playing on the speaker, loudly enough to count. */
  audible: boolean;
}

/** An early or late ring has just begun. The system holds nothing for such a time, so it isn't ringing. */
function beganOffTime({ journal, seen: { now } }: RingState): boolean {
  const entry = journal.findLast(({ kind }) => kind === 'rang');
  return entry?.kind === 'rang' && entry.rangAt === now && Math.abs(now - entry.scheduledAt) > ARMING_LEAD;
}

export function nextRefire(state: IosState, event: RingEvent, conditions: IosConditions): Refire | null {
  const ring = currentRing(state);
  if (!ring) return state.test && { cause: 'watchdog', at: state.test.startsAt };

  const { steady, refire: last } = state;
  if (conditions.audible || state.hold) {
    const fresh = last?.cause === 'watchdog' && last.at - steady > WATCHDOG_SLACK;
    return fresh ? last : { cause: 'watchdog', at: steady + REFIRE_DELAY };
  }

  const awaited = last && last.at > steady ? last : null;
  const soon: Refire = { cause: 'due', at: Math.min(steady + ARMING_LEAD, awaited?.at ?? Infinity) };
  const alarmKit = usesAlarmKit(ring.throughSilent, conditions);
  if (event.kind === 'dismissed') {
    // Notifications keep to the deadline's 30-second grid, and running code would hush one that came early.
    const delay = (!alarmKit && (ring.endsAt - steady) % REFIRE_DELAY) || REFIRE_DELAY;
    // A second dismissal buys nothing.
    return { cause: 'dismissal', at: awaited?.at ?? steady + delay };
  }
  if (event.kind === 'refire' || event.kind === 'left') return soon;
  // A watchdog left by a ring that has just ended must not hush the first ring of the next.
  if (awaited?.cause === 'watchdog' && awaited.at - steady < REFIRE_DELAY) {
    if (state.pending[0]?.startedAt === steady && !beganOffTime(state)) return { cause: 'due', at: steady };
  }
  if (awaited)
    return awaited.cause === 'dismissal' && ring.joinedAt <= awaited.at - REFIRE_DELAY ? awaited : soon;

  if (!last && beganOffTime(state)) return soon;

  const startedAt = Math.max(ring.joinedAt, last?.at ?? ring.joinedAt);
  const stale = alarmKit && steady - startedAt >= RESTART_AFTER;
  return stale ? soon : { cause: 'due', at: startedAt };
}
