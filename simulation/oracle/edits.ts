import { type Alarm, isFree } from './facts';
import { fallsOn, nextSetTime } from './setTimes';
import { dayOf, SECOND } from './time';
import type { World } from './World';

// What the sleeper can ask of the app. Each returns false where the app has to refuse.

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MOST_ALARMS = 20;
const SKIPS_A_MONTH = 3;
const PROGRESS_LASTS = 20 * SECOND;

export type Draft = Omit<Alarm, 'skipDay'>;

const find = (world: World, id: string) => world.alarms.find((alarm) => alarm.id === id);

function put(world: World, id: string, alarm: Alarm | null): true {
  const ringing = world.pending.filter(({ alarmId }) => alarmId === id);
  if (!alarm?.enabled) world.end(ringing, 'lost');
  const alarms = alarm && !find(world, id) ? [...world.alarms, alarm] : world.alarms;
  world.alarms = alarms.flatMap((each) => (each.id === id ? (alarm ?? []) : each));
  return true;
}

function clash(a: Alarm, b: Alarm): boolean {
  if (a.id === b.id || !b.enabled || a.minute !== b.minute) return false;
  const day = a.day ?? b.day;
  if (day !== null) return fallsOn(a, day) && fallsOn(b, day);
  return a.weekdays.some((weekday) => b.weekdays.includes(weekday));
}

const addsPro = (draft: Draft, old: Alarm | undefined) =>
  (!isFree(draft.mission) && draft.mission !== old?.mission) ||
  (draft.window !== null && (old?.window ?? null) === null) ||
  (draft.lockMinute !== null && (old?.lockMinute ?? null) === null);

export function save(world: World, draft: Draft): boolean {
  const old = find(world, draft.id);
  if (!old && world.alarms.length === MOST_ALARMS) return false;
  if (!world.pro && addsPro(draft, old)) return false;

  const unmoved = old?.enabled && old.minute === draft.minute && `${old.weekdays}` === `${draft.weekdays}`;
  const alarm = { ...draft, skipDay: unmoved ? old.skipDay : null };
  if (alarm.day === null && alarm.weekdays.length === 0) {
    alarm.day = dayOf(nextSetTime({ ...alarm, weekdays: EVERY_DAY }, world)!.reading);
  }
  const impossible = !nextSetTime(alarm, world) || world.alarms.some((other) => clash(alarm, other));
  return !(alarm.enabled && impossible) && put(world, alarm.id, alarm);
}

export function setEnabled(world: World, alarm: Alarm, enabled: boolean): boolean {
  const over = enabled && !nextSetTime(alarm, world);
  return save(world, { ...alarm, enabled, day: over ? null : alarm.day });
}

export const remove = (world: World, { id }: Alarm): boolean => put(world, id, null);

export function skipNext(world: World, alarm: Alarm): boolean {
  const next = alarm.enabled && alarm.day === null && nextSetTime({ ...alarm, skipDay: null }, world);
  return !!next && put(world, alarm.id, { ...alarm, skipDay: dayOf(next.reading) });
}

export const undoSkip = (world: World, alarm: Alarm): boolean =>
  put(world, alarm.id, { ...alarm, skipDay: null });

export function setRestDays(world: World, weekdays: readonly number[]): boolean {
  if (weekdays.length > 2) return false;
  world.restDays = [...world.restDays, { from: world.today + 1, weekdays }];
  return true;
}

export function chooseApps(world: World): boolean {
  world.appsChosen = true;
  return true;
}

export function progress(world: World): boolean {
  if (world.pending.length > 0) world.progressUntil = world.elapsed + PROGRESS_LASTS;
  return true;
}

export function finish(world: World): boolean {
  world.end(world.pending, 'won');
  return true;
}

function thisMonth({ reading }: World): number {
  const date = new Date(reading);
  return 12 * date.getUTCFullYear() + date.getUTCMonth();
}

/** Moving the date back refills nothing, so skips that were used in the year ahead count too. */
export function skipsLeft(world: World): number {
  const now = thisMonth(world);
  const counts = [...world.skipsUsed].map(([month, used]) => (month >= now && month <= now + 12 ? used : 0));
  return SKIPS_A_MONTH - Math.max(0, ...counts);
}

export function emergencySkip(world: World): boolean {
  if (!world.pro || world.pending.length === 0 || skipsLeft(world) === 0) return false;
  world.skipsUsed.set(thisMonth(world), SKIPS_A_MONTH - skipsLeft(world) + 1);
  world.end(world.pending, 'skipped');
  return true;
}

/** The purchase and the month's skips stay. */
export function erase(world: World): boolean {
  Object.assign(world, { alarms: [], restDays: [], appsChosen: false, sleepCheckedMinute: null });
  world.setMornings([]);
  return true;
}

/** What the app does unasked when it runs: it turns off one-offs that are over, and locks that are revoked. */
export function tidyUp(world: World): void {
  for (const alarm of world.alarms) {
    const isLive = ({ alarmId }: { alarmId: string }) => alarmId === alarm.id;
    const enabled = alarm.enabled && (world.coming.some(isLive) || world.pending.some(isLive));
    const lockMinute = world.screenTime ? alarm.lockMinute : null;
    if (enabled === alarm.enabled && lockMinute === alarm.lockMinute) continue;
    put(world, alarm.id, { ...alarm, enabled, lockMinute });
  }
}
