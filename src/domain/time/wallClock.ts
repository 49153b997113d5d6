import { remembered } from '../remembered';
import { dateOfDay, dayNumber, type LocalDate } from './calendar';
import { DAY, MINUTE } from './units';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** `HH:mm` on a 24-hour wall clock. */
export type LocalTime = string;
/** Minutes east of UTC in the phone's zone at an instant. */
export type OffsetAt = (instant: Instant) => number;

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

export const toIso = (instant: Instant): string => new Date(instant).toISOString();

export function toWallClock(instant: Instant, offsetAt: OffsetAt): WallClock {
  const local = toIso(instant + offsetAt(instant) * MINUTE);
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

export const dateAt = (instant: Instant, offsetAt: OffsetAt): LocalDate =>
  dateOfDay(Math.floor((instant + offsetAt(instant) * MINUTE) / DAY));

const sinceMidnight = remembered((time: LocalTime) => Date.parse(`1970-01-01T${time}:00Z`));

/** A time that happens twice is its first instant; one that is left out moves on by the length of the gap. */
export function toInstant({ date, time }: WallClock, offsetAt: OffsetAt): Instant {
  const asUtc = dayNumber(date) * DAY + sinceMidnight(time);
  const before = offsetAt(asUtc - DAY);
  const byEarlierOffset = asUtc - before * MINUTE;
  const after = offsetAt(byEarlierOffset);
  if (after === before) return byEarlierOffset;
  const byLaterOffset = asUtc - after * MINUTE;
  return offsetAt(byLaterOffset) === after ? byLaterOffset : byEarlierOffset;
}
