import { outcomes, ring, see, tap } from './harness/steps';
import { at, onBothPlatforms, page, phone, withDevPhone } from './harness/underTest';

withDevPhone();

const ERASED = {
  sounding: false,
  nextRingAt: null,
  alarms: [],
  mornings: [],
  widget: { state: 'none', streak: 0 },
};

onBothPlatforms(() => {
  test('Erase all data empties alarms, history and streak, cancels the system’s alarms and keeps Pro', async () => {
    await phone.buy('lifetime');
    await phone.setOffline(true);
    await phone.loadSampleHistory(60);
    await tap('Settings');
    await tap(/^Erase all data/);
    await tap('Erase everything');
    await see('No alarms yet');
    const erased = { ...ERASED, app: { streak: 0, best: 0, isPro: true } };
    expect(await phone.inspect()).toMatchObject(erased);

    await phone.reboot();
    await phone.advanceTo(at('06:30'));
    await phone.openApp();
    expect(await phone.inspect()).toMatchObject(erased);
  });

  test('an erase during a ring leaves no re-fire queued', async () => {
    await ring();
    await phone.swipeAway();
    await phone.eraseAll();
    await see('No alarms yet');
    await phone.forceQuit();
    await phone.advanceBy(30_000);
    expect(await phone.inspect()).toMatchObject(ERASED);
  });

  test('an alarm deleted while it rings leaves a lost morning that Stats can show', async () => {
    await phone.deleteAlarm(await ring());
    await see('Morning lost');
    await tap('Continue');
    await tap('Stats');
    await page.getByRole('button', { name: /lost/i }).first().click();
    await page.getByRole('dialog').getByText('7:00 AM').first().waitFor();
    expect(await outcomes()).toEqual(['lost']);
    expect(await phone.inspect()).toMatchObject({ sounding: false, alarms: [] });
  });
});
