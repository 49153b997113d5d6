import { screen } from '@testing-library/react-native';

import { renderDaywon } from '../../../dev/renderDaywon';

const WAY_OUT = 'Do hard math instead';

async function start(app, missionType) {
  if (missionType === 'sky') await app.buyPro();
  await app.ring({ missionType });
  await app.press(/^Start mission/);
  return app;
}

describe.each(['pushups', 'squats', 'sky'])('%s', (missionType) => {
  test('with no frames for 20 s, three easy sums win the morning', async () => {
    const app = await renderDaywon();
    app.camera.select({ kind: 'noFrames' });
    app.skyClassifier.setCamera('noFrames');
    const { phone, solve } = await start(app, missionType);
    await phone.advanceBy(19_000, 0);
    expect(screen.queryByText(/math today/)).toBeNull();
    await phone.advanceBy(1000);
    expect(screen.getByText(/^The camera isn’t working/)).toBeOnTheScreen();
    await solve(3);
    expect(phone.inspect().mornings).toMatchObject([
      { outcome: 'won', missionType: 'math', plannedMissionType: missionType },
    ]);
  });

  test('a denied camera gives easy math, and a banner that opens Settings', async () => {
    const { phone, press } = await start(
      await renderDaywon({ permissions: { camera: 'denied' } }),
      missionType,
    );
    phone.permissions.onOpenSettings = jest.fn();
    expect(screen.getByText('Problem 1 of 3')).toBeOnTheScreen();
    await press(/^The camera is off/);
    expect(phone.permissions.onOpenSettings).toHaveBeenCalledWith('camera');
    await phone.setPermission('camera', true);
    expect(screen.getByText('The camera is on for next time')).toBeOnTheScreen();
  });
});

test.each([
  [true, 'Push-ups'],
  [false, 'Problem 1 of 3'],
])(
  'a camera that was never asked for is asked for, and the answer %s leads to %s',
  async (allowed, title) => {
    const app = await renderDaywon({ permissions: { camera: 'undetermined' } });
    app.phone.permissions.onPrompt = () => allowed;
    await start(app, 'pushups');
    expect(app.phone.permissions.prompted).toEqual(['camera']);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test.each([
  ['sky', 0, 'Take photo'],
  ['meditation', 60_000, "I'm up"],
])('with a lifetime unlock, %s is won after 400 days offline', async (missionType, wait, finish) => {
  const { phone, buyPro, press, ring, skyClassifier } = await renderDaywon();
  await buyPro();
  phone.billing.mode = 'offline';
  await phone.forceQuit();
  await phone.advanceBy(400 * 86_400_000);
  skyClassifier.script(0.6);
  await ring({ missionType });
  await press(/^Start mission/);
  await phone.advanceBy(wait);
  await press(finish);
  expect(phone.inspect().mornings).toMatchObject([{ outcome: 'won', missionType }]);
});

test('time away from the app is not taken for a broken camera', async () => {
  const { phone } = await start(await renderDaywon(), 'pushups');
  await phone.leaveApp();
  await phone.advanceBy(5 * 60_000);
  await phone.openApp();
  await phone.advanceBy(25_000);
  expect(screen.getByRole('heading', { name: 'Push-ups' })).toBeOnTheScreen();
  expect(screen.queryByText(WAY_OUT)).toBeNull();
});

test('two minutes without a rep offer hard math', async () => {
  const { phone, press } = await start(await renderDaywon(), 'pushups');
  await phone.advanceBy(119_000);
  expect(screen.queryByText(WAY_OUT)).toBeNull();
  await phone.advanceBy(1000);
  await press(WAY_OUT);
  expect(screen.getByText('Problem 1 of 8')).toBeOnTheScreen();
});

test('the sky’s way out takes three failed photos as well', async () => {
  const { phone, press, skyClassifier } = await start(await renderDaywon(), 'sky');
  skyClassifier.script(0.05, 0.05, 0.05);
  await press('Take photo');
  await press('Take photo');
  await phone.advanceBy(120_000, 0);
  expect(screen.queryByText(WAY_OUT)).toBeNull();
  await press('Take photo');
  expect(screen.getByText(WAY_OUT)).toBeOnTheScreen();
});

test('going back to Ringing or leaving the app pauses the two minutes, and keeps the failed photos', async () => {
  const { phone, press, skyClassifier } = await start(await renderDaywon(), 'sky');
  skyClassifier.script(0.05, 0.05, 0.05);
  for (let photos = 0; photos < 3; photos++) await press('Take photo');
  await phone.advanceBy(50_000, 0);
  await press('Back');
  await phone.advanceBy(180_000, 0);
  await press(/^Start mission/);
  await phone.advanceBy(50_000, 0);
  await phone.leaveApp();
  await phone.advanceBy(180_000);
  await phone.openApp();
  await phone.advanceBy(19_000, 0);
  expect(screen.queryByText(WAY_OUT)).toBeNull();
  await phone.advanceBy(1000);
  await press('Back');
  await press(/^Start mission/);
  expect(screen.getByText(WAY_OUT)).toBeOnTheScreen();
});

test('a rep starts the two minutes again, and so does a real ring after a rehearsal', async () => {
  const { phone, press } = await renderDaywon();
  await phone.addAlarm({ time: '06:03' });
  await phone.act((actions) => actions.tryMission(phone.inspect().alarms[0]));
  await phone.advanceBy(120_000, 5000);
  expect(screen.getByText(WAY_OUT)).toBeOnTheScreen();
  await phone.advanceBy(60_000, 5000);
  await press(/^Start mission/);
  await phone.advanceBy(119_000, 0);
  await phone.act((actions) => actions.recordProgress(1));
  await phone.advanceBy(119_000, 0);
  expect(screen.queryByText(WAY_OUT)).toBeNull();
  await phone.advanceBy(1000);
  expect(screen.getByText(WAY_OUT)).toBeOnTheScreen();
});

test('with a screen reader the way out is there at once', async () => {
  const app = await renderDaywon();
  app.phone.device.change({ screenReader: true });
  await start(app, 'pushups');
  expect(screen.getByText(WAY_OUT)).toBeOnTheScreen();
});

test('when Settings won’t open, the banner says so and the mission goes on', async () => {
  const app = await renderDaywon({ permissions: { camera: 'denied' } });
  await start(app, 'pushups');
  app.phone.permissions.onOpenSettings = () => {
    throw new Error('No activity');
  };
  await app.press(/^The camera is off/);
  expect(screen.getByText(/^Settings didn’t open/)).toBeOnTheScreen();
  await app.solve(3);
  expect(app.phone.inspect().mornings[0].outcome).toBe('won');
});
