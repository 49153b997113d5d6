import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY, MINUTE } from '@/domain/time/units';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';

const zones = new Map<string, OffsetAt>();

/** An IANA zone's offsets. `Intl` is slow, so it is asked once a day, and by the minute only around a change. */
export function offsetsOf(zone: string): OffsetAt {
  const known = zones.get(zone);
  if (known) return known;
  if (!zone || Number.isNaN(tzOffset(zone, new Date(0)))) throw new Error(`“${zone}” is not a time zone.`);

  const byMinute = new Map<number, number>();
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

/** Text without an offset is refused, since it would be read in this computer's zone and not the phone's. */
export function instantOf(at: string | Instant): Instant {
  if (typeof at === 'number') return at;
  const instant = /T.*(Z|[+-]\d\d:?\d\d)$/.test(at) ? Date.parse(at) : NaN;
  if (Number.isNaN(instant)) throw new Error(`“${at}” is not an ISO instant with an offset or Z.`);
  return instant;
}
