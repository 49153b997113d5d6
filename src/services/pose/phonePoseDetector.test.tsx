import { act, render, screen } from '@testing-library/react-native';

import { phonePoseDetector } from './phonePoseDetector';

// The phone's own code runs here as on iOS, over stand-ins for the native libraries.
let mockOrientation;
const mockCreateRuntime = jest.fn(() => ({
  setOnFrameCallback: (output, onFrame) => Object.assign(output, { onFrame }),
}));

jest.mock('react-native-vision-camera', () => ({
  Camera: (props) => jest.requireActual('react').createElement('View', { ...props, testID: 'camera' }),
  CommonResolutions: {},
  useOrientation: () => mockOrientation,
  VisionCamera: { createFrameOutput: () => ({}) },
}));
jest.mock('react-native-vision-camera-worklets', () => ({
  createRuntimeThreadProvider: () => ({ createRuntimeForThread: mockCreateRuntime }),
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (call, ...values) => call(...values) }));
// Metro turns an asset into a number.
jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 1);
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 2);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model' }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: async () => ({ runSync: () => [new ArrayBuffer(0), new ArrayBuffer(0)] }),
}));

const FRAME = {
  width: 2,
  height: 2,
  bytesPerRow: 8,
  getPlanes: () => [],
  getPixelBuffer: () => new ArrayBuffer(16),
  dispose: () => {},
};

async function openCamera(orientation) {
  const listeners = { onSighting: jest.fn(), onFailure: jest.fn() };
  const held = (way) => {
    mockOrientation = way;
    return <phonePoseDetector.Camera exercise="pushups" {...listeners} />;
  };
  const { rerender, unmount } = render(held(orientation));
  const { outputs, onError } = (await screen.findByTestId('camera', {}, { timeout: 30_000 })).props;
  await act(async () => {});
  return { ...listeners, output: outputs[0], onError, turn: (way) => rerender(held(way)), close: unmount };
}

test('missions share one camera thread, and each lets go of the frames as it closes', async () => {
  for (let mission = 0; mission < 3; mission++) {
    const { output, onSighting, close } = await openCamera('up');
    output.onFrame(FRAME);
    expect(onSighting).toHaveBeenCalledTimes(1);
    close();
    expect(output.onFrame).toBeUndefined();
  }
  expect(mockCreateRuntime).toHaveBeenCalledTimes(1);
});

test('the frames and the skeleton turn together, and start upright on a phone that lies flat', async () => {
  const look = ({ output, onSighting }) => {
    output.onFrame(FRAME);
    return [output.outputOrientation, onSighting.mock.lastCall[1]];
  };
  const camera = await openCamera('left');
  expect(look(camera)).toEqual(['left', 1]);
  camera.turn('right');
  expect(look(camera)).toEqual(['right', 3]);
  camera.close();

  expect(look(await openCamera(undefined))).toEqual(['up', 0]);
});

test('an error fails the open mission, but not one that follows it', async () => {
  const tried = await openCamera('up');
  tried.close();
  act(() => tried.onError(new Error('Too late')));
  expect(tried.onFailure).not.toHaveBeenCalled();

  const open = await openCamera('up');
  act(() => open.onError(new Error('No camera')));
  expect(open.onFailure).toHaveBeenCalledTimes(1);
});
