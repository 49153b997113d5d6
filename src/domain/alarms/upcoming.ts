import { type Morning, rangEarly } from '../mornings/morning';
import { morningId, secondMorningId } from '../mornings/morningId';
import { HOUR, MINUTE } from '../time/units';
import type { Instant, OffsetAt } from '../time/wallClock';
import { type Alarm, SMART_WAKE_MINUTES } from './alarm';
import { nextOccurrence, type Occurrence, occurrencesAfter } from './occurrence';

export interface UpcomingRing extends Occurrence {
  alarm: Alarm;
}

export interface Outlook {
  alarms: readonly Alarm[];
  mornings: readonly Morning[];
  now: Instant;
  offsetAt: OffsetAt;
}

/**
 * A set time still ahead has had its morning when the clock was set back, or when Smart Wake rang early. After
 * an early ring it stays armed until that ring is won or skipped.
 */
function isSpent(id: string, mornings: readonly Morning[]): boolean {
  const first = mornings.find((morning) => morning.id === id);
  if (!first) return false;
  if (!rangEarly(first) || first.outcome === 'won' || first.outcome === 'skipped') return true;
  return mornings.some((morning) => morning.id === secondMorningId(id));
}

/** The set times at which one alarm is still due, in order. Endless for a repeating alarm. */
export function* ringsOf(
  alarm: Alarm,
  { mornings, now, offsetAt }: Omit<Outlook, 'alarms'>,
): Generator<UpcomingRing, undefined> {
  if (!alarm.enabled) return;
  let ahead: Morning[] | undefined;
  for (const { date, time, at } of occurrencesAfter(alarm, now, offsetAt)) {
    // Nearly always none, so history is read once and not for every date.
    ahead ??= mornings.filter((morning) => morning.alarmId === alarm.id && morning.date >= date);
    if (!isSpent(morningId(alarm.id, { date, time }), ahead)) yield { date, time, at, alarm };
  }
}

/** A set time that a flight west, or a clock set back, has put ahead again after its morning. It won't ring twice. */
function spentRing({ alarms, mornings, now, offsetAt }: Outlook): UpcomingRing | null {
  // A nearer one may only have been won early, with Smart Wake.
  const after = now + SMART_WAKE_MINUTES.max * MINUTE;
  const spent = alarms.flatMap((alarm) => {
    const next = alarm.enabled && nextOccurrence(alarm, after, offsetAt);
    return next && isSpent(morningId(alarm.id, next), mornings) ? { ...next, alarm } : [];
  });
  return spent.sort(bySetTime)[0] ?? null;
}

/** When a spent ring would have been, unless another alarm rings within an hour of it. */
export function silentSetTime(outlook: Outlook): Instant | null {
  const spent = spentRing(outlook);
  if (!spent) return null;
  return ringsUntil(spent.at + HOUR, outlook).some(({ at }) => at >= spent.at - HOUR) ? null : spent.at;
}

const bySetTime = (a: UpcomingRing, b: UpcomingRing) => a.at - b.at;

export const nextRing = (outlook: Outlook): UpcomingRing | null =>
  outlook.alarms.flatMap((alarm) => ringsOf(alarm, outlook).next().value ?? []).sort(bySetTime)[0] ?? null;

export function ringsUntil(until: Instant, outlook: Outlook): UpcomingRing[] {
  const rings: UpcomingRing[] = [];
  for (const alarm of outlook.alarms) {
    for (const ring of ringsOf(alarm, outlook)) {
      if (ring.at > until) break;
      rings.push(ring);
    }
  }
  return rings.sort(bySetTime);
}
