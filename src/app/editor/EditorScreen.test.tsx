import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderDaywon } from '../../../dev/renderDaywon';

const WHEELS = ['Hour', 'Minute', 'AM or PM'];
const shownTime = () =>
  WHEELS.flatMap((name) => screen.queryByLabelText(name)?.props['aria-valuetext'] ?? []).join(' ');

function turn(wheel, rows) {
  const nativeEvent = { actionName: rows > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(rows); step++) {
    fireEvent(screen.getByLabelText(wheel), 'accessibilityAction', { nativeEvent });
  }
}

async function newAlarm(start) {
  const app = await renderDaywon(start);
  await app.press('Add alarm');
  return { ...app, stored: () => app.phone.inspect().alarms };
}

test.each([
  ['12:00 AM', '00:00', -7, 0],
  ['12:30 AM', '00:30', -7, 30],
  ['12:00 PM', '12:00', 5, 0],
  ['12:30 PM', '12:30', 5, 30],
])('%s is stored as %s and reopens as entered', async (shown, time, hours, minutes) => {
  const { press, stored } = await newAlarm();
  turn('Hour', hours);
  turn('Minute', minutes);
  await press('Save');
  expect(stored()).toMatchObject([{ time }]);
  await press(new RegExp(`^${shown}, `));
  expect(shownTime()).toBe(shown.replace(':', ' '));
});

test('turns that land before one render all count', async () => {
  await newAlarm();
  act(() => {
    turn('Hour', 2);
    turn('Minute', 3);
    turn('AM or PM', 2);
  });
  expect(shownTime()).toBe('9 03 PM');
});

test('a refused camera is named the night before', async () => {
  const { phone } = await newAlarm({ permissions: { camera: 'denied' } });
  expect(screen.getByText(/you’ll get math instead/)).toBeOnTheScreen();
  await phone.setPermission('camera', true);
  expect(screen.queryByText(/math instead/)).toBeNull();
});

test('it warns where Silent can’t be passed, and where nothing can ring', async () => {
  const { phone } = await newAlarm();
  expect(screen.queryByText(/can’t ring/)).toBeNull();
  phone.scheduler.change({ olderIos: true });
  await phone.settle();
  expect(screen.getByText(/can’t ring through Silent/)).toBeOnTheScreen();
  await phone.setPermission('alarms', false);
  expect(screen.getByText(/so this one can’t ring/)).toBeOnTheScreen();
});

test('minutes wrap without moving the hour, and AM or PM stops at its ends', async () => {
  await newAlarm();
  turn('Minute', -1);
  expect(shownTime()).toBe('7 59 AM');
  turn('Minute', 1);
  expect(shownTime()).toBe('7 00 AM');
  turn('AM or PM', 2);
  expect(shownTime()).toBe('7 00 PM');
  expect(screen.getByText('Rings in 13 h')).toBeOnTheScreen();
});

test.each([
  [{ tag: 'en-US', hour12: true, firstWeekday: 0 }, 'Sunday', '7 00 AM'],
  [{ tag: 'en-GB', hour12: false, firstWeekday: 1 }, 'Monday', '07 00'],
])('Thursday is day 4 under %j', async (locale, firstDay, time) => {
  const { phone, press, stored } = await newAlarm();
  phone.device.change({ locale });
  await phone.settle();
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(firstDay);
  expect(shownTime()).toBe(time);
  await press('Thursday', 'checkbox');
  await press('Save');
  expect(stored()).toMatchObject([{ repeatDays: [4] }]);
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-01-14T07:00-05:00'));
});

test('on the day of a daylight-saving gap, a time inside it is still stored as chosen', async () => {
  const { phone, press, stored } = await newAlarm({
    now: '2027-03-28T12:00:00+02:00',
    zone: 'Europe/Berlin',
  });
  turn('Hour', -5);
  turn('Minute', 5);
  await press('Monday', 'checkbox');
  await press('Save');
  expect(stored()).toMatchObject([{ time: '02:05' }]);
  expect(screen.getByText('2:05')).toBeOnTheScreen();
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-03-29T00:05Z'));
  await press(/^2:05 AM, /);
  expect(shownTime()).toBe('2 05 AM');
});

test('nothing leaks from one alarm’s editor into another’s', async () => {
  const { phone, press } = await renderDaywon();
  await phone.addAlarm({ time: '09:00', repeatDays: [1, 2] });
  await press('Add alarm');
  turn('Hour', 3);
  for (const day of ['Friday', 'Saturday']) await press(day, 'checkbox');
  await press('Save');
  await press(/^9:00 AM, /);
  turn('Hour', -1);
  await press('Save');

  expect(phone.inspect().alarms).toMatchObject([
    { time: '08:00', repeatDays: [1, 2] },
    { time: '10:00', repeatDays: [5, 6] },
  ]);
  expect((await phone.scheduler.report()).armed.map(({ alarm }) => alarm.time).sort()).toEqual([
    '08:00',
    '10:00',
  ]);
});

