import { nextOccurrence } from '@/domain/alarms/occurrence';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH, REFIRE_DELAY } from '@/domain/mornings/timing';
import { WEEKDAYS } from '@/domain/time/calendar';
import { DAY, MINUTE } from '@/domain/time/units';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';

import { deadlineOf, findPending } from '../mornings';
import { currentRing, nextTickIn, type Ring, testRing } from '../ring';
import { wantsSleep } from '../smartWake';
import { instantOf, type RingState } from '../state';

import { type Access, type Alert, type Local, nextWeekly, type Trigger, usesAlarmKit } from './alert';
import { type IosState, type Refire, RESTART_AFTER } from './refire';
import { ALARM_KIT_RING, firstRings, secondHalves, steadyLocal, type Upcoming, upcomingOf } from './standing';

export const NOTIFICATION_LIMIT = 64;
/** Later mornings' first rings come first, but never leave the nearest morning less than ten minutes. */
const FIRST_RING_LIMIT = NOTIFICATION_LIMIT - 20;
/** AlarmKit's own limit is unpublished, and reported to be near 100. Re-fires come on top of this. */
const ALARM_KIT_LIMIT = 60;
/** Below this share of the media volume, the app's own ring doesn't count as heard. */
export const AUDIBLE_VOLUME = 0.3;

/** What iOS should hold after a step. It is the whole future, since no code may run again before it rings. */
export interface IosPlan {
  alarms: Alert[];
  notifications: Alert[];
  /** First rings that have just come due. The system may be late with one, so it is neither cancelled nor added. */
  due: Alert[];
  /** Whatever the system is ringing now is to be stopped. */
  hush: boolean;
  readSleep: boolean;
  tickInMs: number | null;
}

export interface AppRing {
  sound: string;
  level: 'full' | 'quiet' | 'silent';
  throughSilent: boolean;
}

/** What the app plays for as long as it is running. */
export function appRing(state: RingState): AppRing | null {
  const ring = currentRing(state);
  return (
    ring && { sound: ring.alarm.sound, level: state.hold?.level ?? 'full', throughSilent: ring.throughSilent }
  );
}

export function planIos(state: IosState, access: Access, offsetAt: OffsetAt): IosPlan {
  const { now } = state.seen;
  const localNow = now + offsetAt(now) * MINUTE;
  const onAlarmKit = ({ alarm }: Upcoming) => usesAlarmKit(alarm.ringThroughSilent, access);
  const upcoming = state.alarms
    .map((armed) => upcomingOf(armed, state, offsetAt))
    .filter((morning) => morning !== null)
    .sort((a, b) => a.next.at - b.next.at);

  const first = (alarmKit: boolean, limit: number) => {
    const own = upcoming.filter((morning) => onAlarmKit(morning) === alarmKit);
    const alerts = own.flatMap((morning) => firstRings(morning, alarmKit, localNow, offsetAt));
    return earliest(alerts, limit, now, localNow);
  };
  const alarms = first(true, ALARM_KIT_LIMIT);
  const notifications = first(false, FIRST_RING_LIMIT);

  const mornings = upcoming.filter((morning) => !addsNothing(state, morning));
  const loud = mornings.filter(onAlarmKit);
  alarms.push(...loud.flatMap((morning) => secondHalves(morning, loud, localNow)));
  const early = upcoming.filter((morning) => onAlarmKit(morning) && addsNothing(state, morning));
  alarms.push(...early.flatMap((morning) => secondHalves(morning, [...loud, ...early], localNow, true)));

  const ring = currentRing(state) ?? testRing(state);
  const { refire } = state;
  let tickInMs = nextTickIn(state);
  if (ring && refire) {
    const alarmKit = usesAlarmKit(ring.throughSilent, access);
    const ownSetTime = early[0]?.next.at;
    if (alarmKit) alarms.push(...refireAlarms(state, ring, refire, loud[0]?.next.at ?? null, ownSetTime));
    const nextAlarm = alarmKit ? upcoming.find(onAlarmKit)?.next.at : undefined;
    notifications.push(...refireNotifications(state, ring, refire, alarmKit, nextAlarm));
    if (alarmKit && tickInMs !== null)
      tickInMs = Math.min(tickInMs, refire.at + RESTART_AFTER - state.steady);
  }
  const room = NOTIFICATION_LIMIT - notifications.length;
  notifications.push(
    ...chains(mornings, ring ? instantOf(state, ring.endsAt) : now, room, localNow, offsetAt),
  );

  const hush = !refire || refire.at > state.steady;
  return {
    alarms,
    notifications: access.notifications ? notifications.slice(0, NOTIFICATION_LIMIT) : [],
    due: hush ? [] : justDue(state, offsetAt),
    hush,
    readSleep: wantsSleep(state),
    tickInMs,
  };
}

/** A single date was armed in one of two ways, depending on how far ahead it was. */
function justDue(state: RingState, offsetAt: OffsetAt): Alert[] {
  return state.pending
    .filter(({ startedAt }) => state.steady - startedAt < RESTART_AFTER)
    .flatMap(({ alarm, startedAt }): Alert[] => {
      const at = Math.floor(instantOf(state, startedAt) / MINUTE) * MINUTE;
      return [
        { role: 'ring', alarm, trigger: { kind: 'once', local: at + offsetAt(at) * MINUTE } },
        { role: 'ring', alarm, trigger: { kind: 'instant', at } },
      ];
    });
}

