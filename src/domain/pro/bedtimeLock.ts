import type { Alarm } from '../alarms/alarm';
import { ringsUntil } from '../alarms/upcoming';
import { isPending } from '../mornings/morning';
import { morningId } from '../mornings/morningId';
import { MORNING_LENGTH } from '../mornings/timing';
import type { Situation } from '../Situation';
import { shiftDate } from '../time/calendar';
import { DAY } from '../time/units';
import {
  type Instant,
  type LocalTime,
  type OffsetAt,
  toInstant,
  toIso,
  type WallClock,
} from '../time/wallClock';

/** One stretch of time in which the chosen apps are shielded. Native code keeps to it with the app closed. */
export interface LockConfig {
  appSelectionToken: string;
  /** `YYYY-MM-DDTHH:mm` on the wall clock, so it follows the zone. */
  startTime: string;
  /**
   * Until the alarm rings, its set time on the wall clock: the lock lasts to the deadline that follows it.
   * Once it has rung, the deadline itself, as an instant ending in `Z`.
   */
  endAt: string;
}

export interface LockSpan {
  start: Instant;
  end: Instant;
}

type LockTimes = Pick<LockConfig, 'startTime' | 'endAt'>;
type LockSituation = Pick<Situation, 'alarms' | 'mornings' | 'deadlines' | 'now' | 'offsetAt'>;

/** Any win opens the app, which plans afresh. Someone who has given Daywon up is left alone after this long. */
export const LOCK_HORIZON = 14 * DAY;

const printWallClock = ({ date, time }: WallClock) => `${date}T${time}`;

const instantOf = (wallClock: string, offsetAt: OffsetAt) =>
  toInstant({ date: wallClock.slice(0, 10), time: wallClock.slice(11) }, offsetAt);

const lastLockTimeBefore = ({ date, time }: WallClock, lockAt: LocalTime) =>
  printWallClock({ date: lockAt < time ? date : shiftDate(date, -1), time: lockAt });

export const lockSpan = ({ startTime, endAt }: LockTimes, offsetAt: OffsetAt): LockSpan => ({
  start: instantOf(startTime, offsetAt),
  end: endAt.endsWith('Z') ? Date.parse(endAt) : instantOf(endAt, offsetAt) + MORNING_LENGTH,
});

export const lockInForce = (
  locks: readonly LockConfig[],
  now: Instant,
  offsetAt: OffsetAt,
): LockConfig | null =>
  locks.find((lock) => {
    const { start, end } = lockSpan(lock, offsetAt);
    return start <= now && now < end;
  }) ?? null;

function locksOfPendingMornings({ alarms, mornings, deadlines }: LockSituation): LockTimes[] {
  return mornings.filter(isPending).flatMap(({ id, alarmId, date, setTime, rangAt }) => {
    const lockAt = alarms.find((alarm) => alarm.id === alarmId && alarm.enabled)?.bedtimeLockAt;
    if (!lockAt) return [];
    return {
      startTime: lastLockTimeBefore({ date, time: setTime }, lockAt),
      endAt: toIso(deadlines[id] ?? Date.parse(rangAt) + MORNING_LENGTH),
    };
  });
}

function locksOfComingRings(alarms: readonly Alarm[], situation: LockSituation): LockTimes[] {
  // A set time stays armed after Smart Wake has rung early, but its lock belongs to the early morning.
  const rung = new Set(situation.mornings.map(({ id }) => id));
  return ringsUntil(situation.now + LOCK_HORIZON, { ...situation, alarms }).flatMap(
    ({ alarm, ...setTime }) =>
      alarm.bedtimeLockAt && !rung.has(morningId(alarm.id, setTime))
        ? { startTime: lastLockTimeBefore(setTime, alarm.bedtimeLockAt), endAt: printWallClock(setTime) }
        : [],
  );
}

const byStart = (a: LockSpan, b: LockSpan) => a.start - b.start;

function merge(locks: readonly LockTimes[], { now, offsetAt }: LockSituation) {
  const wanted = locks
    .map((times) => ({ ...times, ...lockSpan(times, offsetAt) }))
    .filter(({ start, end }) => end > Math.max(start, now))
    .sort(byStart);

  const merged: typeof wanted = [];
  for (const lock of wanted) {
    const last = merged.at(-1);
    if (!last || lock.start > last.end) merged.push(lock);
    else if (lock.end > last.end) Object.assign(last, { end: lock.end, endAt: lock.endAt });
  }
  return merged;
}

/**
 * Every lock of the future in which the user does nothing, in order. Overlapping ones are merged, except for those
 * that Smart Wake may end early: native code has to find such a lock by its set time, and shorten it alone.
 */
export function bedtimeLocks(situation: LockSituation, appSelectionToken: string | null): LockConfig[] {
  const alarms = situation.alarms.filter(({ bedtimeLockAt }) => bedtimeLockAt);
  if (appSelectionToken === null || alarms.length === 0) return [];
  const coming = (smartWake: boolean) =>
    locksOfComingRings(
      alarms.filter(({ smartWakeMinutes }) => (smartWakeMinutes !== null) === smartWake),
      situation,
    );
  const groups = [
    [...locksOfPendingMornings(situation), ...coming(false)],
    ...coming(true).map((lock) => [lock]),
  ];
  return groups
    .flatMap((group) => merge(group, situation))
    .sort(byStart)
    .map(({ startTime, endAt }) => ({ appSelectionToken, startTime, endAt }));
}
