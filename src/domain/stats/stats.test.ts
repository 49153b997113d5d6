import fc from 'fast-check';

import { EMPTY_TALLY } from '../achievements/tally';
import { mondayOf, monthOf, shiftDate } from '../time/calendar';
import { countedMornings, freeDates } from './counted';
import { finishTrend, lastDateOf, monthCompletion } from './month';
import { standings } from './standings';
import { mondaysOfMonth, needsPro, recentMondays, scoreWeek } from './weeks';

const morning = (date, outcome, fields) => ({
  date,
  outcome,
  missionType: 'pushups',
  secondsToDismiss: null,
  ...fields,
});
const won = (date, secondsToDismiss) => morning(date, 'won', { secondsToDismiss });

test('a filter never makes a later alarm count for its day', () => {
  const day = [morning('2027-01-11', 'lost'), morning('2027-01-11', 'won', { missionType: 'math' })];
  expect(countedMornings(day, 'all')).toEqual([day[0]]);
  expect(countedMornings(day, 'pushups')).toEqual([day[0]]);
  expect(countedMornings(day, 'math')).toEqual([]);
});

test('a week of only losses is 0%, and one of only skips has no figure', () => {
  const history = [won('2027-01-03', 60), morning('2027-01-10', 'lost'), morning('2027-01-11', 'skipped')];
  const weeks = recentMondays('2027-01-17').map((monday) => scoreWeek(monday, history).percent);
  expect(weeks).toEqual([null, null, null, 100, 0, null]);
});

test('only past weeks since history began are behind Pro', () => {
  const locked = (firstDate) =>
    recentMondays('2027-01-13').filter((monday) => needsPro(monday, '2027-01-13', firstDate));
  expect(locked(null)).toEqual([]);
  expect(locked('2027-01-11')).toEqual([]);
  expect(locked('2027-01-03')).toEqual(['2026-12-28', '2027-01-04']);
});

test('a month charts exactly the weeks of its days so far, and the free days cover this week', () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const today = shiftDate('2020-01-01', days);
      const soFar = Array.from({ length: Number(today.slice(-2)) }, (_, day) =>
        shiftDate(`${monthOf(today)}-01`, day),
      );
      expect(mondaysOfMonth(monthOf(today), today)).toEqual([...new Set(soFar.map(mondayOf))]);
      expect(mondaysOfMonth(monthOf(today), '2040-01-01').at(-1)).toBe(mondayOf(lastDateOf(monthOf(today))));
      expect(freeDates(today)).toContain(mondayOf(today));
    }),
    { seed: 6 },
  );
});

test('the trend is the median of a month’s wins against that of the month before', () => {
  const history = [
    won('2026-12-30', 100),
    won('2026-12-31', 200),
    won('2027-01-01', 90),
    won('2027-01-02', 1700),
    morning('2027-01-03', 'lost'),
    won('2027-01-04', 0),
    morning('2027-02-01', 'skipped'),
  ];
  expect(finishTrend('2027-01', history)).toMatchObject({
    typical: 90,
    fastest: 0,
    slowest: 1700,
    change: -60,
  });
  expect(finishTrend('2026-12', history)).toMatchObject({ typical: 150, change: null });
  expect(finishTrend('2027-02', history)).toBeNull();
  expect(['2027-01', '2027-02'].map((month) => monthCompletion(month, history))).toEqual([75, null]);
});

test('progress stops at the goal, and a Pro achievement that was unlocked outlasts Pro', () => {
  const held = [{ key: 'streak-100', proOnly: true, unlockedAt: '2027-01-01T12:00:00.000Z' }];
  const all = standings(held, { ...EMPTY_TALLY, totals: { pushups: 1200, squats: 40 } }, false);
  const of = (key) => all.find(({ rules }) => rules.key === key);
  expect(all[0]).toMatchObject({ rules: { key: 'streak-100' }, reached: 100, needsPro: false });
  expect(of('reps-1000')).toMatchObject({ reached: 1000, unlockedAt: null, needsPro: true });
  expect(of('squats-250')).toMatchObject({ reached: 40, needsPro: false });
});
