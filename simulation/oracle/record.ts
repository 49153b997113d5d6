import { skipsLeft } from './edits';
import { type Alarm, MORNING, type Morning, sameSlot } from './facts';
import type { AppRecord } from './Observation';
import type { Streak } from './streak';
import { print } from './time';
import type { World } from './World';

const sameAlarm = (a: Alarm, b: Alarm) =>
  (Object.keys(a) as (keyof Alarm)[]).every((key) => a[key] === b[key] || `${a[key]}` === `${b[key]}`);

const sameRecord = (a: Morning, b: Morning) =>
  sameSlot(a, b) &&
  a.outcome === b.outcome &&
  a.early === b.early &&
  a.mission === b.mission &&
  a.rangAt === b.rangAt &&
  a.endedAt === b.endedAt;

const bySlot = (a: Morning, b: Morning) => a.reading - b.reading || a.alarmId.localeCompare(b.alarmId);

const wordMorning = ({ alarmId, reading, outcome, mission, rangAt, endedAt }: Morning) =>
  `${alarmId} of ${print(reading).slice(0, 16)} ${outcome} (${mission}, ${print(rangAt)} to ${endedAt ? print(endedAt) : '…'} UTC)`;

function firstDifference<T>(
  held: readonly T[],
  right: readonly T[],
  same: (a: T, b: T) => boolean,
  word: (item: T) => string,
): string | null {
  for (let index = 0; index < Math.max(held.length, right.length); index++) {
    const a = held[index];
    const b = right[index];
    if (!a || !b || !same(a, b))
      return `the app has ${a ? word(a) : 'none'}; right is ${b ? word(b) : 'none'}`;
  }
  return null;
}

/** The first thing in the app's record that is untrue, in words. */
export function faultIn(record: AppRecord, world: World, streak: Streak): string | null {
  const alarm = firstDifference(record.alarms, world.alarms, sameAlarm, JSON.stringify);
  if (alarm) return `Alarm wrong: ${alarm}`;

  const recent = world.mornings.filter(({ reading }) => reading >= record.since).sort(bySlot);
  const morning = firstDifference([...record.mornings].sort(bySlot), recent, sameRecord, wordMorning);
  if (morning) return `Morning miscounted: ${morning}`;

  const figures: [name: string, shown: number | null, right: number | null][] = [
    ['Streak', record.streak.current, streak.current],
    ['Best streak', record.streak.best, streak.best],
    ['Skips left', record.skipsLeft, skipsLeft(world)],
    ['Next ring', record.nextRingAt, world.coming[0]?.at ?? null],
  ];
  for (const [pending, left] of record.timeLeft) {
    const { began } = world.pending.find((own) => sameSlot(own, pending))!;
    figures.push(['Time left', left, began + MORNING - world.elapsed]);
  }
  const wrong = figures.find(([, shown, right]) => shown !== right);
  return wrong ? `${wrong[0]} wrong: the app has ${wrong[1]}; right is ${wrong[2]}` : null;
}
