import { createContext, runInContext } from 'node:vm';

import { createFrameProcessor } from './frameProcessor';

jest.mock('react-native-worklets', () => ({ scheduleOnRN: (call, ...values) => call(...values) }));

/** A worklet is rebuilt on the camera's thread from its source and what it captured, with nothing else in scope. */
function onCameraThread(value, runtime = createContext({ performance })) {
  if (value?.__initData) {
    const worklet = runInContext(`(${value.__initData.code})`, runtime);
    return worklet.bind({ __closure: onCameraThread(value.__closure, runtime) });
  }
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, onCameraThread(part, runtime)]));
}

const filled = (length: number, value: number) => new Float32Array(length).fill(value).buffer;

function processor() {
  const detector = { runSync: jest.fn(() => [filled(2254 * 12, 9), filled(2254, 3)]) };
  const landmarker = { runSync: () => [195, 1, 1, 1, 117].map((length) => filled(length, 1)) };
  const [onSighting, onFailure] = [jest.fn(), jest.fn()];
  const process = onCameraThread(createFrameProcessor({ detector, landmarker }, onSighting, onFailure));
  return { process, detector, onSighting, onFailure };
}

/** Two pixels to a row, and then padding. */
const rows = (...pixels: number[][]) => ({
  bytesPerRow: 12,
  getPixelBuffer: () => Uint8Array.from([0, 1].flatMap(() => [...pixels.flat(), 9, 9, 9, 9])).buffer,
});
const frameOf = (parts: object) => ({
  width: 2,
  height: 2,
  getPlanes: () => [],
  dispose: jest.fn(),
  ...parts,
});
const WHITE = [255, 255, 255, 255];

test.each([
  ['iOS', { pixelFormat: 'rgb-bgra-8-bit', isMirrored: false, ...rows([0, 0, 255, 255], WHITE) }],
  [
    'Android',
    { pixelFormat: 'rgb-rgba-8-bit', isMirrored: true, getPlanes: () => [rows(WHITE, [255, 0, 0, 255])] },
  ],
])('an %s frame reaches the models as the preview shows it, and is disposed', (_, parts) => {
  const { process, detector, onSighting } = processor();
  const frame = frameOf(parts);
  process(frame);
  process(frame);

  expect(onSighting.mock.calls.map(([{ pose }]) => pose !== null)).toEqual([true, true]);
  expect(frame.dispose).toHaveBeenCalledTimes(2);
  expect(detector.runSync).toHaveBeenCalledTimes(1);
  const bottomLeft = new Float32Array(detector.runSync.mock.calls[0][0][0], 223 * 224 * 3 * 4, 3);
  expect([...bottomLeft]).toEqual([1, -1, -1]);
});

test('frames that keep failing are disposed all the same, and reported once', () => {
  const { process, onFailure } = processor();
  const unreadable = frameOf({});
  process(unreadable);
  expect(onFailure).not.toHaveBeenCalled();
  for (let frame = 1; frame < 10; frame++) process(unreadable);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(unreadable.dispose).toHaveBeenCalledTimes(10);
});
