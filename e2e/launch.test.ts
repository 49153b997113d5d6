import { control, ring } from './harness/steps';
import { at, page, phone, withDevPhone, ZONE } from './harness/underTest';

withDevPhone({ hasTouch: true });

const start = () => control('button', /^Start mission/);

async function launchOnSlowDisk(fontScale = 1) {
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await phone.buy('lifetime');
  await phone.setDevice({ fontScale });
  await ring({ label: 'Gym' });
  await phone.forceQuit();
  await phone.setStorage({ delayMs: 100 });
  await phone.openApp();
}

test.each([
  [390, 844, 1],
  [390, 844, 2],
  [320, 568, 2],
])(
  'at %i×%i with text at %i×, nothing moves as the rest of Ringing arrives',
  async (width, height, scale) => {
    const places = () =>
      Promise.all(
        [start(), control('heading', '7:00 AM'), page.getByText('Gym')].map((part) => part.boundingBox()),
      );
    const skip = control('button', /^Emergency skip/);
    await page.setViewportSize({ width, height });
    await launchOnSlowDisk(scale);
    const atFirst = await places();
    expect(await skip.count()).toBe(0);
    await phone.advanceBy(2000);
    expect(await skip.count()).toBe(1);
    expect(await places()).toEqual(atFirst);
  },
);

test('a thumb that is still down as it arrives has started the mission', async () => {
  await launchOnSlowDisk();
  const { x, y } = await start().boundingBox();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 40, y: y + 20 }],
  });
  await phone.advanceBy(2000);
  expect(await control('progressbar', '0 / 10').count()).toBe(1);
});
