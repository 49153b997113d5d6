import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';

import { nextOccurrence } from './occurrence';

const ZONES = [
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Europe/Berlin',
  'Europe/London',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Antarctica/Troll',
];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const QUARTER = 15 * 60_000;
const DAY = 86_400_000;

const offsetIn = (zone) => (instant) => tzOffset(zone, new Date(instant));
const next = (schedule, now, zone = 'America/New_York') =>
  new Date(nextOccurrence(schedule, Date.parse(now), offsetIn(zone)).at).toISOString();

/** What a wall clock in the zone reads at every quarter of an hour around an instant. */
function watchClock(zone, around) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
  return Array.from({ length: (14 * DAY) / QUARTER }, (_, index) => {
    const at = around - 4 * DAY + index * QUARTER;
    return { at, reads: Date.parse(`${format.format(at).replace(' ', 'T')}Z`) };
  });
}

/** Rings the first time the clock reads the set time, or when it would have, had it not jumped over it. */
function oracle(readings, { time, repeatDays }, now) {
  const rings = [];
  let highest = readings[0].reads;
  for (const { at, reads } of readings) {
    for (let passed = highest + QUARTER, when = at; passed <= reads; passed += QUARTER, when += QUARTER) {
      const face = new Date(passed);
      if (face.toISOString().slice(11, 16) === time && repeatDays.includes(face.getUTCDay()))
        rings.push(passed === reads ? at : when);
    }
    highest = Math.max(highest, reads);
  }
  return rings.find((at) => at > now);
}

function daysOfChange(zone) {
  const hour = new Intl.DateTimeFormat('sv-SE', { timeZone: zone, timeStyle: 'short' });
  const year = Array.from({ length: 365 }, (_, day) => Date.UTC(2027, 0, 1 + day));
  return year.filter((day, index) => index === 0 || hour.format(day) !== hour.format(day - DAY));
}

test.each(ZONES)('the next occurrence is where a watched clock puts it in %s', (zone) => {
  const hour = fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23));
  const schedule = fc.record({
    time: fc
      .tuple(hour, fc.constantFrom('00', '15', '30', '45'))
      .map(([h, m]) => `${String(h).padStart(2, '0')}:${m}`),
    repeatDays: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
  });
  for (const day of daysOfChange(zone)) {
    const readings = watchClock(zone, day);
    const now = fc.tuple(fc.integer({ min: -200, max: 30 }), fc.integer({ min: -1, max: 1 }));
    fc.assert(
      fc.property(schedule, now, (alarm, [quarters, ms]) => {
        const after = day + quarters * QUARTER + ms;
        expect(nextOccurrence(alarm, after, offsetIn(zone)).at).toBe(oracle(readings, alarm, after));
      }),
      { seed: 1, numRuns: 60 },
    );
  }
});

test('a time that happens twice rings once, the first time', () => {
  const alarm = { time: '01:30', repeatDays: EVERY_DAY };
  expect(next(alarm, '2027-11-06T23:00-04:00')).toBe('2027-11-07T05:30:00.000Z');
  expect(next(alarm, '2027-11-07T05:32Z')).toBe('2027-11-08T06:30:00.000Z');
  expect(next({ ...alarm, time: '07:00' }, '2027-11-06T23:00-04:00')).toBe('2027-11-07T12:00:00.000Z');
});

test('a missing 02:30 rings once, at 03:30', () => {
  const alarm = { time: '02:30', repeatDays: EVERY_DAY };
  expect(next(alarm, '2027-03-13T22:00-05:00')).toBe('2027-03-14T07:30:00.000Z');
  expect(next(alarm, '2027-03-14T07:30Z')).toBe('2027-03-15T06:30:00.000Z');
});

test('a gap today doesn’t move tomorrow’s time', () => {
  const monday = { time: '02:05', repeatDays: [1] };
  expect(next(monday, '2027-03-28T12:00+02:00', 'Europe/Berlin')).toBe('2027-03-29T00:05:00.000Z');
});

test('a one-off occurs once', () => {
  const alarm = { time: '07:00', repeatDays: [], date: '2027-01-11' };
  expect(next(alarm, '2026-06-01T00:00Z')).toBe('2027-01-11T12:00:00.000Z');
  expect(nextOccurrence(alarm, Date.parse('2027-01-11T12:00Z'), offsetIn('America/New_York'))).toBeNull();
});
