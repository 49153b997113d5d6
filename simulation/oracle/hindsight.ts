import { Violation } from './exceptions';
import { isPending, JUMP_LIMIT, type LiveMorning, MORNING, type Morning, sameSlot, type Slot } from './facts';
import { leftProof } from './iosLimits';
import type { AppRecord } from './Observation';
import { HOUR } from './time';
import type { World } from './World';

// When the ring's code runs again, it knows how things stood and how they stand, but not when they changed.

const sameMorning = (a: Morning, b: Morning) => sameSlot(a, b) && a.early === b.early;

/** Permission may have gone before any of the gap's set times, so none of them is held against the sleeper. */
export function forgetUnpermitted(world: World): void {
  const { gap, mornings } = world;
  if (world.handset.android || mornings.length <= gap.mornings.length) return;
  world.setMornings(mornings.slice(0, gap.mornings.length));
  world.excuses.use('record-permission', gap);
}

/** The set times whose morning depends on just when, in the gap, the clock or the zone changed. */
function slotsInDoubt({ gap, elapsed, now, zone, handset }: World): Slot[] {
  const clockSet = gap.moves.some(({ what }) => what === 'clock');
  const lastMove = gap.moves.at(-1)!.when;
  // An hour more, since two zones may change to daylight saving on different days.
  const reach = gap.moves.reduce(
    (sum, { by, what }) => sum + Math.abs(by) + (what === 'zone' ? HOUR : 0),
    MORNING,
  );
  const spanningBoot = clockSet && gap.bootedAt > -Infinity ? gap.pending : [];
  const recent = spanningBoot.filter(({ began }) => elapsed - began < reach);
  if (handset.android) {
    return [...recent, ...gap.met.filter(({ reading }) => now - zone.clock(reading) < JUMP_LIMIT)];
  }
  const near = gap.met.filter(({ when }) => elapsed - when < reach && (clockSet || when <= lastMove));
  // A set time that added nothing to an early ring is a second morning if the time had gone back before it came.
  const absorbed = gap.met.filter(
    (met) =>
      gap.pending.some((morning) => sameSlot(morning, met) && met.when < morning.began + MORNING) &&
      gap.moves.some(({ when, by }) => by < 0 && when >= met.when),
  );
  return [...recent, ...near, ...absorbed, ...gap.displaced];
}

/** Takes the app's word for the mornings in doubt, and for unproven time stamps. Says if a morning changed. */
export function settleDoubts(world: World, record: AppRecord): boolean {
  const { gap, elapsed, mornings } = world;
  const proven = world.pending.filter((morning) => leftProof(world, morning));
  const slots = slotsInDoubt(world).filter((slot) => !proven.some((morning) => sameSlot(morning, slot)));
  const wasSettled = (morning: Morning) =>
    gap.mornings.some((known) => !isPending(known) && sameMorning(known, morning));
  const inDoubt = (morning: Morning) => slots.some((slot) => sameSlot(slot, morning)) && !wasSettled(morning);
  const position = (morning: Morning) => record.mornings.findIndex((each) => sameMorning(each, morning));

  const adopt = (recorded: Morning): LiveMorning => {
    const own = mornings.find((morning) => sameMorning(morning, recorded));
    const left = record.timeLeft.get(recorded);
    const began = left === undefined ? (own?.began ?? elapsed - MORNING) : elapsed + left - MORNING;
    const loud = own?.loud ?? world.alarms.some(({ id, loud }) => loud && id === recorded.alarmId);
    return { ...recorded, loud, began };
  };
  const revise = (own: LiveMorning): LiveMorning[] => {
    if (proven.includes(own)) return [own];
    const recorded = record.mornings[position(own)];
    if (inDoubt(own)) return recorded ? [adopt(recorded)] : [];
    return [recorded ? { ...own, rangAt: recorded.rangAt, endedAt: recorded.endedAt } : own];
  };

  const seen = mornings.slice(0, gap.mornings.length);
  const unforeseen = record.mornings.filter(
    (recorded) => inDoubt(recorded) && !mornings.some((own) => sameMorning(own, recorded)),
  );
  const unseen = [...mornings.slice(seen.length).flatMap(revise), ...unforeseen.map(adopt)];
  const { pending } = world;
  world.setMornings([
    ...seen.flatMap((own, index) => (isPending(gap.mornings[index]!) ? revise(own) : own)),
    ...unseen.sort((a, b) => position(a) - position(b)),
  ]);

  // When in doubt, ring: one that rang in the ordinary way after the last change may gain time, but not lose any.
  for (const own of pending) {
    if (own.began <= gap.moves.at(-1)!.when || gap.displaced.some((slot) => sameSlot(slot, own))) continue;
    if (world.pending.some((kept) => sameSlot(kept, own) && (kept.early || kept.began >= own.began)))
      continue;
    throw new Violation(`Ring missed: ${own.alarmId}’s morning was cut short by an earlier change of time`);
  }
  const story = (all: readonly LiveMorning[]) => all.map(({ outcome, began }) => outcome + began).join();
  const changed = story(mornings) !== story(world.mornings);
  if (changed) world.excuses.use('record-time-moved', gap);
  if (changed || mornings.some(({ endedAt }, index) => endedAt !== world.mornings[index]?.endedAt)) {
    world.surprises.add('widget-time-moved');
  }
  return changed;
}
