import { MISSIONS } from '../missions/missions';
import { Refusal } from '../Refusal';
import { type LocalDate, WEEKDAYS, weekdayOf } from '../time/calendar';
import { localTimeSchema } from '../time/schemas';
import { dateAt, type Instant, type LocalTime, type OffsetAt, toIso } from '../time/wallClock';
import { formatDate, formatTime, formatWeekday, type Locale } from '../time/words';
import {
  type Alarm,
  ALARM_LIMIT,
  type AlarmDraft,
  alarmSchema,
  LABEL_LIMIT,
  SMART_WAKE_MINUTES,
} from './alarm';
import { draftRing, keptSkipDate } from './draftRing';
import { nextOccurrence } from './occurrence';
import { type Outlook, ringsOf } from './upcoming';
import { nameAlarm } from './words';

export interface SaveContext extends Outlook {
  isPro: boolean;
  locale: Locale;
}

/** The date that a one-off gets when none is chosen. */
const nextDateFor = (time: LocalTime, now: Instant, offsetAt: OffsetAt): LocalDate =>
  nextOccurrence({ time, repeatDays: WEEKDAYS }, now, offsetAt)!.date;

const MALFORMED: Partial<Record<PropertyKey, ConstructorParameters<typeof Refusal>>> = {
  time: ['Choose a time between 00:00 and 23:59.', 'time'],
  label: [`Keep the label to ${LABEL_LIMIT} characters.`, 'label'],
  repeatDays: ['Choose days from Sunday to Saturday.', 'days'],
  date: ['That date doesn’t exist.', 'date'],
  missionType: ['Choose one of the missions.', 'mission'],
  difficulty: ['Choose easy, normal or hard.', 'mission'],
  smartWakeMinutes: [
    `Smart Wake takes a window of ${SMART_WAKE_MINUTES.min} to ${SMART_WAKE_MINUTES.max} minutes.`,
    'smartWake',
  ],
  bedtimeLockAt: ['Choose a lock time between 00:00 and 23:59.', 'bedtimeLock'],
};

/** Turns a draft into the alarm to store, or throws a `Refusal` that names the field and the cause. */
export function acceptDraft(draft: AlarmDraft & { id: string }, context: SaveContext): Alarm {
  const stored = context.alarms.find(({ id }) => id === draft.id);
  if (!stored && context.alarms.length >= ALARM_LIMIT) {
    throw new Refusal(`You can have at most ${ALARM_LIMIT} alarms. Delete one to add another.`);
  }
  const alarm = tidy(draft, stored, context);
  // After an early win, the next date on which this time occurs is one that this alarm has already had.
  if (alarm.date && !draft.date) alarm.date = draftRing({ ...alarm, date: undefined }, context)?.date;
  if (!context.isPro) refuseNewProChoices(alarm, stored);
  if (alarm.enabled) {
    refusePast(alarm, context);
    refuseClash(alarm, context);
  }
  return alarm;
}

const withFullHour = (time: LocalTime): LocalTime => (/^\d:/.test(time) ? `0${time}` : time);

function tidy(draft: AlarmDraft, stored: Alarm | undefined, { now, offsetAt }: SaveContext): Alarm {
  const { date, ...fields } = draft;
  const repeatDays = [...new Set(draft.repeatDays)].sort();
  if (date && repeatDays.length > 0) throw new Refusal('Choose repeat days or one date, not both.', 'days');
  const time = withFullHour(draft.time);
  const needsDate = repeatDays.length === 0 && localTimeSchema.safeParse(time).success;

  const { data, error } = alarmSchema.safeParse({
    ...fields,
    ...(needsDate && { date: date ?? nextDateFor(time, now, offsetAt) }),
    time,
    bedtimeLockAt: draft.bedtimeLockAt && withFullHour(draft.bedtimeLockAt),
    repeatDays,
    label: draft.label.normalize().replace(/\s+/g, ' ').trim(),
    systemAlarmId: stored?.systemAlarmId ?? null,
    createdAt: stored?.createdAt ?? toIso(now),
  });
  if (error) {
    const field = error.issues[0]?.path[0] ?? 'alarm';
    throw new Refusal(...(MALFORMED[field] ?? [`This alarm’s ${String(field)} isn’t valid.`]));
  }
  const { skipDate: _, ...alarm } = data;
  const skipDate = keptSkipDate(alarm, stored);
  return skipDate ? { ...alarm, skipDate } : alarm;
}

/** After a lapse an alarm keeps the Pro choices that it had, so only new ones are refused. */
function refuseNewProChoices(alarm: Alarm, stored: Alarm | undefined) {
  const { name, proOnly } = MISSIONS[alarm.missionType];
  if (proOnly && alarm.missionType !== stored?.missionType) {
    throw new Refusal(`${name} needs Daywon Pro.`, 'mission');
  }
  if (alarm.smartWakeMinutes && !stored?.smartWakeMinutes) {
    throw new Refusal('Smart Wake needs Daywon Pro.', 'smartWake');
  }
  if (alarm.bedtimeLockAt && !stored?.bedtimeLockAt) {
    throw new Refusal('The bedtime lock needs Daywon Pro.', 'bedtimeLock');
  }
}

function refusePast(alarm: Alarm, context: SaveContext) {
  const { now, offsetAt, locale } = context;
  if (!alarm.date || ringsOf(alarm, context).next().value) return;
  if (nextOccurrence(alarm, now, offsetAt)) {
    throw new Refusal('This alarm has already rung for that morning. Choose another time or date.', 'date');
  }
  const what =
    alarm.date === dateAt(now, offsetAt)
      ? `${formatTime(alarm.time, locale)} today`
      : formatDate(alarm.date, 'withYear', locale);
  throw new Refusal(`${what} is in the past. Choose a later date.`, 'date');
}

function refuseClash(alarm: Alarm, { alarms, locale }: SaveContext) {
  for (const other of alarms) {
    if (other.id === alarm.id || !other.enabled || other.time !== alarm.time) continue;
    const day = sharedDay(alarm, other, locale);
    if (day) throw new Refusal(`Your ${nameAlarm(other, locale)} already rings on ${day}.`, 'time');
  }
}

function sharedDay(a: Alarm, b: Alarm, locale: Locale): string | null {
  const date = a.date ?? b.date;
  if (date) {
    const shared = [a, b].every((alarm) => alarm.date === date || alarm.repeatDays.includes(weekdayOf(date)));
    return shared ? formatDate(date, 'long', locale) : null;
  }
  const day = a.repeatDays.find((repeatDay) => b.repeatDays.includes(repeatDay));
  return day === undefined ? null : formatWeekday(day, 'weekday', locale);
}
