import { nextOccurrence, type Occurrence } from '@/domain/alarms/occurrence';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import type { LocalDate } from '@/domain/time/calendar';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';
import type { JournalEvent, RingResult, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { type Armed, instantOf, type Pending, type RingState, type Steady } from './state';

// These change the draft that `step` made. They replace its lists, so the state it came from is left alone.

const JOURNAL_LIMIT = 2000;
const SPENT_LIMIT = 200;

export function record(draft: RingState, event: JournalEvent) {
  draft.sequence += 1;
  draft.journal = [...draft.journal.slice(1 - JOURNAL_LIMIT), { ...event, sequence: draft.sequence }];
}

export function spend(draft: RingState, id: string) {
  if (!draft.spent.includes(id)) draft.spent = [...draft.spent.slice(1 - SPENT_LIMIT), id];
}

/** Points an alarm at its first occurrence after an instant that is neither skipped nor spent. */
export function aim(state: RingState, alarm: SystemAlarm, after: Instant, offsetAt: OffsetAt): Armed {
  const unskipped = { ...alarm, skipDate: null };
  const leftOut: LocalDate[] = [];
  let next = nextOccurrence(unskipped, after, offsetAt);
  while (next) {
    const skipped = alarm.date === null && next.date === alarm.skipDate;
    if (!skipped && !state.spent.includes(morningId(alarm.id, next))) break;
    leftOut.push(next.date);
    next = nextOccurrence(unskipped, next.at, offsetAt);
  }
  return { alarm, next, leftOut };
}

export const setTimeOf = (alarm: SystemAlarm, { date, time, at }: Occurrence) => ({
  alarmId: alarm.id,
  date,
  time,
  scheduledAt: at,
});

export function begin(draft: RingState, morning: Pending, occurrence: Occurrence) {
  // Progress in a rehearsal must not quieten a real ring.
  if (draft.pending.length === 0) draft.hold = null;
  draft.test = null;
  draft.pending = [...draft.pending, morning];
  record(draft, {
    kind: 'rang',
    morningId: morning.morningId,
    rangAt: instantOf(draft, morning.startedAt),
    ...setTimeOf(morning.alarm, occurrence),
  });
}

export function settle(draft: RingState, morning: Pending, result: RingResult, at: Steady) {
  draft.pending = draft.pending.filter((other) => other.morningId !== morning.morningId);
  record(draft, {
    kind: 'settled',
    morningId: morning.morningId,
    result,
    at: instantOf(draft, at),
    elapsedMs: at - morning.startedAt,
  });
}

export const deadlineOf = (morning: Pending): Steady => morning.startedAt + MORNING_LENGTH;

export function loseOverdue(draft: RingState, by: Steady) {
  for (const morning of draft.pending) {
    if (deadlineOf(morning) <= by) settle(draft, morning, 'lost', deadlineOf(morning));
  }
}

export const findPending = (state: RingState, id: string): Pending | undefined =>
  state.pending.find((morning) => morning.morningId === id);
