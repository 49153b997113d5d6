import type { Exception } from './exceptions';
import { type Alarm, type LiveMorning, MORNING, sameSlot, type Slot } from './facts';
import { isArmed, setTimesIn } from './setTimes';
import { DAY, dayOf, type Elapsed, HOUR, MINUTE, SECOND, weekdayOn } from './time';
import type { World } from './World';

// iOS plays out what it was given when the ring's code last ran, at the start of the gap. These are its limits.

const NOTIFICATIONS = 64;
const MOST_FIRST_RINGS = 44;
const NOTIFICATION_SOUND = 30 * SECOND;
const DATED_SPAN = 21 * DAY;
const ALARM_KIT_RING = 15 * MINUTE;

const onAlarmKit = ({ handset }: World, { loud }: { loud: boolean }) =>
  handset.alarmKit && (loud || !handset.notifications);

function nearClockChange({ gap: { start } }: World, { reading }: Slot): boolean {
  const at = start.zone.clock(reading);
  return start.zone.nextChange(at - HOUR) <= at + MORNING;
}

/** A repeat has no exceptions, so a weekday with one ahead has to be given as single dates. */
function datedWeekdays(world: World, alarm: Alarm): Set<number> {
  const { start, mornings } = world.gap;
  const ahead = setTimesIn(start.now, start.now + 50 * DAY, { alarms: [alarm], zone: start.zone });
  const next = ahead.find((setTime) => isArmed(setTime, mornings));
  const odd = ahead.filter(
    (each) => !isArmed(each, mornings) || (each === next && nearClockChange(world, each)),
  );
  return new Set(odd.map(({ reading }) => weekdayOn(dayOf(reading))));
}

function isSingleDate(world: World, { alarmId, reading }: Slot): boolean {
  const alarm = world.alarms.find(({ id }) => id === alarmId)!;
  return alarm.day !== null || datedWeekdays(world, alarm).has(weekdayOn(dayOf(reading)));
}

/** How far ahead a set time was when the system was given it. */
const lead = ({ gap: { start } }: World, { reading }: Slot) => reading - start.zone.reading(start.now);

function isLeftInOldZone(world: World, slot: Slot, alarm: { loud: boolean }): boolean {
  if (!world.gap.moves.some(({ what }) => what === 'zone')) return false;
  const distant = onAlarmKit(world, alarm) && lead(world, slot) >= DAY;
  return nearClockChange(world, slot) || (distant && isSingleDate(world, slot));
}

const promises = new WeakMap<World['gap'], number>();

/** How much ringing the notifications can supply, once every alarm that needs them has its first rings. */
function promisedByNotifications(world: World): number {
  const known = promises.get(world.gap);
  if (known !== undefined) return known;
  let firstRings = 0;
  for (const alarm of world.alarms) {
    if (!alarm.enabled || onAlarmKit(world, alarm)) continue;
    const dated = datedWeekdays(world, alarm).size;
    const single = alarm.day !== null || (alarm.weekdays.length === 7 && dated === 0);
    firstRings += single ? 1 : alarm.weekdays.length + 3 * dated;
  }
  const promised = (NOTIFICATIONS - Math.min(firstRings, MOST_FIRST_RINGS)) * NOTIFICATION_SOUND;
  promises.set(world.gap, promised);
  return promised;
}

/** The time was changed, unseen, during this morning or across its set time. */
const isDisturbed = ({ gap }: World, morning: LiveMorning) =>
  gap.moves.length > 0 &&
  (gap.displaced.some((slot) => sameSlot(slot, morning)) ||
    gap.moves.some(
      ({ when, what }) =>
        when >= morning.began &&
        when < morning.began + MORNING &&
        (what === 'clock' || !gap.pending.some((seen) => sameSlot(seen, morning))),
    ));

