import { tzOffset } from '@date-fns/tz';

import { type Alarm, NEW_ALARM } from '@/domain/alarms/alarm';
import { startRun } from '@/domain/missions/missionRun';
import { isPending, type Morning, type Result, settleMorning } from '@/domain/mornings/morning';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import type { Situation } from '@/domain/Situation';
import { NO_STREAK } from '@/domain/streaks/streak';
import type { LocalDate } from '@/domain/time/calendar';
import { type Instant, type OffsetAt, toInstant, toIso } from '@/domain/time/wallClock';

export const offsetsOf =
  (zone: string): OffsetAt =>
  (instant) =>
    tzOffset(zone, new Date(instant));

export const sampleAlarm = (fields: Partial<Alarm> = {}): Alarm => ({
  ...NEW_ALARM,
  id: `alarm ${fields.time ?? NEW_ALARM.time}`,
  repeatDays: fields.date ? [] : [0, 1, 2, 3, 4, 5, 6],
  systemAlarmId: null,
  createdAt: '2027-01-01T00:00:00Z',
  ...fields,
});

/** A situation without the app around it, for the gallery, the tests and the benchmark. `now` is on the zone's wall clock. */
export function sampleSituation(
  now: string,
  fields: Partial<Situation> = {},
  zone = 'America/New_York',
): Situation {
  const offsetAt = offsetsOf(zone);
  return {
    now: toInstant({ date: now.slice(0, 10), time: now.slice(11) }, offsetAt),
    offsetAt,
    alarms: [],
    mornings: [],
    locale: { tag: 'en-US', hour12: true, firstWeekday: 0 },
    earlierStreak: NO_STREAK,
    restDays: [],
    run: null,
    deadlines: {},
    silentAlarmIds: [],
    liveActivities: true,
    ...fields,
  };
}

/** The situation as an alarm begins to ring for a date: at its set time, or earlier by Smart Wake. */
export function afterRing(situation: Situation, alarm: Alarm, date: LocalDate, earlyMs = 0): Situation {
  const { time, missionType, difficulty } = alarm;
  const scheduledAt = toInstant({ date, time }, situation.offsetAt);
  const now = scheduledAt - earlyMs;
  const morning: Morning = {
    id: morningId(alarm.id, { date, time }),
    alarmId: alarm.id,
    date,
    setTime: time,
    upAt: null,
    scheduledAt: toIso(scheduledAt),
    rangAt: toIso(now),
    outcome: 'pending',
    missionType,
    difficulty,
    plannedMissionType: missionType,
    completedAt: null,
    repsCounted: null,
    secondsToDismiss: null,
    settledAt: null,
  };
  return {
    ...situation,
    now,
    mornings: [...situation.mornings, morning],
    run: situation.run ?? startRun('morning', alarm),
    deadlines: { ...situation.deadlines, [morning.id]: now + MORNING_LENGTH },
  };
}

export const afterProgress = (situation: Situation, done: number): Situation => ({
  ...situation,
  run: situation.run && { ...situation.run, done },
});

export function afterResult(situation: Situation, result: Result, elapsedMs: number): Situation {
  const at: Instant = situation.now + elapsedMs;
  const mornings = situation.mornings.map((morning) =>
    isPending(morning)
      ? settleMorning(morning, { result, at, elapsedMs }, null, situation.offsetAt)
      : morning,
  );
  return { ...situation, now: at, mornings, run: null, deadlines: {} };
}
