import { type Alarm, LABEL_LIMIT, NEW_ALARM } from '@/domain/alarms/alarm';
import { ringsUntil } from '@/domain/alarms/upcoming';
import { startRun } from '@/domain/missions/missionRun';
import { isPending, type Morning, type Result, settleMorning } from '@/domain/mornings/morning';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { deadlineOf, type Situation } from '@/domain/Situation';
import { NO_STREAK } from '@/domain/streaks/streak';
import type { LocalDate } from '@/domain/time/calendar';
import { type Instant, toInstant, toIso } from '@/domain/time/wallClock';

import { offsetsOf } from '../system/zones';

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
  const at = situation.now + elapsedMs;
  const mornings = situation.mornings.map((morning) =>
    isPending(morning)
      ? settleMorning(morning, { result, at, elapsedMs }, null, situation.offsetAt)
      : morning,
  );
  return { ...situation, now: at, mornings, run: null, deadlines: {} };
}

/** What the app would find at an instant if every alarm until then went unanswered. */
export function afterIdling(situation: Situation, now: Instant): Situation {
  const rung = ringsUntil(now, situation)
    .filter(({ alarm }) => !situation.silentAlarmIds.includes(alarm.id))
    .reduce((sofar, { alarm, date }) => afterRing(sofar, alarm, date), situation);
  const mornings = rung.mornings.map((morning) => {
    const loss = { result: 'lost', at: deadlineOf(morning, rung), elapsedMs: MORNING_LENGTH } as const;
    return isPending(morning) && loss.at <= now ? settleMorning(morning, loss, null, rung.offsetAt) : morning;
  });
  return { ...rung, now, mornings, run: mornings.some(isPending) ? rung.run : null };
}

/** The largest file: daily alarms with the longest labels, all of today's still ahead but one, which is ringing. */
export function crowdedSituation(alarmCount: number): Situation {
  const daily = (hour: number) =>
    sampleAlarm({
      time: `${String(hour).padStart(2, '0')}:00`,
      label: '💪'.repeat(LABEL_LIMIT),
      missionType: 'sky',
    });
  const alarms = Array.from({ length: alarmCount }, (_, hour) => daily(hour));
  return afterRing(sampleSituation('2027-01-08T00:00', { alarms }), daily(0), '2027-01-08');
}
