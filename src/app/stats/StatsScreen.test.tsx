import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../dev/FakePhone';
import { renderDaywon } from '../../../dev/renderDaywon';
import { DAILY, jan, phoneOn, winDays } from '../../../dev/sampleMorning';
import { sampleDisk } from '../../../dev/system/sampleHistory';

const A_FRIDAY = { now: '2027-01-22T06:00:00Z', zone: 'UTC' };

async function withHistory(days) {
  const disk = sampleDisk({ today: '2027-01-22', days, offsetAt: () => 0 });
  // The first launch folds the old months into its tally.
  await new FakePhone({ ...A_FRIDAY, disk }).openApp();
  return renderDaywon({ ...A_FRIDAY, disk });
}

const monthsRead = ({ storage }) =>
  [...storage.keysRead].flatMap((key) => key.split('mornings/')[1] ?? []).sort();

test('day one invites, and a morning outlives its alarm', async () => {
  const { phone, press, ring } = await renderDaywon();
  await press('Stats');
  expect(screen.getByText('Day one is ahead')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Week of .*: no mornings$/)).toHaveLength(6);

  await ring({ time: '07:00' });
  await phone.act((actions) => actions.deleteAlarm(phone.inspect().alarms[0].id));
  await press('Continue');
  await press('Stats');
  expect(screen.getByLabelText('Week of Jan 11: 0% won')).toBeOnTheScreen();
  await press('Monday, lost');
  expect(screen.getByText('7:00 AM')).toBeOnTheScreen();
});

test('an emergency skip between two wins keeps the streak, and the week at 100%', async () => {
  const earlier = await phoneOn(8, 'ios');
  await earlier.addAlarm(DAILY);
  await winDays(earlier, 8, 11);
  const { phone, press, buyPro } = await renderDaywon({ now: jan(12, '06:59'), disk: earlier.storage.disk });
  await buyPro();
  await phone.advanceTo(jan(12, '07:00'));
  await phone.act((actions) => actions.emergencySkip());
  await press('Continue');
  expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();

  await phone.advanceTo(jan(13, '07:00'), 0);
  await phone.act((actions) => actions.finishMission());
  await press('Start the day');
  await press('Stats');
  for (const label of [
    'Current streak: 5 days',
    'Week of Jan 11: 100% won',
    'Monday, won',
    'Tuesday, skipped',
    'Wednesday, won',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('without Pro it shows seven days and all-time streaks, and reads no old month', async () => {
  const { phone, press } = await withHistory(40);
  await press('Stats');
  expect(screen.getByLabelText('Best streak: 21 days')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/(, Won|, Lost|, Skipped|Not yet|No morning)$/)).toHaveLength(7);
  expect(screen.getAllByLabelText(/^Week of .*: Pro$/)).toHaveLength(5);
  expect(monthsRead(phone)).toEqual(['2027-01']);
  await press('30 days, 21 of 30');
  expect(screen.getByText('Reach a 30-day streak')).toBeOnTheScreen();
});

test('with Pro a distant month is read only when chosen, and a failed read can be tried again', async () => {
  const { phone, press, buyPro } = await withHistory(800);
  await buyPro();
  await press('Stats');
  expect(screen.getByLabelText('Week of Dec 14: 71% won')).toBeOnTheScreen();
  await press('Month', 'radio');
  expect(monthsRead(phone)).toEqual(['2026-12', '2027-01']);

  phone.storage.failReads = /2025-03/;
  await press('Choose a month');
  await press('2025', 'radio');
  await press('Mar', 'radio');
  expect(screen.queryByLabelText(/^Wednesday 12, /)).toBeNull();
  phone.storage.failReads = false;
  await press('Try again');
  expect(screen.getByLabelText(/^Wednesday 12, /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ring to finish in March 2025: typically/)).toBeOnTheScreen();
  expect(monthsRead(phone)).toEqual(['2025-02', '2025-03', '2025-04', '2026-12', '2027-01']);

  const wins = () => screen.getAllByLabelText(/ AM, won$/).length;
  expect(wins()).toBeGreaterThan(25);
  await press('Math', 'radio');
  expect(wins()).toBeLessThan(5);
});

test('a week in a closed month is there as Stats opens, and gone after an erase', async () => {
  const { phone, press, buyPro } = await withHistory(800);
  await buyPro();
  phone.storage.delayMs = 1000;
  await press('Stats');
  expect(screen.getByLabelText('Week of Dec 14: 71% won')).toBeOnTheScreen();
  await phone.act((actions) => actions.eraseAll());
  expect(screen.getByLabelText('Week of Dec 14: no mornings')).toBeOnTheScreen();
});

test('history that can’t be read never looks like day one', async () => {
  const { phone, press } = await withHistory(5);
  await phone.forceQuit();
  phone.storage.failReads = true;
  await phone.openApp();
  await press('Stats');
  expect(screen.queryByText(/Day one|Current streak/)).toBeNull();
  phone.storage.failReads = false;
  await press('Try again');
  expect(screen.getByLabelText('Current streak: 5 days')).toBeOnTheScreen();
});
