import type { Weekday } from '@/domain/time/calendar';
import { DAY } from '@/domain/time/units';
import { type Instant, toInstant, type WallClock } from '@/domain/time/wallClock';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

/** A wall-clock reading in milliseconds, counted as if the zone were UTC. */
export type Local = number;

export type Trigger =
  | { kind: 'instant'; at: Instant }
  /** These two follow the phone's zone with the app closed. */
  | { kind: 'once'; local: Local }
  | { kind: 'weekly'; timeOfDay: number; days: Weekday[] };

/** One AlarmKit alarm or one notification request. */
export interface Alert {
  /** `close` is soundless: it takes over from a ring at the deadline, when no code can run to stop it. */
  role: 'ring' | 'refire' | 'close';
  alarm: SystemAlarm;
  trigger: Trigger;
}

export function keyOf({ role, alarm, trigger }: Alert): string {
  const when =
    trigger.kind === 'weekly'
      ? `${trigger.timeOfDay} ${trigger.days.join('')}`
      : trigger.kind === 'once'
        ? trigger.local
        : trigger.at;
  return `${role} ${alarm.id} ${trigger.kind} ${when}`;
}

export interface Access {
  /** iOS is 26.1 or later, and the user allows alarms. */
  alarmKit: boolean;
  notifications: boolean;
}

/** With notifications denied, ringing through Silent is better than not ringing. */
export const usesAlarmKit = (throughSilent: boolean, access: Access): boolean =>
  access.alarmKit && (throughSilent || !access.notifications);

export const localOf = (wallClock: WallClock): Local => toInstant(wallClock, () => 0);

/** The epoch fell on a Thursday. */
export const weekdayAt = (local: Local): Weekday => ((Math.floor(local / DAY) + 4) % 7) as Weekday;

export function nextWeekly(timeOfDay: number, days: readonly Weekday[], after: Local): Local {
  let local = Math.floor(after / DAY) * DAY + timeOfDay;
  while (local <= after || !days.includes(weekdayAt(local))) local += DAY;
  return local;
}
