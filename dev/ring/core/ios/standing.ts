import { type Occurrence, occurrencesAfter } from '@/domain/alarms/occurrence';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { type LocalDate, type Weekday, weekdayOf, WEEKDAYS } from '@/domain/time/calendar';
import { DAY, HOUR, MINUTE } from '@/domain/time/units';
import { type OffsetAt, toInstant } from '@/domain/time/wallClock';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import type { Armed, RingState } from '../state';

import { type Alert, type Local, localOf, nextWeekly, type Trigger, weekdayAt } from './alert';

/** Apple doesn't say how long an unanswered alarm rings. The Clock app's ring for this long. */
export const ALARM_KIT_RING = 15 * MINUTE;
/** How far ahead single dates stand in for a weekday that the system can't be left to repeat. */
const DATED_SPAN = 21 * DAY;
const WEEK = 7 * DAY;
const LONGEST_CLOCK_SHIFT = 2 * HOUR;

/** An alarm's next morning, and what the system can be trusted to repeat. */
export interface Upcoming {
  alarm: SystemAlarm;
  next: Occurrence;
  /** Null where daylight saving starts or ends during the morning, so that only instants will do. */
  local: Local | null;
  /** A repeat has no start date and no exceptions, so a weekday with a date to leave out is not among these. */
  repeating: Weekday[];
  /** Later dates that have had their morning already. */
  settled: LocalDate[];
  /** The clocks have just gone forward, so a repeat of a time that they left out is still to fire. */
  justShifted: boolean;
  /** Weekdays on which daylight saving would part a repeating backup from its first ring. */
  unsteady: Weekday[];
}

export function steadyLocal(occurrence: Occurrence, offsetAt: OffsetAt): Local | null {
  const local = localOf(occurrence);
  return occurrence.at + offsetAt(occurrence.at + MORNING_LENGTH) * MINUTE === local ? local : null;
}

/** There are some only after the clock was set back by days. */
function datesSpentAfter(alarm: SystemAlarm, next: Occurrence, spent: readonly string[]): LocalDate[] {
  const [prefix, suffix, nextId] = [`${alarm.id}@`, `T${alarm.time}`, morningId(alarm.id, next)];
  return spent
    .filter((id) => id > nextId && id.startsWith(prefix) && id.endsWith(suffix))
    .map((id) => id.slice(prefix.length, -suffix.length));
}

/** Those of a week's mornings during which daylight saving starts or ends. */
function unsteadyDates(alarm: SystemAlarm, next: Occurrence, offsetAt: OffsetAt): LocalDate[] {
  const dates: LocalDate[] = [];
  if (offsetAt(next.at - DAY) === offsetAt(next.at + WEEK)) return dates;
  for (const occurrence of occurrencesAfter(alarm, next.at - 1, offsetAt)) {
    if (localOf(occurrence) - localOf(next) >= WEEK) break;
    if (steadyLocal(occurrence, offsetAt) === null) dates.push(occurrence.date);
  }
  return dates;
}

export function upcomingOf(
  { alarm, next, leftOut }: Armed,
  { seen, spent }: RingState,
  offsetAt: OffsetAt,
): Upcoming | null {
  if (!next) return null;
  const local = steadyLocal(next, offsetAt);
  const ahead = leftOut.filter((date) => toInstant({ date, time: alarm.time }, offsetAt) > seen.now);
  const settled = datesSpentAfter(alarm, next, spent);
  const excepted = [...ahead, ...settled].map(weekdayOf);
  if (alarm.skipDate !== null && alarm.skipDate > next.date) excepted.push(weekdayOf(alarm.skipDate));
  if (local === null) excepted.push(weekdayOf(next.date));
  const days = alarm.date === null ? alarm.repeatDays : [];
  return {
    alarm,
    next,
    local,
    repeating: WEEKDAYS.filter((day) => days.includes(day) && !excepted.includes(day)),
    settled,
    unsteady: unsteadyDates(alarm, next, offsetAt).map(weekdayOf),
    justShifted: offsetAt(seen.now - LONGEST_CLOCK_SHIFT) < offsetAt(seen.now),
  };
}

