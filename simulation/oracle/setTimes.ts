import { type Alarm, type Facts, type Morning, sameSlot, type Slot } from './facts';
import { type Clock, DAY, type Day, dayOf, MINUTE, weekdayOn, type Zone } from './time';

export interface SetTime extends Slot {
  alarm: Alarm;
  at: Clock;
}

export const fallsOn = (alarm: Alarm, day: Day): boolean =>
  alarm.day === day || alarm.weekdays.includes(weekdayOn(day));

function setTimeOn(alarm: Alarm, day: Day, zone: Zone): SetTime {
  const reading = day * DAY + alarm.minute * MINUTE;
  return { alarm, alarmId: alarm.id, reading, at: zone.clock(reading) };
}

/** A set time rings once. After an early ring it stays armed, unless that one was won or skipped. */
export function isArmed(setTime: SetTime, mornings: readonly Morning[]): boolean {
  if (dayOf(setTime.reading) === setTime.alarm.skipDay) return false;
  const last = mornings.findLast((morning) => sameSlot(morning, setTime));
  return !last || (last.early && (last.outcome === 'pending' || last.outcome === 'lost'));
}

/** The enabled alarms' set times after one instant and up to another, armed or not, in order. */
export function setTimesIn(after: Clock, until: Clock, { alarms, zone }: Pick<Facts, 'alarms' | 'zone'>) {
  const found: SetTime[] = [];
  const last = dayOf(zone.reading(until)) + 1;
  for (let day = dayOf(zone.reading(after)) - 1; day <= last; day++) {
    for (const alarm of alarms) {
      const setTime = alarm.enabled && fallsOn(alarm, day) && setTimeOn(alarm, day, zone);
      if (setTime && setTime.at > after && setTime.at <= until) found.push(setTime);
    }
  }
  return found.sort((a, b) => a.at - b.at);
}

export function nextSetTime(alarm: Alarm, { now, zone, mornings }: Facts): SetTime | null {
  for (let day = alarm.day ?? dayOf(zone.reading(now)) - 1; day <= (alarm.day ?? Infinity); day++) {
    const setTime = fallsOn(alarm, day) && setTimeOn(alarm, day, zone);
    if (setTime && setTime.at > now && isArmed(setTime, mornings)) return setTime;
  }
  return null;
}

/** Each enabled alarm's next set time, in order. */
export const comingSetTimes = (facts: Facts): SetTime[] =>
  facts.alarms
    .flatMap((alarm) => (alarm.enabled && nextSetTime(alarm, facts)) || [])
    .sort((a, b) => a.at - b.at);
