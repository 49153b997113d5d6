import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { type Weekday, WEEKDAYS } from '@/domain/time/calendar';

import * as edits from '../oracle/edits';
import type { Alarm } from '../oracle/facts';
import { MINUTE, printDay, printMinute } from '../oracle/time';
import type { Life } from './Life';

const MINUTES_A_DAY = 24 * 60;
const onDial = (minute: number) => (minute + MINUTES_A_DAY) % MINUTES_A_DAY;

function anyDraft({ dice, character, world }: Life, id: string): edits.Draft {
  const minute = onDial(
    dice.weighted([
      [7, character.wakesAround + 5 * dice.between(-12, 12)],
      [2, dice.between(0, MINUTES_A_DAY)],
      [1, Math.floor(world.reading / MINUTE) + dice.between(-5, 40)],
    ]),
  );
  const weekdays = dice.weighted<readonly number[]>([
    [4, WEEKDAYS],
    [2, [1, 2, 3, 4, 5]],
    [2, WEEKDAYS.filter(() => dice.chance(0.4))],
    [2, []],
  ]);
  const wantsPro = () => dice.chance(world.pro ? 0.45 : 0.03);
  return {
    id,
    minute,
    weekdays,
    day: weekdays.length === 0 && dice.chance(0.5) ? world.today + dice.between(-1, 12) : null,
    enabled: dice.chance(0.95),
    mission: dice.oneOf(wantsPro() ? ['sky', 'math', 'meditation'] : ['pushups', 'squats']),
    loud: dice.chance(0.85),
    window: wantsPro() ? dice.oneOf([10, 30, 45, dice.between(10, 45)]) : null,
    lockMinute: wantsPro() ? onDial(minute - dice.oneOf([480, 480, dice.between(0, MINUTES_A_DAY)])) : null,
  };
}

const inEditor = (draft: edits.Draft): AlarmDraft => ({
  ...NEW_ALARM,
  id: draft.id,
  time: printMinute(draft.minute),
  repeatDays: draft.weekdays as Weekday[],
  date: draft.day === null ? undefined : printDay(draft.day),
  enabled: draft.enabled,
  missionType: draft.mission,
  ringThroughSilent: draft.loud,
  smartWakeMinutes: draft.window,
  bedtimeLockAt: draft.lockMinute === null ? null : printMinute(draft.lockMinute),
});

export function describeAlarm(alarm: edits.Draft & Partial<Alarm>): string {
  const { id, time, repeatDays, date, smartWakeMinutes, bedtimeLockAt } = inEditor(alarm);
  const parts = [
    `${id} at ${time} on ${repeatDays.length > 0 ? `days ${repeatDays.join('')}` : (date ?? 'its next date')}`,
    alarm.skipDay && `skips ${printDay(alarm.skipDay)}`,
    alarm.mission,
    !alarm.enabled && 'off',
    !alarm.loud && 'obeys Silent',
    smartWakeMinutes && `Smart Wake ${smartWakeMinutes}`,
    bedtimeLockAt && `lock ${bedtimeLockAt}`,
  ];
  return parts.filter(Boolean).join(', ');
}

const save = (life: Life, draft: edits.Draft) =>
  life.ask(
    'save',
    () => describeAlarm({ ...draft, skipDay: null }),
    (app) => app.saveAlarm(inEditor(draft)),
    (world) => edits.save(world, draft),
  );

export const addAlarm = (life: Life) => save(life, anyDraft(life, `A${++life.alarmsMade}`));

export function editAlarm(life: Life, alarm: Alarm) {
  const { minute, weekdays, day, ...options } = anyDraft(life, alarm.id);
  return save(life, { ...alarm, ...life.dice.oneOf([{ minute }, { weekdays, day }, options]) });
}

export const switchAlarm = (life: Life, alarm: Alarm) =>
  life.ask(
    alarm.enabled ? 'switch off' : 'switch on',
    alarm.id,
    (app) => app.setEnabled(alarm.id, !alarm.enabled),
    (world) => edits.setEnabled(world, alarm, !alarm.enabled),
  );

const toAlarm =
  (deed: string, action: 'deleteAlarm' | 'skipNext' | 'undoSkipNext', edit: typeof edits.remove) =>
  (life: Life, alarm: Alarm) =>
    life.ask(
      deed,
      alarm.id,
      (app) => app[action](alarm.id),
      (world) => edit(world, alarm),
    );

export const deleteAlarm = toAlarm('delete', 'deleteAlarm', edits.remove);
export const skipNext = toAlarm('Skip next', 'skipNext', edits.skipNext);
export const undoSkip = toAlarm('undo Skip next', 'undoSkipNext', edits.undoSkip);

export function chooseRestDays(life: Life) {
  const days = life.dice.oneOf<Weekday[]>([[0, 6], WEEKDAYS.filter(() => life.dice.chance(0.25))]);
  return life.ask(
    'choose rest days',
    days.join(),
    (app) => app.setRestDays(days),
    (world) => edits.setRestDays(world, days),
  );
}

export const chooseApps = (life: Life) =>
  life.ask('choose apps to lock', '', (app) => app.chooseLockedApps(), edits.chooseApps);

export const eraseAll = (life: Life) => life.ask('erase all data', '', (app) => app.eraseAll(), edits.erase);
