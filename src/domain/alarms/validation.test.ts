import { NEW_ALARM } from './alarm';
import { acceptDraft } from './validation';

const MONDAY_NOON = {
  alarms: [],
  mornings: [],
  isPro: false,
  now: Date.parse('2027-01-11T12:00-05:00'),
  offsetAt: () => -300,
  locale: { tag: 'en-US', hour12: true, firstWeekday: 0 },
};

const accept = (fields, context) =>
  acceptDraft({ ...NEW_ALARM, id: 'new', ...fields }, { ...MONDAY_NOON, ...context });

function refusal(fields, context) {
  try {
    accept(fields, context);
  } catch ({ field, message }) {
    return `${field}: ${message}`;
  }
}

test.each(['07:60', '24:00', '7:5', '', 'soon'])('the time "%s" is refused', (time) => {
  expect(refusal({ time })).toBe('time: Choose a time between 00:00 and 23:59.');
});

test('an hour without its leading zero is the same time', () => {
  const alarm = accept({ time: '7:00', bedtimeLockAt: '0:30' }, { isPro: true });
  expect(alarm).toEqual(accept({ time: '07:00', bedtimeLockAt: '00:30' }, { isPro: true }));
  expect(refusal({ time: '7:00' }, { alarms: [{ ...alarm, id: 'other' }] })).toMatch(/already rings/);
});

test('with no day chosen, the date is the next on which the time occurs', () => {
  expect(accept({ time: '12:01' }).date).toBe('2027-01-11');
  expect(accept({ time: '12:00' }).date).toBe('2027-01-12');
  expect(accept({ repeatDays: [4] })).not.toHaveProperty('date');
});

test('a date has to exist, lie ahead and come without repeat days', () => {
  expect(refusal({ date: '2027-02-30' })).toMatch(/^date: .*doesn’t exist/);
  expect(refusal({ date: '2027-01-10' })).toMatch(/^date: Jan 10, 2027 is in the past/);
  expect(refusal({ date: '2027-01-11' })).toMatch(/^date: 7:00 AM today is in the past/);
  expect(refusal({ date: '2027-01-12', repeatDays: [1] })).toMatch(/^days: /);
  expect(refusal({ repeatDays: [7] })).toMatch(/^days: /);
});

test('a label is tidied, counted in characters and otherwise kept as typed', () => {
  expect(accept({ label: '  "Gym" \n %s **now** שלום ' }).label).toBe('"Gym" %s **now** שלום');
  expect(accept({ label: '🌅'.repeat(40) }).label).toHaveLength(80);
  expect(refusal({ label: 'a'.repeat(41) })).toBe('label: Keep the label to 40 characters.');
});

describe('a clash', () => {
  const gym = accept({ id: 'gym', label: 'Gym', repeatDays: [2, 4] });
  const flight = accept({ id: 'flight', date: '2027-01-16' });
  const alarms = [gym, flight];

  test('names the other alarm and the day, one-offs included', () => {
    expect(refusal({ repeatDays: [3, 4] }, { alarms })).toBe(
      'time: Your 7:00 AM alarm “Gym” already rings on Thursday.',
    );
    expect(refusal({ date: '2027-01-12' }, { alarms })).toMatch(/“Gym” already rings on Tuesday, January 12/);
    expect(refusal({ repeatDays: [6] }, { alarms })).toMatch(/already rings on Saturday, January 16/);
    expect(refusal({ date: '2027-01-16' }, { alarms })).toMatch(/already rings on Saturday, January 16/);
  });

  test('needs the same minute on a shared day between two enabled alarms', () => {
    expect(refusal({ repeatDays: [2], time: '07:01' }, { alarms })).toBeUndefined();
    expect(refusal({ date: '2027-01-23' }, { alarms })).toBeUndefined();
    expect(refusal({ repeatDays: [2], enabled: false }, { alarms })).toBeUndefined();
    expect(refusal({ repeatDays: [2] }, { alarms: [{ ...gym, enabled: false }] })).toBeUndefined();
    expect(refusal(gym, { alarms })).toBeUndefined();
  });
});

test('the limit of 20 counts disabled alarms and never blocks an edit', () => {
  const alarms = Array.from({ length: 20 }, (_, index) => accept({ id: `${index}`, enabled: false }));
  expect(refusal({}, { alarms })).toMatch(/at most 20 alarms/);
  expect(refusal({ id: '3', label: 'Edited' }, { alarms })).toBeUndefined();
});

test('a free user can’t make a Pro choice, but keeps those from before a lapse', () => {
  const choices = { missionType: 'sky', smartWakeMinutes: 30, bedtimeLockAt: '22:00' };
  for (const [field, value] of Object.entries(choices))
    expect(refusal({ [field]: value })).toMatch(/needs Daywon Pro/);
  const alarms = [accept(choices, { isPro: true })];
  expect(accept({ ...choices, time: '08:00' }, { alarms })).toMatchObject(choices);
});

test.each([9, 46, 20.5])('a Smart Wake window of %s minutes is refused', (smartWakeMinutes) => {
  expect(refusal({ smartWakeMinutes }, { isPro: true })).toMatch(/^smartWake: .*10 to 45/);
});