test('a date is picked from today on, and choosing a repeat day drops it', async () => {
  const { press, stored } = await newAlarm();
  await press('Date, Once · Today');
  expect(screen.getByRole('radio', { name: 'Sunday, January 10' })).toBeDisabled();
  await press('Next month');
  await press('Wednesday, February 3', 'radio');
  await press('Done');
  await press('Save');
  expect(stored()).toMatchObject([{ date: '2027-02-03', repeatDays: [] }]);

  await press(/^7:00 AM, /);
  await press('Friday', 'checkbox');
  await press('Save');
  expect(stored()[0]).not.toHaveProperty('date');
});

test('a one-off that is over can be saved again as it is', async () => {
  const { phone, press, ring } = await renderDaywon();
  await ring();
  await phone.advanceBy(31 * 60_000, 0);
  await press('Continue');
  await press(/^7:00 AM, /);
  await press('Save');
  expect(phone.inspect().alarms).toMatchObject([{ date: '2027-01-12', enabled: true }]);
});

test('a clash and a full disk are each refused with the cause, and the draft is kept', async () => {
  const { phone, press, stored } = await newAlarm();
  await phone.addAlarm({ label: 'Gym' });
  fireEvent.changeText(screen.getByLabelText('Label'), 'Flight');
  await press('Save');
  expect(screen.getByText(/7:00 AM alarm “Gym” already rings/)).toBeOnTheScreen();

  turn('Minute', 1);
  expect(screen.queryByText(/already rings/)).toBeNull();
  phone.storage.full = true;
  await press('Save');
  expect(screen.getByText(phone.feedback.announcements.at(-1))).toHaveTextContent(/space|full/);

  phone.storage.full = false;
  await press('Save');
  expect(stored()).toMatchObject([{ label: 'Gym' }, { label: 'Flight', time: '07:01' }]);
});

test('closing asks only when something would be lost', async () => {
  const { press, stored } = await newAlarm();
  await press('Close');
  await press('Add alarm');
  turn('Hour', 1);
  await press('Close');
  await press('Keep editing');
  expect(shownTime()).toBe('8 00 AM');
  await press('Close');
  await press('Discard changes');
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  expect(stored()).toEqual([]);
});

test('the draft survives Try mission and a ring that interrupts it', async () => {
  const { phone, press, ring } = await newAlarm();
  turn('Hour', 2);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Dentist');
  await press('Try mission');
  await ring();
  expect(screen.getByText('Start mission')).toBeOnTheScreen();
  await phone.act((actions) => actions.finishMission());
  await press('Start the day');
  expect(shownTime()).toBe('9 00 AM');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dentist');
});

test('the draft survives the Paywall, and the Pro choice is applied only after a purchase', async () => {
  const { press, stored } = await newAlarm();
  turn('Hour', 2);
  await press('Math, Pro', 'radio');
  await press('Close');
  expect(screen.getByRole('radio', { name: 'Push-ups' })).toBeChecked();

  await press('Sky photo, Pro', 'radio');
  await press(/^Continue/);
  expect(screen.getByText(/needs daylight/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Easy/ })).toBeNull();
  await press('Save');
  expect(stored()).toMatchObject([{ time: '09:00', missionType: 'sky' }]);
});

test('a sound is previewed as it is chosen, until the picker closes', async () => {
  const { phone, press, stored } = await newAlarm();
  await press(/^Sound/);
  await press(/^Klaxon/, 'radio');
  expect(phone.feedback.previewing).toEqual({ sound: 'klaxon' });
  await press('Done');
  expect(phone.feedback.previewing).toBeNull();
  await press('Save');
  expect(stored()).toMatchObject([{ sound: 'klaxon' }]);
});

test('Smart Wake and the lock ask for their permissions when first chosen', async () => {
  const { phone, buyPro, press, stored } = await newAlarm({
    permissions: { health: 'undetermined', screenTime: 'undetermined' },
  });
  await buyPro();
  expect(phone.permissions.prompted).toEqual([]);
  await press(/^Smart Wake/);
  await press('Longer window');
  await press('Done');
  await press('Bedtime lock', 'switch');
  await press('Save');
  expect(phone.permissions.prompted).toEqual(['health', 'screenTime']);
  expect(stored()).toMatchObject([{ smartWakeMinutes: 35, bedtimeLockAt: '22:30' }]);
  expect(phone.appLock.locks).not.toEqual([]);
});

test('without screen-time access the lock stays off, and says why', async () => {
  const { buyPro, press } = await newAlarm({ permissions: { screenTime: 'denied' } });
  await buyPro();
  await press('Bedtime lock', 'switch');
  expect(screen.getByRole('switch', { name: 'Bedtime lock' })).not.toBeChecked();
  expect(screen.getByText('The bedtime lock needs screen-time access.')).toBeOnTheScreen();
});

test('Delete asks first, and doesn’t ask again about unsaved changes', async () => {
  const { press, stored } = await newAlarm();
  await press('Save');
  await press(/^7:00 AM, /);
  turn('Hour', 1);
  await press('Delete alarm');
  expect(stored()).toHaveLength(1);
  await press('Delete');
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});
