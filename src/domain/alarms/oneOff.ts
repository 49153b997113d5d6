import { isPending } from '../mornings/morning';
import { morningId } from '../mornings/morningId';
import { HOUR } from '../time/units';
import type { Alarm } from './alarm';
import { nextOccurrence } from './occurrence';
import { type Outlook, ringsOf } from './upcoming';

/** A set time that a clock or zone change jumps over still rings, up to this late. */
const LATEST_RING = 3 * HOUR;

/** Whether a one-off has had its morning or missed it, and so turns itself off. */
export function isOver(
  alarm: Alarm,
  outlook: Omit<Outlook, 'alarms'>,
  missedIds: readonly string[],
): boolean {
  if (!alarm.enabled || !alarm.date || ringsOf(alarm, outlook).next().value) return false;
  const own = outlook.mornings.filter(({ alarmId }) => alarmId === alarm.id);
  if (own.some(isPending)) return false;
  const id = morningId(alarm.id, { date: alarm.date, time: alarm.time });
  return (
    own.some((morning) => morning.id === id) ||
    missedIds.includes(id) ||
    !nextOccurrence(alarm, outlook.now - LATEST_RING, outlook.offsetAt)
  );
}
