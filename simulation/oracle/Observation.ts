import type { Alarm, Morning, Outcome } from './facts';
import type { Streak } from './streak';
import type { Clock, Reading } from './time';

export interface Glance {
  state: Exclude<Outcome, 'pending'> | 'ringing' | 'next' | 'none' | 'stale';
  nextRingAt: Clock | null;
  streak: number;
}

/** What the app holds and shows. */
export interface AppRecord {
  alarms: readonly Alarm[];
  /** Those set for `since` or later. */
  mornings: readonly Morning[];
  since: Reading;
  timeLeft: ReadonlyMap<Morning, number>;
  nextRingAt: Clock | null;
  streak: Streak;
  skipsLeft: number;
  pro: boolean;
}

/** The truth about the app store, whatever the app believes. */
export interface Store {
  paid: boolean;
  answers: 'now' | 'slowly' | 'never';
}

/** All that the oracle is told of the phone at one step. */
export interface Observation {
  sound: 'full' | 'quiet' | null;
  widget: Glance;
  shielded: boolean;
  /** The system gave the ring's native code a turn in this step. */
  ringRan: boolean;
  /** Null unless the app is in front, or ran in this step. */
  app: { ran: boolean; record: AppRecord; store: Store } | null;
}
