import { addDaily, control, isSounding, outcomes, ring, see, startMission, tap } from './harness/steps';
import { at, onBothPlatforms, page, phone, withDevPhone, ZONE } from './harness/underTest';

withDevPhone({ viewport: { width: 1280, height: 800 } });

const isPlaying = () => page.waitForFunction(() => document.querySelector('audio')?.paused === false);

test('a first visit is a fresh install on the real time, which runs', async () => {
  await control('img', /^Step 1 of/).waitFor();
  const realTime = Date.now();
  let phoneTime = 0;
  while (phoneTime <= realTime) phoneTime = Date.parse((await phone.inspect()).now);
  expect(phoneTime).toBeLessThanOrEqual(Date.now());
});

test('the phone can be driven as soon as the page is there, and a long history comes back whole', async () => {
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await phone.loadSampleHistory(400);
  for (let hour = 10; hour < 24; hour++) await addDaily({ time: `${hour}:00`, label: '起きて 🌅 früh' });
  const before = await phone.inspect();
  expect(await page.evaluate(() => Object.values(localStorage).join('').length)).toBeLessThan(
    JSON.stringify(before.mornings).length,
  );
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (window.atFirst = window.phone.inspect())),
  );
  await page.reload();
  expect(await page.evaluate(() => window.atFirst)).toEqual(before);
});

test('a new phone switched to Android isn’t asked for alarms, which Android grants at install', async () => {
  await phone.freshInstall({ now: at('06:00'), zone: ZONE });
  await tap('Android');
  await tap('Skip');
  await tap('Continue');
  expect(await page.getByRole('dialog').innerText()).toMatch(/notifications/);
});

test('iOS’s last notification stays on the lock screen, and leaves the home screen’s widgets clear', async () => {
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await addDaily();
  for (const key of ['Force-quit', 'Lock', 'Jump to the next alarm', '+30 min']) await tap(key);
  expect(await page.getByRole('alertdialog').count()).toBe(1);
  await tap('Home');
  expect(await page.getByRole('alertdialog').count()).toBe(0);
});

test('the third plan, and the time that a new bedtime lock starts with, show without scrolling', async () => {
  const isOnTop = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  const inSight = async (part) => page.waitForFunction(isOnTop, await part.elementHandle());
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await tap('Add alarm');
  await tap(/^Bedtime lock/, 'switch');
  await inSight(control('radio', /^Lifetime/));
  await tap(/^Continue with/);
  await tap('Scrollo', 'switch');
  await tap('Done');
  await inSight(control('button', /^Lock from/));
  await inSight(page.getByText(/^They unlock when/));
});

onBothPlatforms((platform) => {
  test('the panel takes a visitor through a first morning, and the alert really sounds', async () => {
    await tap('Add alarm');
    await tap('Save');
    await tap('Lock');
    await tap('Jump to the next alarm');
    await isPlaying();
    await tap('Swipe away');
    await tap('Reboot');
    await tap('+30 s');
    await isPlaying();
    await startMission();
    await page
      .locator('summary', { hasText: 'Camera' })
      .evaluate((title) => (title.parentElement.open = true));
    await tap('Do five');
    await tap('Do five');
    await see('Morning won');
    expect(await page.locator('audio').count()).toBe(0);
  });

  test('a reload keeps the alarms, the ring and the still clock, and a call waits for the screen', async () => {
    await ring();
    const before = await phone.inspect();
    await page.reload();
    expect(await phone.inspect()).toEqual(before);
    expect(await control('button', /^Start mission/).count()).toBe(1);
    await phone.openApp('daywon://mission');
    expect(await control('progressbar', '0 / 10').count()).toBe(1);
  });

  test('three weeks pass in one call, with every morning in its turn', async () => {
    await addDaily();
    await phone.advanceTo(at('12:00', 31));
    expect(await outcomes()).toEqual(Array(21).fill('lost'));
    await tap('Continue');
    await see('in 19 h');
  });

  test('a shortcut opens the app, and rejects with the user’s message', async () => {
    await addDaily({ label: 'Gym' });
    await phone.reboot();
    expect(await phone.inspect()).toMatchObject({ app: null, nextRingAt: at('07:00') });
    await expect(addDaily()).rejects.toThrow(/Gym.* already rings/);
    await expect(phone.emergencySkip()).rejects.toThrow('needs Daywon Pro');
    await expect(phone.reset({ now: at('06:00'), zone: 'Nowhere' })).rejects.toThrow('not a time zone');
    expect(await phone.inspect()).toMatchObject({ app: { isPro: false }, alarms: [{ label: 'Gym' }] });
  });

  test('the widget follows the morning with the app closed, and opens the mission', async () => {
    await addDaily();
    await phone.forceQuit();
    await phone.advanceTo(at('07:01'));
    await phone.swipeAway();
    expect(await phone.inspect()).toMatchObject({ app: null, widget: { state: 'ringing' } });
    await control('region', 'Home screen')
      .getByRole('button', { name: /Ringing/ })
      .last()
      .click();
    await control('progressbar', '0 / 10').waitFor();
  });

  test('the bedtime lock shields the chosen apps until the morning is won', async () => {
    await phone.buy('lifetime');
    await phone.setClock(at('21:00'));
    await tap('Add alarm');
    await tap('Bedtime lock', 'switch');
    await tap('Scrollo', 'switch');
    await tap('Done');
    await tap('Save');
    async function isShielded(app: string) {
      await phone.goHome();
      await tap(app);
      return control('heading', 'Locked for bedtime').isVisible();
    }

    await phone.advanceTo(at('23:00'));
    expect([await isShielded('Scrollo'), await isShielded('Cliptide')]).toEqual([true, false]);
    await phone.advanceToNextRing();
    await startMission();
    await phone.doReps(10);
    expect(await isShielded('Scrollo')).toBe(false);
  });

  test('a jump stops at an early ring, and reps count only in front of the mission', async () => {
    await phone.buy('lifetime');
    await phone.setSleep([{ start: at('06:35'), end: at('06:40'), stage: 'awake' }]);
    await ring({ smartWakeMinutes: 30 });
    await phone.doReps(10);
    expect(await phone.inspect()).toMatchObject({ now: at('06:40:20'), mornings: [{ outcome: 'pending' }] });
  });

  test('alarms move to the other platform and ring there', async () => {
    await addDaily();
    await tap(platform === 'ios' ? 'Android' : 'iOS');
    await phone.forceQuit();
    await phone.advanceTo(at('07:00'));
    expect(await isSounding()).toBe(true);
  });
});

test('a dropped file reaches the camera in a window too narrow for the panel', async () => {
  const drop = async (name: string, type: string, text: string) => {
    const dataTransfer = await page.evaluateHandle(
      (file) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([file.text], file.name, { type: file.type }));
        return transfer;
      },
      { name, type, text },
    );
    await page.dispatchEvent('#app', 'drop', { dataTransfer });
  };
  await page.setViewportSize({ width: 390, height: 844 });
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await phone.buy('lifetime');
  await ring({ missionType: 'sky' });
  await startMission();

  await drop('notes.txt', 'text/plain', 'Get up');
  await see('notes.txt is neither a video nor a photo.');
  await drop('sky.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await page.locator('#app img[src^="blob:"]').waitFor();
});
