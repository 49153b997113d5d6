import { type Facts, isPending, MORNING, type Morning, OUTCOME_SHOWN, sameSlot, type Slot } from './facts';
import type { Glance } from './Observation';
import { comingSetTimes, isArmed, type SetTime, setTimesIn } from './setTimes';
import { type Streak, streakOf } from './streak';
import { type Clock, DAY, dayOf, MINUTE, type Zone } from './time';
import type { World } from './World';

/** What follows from the facts, and until when it holds if none of them changes. */
export interface Outlook {
  glance: Glance;
  streak: Streak;
  /** Those of the last two hours, in order. */
  outcomes: Glance['state'][];
  /** The set times for which apps are shielded now. */
  lockedFor: Slot[];
  until: Clock;
}

function lockStart({ alarmId, reading }: Slot, { alarms, pro, zone }: Facts): Clock {
  const lockMinute = alarms.find(({ id }) => id === alarmId)?.lockMinute ?? null;
  if (!pro || lockMinute === null) return Infinity;
  const sameDay = dayOf(reading) * DAY + lockMinute * MINUTE;
  return zone.clock(sameDay < reading ? sameDay : sameDay - DAY);
}

export function outlookOf(facts: Facts, coming: readonly SetTime[] = comingSetTimes(facts)): Outlook {
  const { now, zone, mornings } = facts;
  const pending = mornings.filter(isPending);
  const edges = [
    zone.clock((dayOf(zone.reading(now)) + 1) * DAY),
    zone.nextChange(now),
    coming[0]?.at ?? Infinity,
  ];

  const fresh: { state: Glance['state']; at: Clock }[] = [];
  for (const { outcome, endedAt: at } of mornings) {
    if (outcome === 'pending' || at === null || at + OUTCOME_SHOWN <= now) continue;
    edges.push(at, at + OUTCOME_SHOWN);
    if (at <= now) fresh.push({ state: outcome, at });
  }
  const outcomes = fresh.sort((a, b) => a.at - b.at).map(({ state }) => state);

  // After an early ring the lock belongs to that morning, and no longer to the set time.
  const unrung = coming.filter((setTime) => !mornings.some((morning) => sameSlot(morning, setTime)));
  const locks = [...pending, ...unrung].map((slot) => ({ slot, start: lockStart(slot, facts) }));
  edges.push(...locks.map(({ start }) => start));

  const nextRingAt = (facts.permitted && coming[0]?.at) || null;
  const state = pending.length > 0 ? 'ringing' : (outcomes.at(-1) ?? (nextRingAt ? 'next' : 'none'));
  const streak = streakOf(facts);
  return {
    glance: { state, nextRingAt, streak: streak.current },
    streak,
    outcomes,
    lockedFor: locks.flatMap(({ slot, start }) => (start <= now ? slot : [])),
    until: Math.min(...edges.filter((edge) => edge > now)),
  };
}

/** The facts as the app knew them when it last ran. */
export type Memory = Pick<World, keyof Facts | 'elapsed'>;

export function remember({ now, elapsed, zone, alarms, mornings, restDays, permitted, pro }: World): Memory {
  return { now, elapsed, zone, alarms, mornings, restDays, permitted, pro };
}

export interface EarlyRing extends Slot {
  deadline: Clock;
}

/** The facts at a reading of the clock, had nothing happened since but unanswered rings, some of them early. */
export function foresee(memory: Memory, now: Clock, zone: Zone, earlyRings: readonly EarlyRing[]): Facts {
  const lostAt = <M>(morning: M, deadline: Clock) =>
    deadline <= now
      ? { ...morning, outcome: 'lost' as const, endedAt: deadline }
      : { ...morning, outcome: 'pending' as const, endedAt: null };
  const deadlineOf = ({ began }: { began: number }) => memory.now + began + MORNING - memory.elapsed;
  const pending = memory.mornings.filter(isPending);

  const mornings: Morning[] = memory.mornings.map((each) => {
    if (each.endedAt === null) return lostAt(each, deadlineOf(each));
    return each.endedAt + OUTCOME_SHOWN > memory.now ? each : { ...each, endedAt: null };
  });
  const last = Math.max(now, ...earlyRings.map(({ reading }) => zone.clock(reading)));
  const rung: Omit<Morning, 'outcome' | 'endedAt'>[] = [];
  for (const setTime of memory.permitted ? setTimesIn(memory.now - 2 * DAY, last, { ...memory, zone }) : []) {
    const { alarm, alarmId, reading, at } = setTime;
    const planned = memory.zone.clock(reading);
    const absorbed = pending.some((early) => sameSlot(early, setTime) && deadlineOf(early) > planned);
    if (planned <= memory.now || absorbed || !isArmed(setTime, memory.mornings)) continue;
    const slot = { alarmId, reading, mission: alarm.mission };
    const early = earlyRings.find((ring) => sameSlot(ring, slot));
    if (early) rung.push({ ...slot, early: true, rangAt: early.deadline - MORNING });
    const onTime = { ...slot, early: false, rangAt: at };
    if (!early || early.deadline <= at) rung.push(onTime);
    // An early ring only brings its date's loss forward, even if a flight east puts the set time before it.
    else if (at + MORNING <= now && now < early.deadline)
      mornings.push({ ...onTime, outcome: 'lost', endedAt: null });
  }
  for (const ring of rung.sort((a, b) => a.rangAt - b.rangAt)) {
    if (ring.rangAt <= now) mornings.push(lostAt(ring, ring.rangAt + MORNING));
  }
  return { ...memory, now, zone, mornings };
}
