import { type Occurrence, occurrencesAfter } from '@/domain/alarms/occurrence';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { type Weekday, weekdayOf, WEEKDAYS } from '@/domain/time/calendar';
import { DAY, HOUR, MINUTE } from '@/domain/time/units';
import type { OffsetAt } from '@/domain/time/wallClock';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import type { Armed } from '../state';

import { type Alert, type Local, localOf, nextWeekly, type Trigger } from './alert';

/** Apple doesn't say how long an unanswered alarm rings. The Clock app's ring for this long. */
export const ALARM_KIT_RING = 15 * MINUTE;
/** How far ahead single dates stand in for a weekday that the system can't be left to repeat. */
const DATED_SPAN = 21 * DAY;
const LONGEST_CLOCK_SHIFT = 2 * HOUR;

/** An alarm's next morning, and what the system can be trusted to repeat. */
export interface Upcoming {
  alarm: SystemAlarm;
  next: Occurrence;
  /** Null where daylight saving starts or ends during the morning, so that only instants will do. */
  local: Local | null;
  /** A repeat has no start date and no exceptions, so a weekday with a date to leave out is not among these. */
  repeating: Weekday[];
}

export function steadyLocal(occurrence: Occurrence, offsetAt: OffsetAt): Local | null {
  const local = localOf(occurrence);
  return occurrence.at + offsetAt(occurrence.at + MORNING_LENGTH) * MINUTE === local ? local : null;
}

export function upcomingOf({ alarm, next, leftOut }: Armed, offsetAt: OffsetAt): Upcoming | null {
  if (!next) return null;
  const local = steadyLocal(next, offsetAt);
  const excepted = leftOut.map(weekdayOf);
  if (alarm.skipDate !== null && alarm.skipDate > next.date) excepted.push(weekdayOf(alarm.skipDate));
  if (local === null) excepted.push(weekdayOf(next.date));
  const days = alarm.date === null ? alarm.repeatDays : [];
  return {
    alarm,
    next,
    local,
    repeating: WEEKDAYS.filter((day) => days.includes(day) && !excepted.includes(day)),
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
  const { alarm, next, repeating } = upcoming;
  const timeOfDay = localOf(next) % DAY;
  // A notification repeats on one weekday or on all of them.
  const together = repeating.length === WEEKDAYS.length || (alarmKit && repeating.length > 0);
  const groups = together ? [repeating] : repeating.map((day) => [day]);
  const triggers = groups.map((days): Trigger => ({ kind: 'weekly', timeOfDay, days }));

  if (alarm.date !== null || alarm.repeatDays.some((day) => !repeating.includes(day))) {
    for (const occurrence of occurrencesAfter(alarm, next.at - 1, offsetAt)) {
      if (occurrence.at - next.at > DATED_SPAN) break;
      if (repeating.includes(weekdayOf(occurrence.date))) continue;
      triggers.push(single(occurrence, steadyLocal(occurrence, offsetAt), alarmKit, localNow));
    }
  }
  return triggers.map((trigger) => ({ role: 'ring', alarm, trigger }));
}

/**
 * The AlarmKit alarm that takes over halfway through an unanswered morning. It is never a fixed instant, which
 * after a flight would ring in the night.
 */
export function secondHalf({ alarm, local, repeating }: Upcoming, localNow: Local): Alert | null {
  if (local === null) return null;
  const start = local + ALARM_KIT_RING;
  if (alarm.date !== null) {
    return start - localNow < DAY ? { role: 'refire', alarm, trigger: { kind: 'once', local: start } } : null;
  }
  const timeOfDay = start % DAY;
  const pastMidnight = timeOfDay < ALARM_KIT_RING ? 1 : 0;
  const days = repeating
    .map((day) => ((day + pastMidnight) % 7) as Weekday)
    // Not for a morning that has begun, since it may be won already.
    .filter((day) => nextWeekly(timeOfDay, [day], localNow - LONGEST_CLOCK_SHIFT) >= start);
  return days.length > 0 ? { role: 'refire', alarm, trigger: { kind: 'weekly', timeOfDay, days } } : null;
}
