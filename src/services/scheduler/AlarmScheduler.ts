import type { MissCause } from '@/domain/notice';
import type { LocalDate, Weekday } from '@/domain/time/calendar';
import type { Instant, LocalTime } from '@/domain/time/wallClock';

/** All that native code needs to ring an alarm, day after day, with JavaScript dead. */
export interface SystemAlarm {
  id: string;
  time: LocalTime;
  repeatDays: Weekday[];
  date: LocalDate | null;
  skipDate: LocalDate | null;
  sound: string;
  ringThroughSilent: boolean;
  smartWakeMinutes: number | null;
  /** The alert's words, shown as plain text. */
  title: string;
  body: string;
  /** Opaque to the scheduler. The app restores the alarm from it when its own record can't be read. */
  backup: string;
}

export interface ArmedAlarm {
  systemAlarmId: string;
  /** Exactly as it was scheduled, nulls included. It stays listed until it is cancelled. */
  alarm: SystemAlarm;
}

export type RingResult = 'won' | 'lost' | 'skipped';

interface SetTime {
  alarmId: string;
  date: LocalDate;
  time: LocalTime;
  scheduledAt: Instant;
}

export type JournalEvent =
  | ({ kind: 'rang'; morningId: string; rangAt: Instant } & SetTime)
  | { kind: 'dismissed'; morningId: string; at: Instant }
  /** From `recordResult`, or `lost` at the deadline. `elapsedMs` is monotonic time since the first ring. */
  | { kind: 'settled'; morningId: string; result: RingResult; at: Instant; elapsedMs: number }
  | ({ kind: 'couldNotRing'; cause: MissCause } & SetTime);

export type JournalEntry = JournalEvent & { sequence: number };

/** What can stand between an armed alarm and a sleeper. */
export type Obstacle = 'alarmPermission' | 'notifications' | 'fullScreen' | 'doNotDisturb' | 'batteryLimits';

export interface Readiness {
  /** False when nothing would sound at all. */
  canRing: boolean;
  /** Whether an alarm can be heard through Silent and Focus on this phone, as it is set now. */
  passesSilent: boolean;
  /** Worst first. */
  obstacles: Obstacle[];
}

export interface RingReport {
  armed: ArmedAlarm[];
  /** Oldest first, with the monotonic time left until each one's own deadline. */
  pending: { morningId: string; remainingMs: number }[];
  /** What has not been acknowledged, oldest first. */
  journal: JournalEntry[];
  test: 'none' | 'armed' | 'ringing';
  readiness: Readiness;
}

/**
 * Native code owns the ring: arming, every ring sound (with the app open too), re-fires, the deadline, Smart
 * Wake's checks and noticing that the app was left.
 */
export interface AlarmScheduler {
  /**
   * Arms an alarm from now on, replacing any with its id, and returns its system id. A missing permission
   * doesn't reject: the alarm is kept, and `readiness` says so. A pending morning is left as it is.
   */
  schedule(alarm: SystemAlarm): Promise<string>;
  /** Leaves a pending morning ringing. An unknown id is ignored. */
  cancel(systemAlarmId: string): Promise<void>;
  /** Forgets everything: alarms, pending mornings, queued re-fires, the test alarm and the journal. */
  cancelAll(): Promise<void>;
  /** Brings a pending morning's ring back in full, now. */
  refire(morningId: string): Promise<void>;
  /** The mission progressed: turns the ring down and puts off the re-fire for 20 s, or until the app is left. */
  hold(level: 'quiet' | 'silent'): Promise<void>;
  /** Settles a pending morning, and ignores any other. The sound stops with the last one. */
  recordResult(morningId: string, result: RingResult): Promise<void>;

  /** Catches up to now (rings that came due, deadlines that passed, alarms the system dropped), then reports. */
  report(): Promise<RingReport>;
  /** Drops journal entries up to and including this one. */
  acknowledge(sequence: number): Promise<void>;
  /** Hints that `report` has news: a ring, a dismissal, a deadline, or a clock or zone change. */
  subscribe(listener: () => void): () => void;

  /** Rings through the real path in ten seconds. It is never journalled, and a real ring ends it. */
  startTest(alarm: SystemAlarm): Promise<void>;
  stopTest(): Promise<void>;
  /** Opens the page of the system's settings that removes an obstacle. */
  openFix(obstacle: Obstacle): Promise<void>;
}
