import { fireEvent, screen } from '@testing-library/react-native';

import { renderDaywon } from '../../dev/renderDaywon';

const heading = (name) => screen.queryByRole('heading', { name });
const startButton = () => screen.getByRole('button', { name: /^Start mission/ });
const UNTIL_READ = 30_000;

/** The alarm rings with the app closed, and each call to storage takes a second from then on. */
async function launchIntoRing(app, fields, after = 0) {
  const { phone } = app;
  await phone.addAlarm({ time: '07:00', difficulty: 'easy', ...fields });
  await phone.forceQuit();
  await phone.advanceTo(phone.scheduler.nextRingAt + after);
  phone.storage.delayMs = 1000;
  phone.storage.keysRead.clear();
  await phone.openApp();
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('Ringing is up before storage has answered, and the rest of it follows', async () => {
    const app = await renderDaywon({ platform });
    await app.buyPro();
    await app.phone.addAlarm({ time: '09:00', label: 'Later', missionType: 'math' });
    const { phone } = await launchIntoRing(app, { label: 'Gym', missionType: 'squats' });
    expect(phone.storage.keysRead.size).toBe(0);
    expect(heading('7:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Gym')).toBeOnTheScreen();
    expect(startButton()).toHaveAccessibleName('Start mission, 15 squats');

    await phone.advanceBy(UNTIL_READ);
    expect(startButton()).toHaveAccessibleName('Start mission, 15 squats');
    expect(screen.getByText('Emergency skip · 3 left')).toBeOnTheScreen();
  });

  test.each(['press', 'touchStart'])('a %s in that time opens the mission', async (event) => {
    const { phone } = await launchIntoRing(await renderDaywon({ platform }));
    fireEvent(startButton(), event);
    expect(startButton()).toBeBusy();
    await phone.advanceBy(5000);
    expect(heading('Push-ups')).toBeOnTheScreen();
  });

  test('a morning that runs out in that time is lost, though it was started', async () => {
    const { phone, press } = await launchIntoRing(await renderDaywon({ platform }), {}, 30 * 60_000 - 1000);
    await press(/^Start mission/);
    await phone.advanceBy(UNTIL_READ);
    expect(heading('Morning lost')).toBeOnTheScreen();
  });
});

test('a scheduler that fails to say what is ringing costs only the head start', async () => {
  const { phone, ring } = await renderDaywon();
  await ring();
  await phone.forceQuit();
  phone.scheduler.failNext('report');
  await phone.openApp();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('so does a crash in the first frame', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderDaywon();
  const { scheduler } = app.phone;
  await app.ring();
  await app.phone.forceQuit();
  const { armed, ...report } = await scheduler.report();
  const undrawable = [{ alarm: { ...armed[0].alarm, title: {} } }];
  jest.spyOn(scheduler, 'report').mockResolvedValueOnce({ ...report, armed: undrawable });
  await app.phone.openApp();
  expect(console.error).toHaveBeenCalled();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('an early tap counts when the morning that began the mission is already lost', async () => {
  const { phone, press, ring } = await renderDaywon({ platform: 'android' });
  await phone.addAlarm({ time: '07:15' });
  await ring({ time: '07:00' });
  await phone.forceQuit();
  await phone.advanceBy(35 * 60_000);
  phone.storage.delayMs = 1000;
  await phone.openApp();
  await press(/^Start mission/);
  await phone.advanceBy(5000);
  expect(heading('Push-ups')).toBeOnTheScreen();
});

test('a new activity in the same process keeps a ring and an armed test, but no practice or old win', async () => {
  const { phone, press, ring, reopenActivity } = await renderDaywon({ platform: 'android' });
  await press('Add alarm');
  await press('Try mission');
  await reopenActivity();
  expect(heading('Alarms')).toBeOnTheScreen();

  await phone.act((actions) => actions.testAlarm());
  await reopenActivity();
  await phone.advanceBy(10_000);
  await press('End test');

  await ring();
  await reopenActivity();
  expect(startButton()).toBeOnTheScreen();
  await phone.act((actions) => actions.finishMission());
  await reopenActivity();
  expect(heading('Alarms')).toBeOnTheScreen();
});
