import { Violation } from './exceptions';
import { isPending, MORNING, sameSlot, type Slot } from './facts';
import type { Glance } from './Observation';
import { type EarlyRing, foresee, type Memory, type Outlook, outlookOf } from './outlook';
import { DAY, print } from './time';
import type { World } from './World';

// The widgets and the lock run on what the app last wrote. They must match the truth. After something that the
// app could not foresee they may differ from it, but only by matching what it did foresee.

const WIDGET_LASTS = 8 * DAY;
const LOCKS_LAST = 14 * DAY;

const agree = (a: Glance, b: Glance) =>
  a.state === b.state && a.nextRingAt === b.nextRingAt && a.streak === b.streak;

const foreseen = ({ now, zone }: World, memory: Memory, earlyRings: EarlyRing[] = []) =>
  outlookOf(foresee(memory, now, zone, earlyRings));

/** The ring itself tells the widgets of these, so they are no surprise. */
const earlyRingsSince = (memory: Memory, { mornings, now, elapsed }: World): EarlyRing[] =>
  mornings
    .filter((each) => each.early && each.began >= memory.elapsed)
    .filter((each) => !memory.mornings.some((known) => sameSlot(known, each)))
    .map((each) => ({ ...each, deadline: each.endedAt ?? now + each.began + MORNING - elapsed }));

export function checkWidget(world: World, { glance }: Outlook, memory: Memory, widget: Glance): void {
  if (agree(widget, glance)) return;
  const age = world.reading - memory.zone.reading(memory.now);
  if (widget.state === 'stale' && age >= WIDGET_LASTS) return;
  if (age < -DAY) return world.excuses.use('widget-time-moved', memory);

  const surprise = [...world.surprises].at(-1);
  if (surprise) {
    const { glance: planned, outcomes } = foreseen(world, memory, earlyRingsSince(memory, world));
    // A change of zone can reorder two outcomes.
    const states = planned.state === 'ringing' || world.zone === memory.zone ? [] : outcomes;
    if ([planned.state, ...states].some((state) => agree(widget, { ...planned, state }))) {
      return world.excuses.use(surprise, memory);
    }
  }

  const word = ({ state, nextRingAt: next, streak }: Glance) =>
    `${state}, next ring ${next === null ? 'none' : print(world.zone.reading(next))}, streak ${streak}`;
  throw new Violation(`Widget wrong: it shows ${word(widget)}; right is ${word(glance)}`);
}

export function checkLock(world: World, { lockedFor }: Outlook, memory: Memory, shielded: boolean): void {
  const possible = world.appsChosen && world.screenTime;
  if (shielded === (possible && lockedFor.length > 0)) return;
  const planned = possible ? foreseen(world, { ...memory, permitted: true }).lockedFor : [];
  const morningsOf = (slot: Slot, { mornings }: Memory = world) =>
    mornings.filter((morning) => sameSlot(morning, slot));

  if (!shielded) {
    const isOwed = (slot: Slot) =>
      planned.some((other) => sameSlot(other, slot)) &&
      memory.zone.clock(slot.reading) - memory.now <= LOCKS_LAST &&
      (memory.zone.clock(slot.reading) > memory.now || morningsOf(slot, memory).length > 0) &&
      morningsOf(slot).every(isPending);
    if (lockedFor.some(isOwed)) throw new Violation('Lock missing between the lock time and the outcome');
  } else if (planned.length === 0) throw new Violation('Lock in force with no morning to wait for');
  // A set time that couldn't ring has no morning, and its lock lifts when the deadline would have come.
  else if (planned.every((slot) => morningsOf(slot).length > 0)) {
    if (world.handset.android || !world.surprises.has('widget-time-moved'))
      throw new Violation('Lock outlives its morning');
    world.excuses.use('lock-time-moved', memory);
  }
}
