import { ringsUntil } from '../alarms/upcoming';
import { isPending } from '../mornings/morning';
import { morningId } from '../mornings/morningId';
import { MORNING_LENGTH } from '../mornings/timing';
import { deadlineOf, type Situation } from '../Situation';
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
const LOCK_HORIZON = 14 * DAY;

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
  return mornings.filter(isPending).flatMap((morning) => {
    const { alarmId, date, setTime } = morning;
    const lockAt = alarms.find((alarm) => alarm.id === alarmId && alarm.enabled)?.bedtimeLockAt;
    if (!lockAt) return [];
    return {
      startTime: lastLockTimeBefore({ date, time: setTime }, lockAt),
      endAt: toIso(deadlineOf(morning, { deadlines })),
    };
  });
}

function locksOfComingRings(situation: LockSituation): LockTimes[] {
  const alarms = situation.alarms.filter(({ bedtimeLockAt }) => bedtimeLockAt);
  // A set time stays armed after Smart Wake has rung early, but its lock belongs to the early morning.
  const rung = new Set(situation.mornings.map(({ id }) => id));
  return ringsUntil(situation.now + LOCK_HORIZON, { ...situation, alarms }).flatMap(
    ({ alarm, ...setTime }) =>
      alarm.bedtimeLockAt && !rung.has(morningId(alarm.id, setTime))
        ? { startTime: lastLockTimeBefore(setTime, alarm.bedtimeLockAt), endAt: printWallClock(setTime) }
        : [],
  );
}

/**
 * Every lock of the future in which the user does nothing, in order. Apps are shielded while any is in force. Those
 * that overlap stay apart here, since Smart Wake or a change of zone can move one's end and not the other's.
 */
export function bedtimeLocks(situation: LockSituation, appSelectionToken: string | null): LockConfig[] {
  if (appSelectionToken === null) return [];
  return [...locksOfPendingMornings(situation), ...locksOfComingRings(situation)]
    .map((times) => ({ times, span: lockSpan(times, situation.offsetAt) }))
    .filter(({ span }) => span.end > Math.max(span.start, situation.now))
    .sort((a, b) => a.span.start - b.span.start)
    .map(({ times }) => ({ appSelectionToken, ...times }));
}