/** AlarmKit's only single alarm that follows the zone is "the next time the clock reads this". */
function single(occurrence: Occurrence, local: Local | null, alarmKit: boolean, localNow: Local): Trigger {
  const follows = local !== null && local > localNow && (!alarmKit || local - localNow < DAY);
  return follows ? { kind: 'once', local } : { kind: 'instant', at: occurrence.at };
}

/** The first ring of every morning to come. */
export function firstRings(
  upcoming: Upcoming,
  alarmKit: boolean,
  localNow: Local,
  offsetAt: OffsetAt,
): Alert[] {
  const { alarm, next, repeating, settled } = upcoming;
  const timeOfDay = localOf(next) % DAY;
  // A notification repeats on one weekday or on all of them.
  const together = repeating.length === WEEKDAYS.length || (alarmKit && repeating.length > 0);
  const groups = together ? [repeating] : repeating.map((day) => [day]);
  const triggers = groups.map((days): Trigger => ({ kind: 'weekly', timeOfDay, days }));

  if (alarm.date !== null || alarm.repeatDays.some((day) => !repeating.includes(day))) {
    for (const occurrence of occurrencesAfter(alarm, next.at - 1, offsetAt)) {
      if (occurrence.at - next.at > DATED_SPAN) break;
      if (repeating.includes(weekdayOf(occurrence.date)) || settled.includes(occurrence.date)) continue;
      triggers.push(single(occurrence, steadyLocal(occurrence, offsetAt), alarmKit, localNow));
    }
  }
  return triggers.map((trigger) => ({ role: 'ring', alarm, trigger }));
}

/** Whether an alarm comes due during the morning that begins at a reading of the clock. */
function joins({ alarm, next }: Upcoming, begins: Local): boolean {
  const first = localOf(next);
  const due = begins < first ? first : first + Math.floor((begins - first) / DAY + 1) * DAY;
  if (due >= begins + MORNING_LENGTH) return false;
  if (alarm.date !== null) return due === first;
  const skipped = alarm.skipDate !== null && due === localOf({ date: alarm.skipDate, time: alarm.time });
  return !skipped && alarm.repeatDays.includes(weekdayAt(due));
}

/**
 * The AlarmKit alarms that take over halfway through an unanswered morning. None is a fixed instant, which after a
 * flight would ring in the night. An alarm that fires over a ringing one can mute both, so a morning that one of
 * the `loud` alarms joins gets none. With `laterOnly` nor does the next, which has re-fires of its own.
 */
export function secondHalves(
  morning: Upcoming,
  loud: readonly Upcoming[],
  localNow: Local,
  laterOnly = false,
): Alert[] {
  const { alarm, next, local, repeating } = morning;
  const first = localOf(next);
  // Daylight saving can bring two set times together that the clock keeps apart.
  const nextIsJoined = loud.some(
    (other) => other.next.at > next.at && other.next.at < next.at + MORNING_LENGTH,
  );
  const isAlone = (begins: Local) =>
    !(begins === first && (nextIsJoined || laterOnly)) && !loud.some((other) => joins(other, begins));

  const triggers: Trigger[] = [];
  const start = first + ALARM_KIT_RING;
  const isSingle = local !== null && !repeating.includes(weekdayAt(first));
  if (isSingle && start - localNow < DAY && isAlone(first)) triggers.push({ kind: 'once', local: start });

  const days = repeating
    .filter((day) => !morning.unsteady.includes(day))
    .map((day) => nextWeekly(first % DAY, [day], localNow - LONGEST_CLOCK_SHIFT - ALARM_KIT_RING))
    // Not for a morning that has begun, since it may be won already.
    .filter((begins) => begins >= first && isAlone(begins))
    .map((begins) => weekdayAt(begins + ALARM_KIT_RING));
  if (days.length > 0) triggers.push({ kind: 'weekly', timeOfDay: start % DAY, days });
  return triggers.map((trigger) => ({ role: 'refire', alarm, trigger }));
}
