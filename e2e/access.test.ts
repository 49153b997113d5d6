import { addDaily, control, ring, see, solve, startMission, tap } from './harness/steps';
import { at, onBothPlatforms, page, phone, withDevPhone } from './harness/underTest';

withDevPhone({ viewport: { width: 320, height: 568 } });

const KEYS = [...'0123456789', 'Backspace', 'Submit'];

/** The names of everything that the Tab key reaches. */
async function tabStops(): Promise<string[]> {
  const names = [];
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    names.push(await page.evaluate(() => document.activeElement.getAttribute('aria-label')));
  }
  return names;
}

async function expectWhollyOnScreen(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  expect(Math.min(x, y, 320 - x - width, 568 - y - height)).toBeGreaterThanOrEqual(0);
  expect(await locator.evaluate((element) => element.scrollWidth - element.clientWidth)).toBeLessThanOrEqual(
    1,
  );
}

onBothPlatforms(() => {
  test('the toolbar, each alarm’s switch and each weekday can be focused, under a name of its own', async () => {
    await addDaily({ label: 'Gym' });
    await addDaily({ time: '19:00', enabled: false });
    expect(await control('switch', /7:00 AM.*Gym|Gym.*7:00 AM/).isChecked()).toBe(true);
    expect(await control('switch', /7:00 PM/).isChecked()).toBe(false);
    const switches = await page
      .getByRole('switch')
      .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
    expect(await tabStops()).toEqual(expect.arrayContaining(['Add alarm', 'Stats', 'Settings', ...switches]));

    await tap('Add alarm');
    const week = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
    expect(await tabStops()).toEqual(expect.arrayContaining([...week, 'Hour', 'Minute', 'Save']));
  });

  test('a morning is won by roles, names and keys alone, with its reps spoken', async () => {
    await phone.setDevice({ screenReader: true });
    await ring();
    await control('button', /^Start mission/).press('Enter');
    await control('button', 'Do hard math instead').waitFor();
    await phone.doReps(10);
    await control('heading', 'Morning won').waitFor();
    const spoken = (await phone.announcements()).join('\n');
    for (let rep = 1; rep < 10; rep++) expect(spoken).toMatch(new RegExp(`^${rep}\\b`, 'm'));
    await control('button', 'Start the day').press('Enter');
    await control('heading', 'Alarms').waitFor();
  });

  test('at 200% text on the smallest phone, the time and every control are in reach', async () => {
    await phone.setDevice({ fontScale: 2 });
    await phone.setPermission('camera', false);
    await addDaily({ time: '12:59', label: 'W'.repeat(40) });
    await tap(/^12:59 PM/);
    await expectWhollyOnScreen(control('button', 'Save'));

    await phone.advanceTo(at('12:59'));
    await expectWhollyOnScreen(control('heading', '12:59 PM'));
    await expectWhollyOnScreen(control('button', /^Start mission/));
    await startMission();
    await see('The camera is off');
    for (const key of KEYS) await expectWhollyOnScreen(control('button', key));
  });

  test('so are the way out, its hard problem, the answer and every key', async () => {
    await phone.setDevice({ fontScale: 2, screenReader: true });
    await ring({ label: 'W'.repeat(40) });
    await startMission();
    await tap('Do hard math instead');
    await expectWhollyOnScreen(control('heading', /^\d+ times \d (plus|minus) \d+$/));
    await expectWhollyOnScreen(control('status', 'Answer: empty'));
    for (const key of KEYS) await expectWhollyOnScreen(control('button', key));
    await solve(1);
    await see('Problem 2 of 8');
  });
});
