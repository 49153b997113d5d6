import { nextOccurrence } from '@/domain/alarms/occurrence';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { HOUR } from '@/domain/time/units';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';

import { DRIFT, hasRebooted } from '../catchUp';
import { aim } from '../mornings';
import type { Moment, RingState } from '../state';

/** The alarm at 15 minutes can be delivered half an hour late, and then rings for 15 more. */
const ALERTS_LAST = HOUR;

/** The system's evidence that it rang for an alarm. */
export interface Trace {
  alarmId: string;
  /** What the clock read when a notification was delivered. Null for an AlarmKit alarm, alerting or just stopped. */
  at: Instant | null;
}

/**
 * The moment of a ring that began under 30 minutes ago, before an unseen change of clock or zone. The shell ticks
 * at it first, as if it had been running then. It takes a trace, since a change that came earlier put the ring off.
 */
export function witnessedRing(
  state: RingState,
  traces: readonly Trace[],
  moment: Moment,
  offsetsOf: (zone: string) => OffsetAt,
): Moment | null {
  const last = state.seen;
  if (!moment.unattended || !moment.permitted || !last.permitted || hasRebooted(last, moment)) return null;
  const { now } = moment;
  const flowedTo = last.now + moment.monotonic - last.monotonic;
  if (moment.zone === last.zone && Math.abs(now - flowedTo) < DRIFT) return null;

  const since = Math.max(last.now, flowedTo - MORNING_LENGTH);
  const setTimes = state.alarms.flatMap(({ alarm }) => {
    const own = traces.filter(({ alarmId }) => alarmId === alarm.id);
    // A pending morning's re-fires leave traces too.
    if (own.length === 0 || state.pending.some((morning) => morning.alarm.id === alarm.id)) return [];
    const due = aim(state, alarm, since, offsetsOf(last.zone)).next;
    if (!due || due.at > flowedTo) return [];

    // The new time may account for the ring as well. It is believed if it means another day, or leaves more time.
    const rival = nextOccurrence(alarm, now - ALERTS_LAST, moment.offsetAt);
    const contested =
      rival && rival.at <= now && (rival.date !== due.date || now - rival.at < flowedTo - due.at);
    const proves = ({ at }: Trace) =>
      at === null ? !contested : at >= due.at && at <= flowedTo && (!contested || at > now);
    return own.some(proves) ? due.at : [];
  });
  if (setTimes.length === 0) return null;

  const rangAt = Math.max(...setTimes);
  const monotonic = last.monotonic + rangAt - last.now;
  return { ...moment, now: rangAt, monotonic, zone: last.zone, offsetAt: offsetsOf(last.zone) };
}
