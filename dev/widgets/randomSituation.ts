import fc from 'fast-check';

import { nextRing } from '@/domain/alarms/upcoming';
import { MISSION_TYPES } from '@/domain/missions/missions';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { shiftDate, WEEKDAYS } from '@/domain/time/calendar';
import { MINUTE } from '@/domain/time/units';

import { afterIdling, afterProgress, afterResult, sampleAlarm, sampleSituation } from './sampleSituation';

/** Clock changes at 02:00, at midnight, before midnight and of half an hour; odd offsets; both ends of the map. */
export const ZONES = [
  'America/New_York',
  'Europe/London',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const EVES_OF_CLOCK_CHANGES = [
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-09-03',
  '2027-10-01',
  '2027-10-29',
  '2027-11-05',
];
const TIMES = [
  '00:00',
  '00:10',
  '01:30',
  '01:45',
  '02:15',
  '02:30',
  '03:00',
  '07:00',
  '07:10',
  '07:30',
  '08:45',
  '23:30',
  '23:50',
];

export const AWKWARD_LABEL = '"Gym" **now** %s 💪 שלום';

const alarmAfter = (start: string) =>
  fc
    .tuple(
      fc.record({
        time: fc.constantFrom(...TIMES),
        label: fc.constantFrom('', 'Work', AWKWARD_LABEL, 'Half \ud83d'),
        missionType: fc.constantFrom(...MISSION_TYPES),
      }),
      fc.oneof(
        fc.constant({}),
        fc.record({
          repeatDays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
          skipDate: fc.nat(7).map((days) => shiftDate(start, days)),
        }),
        fc.record({ date: fc.constantFrom(1, 2, 3, 9, 11, 40).map((days) => shiftDate(start, days)) }),
      ),
    )
    .map(([fields, schedule]) => sampleAlarm({ ...fields, ...schedule }));

/** Someone with a streak, up to three rings into the days around a clock change. The last ring may be pending. */
export const randomSituation = fc
  .constantFrom(...EVES_OF_CLOCK_CHANGES)
  .chain((start) =>
    fc.record({
      start: fc.constant(start),
      zone: fc.constantFrom(...ZONES),
      alarms: fc.uniqueArray(alarmAfter(start), { maxLength: 5, selector: ({ time }) => time }),
      rest: fc.subarray([...WEEKDAYS], { maxLength: 2 }),
      hour12: fc.boolean(),
      results: fc.array(fc.constantFrom('won', 'won', 'skipped', 'lost', null), { maxLength: 3 }),
      minutes: fc.nat(MORNING_LENGTH / MINUTE - 1),
      silent: fc.constantFrom(0, 0, 0, 1),
    }),
  )
  .map(({ start, zone, alarms, rest, hour12, results, minutes, silent }) => {
    const fields = {
      alarms,
      locale: { tag: hour12 ? 'en-US' : 'de-DE', hour12, firstWeekday: 1 as const },
      earlierStreak: { current: 4, best: 4, lastCountedDate: start },
      restDays: [{ from: start, days: rest }],
    };
    let situation = sampleSituation(`${start}T23:55`, fields, zone);
    for (const result of results) {
      situation = afterIdling(situation, (nextRing(situation)?.at ?? situation.now) + minutes * MINUTE);
      situation = result ? afterResult(situation, result, 0) : afterProgress(situation, minutes % 2);
    }
    return { zone, situation: { ...situation, silentAlarmIds: alarms.slice(0, silent).map(({ id }) => id) } };
  });
