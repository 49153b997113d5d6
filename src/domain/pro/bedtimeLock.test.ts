import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';

import { NEW_ALARM } from '../alarms/alarm';
import { DAY, HOUR, MINUTE } from '../time/units';
import { toIso } from '../time/wallClock';
import { bedtimeLocks, lockInForce, lockSpan } from './bedtimeLock';
import { asEntitled } from './entitlement';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const zone = (name) => (instant) => tzOffset(name, new Date(instant));
const newYork = zone('America/New_York');
const january = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}-05:00`);

const alarm = (fields = {}) => ({
  ...NEW_ALARM,
  id: 'a',
  repeatDays: EVERY_DAY,
  bedtimeLockAt: '22:30',
  ...fields,
});

const morning = (outcome, rangAt = '11T07:00') => ({
  id: 'a@2027-01-11T07:00',
  alarmId: 'a',
  date: '2027-01-11',
  setTime: '07:00',
  scheduledAt: toIso(january('11T07:00')),
  rangAt: toIso(january(rangAt)),
  outcome,
});

const plan = (now, fields = {}, token = 'apps') =>
  bedtimeLocks({ alarms: [alarm()], mornings: [], deadlines: {}, now, offsetAt: newYork, ...fields }, token);

const lockedAt = (locks, ...times) =>
  times.map((time) => lockInForce(locks, january(time), newYork) !== null);

describe('the bedtime lock', () => {
  it('holds from the lock time to the deadline, night after night, with the app closed', () => {
    const locks = plan(january('10T12:00'));
    expect(lockedAt(locks, '10T22:29', '10T22:30', '11T07:29', '11T07:30')).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(lockedAt(locks, '23T23:00', '24T23:00')).toEqual([true, false]);
  });

  it.each([
    ['00:30', '2027-01-11T00:30'],
    ['07:00', '2027-01-10T07:00'],
  ])('starts at the last %s before the alarm', (bedtimeLockAt, startTime) => {
    const alarms = [alarm({ repeatDays: [], date: '2027-01-11', bedtimeLockAt })];
    expect(plan(january('08T12:00'), { alarms })).toEqual([
      { appSelectionToken: 'apps', startTime, endAt: '2027-01-11T07:00' },
    ]);
  });

  it('holds through a pending morning, to its own deadline', () => {
    const pending = morning('pending', '11T06:40');
    const locks = plan(january('11T06:45'), {
      mornings: [pending],
      deadlines: { [pending.id]: january('11T07:05') },
    });
    expect(lockedAt(locks, '11T06:45', '11T07:04', '11T07:05')).toEqual([true, true, false]);
  });

  it.each(['won', 'lost', 'skipped'])('lifts once the morning is %s, after Smart Wake too', (outcome) => {
    const onTime = plan(january('11T07:05'), { mornings: [morning(outcome)] });
    const early = plan(january('11T06:50'), { mornings: [morning(outcome, '11T06:15')] });
    expect(lockedAt(onTime, '11T07:05', '11T22:30')).toEqual([false, true]);
    expect(lockedAt(early, '11T06:50', '11T22:30')).toEqual([false, true]);
  });

  it.each([
    ['a disabled alarm', [alarm({ enabled: false })]],
    ['a deleted alarm', []],
    ['a lapse', [asEntitled(alarm(), false)]],
  ])('lifts for %s, even while it rings', (_, alarms) => {
    expect(plan(january('11T07:05'), { alarms, mornings: [morning('pending')] })).toEqual([]);
  });

  it('locks nothing with no apps chosen, or before a skipped date', () => {
    expect(plan(january('10T23:00'), {}, null)).toEqual([]);
    const locks = plan(january('10T12:00'), { alarms: [alarm({ skipDate: '2027-01-11' })] });
    expect(lockedAt(locks, '10T23:00', '11T23:00')).toEqual([false, true]);
  });

  it('merges overlapping locks, and keeps the later one after the first is won', () => {
    const alarms = [alarm(), alarm({ id: 'b', time: '08:00', bedtimeLockAt: '23:00' })];
    const edges = ['10T22:29', '10T22:30', '11T07:30', '11T08:29', '11T08:30'];
    expect(lockedAt(plan(january('10T12:00'), { alarms }), ...edges)).toEqual([
      false,
      true,
      true,
      true,
      false,
    ]);
    const afterWin = plan(january('11T07:05'), { alarms, mornings: [morning('won')] });
    expect(lockedAt(afterWin, '11T07:05', '11T08:30')).toEqual([true, false]);
  });

  it('follows the wall clock into another zone without being planned again', () => {
    expect(lockSpan(plan(january('10T12:00'))[1], zone('Asia/Kolkata'))).toEqual({
      start: Date.parse('2027-01-11T22:30+05:30'),
      end: Date.parse('2027-01-12T07:30+05:30'),
    });
  });

  it.each([
    ['2027-11-06T12:00Z', '01:45', '2027-11-07T06:15Z'],
    ['2027-03-13T12:00Z', '02:30', '2027-03-14T08:00Z'],
  ])('ends 30 real minutes after the ring when the clocks change after %s', (now, time, end) => {
    const [lock] = plan(Date.parse(now), { alarms: [alarm({ time })] });
    expect(lockSpan(lock, newYork).end).toBe(Date.parse(end));
  });
});

describe('any set of alarms', () => {
  const time = fc.integer({ min: 0, max: 143 }).map((tens) => toIso(tens * 10 * MINUTE).slice(11, 16));
  const anyAlarms = fc.array(
    fc
      .record({
        id: fc.uuid(),
        time,
        bedtimeLockAt: fc.option(time),
        repeatDays: fc.subarray(EVERY_DAY),
        enabled: fc.boolean(),
      })
      .map(alarm),
    { maxLength: 6 },
  );
  const anyNow = fc.integer({ min: 0, max: 365 * 24 }).map((hours) => january('01T00:00') + hours * HOUR);

  it('is locked exactly when a ring is ahead, or just past, with no lock time between', () => {
    const waitsFor = ({ enabled, time, bedtimeLockAt, repeatDays }, now, at) => {
      if (!enabled || !bedtimeLockAt) return false;
      for (let step = at - 20 * MINUTE; ; step += 10 * MINUTE) {
        const clock = toIso(step).slice(11, 16);
        if (step > now && clock === time && repeatDays.includes(new Date(step).getUTCDay())) return true;
        if (step > at && clock === bedtimeLockAt) return false;
      }
    };
    fc.assert(
      fc.property(anyAlarms, anyNow, fc.integer({ min: 0, max: 12 * 144 }), (alarms, now, tens) => {
        const at = now + tens * 10 * MINUTE;
        const locks = plan(now, { alarms, offsetAt: () => 0 });
        expect(lockInForce(locks, at, () => 0) !== null).toBe(alarms.some((each) => waitsFor(each, now, at)));
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  it('gives locks that are in order, not yet over and sure to end, through daylight saving', () => {
    fc.assert(
      fc.property(anyAlarms, anyNow, (alarms, now) => {
        const spans = plan(now, { alarms }).map((lock) => lockSpan(lock, newYork));
        expect(spans).toEqual(
          spans.filter(({ start, end }) => start < end).sort((a, b) => a.start - b.start),
        );
        expect(spans.filter(({ end }) => end <= now || end > now + 14 * DAY + 30 * MINUTE)).toEqual([]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
