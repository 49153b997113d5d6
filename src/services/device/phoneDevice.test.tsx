import { phoneDevice } from './phoneDevice';

// As on Android: the tags belong to the process, the flag to a window, and both calls need an activity.
const mockTags = new Set();
let mockWindow;

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (!mockWindow) throw new Error('No activity');
    if (mockTags.size === 0) mockWindow.awake = true;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockWindow) throw new Error('No activity');
    if (mockTags.delete(tag) && mockTags.size === 0) mockWindow.awake = false;
  },
}));

async function isAwake() {
  await new Promise(setImmediate);
  return mockWindow?.awake;
}

test('the screen stays awake in a mission that was swiped away and opened again', async () => {
  mockWindow = { awake: false };
  const unmount = phoneDevice.keepAwake();
  expect(await isAwake()).toBe(true);
  mockWindow = null;
  unmount();
  await isAwake();

  mockWindow = { awake: false };
  const finish = phoneDevice.keepAwake();
  expect(await isAwake()).toBe(true);
  finish();
  expect(await isAwake()).toBe(false);
});

test('the screen sleeps only when the last hold ends', async () => {
  mockWindow = { awake: false };
  const [first, second] = [phoneDevice.keepAwake(), phoneDevice.keepAwake()];
  first();
  expect(await isAwake()).toBe(true);
  second();
  expect(await isAwake()).toBe(false);
});
