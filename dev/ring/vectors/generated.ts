import * as fc from 'fast-check';

import { shiftDate, WEEKDAYS } from '@/domain/time/calendar';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/units';

import type { RingEvent } from '../core/state';
import { sampleAlarm } from '../sampleAlarm';
import { type Move, NEXT_TICK, type Script } from './script';

/** Whole, half and quarter hours, both hemispheres, a shift at midnight, one of 30 minutes, and the date line. */
export const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Phoenix',
  'America/St_Johns',
  'America/Havana',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'UTC',
];

/** The eves of 2027's daylight-saving changes, a year's end, a leap day's eve and an ordinary day. */
export const DATES = [
  '2027-01-11',
  '2027-03-13',
  '2027-03-27',
  '2027-04-03',
  '2027-10-02',
  '2027-10-30',
  '2027-11-06',
  '2027-12-31',
  '2028-02-28',
];

const TIMES = [
  '00:00',
  '00:10',
  '01:30',
  '01:45',
  '02:15',
  '02:30',
  '06:30',
  '07:00',
  '07:05',
  '07:20',
  '12:00',
  '23:50',
];

const between = (min: number, max: number) => fc.integer({ min, max });
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: 2 }, value);

function alarmAround(today: string) {
  const date = between(0, 8).map((days) => shiftDate(today, days));
  const days = fc.oneof(fc.constant([...WEEKDAYS]), fc.subarray([...WEEKDAYS], { minLength: 1 }));
  return fc
    .record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      time: fc.constantFrom(...TIMES),
      repeatDays: days,
      date: sometimes(date),
      skipDate: sometimes(date),
      sound: fc.constantFrom('first_light', 'klaxon'),
      ringThroughSilent: fc.boolean(),
      smartWakeMinutes: sometimes(fc.constantFrom(10, 30, 45)),
    })
    .map((fields) => sampleAlarm({ ...fields, repeatDays: fields.date ? [] : [...fields.repeatDays] }));
}

function moveAround(today: string): fc.Arbitrary<Move> {
  const often = (weight: number, arbitrary: fc.Arbitrary<Move>) => ({ weight, arbitrary });
  const just = (event: RingEvent) => fc.constant({ event });
  const flag = fc.boolean();
  const mostly = between(0, 4).map(Boolean);
  const traces = fc.array(
    fc.record({
      alarmId: fc.constantFrom('a', 'b', 'c'),
      delivered: fc.constantFrom(undefined, 0, 10 * MINUTE, DAY),
    }),
    { maxLength: 5 },
  );

  const world = fc.oneof(
    often(16, fc.constant({ wait: NEXT_TICK })),
    often(10, fc.record({ wait: between(0, 40 * SECOND) })),
    often(6, fc.record({ wait: between(1, 45).map((minutes) => minutes * MINUTE) })),
    often(2, fc.record({ wait: between(0, 3 * DAY), setClock: between(-2 * SECOND, 2 * SECOND) })),
    often(2, fc.record({ wait: between(0, HOUR), setClock: between(-9 * HOUR, 9 * HOUR) })),
    often(1, fc.record({ setClock: between(-3 * DAY, 3 * DAY) })),
    often(2, fc.record({ wait: fc.constantFrom(0, 6 * HOUR), zone: fc.constantFrom(...ZONES) })),
    often(2, fc.record({ wait: fc.constantFrom(0, 5 * MINUTE, 9 * HOUR), reboot: fc.constant(true) })),
    often(2, fc.record({ wait: between(0, 9 * HOUR), zone: fc.constantFrom(...ZONES), traces })),
    often(
      2,
      fc.record({
        wait: between(0, 9 * HOUR),
        setClock: fc.constantFrom(-DAY, -HOUR, -3 * MINUTE, 2 * HOUR, DAY),
        traces,
      }),
    ),
    often(2, fc.record({ permitted: mostly })),
    often(
      6,
      fc.record({
        conditions: fc.record({
          silent: flag,
          inCall: flag,
          audible: flag,
          alarmKit: mostly,
          notifications: mostly,
        }),
      }),
    ),
  );
  const event = fc.oneof(
    often(40, just({ kind: 'tick' })),
    often(
      8,
      alarmAround(today).map((alarm) => ({ event: { kind: 'schedule', alarm } })),
    ),
    often(2, just({ kind: 'cancel', alarmId: 'a' })),
    often(1, just({ kind: 'cancelAll' })),
    often(14, just({ kind: 'dismissed' })),
    often(3, fc.constant({ refire: true })),
    often(6, just({ kind: 'hold', level: 'quiet' })),
    often(3, just({ kind: 'hold', level: 'silent' })),
    often(4, just({ kind: 'left' })),
    often(12, fc.record({ settle: fc.constantFrom('won', 'lost', 'skipped') })),
    often(
      2,
      between(0, 6).map((sequence) => ({ event: { kind: 'acknowledge', sequence } })),
    ),
    often(
      3,
      alarmAround(today).map((alarm) => ({ event: { kind: 'startTest', alarm } })),
    ),
    often(2, just({ kind: 'stopTest' })),
    often(
      14,
      fc.record({
        sleep: fc.array(
          fc.record({
            endedAgo: fc.constantFrom(-MINUTE, 0, MINUTE, 20 * MINUTE),
            stage: fc.constantFrom('inBed', 'asleep', 'core', 'deep', 'rem', 'awake'),
          }),
          { maxLength: 3 },
        ),
      }),
    ),
  );
  return fc.tuple(world, event, flag).map(([first, then, unattended]) => ({ ...first, ...then, unattended }));
}

const scriptAround = (today: string) =>
  fc.record({
    start: between(0, DAY).map((ms) => new Date(Date.parse(today) + ms).toISOString()),
    zone: fc.constantFrom(...ZONES),
    recovering: between(0, 19).map((roll) => roll === 0),
    alarms: fc.oneof(
      { weight: 24, arbitrary: fc.array(alarmAround(today), { minLength: 1, maxLength: 3 }) },
      fc.array(alarmAround(today), { minLength: 20, maxLength: 20 }),
    ),
    moves: fc.array(moveAround(today), { minLength: 15, maxLength: 30 }),
  });

/** The same scripts on every run. */
export function generatedScripts(count: number): Script[] {
  const scripts = fc.sample(fc.oneof(...DATES.map(scriptAround)), {
    seed: 2027,
    numRuns: count,
    unbiased: true,
  });
  return scripts.map(({ alarms, moves, ...script }, index) => {
    const arming = alarms.map((alarm, place): Move => ({
      event: { kind: 'schedule', alarm: { ...alarm, id: (place + 10).toString(36) } },
    }));
    return { ...script, name: `generated ${index}`, moves: [...arming, ...moves] };
  });
}
