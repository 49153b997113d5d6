import type { Occurrence } from '@/domain/alarms/occurrence';
import { morningId, secondMorningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/units';
import { type Instant, toInstant } from '@/domain/time/wallClock';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { aim, begin, findPending, loseOverdue, record, setTimeOf, spend } from './mornings';
import { earlyMark } from './smartWake';
import { type Moment, type RingState, seenAt, type Steady } from './state';

/** The two clocks are read one after the other, so they never agree exactly. */
const JITTER = SECOND;
/** What a night of network time corrections can add up to. */
export const DRIFT = MINUTE;
const JUMP_LIMIT = 3 * HOUR;
/** Bounds the work after a clock is set years ahead. */
const LOOK_BACK = 60 * DAY;

/** What happened to time between the last step and this one. */
export interface Passage {
  last: RingState['seen'];
  rebooted: boolean;
  /** What the clock would read had nobody set it. */
  flowedTo: Instant;
  /** Alarms whose next set time the change of zone moved from the future into the past. */
  overtaken: string[];
}

export const hasRebooted = (last: RingState['seen'], moment: Moment): boolean =>
  moment.boot !== last.boot || moment.monotonic < last.monotonic;

/** Moves the steady timeline on, and aims every alarm again if the clock or the zone changed. */
export function passTime(draft: RingState, moment: Moment): Passage {
  const last = draft.seen;
  const rebooted = hasRebooted(last, moment);
  const byClock = moment.now - last.now;
  const elapsed = rebooted ? Math.max(0, byClock) : moment.monotonic - last.monotonic;
  const jump = Math.abs(byClock - elapsed);
  draft.steady += jump < JITTER ? byClock : elapsed;
  draft.seen = seenAt(moment);
  if (rebooted) draft.hold = null;

  const flowedTo = jump < DRIFT ? moment.now : last.now + elapsed;
  const overtaken: string[] = [];
  if (jump >= JITTER || moment.zone !== last.zone) {
    draft.alarms = draft.alarms.map(({ alarm, next }) => {
      const moved = next && { ...next, at: toInstant(next, moment.offsetAt) };
      if (!moved || moved.at > moment.now) return aim(draft, alarm, moment.now, moment.offsetAt);
      if (next.at > moment.now) overtaken.push(alarm.id);
      return { alarm, next: moved, leftOut: [] };
    });
  }
  return { last, rebooted, flowedTo, overtaken };
}

/** Deals with every set time and deadline that has passed, in order. */
export function catchUp(draft: RingState, moment: Moment, passage: Passage) {
  for (let due = firstSetTime(draft); due && due.next.at <= moment.now; due = firstSetTime(draft)) {
    const { alarm, next } = due;
    meetSetTime(draft, alarm, next, moment, passage);
    const aimed = aim(draft, alarm, Math.max(next.at, moment.now - LOOK_BACK), moment.offsetAt);
    draft.alarms = draft.alarms.map((armed) => (armed.alarm.id === alarm.id ? aimed : armed));
  }
  loseOverdue(draft, draft.steady);
}

export function firstSetTime(state: RingState): { alarm: SystemAlarm; next: Occurrence } | null {
  let first = null;
  for (const { alarm, next } of state.alarms) {
    if (next && (!first || next.at < first.next.at)) first = { alarm, next };
  }
  return first;
}

function meetSetTime(
  draft: RingState,
  alarm: SystemAlarm,
  occurrence: Occurrence,
  { now, permitted, unattended }: Moment,
  { last, rebooted, flowedTo, overtaken }: Passage,
) {
  const { at } = occurrence;
  // Nobody saw when the zone changed, so a set time that could have come round in the new zone did.
  const movedPast = overtaken.includes(alarm.id) && (!unattended || at <= last.now);
  const jumped = at > flowedTo || movedPast;

  if (permitted && last.permitted && unattended && !jumped) {
    // Nor when the clock was set: take the reading that leaves the sleeper more time.
    ring(draft, alarm, occurrence, draft.steady - (Math.min(now, flowedTo) - at));
  } else if (permitted && now - at < (jumped ? JUMP_LIMIT : MORNING_LENGTH)) {
    ring(draft, alarm, occurrence, draft.steady);
  } else {
    loseOverdue(draft, draft.steady - (now - at));
    const refused = !permitted || !last.permitted;
    const cause = refused ? 'permission' : jumped ? 'clockChange' : rebooted ? 'phoneOff' : 'stopped';
    record(draft, { kind: 'couldNotRing', cause, ...setTimeOf(alarm, occurrence) });
  }
}

function ring(draft: RingState, alarm: SystemAlarm, occurrence: Occurrence, startedAt: Steady) {
  loseOverdue(draft, startedAt);
  const id = morningId(alarm.id, occurrence);
  const rangEarly = draft.spent.includes(earlyMark(id));
  if (findPending(draft, id)) return;
  spend(draft, id);
  begin(draft, { morningId: rangEarly ? secondMorningId(id) : id, alarm, startedAt }, occurrence);
}
