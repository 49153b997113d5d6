import {
  addDaily,
  control,
  isSounding,
  outcomes,
  ring,
  see,
  solve,
  startMission,
  tap,
} from './harness/steps';
import { at, onBothPlatforms, page, phone, withDevPhone } from './harness/underTest';

withDevPhone();

onBothPlatforms((platform) => {
  test('a weekday squat alarm appears enabled, with its icon and a countdown to the next weekday', async () => {
    await phone.setClock(at('07:01', 15));
    await tap('Add alarm');
    await control('slider', 'Hour').press('Home');
    for (let hour = 0; hour < 7; hour++) await page.keyboard.press('ArrowUp');
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await control('checkbox', day).check();
    await tap('Squats', 'radio');
    await tap(/^Normal/, 'radio');
    await tap('Save');

    await control('button', '7:00 AM, 25 squats, Weekdays').getByTestId('icon-mdi:weight-lifter').waitFor();
    expect(await control('switch', /7:00 AM/).isChecked()).toBe(true);
    await see('in 2 d 23 h 59 min');
    await see('Monday, 7:00 AM');
    expect(await phone.inspect()).toMatchObject({
      nextRingAt: at('07:00', 18),
      alarms: [{ time: '07:00', repeatDays: [1, 2, 3, 4, 5], missionType: 'squats', difficulty: 'normal' }],
    });
  });

  test('an alert that is swiped away rings again within 30 s', async () => {
    await addDaily();
    await phone.forceQuit();
    await phone.lock();
    await phone.advanceTo(at('07:00'));
    const alert = page.getByRole('alertdialog');
    await alert.hover();
    await page.mouse.down();
    await page.mouse.move(195, 100, { steps: 3 });
    await page.mouse.up();
    await phone.settle();
    // Android's service plays on, and posts its alert again at once.
    expect([await alert.isVisible(), await isSounding()]).toEqual(Array(2).fill(platform === 'android'));

    await phone.advanceTo(at('07:00:30'));
    await alert.waitFor();
    expect(await isSounding()).toBe(true);
  });

  test('ten push-ups reach 10 / 10, stop the ring and win the morning', async () => {
    await ring();
    await startMission();
    await phone.doReps(9);
    await control('progressbar', '9 / 10').waitFor();
    expect(await isSounding()).toBe(true);
    await phone.doReps(1);
    await see('Morning won');
    await see('10 / 10');
    expect(await phone.inspect()).toMatchObject({
      sounding: false,
      mornings: [{ outcome: 'won', repsCounted: 10 }],
    });
  });

  test('a win on a streak of four makes the streak and the best five', async () => {
    await phone.loadSampleHistory(4);
    await control('img', 'Streak: 4 days').waitFor();
    await phone.advanceToNextRing();
    await startMission();
    await phone.doReps(20);
    await control('img', '5 day streak, was 4').waitFor();
    await tap('Start the day');
    await control('img', 'Streak: 5 days').waitFor();
    expect(await phone.inspect()).toMatchObject({
      app: { streak: 5, best: 5 },
      widget: { state: 'won', streak: 5 },
    });
  });

  test('thirty minutes of doing nothing lose the morning and the streak', async () => {
    await phone.loadSampleHistory(4);
    await phone.advanceTo(at('06:59:59'));
    expect((await outcomes()).at(-1)).toBe('pending');
    await phone.advanceTo(at('07:00'));
    await see('Morning lost');
    await tap('Continue');
    await control('img', 'Streak: 0 days').waitFor();
    expect(await phone.inspect()).toMatchObject({ sounding: false, app: { streak: 0, best: 4 } });
  });

  test('after three skips in a month, Emergency skip is disabled and says "0 left"', async () => {
    await phone.buy('monthly');
    await ring();
    for (const left of [3, 2, 1]) {
      await tap(`Emergency skip · ${left} left`);
      await tap('Skip this morning');
      await see('Morning skipped');
      await phone.advanceToNextRing();
    }
    expect(await control('button', 'Emergency skip · 0 left').isDisabled()).toBe(true);
    expect(await outcomes()).toEqual(['skipped', 'skipped', 'skipped', 'pending']);
  });

  test('with the camera denied, push-ups become easy math under a banner', async () => {
    await phone.setPermission('camera', false);
    await ring({ difficulty: 'hard' });
    await startMission();
    await see('The camera is off');
    await see(/^\d\d \+ \d\d$/);
    await solve(3);
    await see('Morning won');
  });

  test('Smart Wake rings when the sleeper is awake 20 minutes early', async () => {
    await phone.buy('yearly');
    await tap('Add alarm');
    await tap(/^Smart Wake/);
    await tap('Done');
    await tap('Save');
    await phone.setSleep([{ start: at('06:35'), end: at('06:40'), stage: 'awake' }]);

    await phone.advanceTo(at('06:39'));
    expect(await phone.inspect()).toMatchObject({
      sounding: false,
      alarms: [{ time: '07:00', smartWakeMinutes: 30 }],
    });
    await phone.advanceTo(at('06:40'));
    await control('button', /^Start mission/).waitFor();
    expect(await phone.inspect()).toMatchObject({ sounding: true, mornings: [{ rangAt: at('06:40') }] });
  });

  test('a lifetime unlock keeps Pro missions working after 400 days offline', async () => {
    await phone.buy('lifetime');
    await phone.setOffline(true);
    await phone.reboot();
    await phone.advanceTo('2028-02-15T06:00-05:00');
    await phone.openApp();
    await tap('Add alarm');
    await tap('Math', 'radio');
    await tap('Save');
    await phone.advanceToNextRing();
    await startMission();
    await solve(3);
    expect(await phone.inspect()).toMatchObject({
      app: { isPro: true },
      mornings: [{ outcome: 'won', plannedMissionType: 'math' }],
    });
  });
});
