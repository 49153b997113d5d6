import fc from 'fast-check';

import { formatCountdown, formatDate, formatDay, formatStopwatch, formatTime } from './words';

const US = { tag: 'en-US', hour12: true, firstWeekday: 0 };
const until7 = (time) => Date.parse('2027-01-11T07:00Z') - Date.parse(`2027-01-${time}Z`);

test.each([
  ['11T05:00:30', '2 h'],
  ['11T06:00:01', '1 h'],
  ['11T06:58:59', '2 min'],
  ['11T06:59:30', 'under a minute'],
  ['08T07:01:00', '2 d 23 h 59 min'],
])('from the %s the countdown to 07:00 reads %s', (now, words) => {
  expect(formatCountdown(until7(now))).toBe(words);
});

test('a countdown adds up to its minutes rounded up, with no unit at 0 or overflowing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 60_000, max: 2_000_000_000 }), (ms) => {
      const words = formatCountdown(ms);
      const [d, h, min] = ['d', 'h', 'min'].map((unit) => Number(words.match(`(\\d+) ${unit}`)?.[1] ?? 0));
      expect(d * 1440 + h * 60 + min).toBe(Math.ceil(ms / 60_000));
      expect([h < 24, min < 60, /\b0 /.test(words)]).toEqual([true, true, false]);
    }),
    { seed: 1 },
  );
});

test('midnight and noon are 12 on a 12-hour clock', () => {
  const times = ['00:00', '00:30', '12:00', '12:30', '19:00'];
  expect(times.map((time) => formatTime(time, US))).toEqual([
    '12:00 AM',
    '12:30 AM',
    '12:00 PM',
    '12:30 PM',
    '7:00 PM',
  ]);
  expect(times.map((time) => formatTime(time, { ...US, hour12: false }))).toEqual(times);
});

test('a weekday alone is used only while it can’t be mistaken', () => {
  const days = ['2027-01-11', '2027-01-12', '2027-01-17', '2027-01-18', '2028-01-18'];
  expect(days.map((day) => formatDay(day, '2027-01-11', US))).toEqual([
    'Today',
    'Tomorrow',
    'Sunday',
    'Mon, Jan 18',
    'Jan 18, 2028',
  ]);
});

test('time left never runs negative', () => {
  expect([1_721_000, 400, -5000].map(formatStopwatch)).toEqual(['28:41', '0:01', '0:00']);
});

test('dates are Gregorian in every language, even where the calendar option is ignored, as on iOS', () => {
  const monthIn = (tag) => formatDate('2027-01-11', 'month', { ...US, tag });
  expect(monthIn('th-TH-u-fw-mon')).toContain('2027');

  const { DateTimeFormat } = Intl;
  const onIos = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, calendar: undefined }));
  const thai = monthIn('th-TH');
  onIos.mockRestore();
  expect(thai).toContain('2027');
});
