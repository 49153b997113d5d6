export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The phone's clock, in milliseconds since the epoch. */
export type Clock = number;
/** What a wall clock shows, in milliseconds counted as if its zone were UTC. */
export type Reading = number;
/** Real milliseconds since a life began, which nobody can set. */
export type Elapsed = number;
/** Days since 1970-01-01 on the wall calendar. */
export type Day = number;

export const dayOf = (reading: Reading): Day => Math.floor(reading / DAY);
export const weekdayOn = (day: Day): number => (day + 4) % 7;
/** `2027-01-11 07:00:00.000` */
export const print = (reading: Reading): string =>
  new Date(reading).toISOString().replace('T', ' ').slice(0, -1);
export const printDay = (day: Day): string => print(day * DAY).slice(0, 10);
export const printMinute = (minute: number): string => print(minute * MINUTE).slice(11, 16);

const KNOWN = { from: Date.UTC(2026, 0), until: Date.UTC(2030, 0) };

interface Era {
  offset: number;
  until: Clock;
}

function erasOf(timeZone: string): Era[] {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const offsetAt = (clock: Clock) => Date.parse(`${format.format(clock).replace(' ', 'T')}Z`) - clock;
  const eras: Era[] = [];
  let offset = offsetAt(KNOWN.from);
  for (let week = KNOWN.from; week < KNOWN.until; week += 7 * DAY) {
    if (offsetAt(week + 7 * DAY) === offset) continue;
    let until = week;
    while (offsetAt(until + 6 * HOUR) === offset) until += 6 * HOUR;
    while (offsetAt(until) === offset) until += 15 * MINUTE;
    eras.push({ offset, until });
    offset = offsetAt(until);
  }
  return [...eras, { offset, until: Infinity }];
}

const zones = new Map<string, Zone>();

/** A time zone as a table of its clock changes. */
export class Zone {
  private readonly eras: Era[];

  private constructor(readonly name: string) {
    this.eras = erasOf(name);
  }

  static named(name: string): Zone {
    if (!zones.has(name)) zones.set(name, new Zone(name));
    return zones.get(name)!;
  }

  reading(clock: Clock): Reading {
    return clock + this.eraAt(clock).offset;
  }

  /** A reading that comes twice is its first. One that is left out falls where the old offset would put it. */
  clock(reading: Reading): Clock {
    const index = this.eras.findIndex(({ offset, until }) => reading - offset < until);
    const clock = reading - this.eras[index]!.offset;
    const before = this.eras[index - 1];
    return before && clock < before.until ? reading - before.offset : clock;
  }

  nextChange(after: Clock): Clock {
    return this.eraAt(after).until;
  }

  private eraAt(clock: Clock): Era {
    return this.eras.find(({ until }) => clock < until)!;
  }
}