/** The gap's first ring, then its only change of time, and nothing that wipes the ring's traces or explains them away. */
function rangBeforeMove(world: World, morning: LiveMorning): boolean {
  const { gap, now } = world;
  const [first] = gap.met;
  if (world.handset.android || gap.moves.length !== 1 || gap.pending.length > 0) return false;
  if (!first || !sameSlot(first, morning) || gap.displaced.includes(first)) return false;
  const wiped =
    world.unreportedSwipeAt >= morning.began || Math.max(gap.bootedAt, gap.permittedAt) > -Infinity;
  if (wiped || morning.began >= gap.moves[0]!.when) return false;
  return !setTimesIn(now - HOUR, now, world).some(({ alarmId }) => alarmId === morning.alarmId);
}

/** An AlarmKit alarm rings on through a change of time, unless the change sets off another. */
const ringsThroughMove = (world: World, morning: LiveMorning) =>
  rangBeforeMove(world, morning) &&
  onAlarmKit(world, morning) &&
  world.elapsed - morning.began < ALARM_KIT_RING &&
  world.alarms.filter((alarm) => alarm.enabled && onAlarmKit(world, alarm)).length === 1;

/** iOS is sure to hold proof that this morning rang before the time was changed. */
export function leftProof(world: World, morning: LiveMorning): boolean {
  if (!rangBeforeMove(world, morning)) return false;
  const firstNotification = morning.began + (onAlarmKit(world, morning) ? NOTIFICATION_SOUND : 0);
  const notified = world.handset.notifications && firstNotification <= world.gap.moves[0]!.when;
  return notified || ringsThroughMove(world, morning);
}

/** The mornings that were pending at some time in the last `ms`. */
const lately = ({ mornings, elapsed }: World, ms: number) =>
  mornings.filter(({ began }) => elapsed - began <= MORNING + ms);

/** Daywon leaves out any alarm of its own that would be ringing at a set time. */
const makesWay = (world: World) =>
  world.coming.some(({ at, alarm }) => at - world.now <= ALARM_KIT_RING && onAlarmKit(world, alarm));

/** Whether another morning's alarm may still have been ringing when this one fired, which mutes both. */
const firedOverAnother = (world: World, fired: Slot, when: Elapsed) =>
  lately(world, world.elapsed - when + ALARM_KIT_RING).some(
    (other) => onAlarmKit(world, other) && (other.early || !sameSlot(other, fired)),
  );

/** The alarm at 15 minutes is a repeat, or under a day ahead. A repeat can't leave out the morning just gone. */
function lacksSecondHalf(world: World, morning: LiveMorning): boolean {
  if (world.elapsed - morning.began < ALARM_KIT_RING || world.gap.pending.includes(morning)) return false;
  const ahead = lead(world, morning) + ALARM_KIT_RING;
  const weekOn = ahead >= 7 * DAY - 2 * HOUR;
  return nearClockChange(world, morning) || (ahead >= DAY && (weekOn || isSingleDate(world, morning)));
}

function whyAlarmKitIsSilent(world: World, mornings: LiveMorning[]): Exception | null {
  const { gap, elapsed } = world;
  // Running code can't hear AlarmKit either, and may take this long to start it afresh.
  const stillHolds = (when: Elapsed) =>
    elapsed - when <= ALARM_KIT_RING && gap.start.elapsed - when < 25 * SECOND;
  // An alarm delivered late after a restart is still ringing when the next one fires.
  const cuts = [world.unreportedSwipeAt, gap.permittedAt, gap.bootedAt + ALARM_KIT_RING];
  if (cuts.some(stillHolds)) return 'ios-unreported-stop';

  const firings = [
    ...gap.pending.map((morning) => ({ ...morning, when: morning.began })),
    ...gap.met.map((met) => ({ ...met, loud: met.alarm.loud })),
  ];
  const fired = firings.findLast((each) => onAlarmKit(world, each) && stillHolds(each.when));
  if (makesWay(world) || (fired && firedOverAnother(world, fired, fired.when))) return 'ios-close-alarms';
  if (lacksSecondHalf(world, mornings.at(-1)!)) return 'ios-second-half';
  return followsClock(world) ? 'ios-follows-clock' : null;
}

