import { addDaily, control, isSounding, outcomes, ring, see, startMission, tap } from './harness/steps';
import { at, onBothPlatforms, page, phone, withDevPhone } from './harness/underTest';

withDevPhone();

onBothPlatforms(() => {
  test('no link, key or back button leads out of a pending morning', async () => {
    await addDaily();
    await tap('Add alarm');
    await phone.advanceTo(at('07:00'));
    const exits = [
      () => page.keyboard.press('Escape'),
      () => phone.openApp('daywon://alarms'),
      () => phone.openApp('daywon://new'),
      () => phone.openApp('daywon://stop'),
      () => phone.redeliver(),
    ];
    async function expectNoExitFrom(screen) {
      for (const exit of exits) {
        await exit();
        await screen.waitFor();
        expect(await control('button', /^(Save|Add alarm|Settings|Close)/).count()).toBe(0);
      }
    }

    await expectNoExitFrom(control('button', /^Start mission/));
    await startMission();
    await expectNoExitFrom(control('progressbar', '0 / 10').or(control('button', /^Start mission/)));
    await phone.openApp('daywon://mission');
    await tap('Back');
    await control('button', /^Start mission/).waitFor();
    expect(await phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
  });

  test('with notifications denied, the app’s icon opens Ringing, warm and cold', async () => {
    await phone.setPermission('notifications', false);
    await ring();
    for (const leave of [phone.leaveApp, phone.forceQuit]) {
      await leave();
      await tap('Daywon');
      await control('button', 'Start mission, 10 push-ups').waitFor();
    }
    expect(await isSounding()).toBe(true);
  });

  test('a second alarm joins the mission in progress, and one finish wins both', async () => {
    await addDaily({ time: '07:05', missionType: 'squats' });
    await ring({ repeatDays: [1] });
    await startMission();
    await phone.doReps(6);
    await phone.advanceTo(at('07:06'));
    await control('progressbar', '6 / 10').waitFor();
    await phone.doReps(4);
    await see('Both alarms were won');
    expect(await outcomes()).toEqual(['won', 'won']);
    expect(await phone.inspect()).toMatchObject({ app: { streak: 1 }, nextRingAt: at('07:05', 12) });
  });

  test('an alarm that lost its permission overnight records no morning, and says why', async () => {
    await addDaily();
    await phone.forceQuit();
    await phone.setPermission('alarms', false);
    await phone.advanceTo(at('07:00'));
    expect(await isSounding()).toBe(false);
    await phone.advanceTo(at('09:00'));
    await phone.openApp();
    await see(/7:00 AM alarm.* (couldn’t|could not) ring/);
    expect(await outcomes()).toEqual([]);
  });

  test('an unsaved draft outlives the ring that interrupts it', async () => {
    await addDaily();
    await tap('Add alarm');
    await control('textbox', 'Label').fill('Flight');
    await phone.advanceTo(at('07:00'));
    await startMission();
    await phone.doReps(10);
    await tap('Start the day');
    expect(await control('textbox', 'Label').inputValue()).toBe('Flight');
  });
});
