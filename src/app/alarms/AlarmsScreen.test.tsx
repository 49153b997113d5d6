import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderDaywon } from '../../../dev/renderDaywon';
import { DAILY, jan, relaunch } from '../../../dev/sampleMorning';

const WEEKDAYS = { repeatDays: [1, 2, 3, 4, 5] };

async function afterAWin(now) {
  const app = await renderDaywon({ now });
  await app.ring(WEEKDAYS);
  await app.phone.act((actions) => actions.finishMission());
  await app.press('Start the day');
  return app;
}

test('the countdown ticks once a minute, follows the clock and the zone, and rests out of sight', async () => {
  const { phone, press } = await renderDaywon();
  await phone.addAlarm(WEEKDAYS);
  expect(screen.getByText('in 1 h')).toBeOnTheScreen();
  expect(phone.app.timers.msUntilDue()).toBe(60_000);
  await phone.advanceBy(60_000);
  expect(screen.getByText('in 59 min')).toBeOnTheScreen();
  await phone.setZone('America/Chicago');
  expect(screen.getByText('in 1 h 59 min')).toBeOnTheScreen();
  await phone.setClock('2027-01-11T06:58:50-06:00');
  expect(screen.getByText('in 2 min')).toBeOnTheScreen();
  await phone.advanceBy(40_000);
  expect(screen.getByText('in under a minute')).toBeOnTheScreen();

  const whileShown = phone.app.timers.waiting;
  await press('Add alarm');
  expect(phone.app.timers.waiting).toBeLessThan(whileShown);
  await phone.leaveApp();
  expect(phone.app.timers.waiting).toBe(0);
});

test('on the night that the clocks go back, 07:00 is 9 h from 23:00 and rings once', async () => {
  const { phone } = await renderDaywon({ now: '2027-11-06T23:00:00-04:00' });
  await phone.addAlarm(DAILY);
  expect(screen.getByText('in 9 h')).toBeOnTheScreen();
  await phone.advanceTo('2027-11-07T15:00Z', 0);
  expect(phone.inspect().mornings).toMatchObject([{ rangAt: '2027-11-07T12:00:00.000Z' }]);
});

test('an evening alarm switched on at bedtime shows its PM at body size, and 20 h to go', async () => {
  const { phone, press } = await renderDaywon({ now: '2027-01-11T23:00:00-05:00' });
  await phone.addAlarm({ ...WEEKDAYS, time: '19:00', enabled: false });
  await press(/^7:00 PM/, 'switch');
  expect(screen.getByText('in 20 h')).toBeOnTheScreen();
  expect(StyleSheet.flatten(screen.getByText('PM').props.style).fontSize).toBeGreaterThanOrEqual(17);
});

test('says what stands in the way of a ring, and links to its fix', async () => {
  const { phone, press } = await renderDaywon({ platform: 'android' });
  await phone.addAlarm();
  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();

  phone.scheduler.onOpenFix = jest.fn();
  await phone.setPermission('alarms', false);
  expect(screen.queryByText('Ready to ring')).toBeNull();
  await press(/^Alarms aren’t allowed/);
  expect(phone.scheduler.onOpenFix).toHaveBeenCalledWith('alarmPermission');
});

test('the notice of an alarm that could not ring links to its fix', async () => {
  const { phone, press } = await renderDaywon();
  await phone.addAlarm(DAILY);
  await phone.forceQuit();
  await phone.setPermission('alarms', false);
  await phone.advanceTo(jan(11, '09:00'));
  await phone.openApp();
  expect(screen.getByText('Your 7:00 AM alarm could not ring')).toBeOnTheScreen();
  phone.scheduler.onOpenFix = jest.fn();
  await press('Fix in Settings');
  expect(phone.scheduler.onOpenFix.mock.calls).toEqual([['alarmPermission']]);
});

test.each([
  ['won', (phone) => phone.act((actions) => actions.finishMission()), 'Start the day'],
  ['skipped', (phone) => phone.act((actions) => actions.emergencySkip()), 'Continue'],
  ['lost', (phone) => phone.advanceBy(30 * 60_000, 0), 'Continue'],
])('a one-off that was %s shows as off after a relaunch', async (_, end, onward) => {
  const { phone, buyPro, press, ring } = await renderDaywon();
  await buyPro();
  await ring();
  await end(phone);
  await press(onward);
  await relaunch(phone);
  expect(screen.getByRole('switch', { name: /^7:00 AM/ })).not.toBeChecked();
  expect(screen.getByText('All your alarms are off')).toBeOnTheScreen();
});

test('an alarm disabled while it rings shows the loss, which its switch doesn’t undo', async () => {
  const { phone, press } = await afterAWin(jan(11, '06:00'));
  await phone.advanceTo(jan(12, '07:02'), 0);
  await phone.act((actions) => actions.setEnabled(phone.inspect().alarms[0].id, false));
  expect(screen.getByRole('heading', { name: 'Morning lost' })).toBeOnTheScreen();
  await press('Continue');
  await press(/^7:00 AM/, 'switch');
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByText('in 23 h 58 min')).toBeOnTheScreen();
  expect(phone.inspect().sounding).toBe(false);
});