/** A restart has just delivered what it missed of a morning. */
function deliversLate(world: World): boolean {
  const sinceBoot = world.elapsed - world.gap.bootedAt;
  const ringsFor = world.handset.alarmKit ? ALARM_KIT_RING : NOTIFICATION_SOUND;
  return (
    sinceBoot < ringsFor &&
    lately(world, MORNING + sinceBoot).some(({ began }) => began <= world.gap.bootedAt)
  );
}

/** Silence needs a reason for AlarmKit and another for the notifications. */
export function whyIosIsSilent(world: World, onTheDot: boolean): Exception | null {
  const { gap, pending, handset } = world;
  const loud = pending.filter((morning) => onAlarmKit(world, morning));
  // The notifications that back AlarmKit up begin 30 s after the set time.
  const alarmKitAlone = onTheDot && loud.length > 0;
  if (alarmKitAlone && firedOverAnother(world, loud[0]!, world.elapsed)) return 'ios-close-alarms';
  if (world.attended) return null;
  if (!gap.start.permitted) return 'ios-permission-back';
  if (pending.some((morning) => ringsThroughMove(world, morning))) return null;
  if (pending.some((morning) => isDisturbed(world, morning))) return 'ios-follows-clock';
  if (pending.some((morning) => isLeftInOldZone(world, morning, morning))) return 'ios-fixed-date';

  const mute = world.silent || !handset.notifications;
  if (alarmKitAlone && deliversLate(world)) return 'ios-late-delivery';
  if (alarmKitAlone) return followsClock(world) ? 'ios-follows-clock' : null;
  if (!mute && gap.ringingFor < promisedByNotifications(world)) return null;
  if (onTheDot && gap.met.length <= MOST_FIRST_RINGS && lead(world, pending[0]!) < DATED_SPAN) return null;
  if (loud.length === 0) return 'ios-64-notifications';
  const reason = whyAlarmKitIsSilent(world, loud);
  return reason && !mute ? 'ios-64-notifications' : reason;
}

function followsClock(world: World): boolean {
  const { gap, now } = world;
  if (gap.moves.length === 0) return false;
  if (lately(world, ALARM_KIT_RING).some((morning) => isDisturbed(world, morning))) return true;
  // A stray ring goes on through a further change of time.
  const carried = gap.moves.some(({ when, astray }) => astray && world.elapsed - when <= ALARM_KIT_RING);
  if (carried) return true;
  const clockSet = gap.moves.some(({ what }) => what === 'clock');
  const sinceStart = now - gap.start.now;
  // Re-fires are instants, each of which can be delivered half an hour late and then ring on.
  const reach = 2 * MORNING + ALARM_KIT_RING;
  if (clockSet && gap.pending.length > 0 && sinceStart >= 0 && sinceStart < reach) return true;
  const furthest = Math.max(...gap.moves.map(({ from, by }) => Math.max(from, from + by)));
  return setTimesIn(now - reach, now, world).some(({ reading }) => reading <= furthest);
}

export function whyIosSounds(world: World): Exception | null {
  const { gap, elapsed, now } = world;
  const sinceDeadline = elapsed - Math.max(...gap.pending.map(({ began }) => began + MORNING));
  const refired = gap.pending.some((morning) => onAlarmKit(world, morning)) && sinceDeadline < ALARM_KIT_RING;
  const next = world.coming.find(({ alarm }) => onAlarmKit(world, alarm));
  if (refired && next && next.at - now + sinceDeadline < ALARM_KIT_RING) return 'ios-overrun';

  if (deliversLate(world)) return 'ios-late-delivery';
  if (followsClock(world)) return 'ios-follows-clock';
  const inOldZone = setTimesIn(now - MORNING, now, { alarms: world.alarms, zone: gap.start.zone });
  return inOldZone.some((setTime) => isLeftInOldZone(world, setTime, setTime.alarm))
    ? 'ios-fixed-date'
    : null;
}
