import type { LocalDate } from '../time/calendar';
import { HOUR, MINUTE } from '../time/units';
import { type Instant, type OffsetAt, toInstant, type WallClock } from '../time/wallClock';

/**
 * A wall-clock time that follows the zone (`2027-01-08T07:00`), minutes elapsed since one
 * (`2027-01-08T07:00+30m`), or an instant that doesn't follow it (`@1799391600000`).
 */
export type Moment = string;

/** From UTC−12 to UTC+14. */
export const WIDEST_ZONE_CHANGE = 26 * HOUR;

export const midnight = (date: LocalDate): WallClock => ({ date, time: '00:00' });

export const wallMoment = ({ date, time }: WallClock, laterMs = 0): Moment =>
  laterMs ? `${date}T${time}+${laterMs / MINUTE}m` : `${date}T${time}`;

export const fixedMoment = (instant: Instant): Moment => `@${Math.round(instant)}`;

const MOMENT = /^(?:@(\d+)|(\d{4}-\d\d-\d\d)T(\d\d:\d\d)(?:\+(\d+)m)?)$/;

export function resolveMoment(moment: Moment, offsetAt: OffsetAt): Instant {
  const [, instant, date, time, minutes = 0] = MOMENT.exec(moment) ?? [];
  if (instant) return Number(instant);
  if (!date || !time) throw new Error(`“${moment}” is not a moment.`);
  return toInstant({ date, time }, offsetAt) + Number(minutes) * MINUTE;
}
