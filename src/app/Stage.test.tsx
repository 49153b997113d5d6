import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { BackHandler } from 'react-native';
import { ScreenStack } from 'react-native-screens';

import { renderDaywon } from '../../dev/renderDaywon';

const heading = (name) => screen.getByRole('heading', { name });
const showRinging = () => fireEvent(screen.getByTestId('ringing-sky'), 'layout');
const crash = () => {
  throw new Error('Planted crash');
};

const links = fc.oneof(
  fc.string(),
  fc.webUrl(),
  fc
    .tuple(
      fc.constantFrom('alarms', 'new', 'mission', 'delete', ''),
      fc.constantFrom('/', '?enabled=false&'),
      fc.string(),
    )
    .map((parts) => `daywon://${parts.join('')}`),
);

afterEach(() => jest.restoreAllMocks());

test('a link never changes an alarm, and any unknown one opens Alarms', async () => {
  const { phone } = await renderDaywon();
  await phone.addAlarm();
  const { alarms } = phone.inspect();
  await fc.assert(
    fc.asyncProperty(links.filter(Boolean), async (link) => {
      await phone.openApp('daywon://new');
      expect(heading('New alarm')).toBeOnTheScreen();
      await phone.openApp(link);
      expect(heading('Alarms')).toBeOnTheScreen();
      expect(phone.inspect().alarms).toEqual(alarms);
    }),
    { seed: 11, numRuns: 15, examples: [['daywon://alarms'], ['daywon://mission']] },
  );
});

test('a link that launches the app is followed', async () => {
  const { phone, ring } = await renderDaywon();
  await phone.forceQuit();
  await phone.openApp('daywon://new');
  expect(heading('New alarm')).toBeOnTheScreen();

  await ring();
  await phone.forceQuit();
  await phone.openApp('daywon://mission');
  expect(heading('Push-ups')).toBeOnTheScreen();
});

test('neither the back button nor a link leaves a pending morning', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const { phone, press, ring } = await renderDaywon({ platform: 'android' });
  await ring();
  await press(/^Start mission/);

  for (let presses = 0; presses < 2; presses++) {
    expect([...handlers].reverse().some((handler) => handler())).toBe(true);
    await phone.settle();
    expect(screen.getByText('Start mission')).toBeOnTheScreen();
  }
  for (const link of ['daywon://alarms', 'daywon://new']) await phone.openApp(link);
  expect(screen.getAllByRole('button', { includeHiddenElements: true })).toHaveLength(1);
  expect(phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
});

