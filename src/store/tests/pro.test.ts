import {
  buy,
  DAILY,
  jan,
  outcomes,
  phoneOn,
  PLATFORMS,
  relaunch,
  winAt,
  winDays,
} from '../../../dev/sampleMorning';

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;
  const state = () => phone.store.getState();
  const skipOn = async (day) => {
    await phone.advanceTo(jan(day, '07:01'));
    await phone.act((app) => app.emergencySkip());
  };

  beforeEach(async () => {
    phone = await phoneOn(11, platform);
  });

  test.each(['cancel', 'fail', 'pending'])('a purchase that ends in "%s" saves nothing', async (mode) => {
    phone.billing.mode = mode;
    const { writes } = phone.storage;
    expect(await buy(phone, 'yearly')).not.toBe('purchased');
    expect([phone.inspect().app.isPro, phone.storage.writes]).toEqual([false, writes]);
  });

  test('a pending purchase that goes through while the app is closed is completed on return', async () => {
    phone.billing.mode = 'pending';
    await buy(phone, 'yearly');
    await phone.forceQuit();
    phone.billing.approvePending();
    await phone.openApp();
    await phone.advanceTo(jan(20, '12:00'));
    await relaunch(phone);
    expect(state().entitlement).toMatchObject({ isPro: true, source: 'yearly' });
  });

  test('Pro outlasts 400 days without the store', async () => {
    await buy(phone, 'lifetime');
    const { lastCheckedAt } = state().entitlement;
    phone.billing.mode = 'offline';
    await phone.advanceTo(jan(411, '05:00'));
    await relaunch(phone);
    await phone.addAlarm({ missionType: 'math' });
    await phone.advanceTo(jan(411, '07:00'));
    expect(state()).toMatchObject({
      entitlement: { isPro: true, lastCheckedAt },
      run: { planned: { missionType: 'math' } },
    });
  });

  test.each([
    ['a free user', null, 'monthly'],
    ['a subscriber', 'monthly', 'lifetime'],
  ])('a slow answer doesn’t undo a purchase that %s made meanwhile', async (_, held, bought) => {
    if (held) await buy(phone, held);
    await phone.advanceTo(jan(19, '05:00'));
    const { getEntitlement } = phone.billing;
    let answer;
    phone.billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
    await relaunch(phone);
    phone.billing.getEntitlement = getEntitlement;
    await buy(phone, bought);
    answer([]);
    await phone.settle();
    expect(phone.inspect().app.isPro).toBe(true);
  });

  test('Restore says whether there was anything, and an erase offline keeps the purchase and the skips used', async () => {
    expect(await phone.act((app) => app.restorePurchases())).toBe(false);
    phone.billing.own('lifetime');
    expect(await phone.act((app) => app.restorePurchases())).toBe(true);
    await phone.addAlarm(DAILY);
    await skipOn(11);
    phone.billing.mode = 'offline';
    await phone.act((app) => app.eraseAll());
    await relaunch(phone);
    expect(phone.inspect().app).toMatchObject({ isPro: true, skipsLeft: 2 });
  });

  test('a lapse is learnt after the seven days, brings easy push-ups, and is undone by renewal', async () => {
    await buy(phone, 'monthly');
    const choices = { missionType: 'math', difficulty: 'hard', smartWakeMinutes: 30 };
    await phone.addAlarm({ ...choices, date: '2027-02-20' });
    phone.billing.cancelRenewal();
    for (const [day, isPro] of [
      [38, true],
      [44, true],
      [45, false],
    ]) {
      await phone.advanceTo(jan(day, '12:00'));
      await relaunch(phone);
      expect([day, phone.inspect().app.isPro]).toEqual([day, isPro]);
    }
    expect((await phone.scheduler.report()).armed[0].alarm.smartWakeMinutes).toBeNull();
    await phone.advanceTo(jan(51, '07:00'));
    expect(state().run.planned).toEqual({ missionType: 'pushups', difficulty: 'easy' });
    await buy(phone, 'yearly');
    expect(state().alarms).toMatchObject([choices]);
    expect((await phone.scheduler.report()).armed[0].alarm.smartWakeMinutes).toBe(30);
  });

  test('an emergency skip needs Pro and bridges the streak', async () => {
    await phone.addAlarm(DAILY);
    await winDays(phone, 11, 14);
    await expect(skipOn(15)).rejects.toThrow('needs Daywon Pro');
    await buy(phone, 'lifetime');
    await skipOn(15);
    expect(phone.inspect()).toMatchObject({ sounding: false, app: { streak: 4, skipsLeft: 2 } });
    await expect(skipOn(15)).rejects.toThrow('No alarm is ringing');
    await winDays(phone, 16, 16);
    expect(phone.inspect().app).toMatchObject({ streak: 5, skipsLeft: 2 });
  });

  test('there are three skips a month, and moving the date refills nothing', async () => {
    await buy(phone, 'lifetime');
    await phone.addAlarm(DAILY);
    for (const day of [11, 12, 13]) await skipOn(day);
    await expect(skipOn(14)).rejects.toThrow('0 emergency skips left');
    expect(phone.inspect().sounding).toBe(true);
    await phone.setClock(jan(32, '00:00'));
    await relaunch(phone);
    expect(phone.inspect().app.skipsLeft).toBe(3);
    for (const [date, left] of [
      ['2027-01-20', 0],
      ['2026-12-20', 0],
      ['2025-12-20', 3],
    ]) {
      await phone.setClock(`${date}T12:00Z`);
      expect(phone.inspect().app.skipsLeft).toBe(left);
    }
  });

  describe('a one-off that Smart Wake rang at 06:20', () => {
    beforeEach(async () => {
      await buy(phone, 'lifetime');
      await phone.addAlarm({ smartWakeMinutes: 45 });
      phone.sleepReader.samples = [{ start: jan(11, '06:10'), end: jan(11, '06:20'), stage: 'awake' }];
    });

    test('doesn’t ring again once won', async () => {
      await winAt(phone, jan(11, '06:25'));
      await phone.advanceTo(jan(11, '07:01'));
      expect(outcomes(phone)).toEqual(['won']);
      expect(phone.inspect()).toMatchObject({ sounding: false, alarms: [{ enabled: false }] });
    });

    test('rings at the set time as a second morning once lost', async () => {
      await phone.advanceTo(jan(11, '07:01'));
      expect(outcomes(phone)).toEqual(['lost', 'pending']);
      expect(phone.inspect().sounding).toBe(true);
    });
  });

  test('revoked Screen Time access turns the lock off with a notice', async () => {
    await buy(phone, 'lifetime');
    await phone.act((app) => app.chooseLockedApps());
    await phone.addAlarm({ ...DAILY, bedtimeLockAt: '22:00' });
    expect(phone.appLock.locks).not.toEqual([]);
    await phone.setPermission('screenTime', false);
    expect(phone.inspect().alarms).toMatchObject([{ bedtimeLockAt: null }]);
    expect([phone.appLock.locks, state().notices]).toEqual([[], [{ kind: 'lockRevoked' }]]);
  });
});
