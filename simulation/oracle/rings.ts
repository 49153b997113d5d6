import { JUMP_LIMIT, MORNING, OUTCOME_SHOWN, sameSlot } from './facts';
import { isArmed, type SetTime, setTimesIn } from './setTimes';
import { type Clock, DAY, HOUR, MINUTE, type Zone } from './time';
import type { World } from './World';

const SLEEP_READ = 8 * HOUR;

/** iOS can't tell that it was off, so whatever it held with permission is taken to have rung. */
const canRing = (world: World) =>
  world.handset.android ? world.attended && world.permitted : world.gap.start.permitted;

/** A set time adds nothing while its early ring is still pending. */
function ring(world: World, setTime: SetTime) {
  if (!world.pending.some((morning) => sameSlot(morning, setTime))) world.begin(setTime, false);
}

function meet(world: World, setTime: SetTime, jumped: boolean) {
  const { gap } = world;
  const met = { ...setTime, when: world.elapsed };
  gap.met.push(met);
  if (jumped || gap.start.zone.clock(met.reading) <= gap.start.now) gap.displaced.push(met);
  if (jumped) gap.ringingFor += MORNING;
  if (!canRing(world)) {
    gap.unrung.push(met);
    if (world.permitted) world.surprises.add('widget-no-ring');
  } else if (world.now - setTime.at < JUMP_LIMIT) ring(world, setTime);
}

/** Once the phone can ring again, it rings whatever is under 30 minutes past. */
export function ringLate(world: World): void {
  const { gap, now } = world;
  if (gap.unrung.length === 0) return;
  for (const setTime of setTimesIn(now - MORNING, now, world)) {
    if (gap.unrung.some((unrung) => sameSlot(unrung, setTime))) ring(world, setTime);
  }
  gap.unrung = [];
}

/** No further than `msUntilRingChange`. */
export function passTime(world: World, ms: number): void {
  const { coming } = world;
  if (world.pending.length > 0) world.gap.ringingFor += ms;
  world.now += ms;
  world.elapsed += ms;
  const overdue = world.pending.filter(({ began }) => world.elapsed - began >= MORNING);
  world.end(overdue, 'lost');
  for (const setTime of coming) if (setTime.at <= world.now) meet(world, setTime, false);
}

/** The clock is set, or the zone changes. */
export function moveTime(world: World, now: Clock, zone: Zone): void {
  const old = { now: world.now, zone: world.zone, reading: world.reading };
  Object.assign(world, { now, zone });
  const by = zone === old.zone ? now - old.now : world.reading - old.reading;
  if (!world.attended) {
    const what = zone === old.zone ? 'clock' : 'zone';
    world.gap.moves.push({ when: world.elapsed, what, from: old.reading, by, astray: world.gap.astray });
    if (world.pending.length > 0) world.gap.ringingFor += MORNING;
  }

  const [first, last] = [Math.min(now, old.now), Math.max(now, old.now)];
  const near = setTimesIn(first - 2 * DAY, last + 2 * DAY, world);
  const crossesRing = near.some(({ at, reading }) => {
    const ages = [now - at, old.now - old.zone.clock(reading)];
    return Math.max(...ages) >= 0 && Math.min(...ages) < MORNING + OUTCOME_SHOWN;
  });
  const crossesMorning = world.mornings.some(
    ({ endedAt }) =>
      first < last && (endedAt === null || (endedAt <= last && endedAt + OUTCOME_SHOWN > first)),
  );
  // Only a clock that was set back across an outcome puts it ahead, where a zone can move a ring across it.
  const outcomeAhead = zone !== old.zone && world.mornings.some(({ endedAt }) => (endedAt ?? now) > now);
  if (crossesRing || crossesMorning || outcomeAhead) world.surprises.add('widget-time-moved');

  for (const setTime of near) {
    const jumped = setTime.at <= now && old.zone.clock(setTime.reading) > old.now;
    if (jumped && isArmed(setTime, world.mornings)) meet(world, setTime, true);
  }
}

/** The Smart Wake windows that the phone is in a position to watch. */
function windows(world: World) {
  if (!world.pro || !world.permitted || !world.attended) return [];
  return world.coming.flatMap((setTime) => {
    if (setTime.alarm.window === null) return [];
    const opens = setTime.at - setTime.alarm.window * MINUTE;
    const rung = opens <= world.now && world.mornings.findLast((morning) => sameSlot(morning, setTime));
    return rung ? [] : { setTime, opens };
  });
}

export function checkSleep(world: World): void {
  const { now, handset } = world;
  const minute = Math.floor(now / MINUTE);
  if (world.sleepCheckedMinute === minute) return;
  const open = windows(world).filter(({ opens }) => opens <= now);
  if (open.length === 0) return;
  world.sleepCheckedMinute = minute;
  if (!world.health || (world.locked && !handset.android)) return;

  const latest = world.sleep
    .filter(({ end, stage }) => stage !== 'inBed' && end <= now && end > now - SLEEP_READ)
    .sort((a, b) => a.end - b.end)
    .at(-1);
  if (latest?.stage !== 'awake' && latest?.stage !== 'core') return;
  for (const { setTime, opens } of open) {
    if (latest.end >= opens) world.begin(setTime, true);
  }
}

export function msUntilRingChange(world: World): number {
  const { now, elapsed } = world;
  let wait = (world.coming[0]?.at ?? Infinity) - now;
  for (const { began } of world.pending) wait = Math.min(wait, began + MORNING - elapsed);
  for (const { opens } of windows(world))
    wait = Math.min(wait, Math.max(opens - now, MINUTE - (now % MINUTE)));
  return wait;
}
