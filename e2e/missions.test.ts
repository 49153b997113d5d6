import {
  answer,
  control,
  isSounding,
  outcomes,
  rightAnswer,
  ring,
  see,
  solve,
  startMission,
  tap,
} from './harness/steps';
import { at, onBothPlatforms, page, phone, problems, withDevPhone } from './harness/underTest';

withDevPhone();

async function begin(missionType: string, difficulty = 'easy') {
  await phone.buy('lifetime');
  await ring({ missionType, difficulty });
  await startMission();
}

async function expectWon(morning: object) {
  await see('Morning won');
  expect(await phone.inspect()).toMatchObject({
    sounding: false,
    mornings: [{ outcome: 'won', ...morning }],
  });
}

onBothPlatforms(() => {
  test('push-ups keep their count through a force-quit', async () => {
    await begin('pushups');
    await phone.doReps(6);
    await phone.forceQuit();
    await phone.advanceBy(30_000);
    expect(await isSounding()).toBe(true);
    // This is the button on the system's alert.
    await startMission();
    await control('progressbar', '6 / 10').waitFor();
    await phone.doReps(4);
    await expectWon({ missionType: 'pushups' });
  });

  test('squats are won at their target and not before', async () => {
    await begin('squats');
    await phone.doReps(14);
    expect(await outcomes()).toEqual(['pending']);
    await phone.doReps(1);
    await expectWon({ missionType: 'squats', repsCounted: 15, secondsToDismiss: 30 });
  });

  test('math keeps solved problems through a wrong answer and a re-fire', async () => {
    await begin('math');
    await solve(1);
    await answer((await rightAnswer()) + 1);
    await see('Not quite');
    await see('Problem 2 of 3');
    await solve(1);
    await phone.swipeAway();
    await phone.advanceBy(30_000);
    await see('Problem 3 of 3');
    await solve(1);
    await expectWon({ missionType: 'math' });
  });

  test('math takes its answer from a keyboard too', async () => {
    await begin('math');
    await page.keyboard.type(`${await rightAnswer()}0`);
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await see('Problem 2 of 3');
  });

  test('meditation is silent, pauses and rings when the app is left, and ends with a tap', async () => {
    await begin('meditation');
    await phone.advanceBy(10_000);
    expect(await isSounding()).toBe(false);
    await phone.leaveApp();
    await phone.advanceBy(30_000);
    expect(await isSounding()).toBe(true);
    await phone.openApp();
    await phone.setClock(at('07:06'));
    await control('timer', '50 seconds to go').waitFor();
    await phone.advanceBy(50_000);
    await tap(/^I.m up/);
    await expectWon({ missionType: 'meditation' });
  });

  test('a photo with 39% sky fails and one with 40% wins', async () => {
    await begin('sky');
    await phone.scriptSky(0.39, 0.4);
    await tap('Take photo');
    await see('Point at the sky outside');
    await tap('Take photo');
    await expectWon({ missionType: 'sky' });
  });

  test('three failed photos and two minutes bring the offer of hard math', async () => {
    await begin('sky');
    await phone.scriptSky(0.05, 0.05, 0.05);
    for (let photo = 0; photo < 3; photo++) await tap('Take photo');
    await phone.advanceTo(at('07:01:59'));
    expect(await control('button', 'Do hard math instead').count()).toBe(0);
    await phone.advanceTo(at('07:02'));
    await tap('Do hard math instead');
    await solve(1);
    await see('Problem 2 of 8');
  });

  test.each(['pushups', 'squats', 'sky'])(
    '%s with no frames for 20 s become easy math',
    async (missionType) => {
      await phone.setCamera('noFrames');
      await begin(missionType);
      await phone.advanceBy(20_000);
      await see('The camera isn’t working');
      await solve(3);
      await expectWon({ missionType: 'math', plannedMissionType: missionType });
    },
  );

  test('a camera that fails to start leaves the ring on and offers easy math', async () => {
    await phone.setCamera('throws');
    await begin('pushups');
    await see('Problem 1 of 3');
    expect(await phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
  });

  test('a mission screen that crashes leaves the ring on and offers easy math', async () => {
    await phone.crashCameraView();
    await begin('pushups');
    await see('Problem 1 of 3');
    expect(await phone.inspect()).toMatchObject({ sounding: true, mornings: [{ outcome: 'pending' }] });
    expect(problems.splice(0)).toEqual([expect.stringContaining('told to crash')]);
  });
});
