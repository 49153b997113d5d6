import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Path } from 'react-native-svg';

import type { Sighting } from '@/domain/missions/reps/pose';
import { AppContext } from '@/hooks/AppContext';
import type { PoseCameraProps } from '@/services/pose/PoseDetector';

import { film, pushUpBody } from '../../../../dev/camera/actedBody';
import { renderDaywon } from '../../../../dev/renderDaywon';
import { RepsMission } from './RepsMission';

const Camera = (_: PoseCameraProps) => null;
const poseDetector = { Camera, warmUp: jest.fn() };
let at = 0;

/** Half a second of each elbow angle, or of nobody. */
function show(angles: (number | null)[], more?: Partial<Sighting>) {
  const { onSighting } = screen.UNSAFE_getByType(Camera).props;
  for (const angle of angles.flatMap((held) => Array(5).fill(held))) {
    const pose = angle === null ? null : film(pushUpBody(angle));
    act(() => onSighting({ at: (at += 100), pose, aspect: 0.5, brightness: 0.4, ...more }, 0));
  }
}

async function startPushUps() {
  const { phone, press } = await renderDaywon({}, { poseDetector });
  await phone.addAlarm({ time: '07:00', missionType: 'pushups', difficulty: 'easy' });
  await phone.advanceTo('2027-01-11T07:00:00-05:00');
  await press(/^Start mission/);
  await screen.findByText('0 / 10');
  return phone;
}

test('each rep is shown, felt and announced, and the tenth wins the morning', async () => {
  const phone = await startPushUps();
  show([170, 80, 170]);
  await phone.settle();
  expect(screen.getByRole('progressbar', { name: '1 / 10' })).toBeTruthy();
  expect(phone.feedback.cues.at(-1)).toBe('rep');
  expect(phone.feedback.announcements.at(-1)).toBe('1 of 10');

  show(Array(9).fill([80, 170]).flat());
  await phone.settle();
  expect(phone.inspect()).toMatchObject({ sounding: false, mornings: [{ outcome: 'won', repsCounted: 10 }] });
});

test('the hint comes 20 s after the last sight of anyone, and goes when they are back', async () => {
  const phone = await startPushUps();
  show([170, null]);
  await phone.advanceBy(19_000);
  show([null]);
  expect(screen.queryByText('Can’t see you')).toBeNull();
  await phone.advanceBy(1000);
  expect(screen.getByText('Can’t see you')).toBeTruthy();
  show([170, 115, 115]);
  expect(screen.getByText('A little lower')).toBeTruthy();
});

test('the screen lights a room that stays dark, and stays on in its own light', async () => {
  await startPushUps();
  show([null], { brightness: 0.03 });
  expect(screen.queryByTestId('lamp')).toBeNull();
  show([null, null], { brightness: 0.03 });
  show([170], { brightness: 0.3 });
  expect(screen.getByTestId('lamp')).toBeTruthy();
});

test('a frame that changes neither the count nor the hint is drawn with no render', async () => {
  const { phone } = await renderDaywon();
  const onRender = jest.fn();
  const draw = jest.fn();
  const ignore = () => {};
  const metrics = { frame: { width: 390, height: 844 }, insets: { top: 0, bottom: 0 } };
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <AppContext value={{ services: { ...phone.app.services, poseDetector }, store: phone.store }}>
        <Profiler id="reps" onRender={onRender}>
          <RepsMission missionType="pushups" done={0} target={10} onCameraFrame={ignore} />
        </Profiler>
      </AppContext>
    </SafeAreaProvider>,
  );
  show([170]);
  await phone.settle();
  for (const path of screen.UNSAFE_getAllByType(Path)) path.instance.setNativeProps = draw;
  onRender.mockClear();

  show([160, null, 150, 170]);
  expect(draw).toHaveBeenCalled();
  expect(onRender).not.toHaveBeenCalled();

  show([80]);
  expect(onRender).toHaveBeenCalledTimes(1);
});
