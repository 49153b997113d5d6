import { buy, DAILY, jan, outcomes, phoneOn, PLATFORMS, winDays } from '../../../dev/sampleMorning';

const DEATHS = PLATFORMS.flatMap((platform) =>
  ['storageWrite', 'schedulerCall'].flatMap((kind) =>
    ['before', 'after'].map((when) => [platform, when, kind]),
  ),
);

describe.each(DEATHS)('on %s, dying %s each %s in turn', (platform, when, kind) => {
  /** Lives the story once for every call that it makes, dying at that call. */
  async function sweep(prepare, story) {
    let deaths = 0;
    for (; ; deaths++) {
      const phone = await phoneOn(29, platform);
      await prepare(phone);
      phone.killAt(kind, deaths + 1, when);
      const { trap } = phone;
      await story(phone);
      if (trap.left > 0) break;
    }
    expect(deaths).toBeGreaterThan(1);
  }

  async function reopen(phone) {
    phone.trap = null;
    await phone.openApp();
  }

  /** Two alarms that join across the end of a month, so that one result takes two writes. */
  async function joinedAlarms(phone) {
    await buy(phone, 'lifetime');
    await phone.advanceTo(jan(31, '20:00'));
    await phone.addAlarm({ ...DAILY, time: '23:55' });
    await phone.addAlarm({ time: '00:05' });
  }

  test('loses no alarm and no win of a morning', () =>
    sweep(joinedAlarms, async (phone) => {
      await phone.advanceTo(jan(31, '23:56'));
      await phone.swipeAway();
      await phone.advanceTo(jan(31, '23:56:30'));
      expect(phone.inspect().sounding).toBe(true);
      await phone.act((app) => app.recordProgress(4));
      await phone.advanceTo(jan(32, '00:06'));
      await phone.act((app) => app.finishMission());

      // Only a death before any of the result was stored may ask for the last rep again.
      const stored = outcomes(phone).includes('won');
      await phone.advanceTo(jan(32, stored ? '01:00' : '00:07'));
      await reopen(phone);
      if (!stored) await phone.act((app) => app.finishMission());

      expect(outcomes(phone)).toEqual(['won', 'won']);
      expect(phone.inspect()).toMatchObject({
        sounding: false,
        nextRingAt: jan(32, '23:55'),
        alarms: [{ enabled: true }, { enabled: false }],
        app: { streak: 2 },
      });
    }));

  test('charges a skip exactly once', () =>
    sweep(
      async (phone) => {
        await joinedAlarms(phone);
        await phone.advanceTo(jan(32, '00:06'));
      },
      async (phone) => {
        await phone.act((app) => app.emergencySkip());
        await reopen(phone);
        if (phone.store.getState().run) await phone.act((app) => app.emergencySkip());
        expect(outcomes(phone)).toEqual(['skipped', 'skipped']);
        expect(phone.inspect()).toMatchObject({ sounding: false, app: { skipsLeft: 2 } });
      },
    ));

  test('finishes an erase that had begun, and leaves nothing armed', () =>
    sweep(
      async (phone) => {
        await buy(phone, 'lifetime');
        await phone.act((app) => app.chooseLockedApps());
        await phone.addAlarm({ ...DAILY, bedtimeLockAt: '22:00' });
        await winDays(phone, 29, 32);
        await phone.advanceTo(jan(33, '07:02'));
      },
      async (phone) => {
        const { writes } = phone.storage;
        await phone.act((app) => app.eraseAll());
        const begun = phone.storage.writes > writes;
        await reopen(phone);
        if (!begun) await phone.act((app) => app.eraseAll());
        await phone.advanceBy(60_000);
        expect(phone.inspect()).toMatchObject({
          alarms: [],
          mornings: [],
          sounding: false,
          nextRingAt: null,
          widget: { state: 'none', streak: 0 },
          app: { streak: 0, best: 0, isPro: true },
        });
        expect([
          phone.store.getState().achievements,
          phone.appLock.locks,
          phone.widgets.activities(),
        ]).toEqual([[], [], []]);
      },
    ));
});
