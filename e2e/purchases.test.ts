import { control, see, tap } from './harness/steps';
import { onBothPlatforms, phone, withDevPhone } from './harness/underTest';

withDevPhone();

async function pickSky() {
  await tap('Add alarm');
  await tap(/^Sky/, 'radio');
  await control('radiogroup', 'Plan').waitFor();
}

onBothPlatforms(() => {
  test('a free user who picks Sky gets the Paywall, and the alarm isn’t saved with Sky', async () => {
    await pickSky();
    await tap('Close');
    await tap('Save');
    expect((await phone.inspect()).alarms).toMatchObject([{ missionType: 'pushups' }]);
  });

  test('a cancelled purchase changes nothing, and a finished one applies the choice', async () => {
    await pickSky();
    await phone.setStoreMode('cancel');
    await tap(/^Continue with/);
    await see(/cancelled/);
    expect((await phone.inspect()).app.isPro).toBe(false);

    await phone.setStoreMode('succeed');
    await tap(/^Continue with/);
    await tap('Save');
    expect((await phone.inspect()).alarms).toMatchObject([{ missionType: 'sky' }]);
  });

  test('Restore says when there is nothing, waits for a slow store, and unlocks Sky with no relaunch', async () => {
    await pickSky();
    await tap('Restore purchases');
    await see('Nothing to restore');

    await phone.ownAlready('lifetime');
    await phone.setStoreMode('slow');
    await tap('Restore purchases');
    await control('progressbar', 'Working').waitFor();
    for (const name of ['Restore purchases', /^Continue with/]) {
      expect(await control('button', name).isDisabled()).toBe(true);
    }
    await phone.advanceBy(2000);
    expect(await control('radio', 'Sky photo').isChecked()).toBe(true);
  });
});
