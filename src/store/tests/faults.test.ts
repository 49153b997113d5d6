import { NEW_ALARM } from '@/domain/alarms/alarm';

import { buy, DAILY, jan, outcomes, phoneOn, PLATFORMS, relaunch, winAt } from '../../../dev/sampleMorning';

describe.each(PLATFORMS)('with a daily alarm on %s', (platform) => {
  let phone;
  const state = () => phone.store.getState();

  beforeEach(async () => {
    phone = await phoneOn(11, platform);
    await phone.addAlarm({ ...DAILY, missionType: 'squats' });
  });

  describe('a morning that has left the journal', () => {
    beforeEach(async () => {
      await phone.advanceTo(jan(11, '07:01'));
      expect((await phone.scheduler.report()).journal).toEqual([]);
    });

    test.each([
      ['everything', true],
      ['its month', /^mornings/],
    ])('rings on after a failed read (of %s), and its win is kept', async (_, failReads) => {
      phone.storage.failReads = failReads;
      await relaunch(phone);
      expect([phone.inspect().sounding, state().run?.planned.missionType]).toEqual([true, 'squats']);

      await winAt(phone, jan(11, '07:03'));
      expect(phone.inspect().sounding).toBe(false);
      await relaunch(phone);
      phone.storage.failReads = false;
      await relaunch(phone);
      expect(outcomes(phone)).toEqual(['won']);
    });

    test('rings on when its month is damaged, and is stored again as it was', async () => {
      const { mornings } = phone.inspect();
      phone.storage.disk.set('mornings/2027-01', '{"vers');
      await relaunch(phone);
      expect(phone.inspect()).toMatchObject({ sounding: true, mornings });
    });
  });

  test('damaged alarms wait for the scheduler’s copies when it doesn’t answer at first', async () => {
    phone.storage.disk.set('alarms', '{"vers');
    phone.scheduler.failNext('report');
    await relaunch(phone);
    await phone.advanceBy(10_000);
    expect(phone.inspect()).toMatchObject({ alarms: [{ time: '07:00' }], nextRingAt: jan(11, '07:00') });
  });

  test('a read that fails again neither ends Pro nor repeats Morning won', async () => {
    await buy(phone, 'lifetime');
    phone.storage.failReads = true;
    await relaunch(phone);
    await winAt(phone, jan(11, '07:03'));
    await phone.act((app) => app.dismissVerdict());
    await phone.act((app) => app.refresh());
    expect(state()).toMatchObject({ unread: 'failed', verdict: null, entitlement: { isPro: true } });
  });

  test.each(['finishMission', 'leaveRehearsal'])(
    '%s ends a test ring that the system at first refuses to stop',
    async (action) => {
      await phone.act((app) => app.testAlarm());
      await phone.advanceBy(10_000);
      phone.scheduler.failNext('stopTest', { times: 2 });
      await phone.act((app) => app[action]());
      await phone.advanceBy(10_000);
      expect([phone.inspect().sounding, state().test]).toEqual([false, 'none']);

      await phone.act((app) => app.leaveRehearsal());
      await phone.act((app) => app.testAlarm());
      await phone.advanceBy(10_000);
      expect(phone.inspect().sounding).toBe(true);
    },
  );

  test('a test ring that interrupts a finished practice still needs its mission', async () => {
    await phone.act((app) => app.testAlarm());
    await phone.act((app) => app.tryMission(NEW_ALARM));
    await phone.act((app) => app.finishMission());
    await phone.advanceBy(10_000);
    expect(state()).toMatchObject({ run: { purpose: 'test' }, rehearsalFinished: false });
  });
});
