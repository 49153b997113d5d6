import { type LocalDate, shiftDate, type Weekday, weekdayOf } from '../time/calendar';
import {
  dateAt,
  type Instant,
  type LocalTime,
  type OffsetAt,
  toInstant,
  type WallClock,
} from '../time/wallClock';

/** When an alarm rings: on its repeat days, or once on `date`. */
export interface Schedule {
  time: LocalTime;
  repeatDays: readonly Weekday[];
  date?: LocalDate | null;
  /** The one date that Skip next leaves out. */
  skipDate?: LocalDate | null;
}

export interface Occurrence extends WallClock {
  at: Instant;
}

/** Every occurrence strictly after an instant, in order. Endless for a repeating alarm. */
export function* occurrencesAfter(
  { time, repeatDays, date: onlyDate, skipDate }: Schedule,
  after: Instant,
  offsetAt: OffsetAt,
): Generator<Occurrence, undefined> {
  if (onlyDate) {
    const at = toInstant({ date: onlyDate, time }, offsetAt);
    if (at > after) yield { date: onlyDate, time, at };
    return;
  }
  if (repeatDays.length === 0) return;
  // From yesterday, because a daylight-saving gap can push a late time past midnight.
  const start = shiftDate(dateAt(after, offsetAt), -1);
  const startDay = weekdayOf(start);
  for (let days = 0; ; days++) {
    if (!repeatDays.includes(((startDay + days) % 7) as Weekday)) continue;
    const date = shiftDate(start, days);
    const at = toInstant({ date, time }, offsetAt);
    if (at > after && date !== skipDate) yield { date, time, at };
  }
}

export const nextOccurrence = (schedule: Schedule, after: Instant, offsetAt: OffsetAt): Occurrence | null =>
  occurrencesAfter(schedule, after, offsetAt).next().value ?? null;
