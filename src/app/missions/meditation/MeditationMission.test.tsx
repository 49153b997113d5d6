import { screen } from '@testing-library/react-native';

import { renderDaywon } from '../../../../dev/renderDaywon';

async function meditate(seconds) {
  const app = await renderDaywon();
  await app.buyPro();
  await app.ring({ missionType: 'meditation' });
  await app.press(/^Start mission/);
  await app.phone.advanceBy(seconds * 1000);
  return app;
}

test('a silent minute with the screen on, and then a tap, wins the morning', async () => {
  const { phone, press } = await meditate(59);
  expect(phone.inspect().sounding).toBe(false);
  expect(phone.device.keptAwake).toBe(true);
  expect(screen.queryByText("I'm up")).toBeNull();

  await phone.advanceBy(20_000);
  expect(phone.inspect()).toMatchObject({ sounding: false, mornings: [{ outcome: 'pending' }] });
  await press("I'm up");
  expect(phone.inspect().mornings).toMatchObject([{ outcome: 'won' }]);
  expect(phone.device.keptAwake).toBe(false);
});

test('moving the clock on takes nothing off the minute', async () => {
  const { phone } = await meditate(10);
  await phone.setClock(phone.clock.now() + 5 * 60_000);
  expect(screen.getByText('0:50')).toBeOnTheScreen();
  await phone.advanceBy(1000);
  expect(screen.getByText('0:49')).toBeOnTheScreen();
  expect(screen.getByText('29:49')).toBeOnTheScreen();
});

test.each(['leaveApp', 'lock'])('%s pauses the minute and brings the ring back', async (leave) => {
  const { phone } = await meditate(13);
  await phone[leave]();
  await phone.advanceBy(90_000);
  expect(phone.inspect().sounding).toBe(true);

  await phone.openApp();
  expect(screen.getByText('0:47')).toBeOnTheScreen();
  await phone.advanceBy(2000);
  expect(screen.getByText('0:45')).toBeOnTheScreen();
  expect(phone.inspect().sounding).toBe(false);
});

test('going back to Ringing brings the ring back at once', async () => {
  const { phone, press } = await meditate(6);
  await press('Back');
  expect(phone.inspect().sounding).toBe(true);
});

test('without the tap in 20 s the ring returns, until the minute is started again', async () => {
  const { phone, press } = await meditate(80);
  expect(screen.queryByText("I'm up")).toBeNull();
  await phone.advanceBy(120_000, 0);
  expect(phone.inspect().sounding).toBe(true);

  await press('Start the minute again');
  expect(screen.getByText('1:00')).toBeOnTheScreen();
  expect(phone.inspect().sounding).toBe(false);
});

test('locking the screen doesn’t stretch the time for the tap', async () => {
  const { phone } = await meditate(62);
  await phone.lock();
  await phone.advanceBy(5 * 60_000);
  await phone.openApp();
  expect(screen.getByText('Start the minute again')).toBeOnTheScreen();
});