/** Smart Wake rang it early, and it will still be pending at its set time. */
function addsNothing(state: RingState, { alarm, next }: Upcoming): boolean {
  const early = findPending(state, morningId(alarm.id, next));
  return early !== undefined && instantOf(state, deadlineOf(early)) > next.at;
}

function earliest(alerts: Alert[], limit: number, now: Instant, localNow: Local): Alert[] {
  if (alerts.length <= limit) return alerts;
  const wait = (trigger: Trigger) => {
    if (trigger.kind === 'instant') return trigger.at - now;
    return (
      (trigger.kind === 'once' ? trigger.local : nextWeekly(trigger.timeOfDay, trigger.days, localNow)) -
      localNow
    );
  };
  return alerts.sort((a, b) => wait(a.trigger) - wait(b.trigger)).slice(0, limit);
}

const alertAt = (role: Alert['role'], { alarm }: Ring, at: Instant): Alert => ({
  role,
  alarm,
  trigger: { kind: 'instant', at },
});

/**
 * The first stays listed once it is due, so that the shell doesn't cancel an alarm that is only late. An early ring's
 * own set time still fires, so it serves as a re-fire, and nothing may fire over it.
 */
function refireAlarms(
  state: RingState,
  ring: Ring,
  refire: Refire,
  nextSetTime: Instant | null,
  ownSetTime?: Instant,
): Alert[] {
  const start = instantOf(state, refire.at);
  const end = instantOf(state, ring.endsAt);
  if (start >= end) return [];
  const clearUntil = nextSetTime ?? Infinity;
  // On the deadline's 30-second grid, so that it needn't move each time the watchdog does.
  const takeover =
    end - Math.floor((end - (ownSetTime ?? start) - ALARM_KIT_RING) / REFIRE_DELAY) * REFIRE_DELAY;
  const alerts: Alert[] = [];
  if (start < Math.min(clearUntil, ownSetTime ?? Infinity)) alerts.push(alertAt('refire', ring, start));
  if (takeover < end && takeover + ALARM_KIT_RING <= clearUntil)
    alerts.push(alertAt('refire', ring, takeover));
  if (end + ALARM_KIT_RING <= clearUntil) alerts.push(alertAt('close', ring, end));
  return alerts;
}

/** One every 30 s, the last ending with the deadline. They also back AlarmKit up, which may not report a swipe. */
function refireNotifications(
  state: RingState,
  ring: Ring,
  refire: Refire,
  alarmKit: boolean,
  nextAlarm: Instant = Infinity,
): Alert[] {
  const { now } = state.seen;
  const start = instantOf(state, refire.at);
  const end = instantOf(state, ring.endsAt);
  const alerts: Alert[] = [];
  // After a dismissal the next slot is soon enough.
  const leads = !alarmKit && refire.cause !== 'dismissal' && start < end;
  if (leads) {
    if (start > now) alerts.push(alertAt('refire', ring, start));
    if (start > end - REFIRE_DELAY) alerts.push(alertAt('close', ring, end));
  }
  // A set time that comes before the watchdog stands in for it, and can be swiped away too.
  const after = refire.cause === 'watchdog' ? Math.min(start, nextAlarm) : now;
  for (let slot = Math.ceil((end - after) / REFIRE_DELAY) - 1; slot > 0; slot--) {
    const at = end - slot * REFIRE_DELAY;
    if (!leads || at !== start) alerts.push(alertAt('refire', ring, at));
  }
  return alerts;
}

/** The same for mornings to come, nearest first, for as long as there is room. */
function chains(
  mornings: Upcoming[],
  from: Instant,
  room: number,
  localNow: Local,
  offsetAt: OffsetAt,
): Alert[] {
  const alerts: Alert[] = [];
  const queue = [...mornings];
  let coveredUntil = from;
  for (let morning = queue.shift(); morning && alerts.length < room; morning = queue.shift()) {
    const { alarm, next, local, repeating: days, justShifted } = morning;
    const repeats = days.length === WEEKDAYS.length && !justShifted && morning.unsteady.length === 0;
    const daily = local !== null && repeats && local + MORNING_LENGTH - localNow <= DAY;
    for (let delay = REFIRE_DELAY; delay < MORNING_LENGTH && alerts.length < room; delay += REFIRE_DELAY) {
      if (next.at + delay < coveredUntil) continue;
      const trigger: Trigger =
        local === null
          ? { kind: 'instant', at: next.at + delay }
          : daily
            ? { kind: 'weekly', timeOfDay: (local + delay) % DAY, days }
            : { kind: 'once', local: local + delay };
      alerts.push({ role: 'refire', alarm, trigger });
    }
    coveredUntil = Math.max(coveredUntil, next.at + MORNING_LENGTH);

    const following = daily || alerts.length >= room ? null : nextOccurrence(alarm, next.at, offsetAt);
    if (!following || morning.settled.includes(following.date)) continue;
    queue.push({ ...morning, next: following, local: steadyLocal(following, offsetAt) });
    queue.sort((a, b) => a.next.at - b.next.at);
  }
  return alerts;
}
