import { control, isSounding, outcomes, ring, see, startMission, tap } from './harness/steps';
import { at, page, phone, withDevPhone, ZONE } from './harness/underTest';

withDevPhone();

beforeEach(async () => {
  await phone.reset({ now: at('06:00'), zone: ZONE });
  await phone.buy('lifetime');
});

async function photograph(scene) {
  await phone.showSkyScene(scene);
  await tap('Take photo');
}

describe('while it rings', () => {
  beforeEach(async () => {
    await ring({ missionType: 'sky' });
    await startMission();
  });

  test('the real classifier coaches a sleeper from a dark room to the window', async () => {
    await photograph('dark');
    await see('Too dark to tell');
    await photograph('ceiling');
    await control('heading', 'Point at the sky outside').waitFor();
    await photograph('farWindow');
    await see('Get closer to the glass');
    await control('progressbar', /^[1-3]\d% sky, 40% needed$/).waitFor();
    expect((await phone.announcements()).at(-1)).toMatch(/% sky, 40% needed. Point at the sky outside/);
    expect(await isSounding()).toBe(true);

    await photograph('window');
    await see('Morning won');
    expect(await outcomes()).toEqual(['won']);
  });

  test('hard math waits for a third failed photo, and a camera error is not one', async () => {
    await phone.scriptSky(0.05, 'error', 0.05, 'dark');
    await phone.advanceTo(at('07:03'));
    for (let photo = 0; photo < 3; photo++) await tap('Take photo');
    await see('5% sky');
    expect(await control('button', 'Do hard math instead').count()).toBe(0);
    await tap('Take photo');
    await tap('Do hard math instead');
    await see('Problem 1 of 8');
  });

  test('a camera that fails twice in a row becomes easy math', async () => {
    await phone.scriptSky('error', 'error');
    await tap('Take photo');
    await see('That photo didn’t take');
    await tap('Take photo');
    await see('Problem 1 of 3');
  });

  test('a photo that never comes back becomes easy math after 20 s', async () => {
    await phone.scriptSky('hang');
    await tap('Take photo');
    await phone.advanceBy(19_000);
    expect(await control('button', 'Take photo').isDisabled()).toBe(true);
    await phone.advanceBy(1000);
    await see('Problem 1 of 3');
  });
});

test('Try mission shows how much sky a passing spot has, and records nothing', async () => {
  await tap(/^Add alarm/);
  await tap('Sky photo', 'radio');
  await tap('Try mission');
  await phone.scriptSky(0.62);
  await tap('Take photo');
  await see('62% sky');
  await tap('Done');
  await page.getByText('62% sky').waitFor({ state: 'detached' });
  expect(await outcomes()).toEqual([]);
});
