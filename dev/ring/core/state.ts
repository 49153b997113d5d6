import type { Occurrence } from '@/domain/alarms/occurrence';
import type { SleepStage } from '@/domain/pro/sleep';
import type { LocalDate } from '@/domain/time/calendar';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';
import type { JournalEntry, RingResult, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

export const STATE_VERSION = 1;

/** Milliseconds on the ring's own timeline: monotonic time, carried across reboots by the wall clock. */
export type Steady = number;

/** What the shell reads from the system for each step. */
export interface Moment {
  now: Instant;
  monotonic: number;
  /** Differs from one boot to the next. */
  boot: string;
  zone: string;
  offsetAt: OffsetAt;
  /** Whether the system lets the app ring at all. */
  permitted: boolean;
  /** The system may have rung by itself since the last step, with none of our code running. Never on Android. */
  unattended: boolean;
}

export interface Armed {
  alarm: SystemAlarm;
  next: Occurrence | null;
  /** Dates before `next` that are still to come but must not ring: skipped, or rung already. */
  leftOut: LocalDate[];
}

export interface Pending {
  morningId: string;
  /** As it stood at the first ring. */
  alarm: SystemAlarm;
  startedAt: Steady;
}

export interface RingState {
  version: typeof STATE_VERSION;
  /** The moment of the last step. */
  seen: Pick<Moment, 'now' | 'monotonic' | 'boot' | 'zone' | 'permitted'>;
  steady: Steady;
  alarms: Armed[];
  /** Oldest first. */
  pending: Pending[];
  hold: { level: 'quiet' | 'silent'; until: Steady } | null;
  test: { alarm: SystemAlarm; startsAt: Steady } | null;
  /** The latest mornings that have rung, so that a clock set back can't repeat one. */
  spent: string[];
  /** The minute since the epoch in which sleep was last read. */
  sleepReadMinute: number | null;
  /** This state replaces one that couldn't be read, and is under a minute old. */
  recovering: boolean;
  journal: JournalEntry[];
  /** The last sequence number given out. */
  sequence: number;
}

export interface SleepEnd {
  end: Instant;
  stage: SleepStage;
}

export type RingEvent =
  /** A delivery, a timer, a boot, a launch, or a change of clock, zone or permission: the moment says which. */
  | { kind: 'tick' }
  | { kind: 'schedule'; alarm: SystemAlarm }
  | { kind: 'cancel'; alarmId: string }
  | { kind: 'cancelAll' }
  | { kind: 'dismissed' }
  | { kind: 'refire'; morningId: string }
  | { kind: 'hold'; level: 'quiet' | 'silent' }
  | { kind: 'left' }
  | { kind: 'result'; morningId: string; result: RingResult }
  | { kind: 'acknowledge'; sequence: number }
  | { kind: 'startTest'; alarm: SystemAlarm }
  | { kind: 'stopTest' }
  | { kind: 'sleepRead'; samples: SleepEnd[] };

export const seenAt = ({ now, monotonic, boot, zone, permitted }: Moment): RingState['seen'] => ({
  now,
  monotonic,
  boot,
  zone,
  permitted,
});

export const emptyState = (moment: Moment, recovering: boolean): RingState => ({
  version: STATE_VERSION,
  seen: seenAt(moment),
  steady: 0,
  alarms: [],
  pending: [],
  hold: null,
  test: null,
  spent: [],
  sleepReadMinute: null,
  recovering,
  journal: [],
  sequence: 0,
});

/** Where a point of the steady timeline falls on the clock as it is set now. */
export const instantOf = (state: RingState, steady: Steady): Instant =>
  state.seen.now + steady - state.steady;
