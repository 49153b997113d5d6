import type { SleepSample } from '@/domain/pro/sleep';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';

import type { EarlyRing } from '../../widgets/core/earlyRings';

export type RingPlatform = 'ios' | 'android';

/** What the rest of the phone tells its alarm system. */
export interface RingWorld {
  now: () => Instant;
  monotonic: () => number;
  zone: () => string;
  offsetAt: OffsetAt;
  granted: (name: 'alarms' | 'notifications') => boolean;
  /** What the health store would return now: nothing when it is denied, locked or late. */
  readSleep: () => SleepSample[];
  /** Android's ring tells the bedtime lock of each pending morning's deadline. */
  endLocksBy?: (deadlines: Record<string, Instant>) => void;
  /** And the widgets, of those that Smart Wake began. */
  showEarlyRings?: (rings: EarlyRing[]) => void;
  /** AlarmKit's Stop intent ends by bringing the live activities up to date. */
  afterStopIntent?: () => void;
}

export interface RingSettings {
  silent: boolean;
  /** From 0 to 1. */
  alarmVolume: number;
  mediaVolume: number;
  /** The kind that mutes alarms on Android, and a Focus that holds back time-sensitive notifications on iOS. */
  doNotDisturb: boolean;
  fullScreen: boolean;
  /** A vendor's battery saver, which force-stops an app that is swiped away. */
  batteryLimits: boolean;
  inCall: boolean;
  /** Before 26.1, so without AlarmKit. */
  olderIos: boolean;
}

export const DEFAULT_SETTINGS: RingSettings = {
  silent: false,
  alarmVolume: 0.8,
  mediaVolume: 0.8,
  doNotDisturb: false,
  fullScreen: true,
  batteryLimits: false,
  inCall: false,
  olderIos: false,
};

/**
 * `closed` is a swipe from the app switcher, which ends the process on iOS and leaves Android's ring service
 * running. `killed` ends the process on both. `forceStopped` is Android's Force stop.
 */
export type AppStatus = 'foreground' | 'background' | 'closed' | 'killed' | 'forceStopped';

export interface Sounding {
  sound: string;
  level: 'full' | 'quiet';
  volume: number;
  source: 'system' | 'app';
}

export interface RingAlert {
  /** Only AlarmKit's `alarm` has a Stop button. */
  style: 'alarm' | 'notification' | 'fullScreen';
  title: string;
  body: string;
  /** An iOS notification whose sound is over stays on the lock screen, but no longer covers a phone in use. */
  spent?: boolean;
}