test('a failure to arm is shown until a retry works', async () => {
  const { phone, press } = await renderDaywon();
  phone.scheduler.failNext('schedule', { times: Infinity });
  await phone.addAlarm();
  expect(screen.getByText('Your 7:00 AM alarm may not ring.')).toBeOnTheScreen();
  phone.scheduler.failNext('schedule', { times: 0 });
  await press('Try again');
  expect(screen.getByText('Ready to ring')).toBeOnTheScreen();
});

test('a failed read never looks like an empty list', async () => {
  const { phone } = await renderDaywon();
  await phone.forceQuit();
  phone.storage.failReads = true;
  await phone.openApp();
  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  expect(screen.queryByText('No alarms yet')).toBeNull();
});

test('switching on an alarm that clashes is refused on its row, until the cause has gone', async () => {
  const { phone, press } = await renderDaywon();
  await phone.addAlarm({ ...WEEKDAYS, label: 'Work' });
  await phone.addAlarm({ ...WEEKDAYS, label: 'Gym', enabled: false });
  await press(/Gym/, 'switch');
  expect(screen.getByRole('switch', { name: /Gym/ })).not.toBeChecked();
  expect(screen.getByText(/“Work” already rings on Monday/)).toBeOnTheScreen();
  await press(/Work/, 'switch');
  expect(screen.queryByText(/already rings/)).toBeNull();
});

test('Alarms, the widget and the system agree after Skip next, and after its undo', async () => {
  const { phone, press } = await renderDaywon({ now: jan(10, '20:00') });
  function expectNext(words, nextRingAt) {
    expect(screen.getByRole('timer')).toHaveTextContent(words, { exact: false });
    expect(phone.inspect()).toMatchObject({ nextRingAt, widget: { nextRingAt } });
  }
  await phone.addAlarm(WEEKDAYS);
  await press(/^More for/);
  await press(/^Skip next/);
  expectNext('Tuesday, 7:00 AM', jan(12, '07:00'));
  await press(/^Undo skip/);
  expectNext('Tomorrow, 7:00 AM', jan(11, '07:00'));
});

test('Skip next warns when it would end a streak, and can be undone', async () => {
  const { phone, press } = await afterAWin('2027-01-11T06:00:00-05:00');
  await press(/^More for/);
  await press(/^Skip next/);
  expect(screen.getByText('This would end your 1-day streak')).toBeOnTheScreen();
  await press('Skip anyway');
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-01-13T07:00-05:00'));
  await press(/^Undo skip/);
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-01-12T07:00-05:00'));
});

test('a streak with no alarm tomorrow is warned about, and a rest day keeps it', async () => {
  const { phone, press } = await afterAWin('2027-01-15T06:00:00-05:00');
  await press('Make Saturday a rest day');
  expect(screen.queryByText('No alarm tomorrow')).toBeNull();

  await phone.advanceTo('2027-01-16T00:00:00-05:00', 0);
  await press('Set an alarm');
  await press('Save');
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-01-17T07:00-05:00'));
  expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

test('the warning looks past a rest day, so one visit on Friday covers the weekend', async () => {
  const { phone, press } = await afterAWin('2027-01-15T06:00:00-05:00');
  await press('Make Saturday a rest day');
  expect(screen.getByText('No alarm on Sunday')).toBeOnTheScreen();
  await press('Make Sunday a rest day');
  expect(screen.queryByText(/^No alarm/)).toBeNull();
  await phone.advanceTo('2027-01-18T06:00:00-05:00', 0);
  expect(phone.inspect().app.streak).toBe(1);
});

test('a morning that a flight brings round again is warned about, until a one-off covers it', async () => {
  const { phone, press, ring } = await renderDaywon({ now: '2027-01-14T06:00:00+09:00', zone: 'Asia/Tokyo' });
  await ring(WEEKDAYS);
  await phone.act((actions) => actions.finishMission());
  await press('Start the day');
  expect(screen.queryByText(/^No ring/)).toBeNull();
  await phone.setZone('America/Los_Angeles');
  expect(screen.getByText('No ring at 7:00 AM on Thursday')).toBeOnTheScreen();
  expect(screen.queryByText(/^No alarm/)).toBeNull();
  await press('Set a one-off alarm');
  await press('Save');
  expect(phone.scheduler.nextRingAt).toBe(Date.parse('2027-01-14T06:59-08:00'));
  expect(screen.queryByText(/^No ring/)).toBeNull();
});

test('after a lapse it says beforehand that a Pro mission is now push-ups', async () => {
  const { phone, buyPro } = await renderDaywon();
  await buyPro();
  await phone.addAlarm({ missionType: 'sky' });
  phone.billing.refund();
  await phone.settle();
  expect(screen.getByText('Daywon Pro has ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^7:00 AM, 10 push-ups/ })).toBeOnTheScreen();
});