test('a pending morning has no stack for an edge swipe to pop, and the escape gesture leaves it on top', async () => {
  const { phone, press, ring } = await renderDaywon();
  async function expectNoEscapeFrom(title) {
    expect(screen.UNSAFE_queryByType(ScreenStack)).toBeNull();
    fireEvent(heading(title), 'accessibilityEscape');
    await phone.settle();
    expect(heading(title)).toBeOnTheScreen();
    expect(phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
  }
  await press('Settings');
  expect(screen.UNSAFE_queryByType(ScreenStack)).not.toBeNull();
  await ring();
  await expectNoEscapeFrom('7:00 AM');
  await press(/^Start mission/);
  await expectNoEscapeFrom('Push-ups');
});

test('Ringing warms the pose model up, but only once it is on screen', async () => {
  const warmUp = jest.fn();
  const { ring } = await renderDaywon({}, { poseDetector: { warmUp } });
  await ring();
  expect(warmUp).not.toHaveBeenCalled();
  showRinging();
  expect(warmUp).toHaveBeenCalledTimes(1);
});

test.each([
  ['Ringing', showRinging],
  ['the mission', ({ press }) => press(/^Start mission/)],
])('a crash in %s leaves the ring alive, and easy math wins the morning', async (_, reachCrash) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderDaywon({}, { poseDetector: { Camera: crash, warmUp: crash } });
  await app.ring();
  await reachCrash(app);
  await app.phone.settle();
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(app.phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
  await app.solve(3);
  expect(heading('Morning won')).toBeOnTheScreen();
});

test('an alarm that joins leaves the mission open, and the win says that it settled both', async () => {
  const { phone, press, ring, solve } = await renderDaywon({ permissions: { camera: 'denied' } });
  await phone.addAlarm({ time: '07:05' });
  await ring({ time: '07:00' });
  await press(/^Start mission/);
  await solve(2);
  await phone.advanceBy(6 * 60_000, 0);
  await solve();
  expect(screen.getByText('Both alarms were won with one mission.')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day streak, was 0')).toBeOnTheScreen();
});

test.each([
  ['two hours later', 2 * 3_600_000, undefined],
  ['from a widget', 0, 'daywon://alarms'],
])('opening the app %s passes over a win that was left showing, but never a loss', async (_, away, link) => {
  const { phone, ring } = await renderDaywon();
  async function comeBack() {
    await phone.lock();
    await phone.advanceBy(away);
    await phone.openApp(link);
  }
  await ring();
  await phone.act((actions) => actions.finishMission());
  await phone.lock();
  await phone.openApp();
  expect(heading('Morning won')).toBeOnTheScreen();
  await comeBack();
  expect(heading('Alarms')).toBeOnTheScreen();

  await ring();
  await phone.advanceBy(30 * 60_000, 0);
  await comeBack();
  expect(heading('Morning lost')).toBeOnTheScreen();
});

test.each(['ios', 'android'])(
  'on %s, mornings lost unseen share a screen that names the streak they ended',
  async (platform) => {
    const { phone, ring } = await renderDaywon({ platform });
    await ring({ repeatDays: [1, 2, 3, 4] });
    await phone.act((actions) => actions.finishMission());
    await phone.lock();
    await phone.advanceTo('2027-01-15T12:00:00-05:00');
    await phone.openApp();
    expect(screen.getByText('All 3 mornings were lost.')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 day streak, was 1')).toBeOnTheScreen();
  },
);

test.each(['Stats', 'Settings', 'Add alarm'])(
  'a morning leads to Alarms, though %s was left open',
  async (name) => {
    const { phone, press, ring } = await renderDaywon();
    await press(name);
    await ring();
    await phone.act((actions) => actions.finishMission());
    expect(screen.getByText('No alarm tomorrow. That would end your streak.')).toBeOnTheScreen();
    await press('Start the day');
    expect(heading('Alarms')).toBeOnTheScreen();
  },
);

test('Smart Wake shows on its alarm, and Ringing says why it is early', async () => {
  const { phone, buyPro } = await renderDaywon();
  await buyPro();
  await phone.addAlarm({ smartWakeMinutes: 30, bedtimeLockAt: '22:30' });
  expect(screen.getByText(/Smart Wake · Lock from 10:30 PM$/)).toBeOnTheScreen();
  phone.sleepReader.samples = [{ start: '2027-01-11T11:35Z', end: '2027-01-11T11:40Z', stage: 'awake' }];
  await phone.advanceTo('2027-01-11T11:40Z', 0);
  expect(screen.getByText('Smart Wake · set for 7:00 AM')).toBeOnTheScreen();
});

test('an emergency skip asks first, and is disabled at "0 left"', async () => {
  const { phone, buyPro, press, ring } = await renderDaywon();
  await buyPro();
  for (const left of [3, 2, 1]) {
    await ring();
    await press(`Emergency skip · ${left} left`);
    expect(phone.inspect().sounding).toBe(true);
    expect(screen.queryByRole('button', { name: /^Start mission/ })).toBeNull();
    await press('Skip this morning');
    expect(heading('Morning skipped')).toBeOnTheScreen();
  }
  await ring();
  expect(screen.getByRole('button', { name: 'Emergency skip · 0 left' })).toBeDisabled();
});

test('a test alarm rings for real and leaves no history', async () => {
  const { phone, press, solve } = await renderDaywon({ permissions: { camera: 'denied' } });
  await phone.addAlarm();
  await press('Test alarm');
  await phone.advanceBy(10_000);
  expect(phone.inspect().sounding).toBe(true);
  await press(/^Start mission/);
  await solve(3);
  expect(phone.inspect()).toMatchObject({ sounding: false, mornings: [] });
  await press('Done');
  expect(heading('Alarms')).toBeOnTheScreen();
});
