import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY, MINUTE } from '@/domain/time/units';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';

export type KnownOffsets = [minute: number, offset: number][];

/** As far as a launch looks: back to last week's mornings, and ahead through iOS's 64 notifications. */
const DAYS_SAVED = { back: 14, ahead: 70 };

const zones = new Map<string, OffsetAt>();

/** An IANA zone's offsets. `Intl` is slow, so it is asked once a day, and by the minute only around a change. */
export function offsetsOf(zone: string, saved: KnownOffsets = []): OffsetAt {
  const known = zones.get(zone);
  if (known) return known;
  const exists = saved.length > 0 || (zone && !Number.isNaN(tzOffset(zone, new Date(0))));
  if (!exists) throw new Error(`“${zone}” is not a time zone.`);

  const byMinute = new Map(saved);
  const lookUp = (instant: Instant) => {
    const minute = Math.floor(instant / MINUTE);
    let offset = byMinute.get(minute);
    if (offset === undefined) byMinute.set(minute, (offset = tzOffset(zone, new Date(instant))));
    return offset;
  };
  const offsetAt: OffsetAt = (instant) => {
    const dayStart = Math.floor(instant / DAY) * DAY;
    const offset = lookUp(dayStart);
    return offset === lookUp(dayStart + DAY) ? offset : lookUp(instant);
  };
  zones.set(zone, offsetAt);
  return offsetAt;
}

/** A phone's system has its offsets at hand. A page keeps these across a reload, so that it starts without `Intl`. */
export function offsetsAround({ now, offsetAt }: Clock): KnownOffsets {
  const firstDay = Math.floor(now() / DAY) - DAYS_SAVED.back;
  return Array.from({ length: DAYS_SAVED.back + DAYS_SAVED.ahead }, (_, day) => {
    const dayStart = (firstDay + day) * DAY;
    return [dayStart / MINUTE, offsetAt(dayStart)];
  });
}

/** Text without an offset is refused, since it would be read in this computer's zone and not the phone's. */
export function instantOf(at: string | Instant): Instant {
  if (typeof at === 'number') return at;
  const instant = /T.*(Z|[+-]\d\d:?\d\d)$/.test(at) ? Date.parse(at) : NaN;
  if (Number.isNaN(instant)) throw new Error(`“${at}” is not an ISO instant with an offset or Z.`);
  return instant;
}
