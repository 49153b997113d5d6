import { lapseDate } from '@/domain/streaks/lapse';

import {
  buy,
  DAILY,
  jan,
  ON_WEEKDAYS,
  outcomes,
  phoneOn,
  PLATFORMS,
  relaunch,
  winAt,
  winDays,
} from '../../../dev/sampleMorning';
import { encode } from '../persistence/format';
import { situationOf } from '../selectors';

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;
  const armed = async () =>
    (await phone.scheduler.report()).armed.map(({ alarm }) => `${alarm.time} ${alarm.repeatDays}`);
  /** What the system and the widget each take to be next. */
  const next = () => [phone.inspect().nextRingAt, phone.inspect().widget.nextRingAt];

  beforeEach(async () => {
    phone = await phoneOn(11, platform);
  });

  test('an edit replaces its own system alarm and no other', async () => {
    const id = await phone.addAlarm({ time: '09:00', repeatDays: [1, 2] });
    await phone.addAlarm({ time: '10:00', repeatDays: [5, 6] });
    await phone.addAlarm({ id, time: '08:00', repeatDays: [1, 2] });
    expect(await armed()).toEqual(['08:00 1,2', '10:00 5,6']);
  });

  test('an emptied scheduler gets exactly the enabled alarms back', async () => {
    await phone.addAlarm({ time: '06:00', repeatDays: [1] });
    await phone.addAlarm({ time: '07:00', repeatDays: [2], enabled: false });
    await phone.addAlarm({ time: '08:00', repeatDays: [3] });
    await phone.forceQuit();
    phone.scheduler.wipe();
    const stale = phone.inspect().alarms.map((alarm) => ({ ...alarm, systemAlarmId: `old ${alarm.time}` }));
    phone.storage.disk.set('alarms', encode(stale));
    await relaunch(phone);
    await relaunch(phone);
    expect(await armed()).toEqual(['06:00 1', '08:00 3']);
  });

  test('a second reconcile changes nothing', async () => {
    await phone.addAlarm(DAILY);
    for (const time of ['06:00', '07:10', '08:00']) {
      await phone.advanceTo(jan(11, time));
      await phone.act((app) => app.refresh());
      const before = [phone.store.getState(), phone.storage.writes, phone.widgets.writes];
      phone.scheduler.calls.length = 0;
      await phone.act((app) => app.refresh());
      expect(phone.store.getState()).toBe(before[0]);
      expect([phone.storage.writes, phone.widgets.writes]).toEqual(before.slice(1));
      expect(phone.scheduler.calls.map(({ method }) => method)).toEqual(['report']);
    }
  });

  test('an alarm that only the scheduler holds is cancelled, and its ring makes no morning', async () => {
    phone.scheduler.plantGhost();
    await relaunch(phone);
    expect(await armed()).toEqual([]);
    phone.scheduler.fireGhost();
    await phone.settle();
    expect(phone.inspect().sounding).toBe(false);
    await phone.advanceBy(60_000);
    expect(phone.inspect()).toMatchObject({ sounding: false, nextRingAt: null, mornings: [] });
  });

  test.each(['07:01', '09:00'])('nor does one that rang with the app closed until %s', async (time) => {
    await phone.forceQuit();
    phone.scheduler.plantGhost();
    await phone.advanceTo(jan(11, '07:00'));
    expect(phone.inspect().sounding).toBe(true);
    await phone.advanceTo(jan(11, time));
    await phone.openApp();
    expect(phone.inspect()).toMatchObject({ sounding: false, nextRingAt: null, mornings: [] });
    expect(phone.store.getState()).toMatchObject({ run: null, verdict: null });
  });

  test('a failure to arm is shown, and tried again', async () => {
    phone.scheduler.failNext('schedule');
    const id = await phone.addAlarm(DAILY);
    expect(phone.store.getState().unarmedIds).toEqual([id]);
    expect(next()).toEqual([null, null]);
    await phone.advanceBy(10_000);
    expect(phone.store.getState().unarmedIds).toEqual([]);
    expect(next()).toEqual([jan(11, '07:00'), jan(11, '07:00')]);
  });

  test.each([
    ['won', (app) => app.finishMission()],
    ['skipped', (app) => app.emergencySkip()],
    ['lost', () => {}],
  ])('a one-off that was %s turns off, and switching it on moves it to tomorrow', async (outcome, end) => {
    await buy(phone, 'lifetime');
    const id = await phone.addAlarm({ time: '07:00', date: '2027-01-11' });
    await phone.advanceTo(jan(11, '07:02'));
    await phone.act(end);
    await phone.advanceTo(jan(11, '07:31'));
    await relaunch(phone);
    expect(outcomes(phone)).toEqual([outcome]);
    expect(phone.inspect()).toMatchObject({ alarms: [{ enabled: false }], nextRingAt: null });
    await phone.act((app) => app.setEnabled(id, true));
    expect(phone.inspect()).toMatchObject({ alarms: [{ date: '2027-01-12' }], nextRingAt: jan(12, '07:00') });
  });

  test('enabling checks for a clash', async () => {
    const id = await phone.addAlarm({ ...DAILY, enabled: false });
    await phone.addAlarm({ ...ON_WEEKDAYS, label: 'Work' });
    await expect(phone.act((app) => app.setEnabled(id, true))).rejects.toThrow(
      '“Work” already rings on Monday',
    );
    expect(phone.inspect().alarms[0].enabled).toBe(false);
  });

  test('the widget follows every edit', async () => {
    const id = await phone.addAlarm(DAILY);
    const steps = [
      [() => phone.addAlarm({ ...DAILY, id, time: '06:30' }), jan(11, '06:30')],
      [() => phone.act((app) => app.setEnabled(id, false)), null],
      [() => phone.act((app) => app.setEnabled(id, true)), jan(11, '06:30')],
      [() => phone.act((app) => app.eraseAll()), null],
    ];
    for (const [step, expected] of steps) {
      const { writes } = phone.widgets;
      await step();
      expect(next()).toEqual([expected, expected]);
      expect(phone.widgets.writes).toBe(writes + 1);
    }
  });

  test('Skip next reaches the system and the widget, can be undone, and survives a restart', async () => {
    const id = await phone.addAlarm(ON_WEEKDAYS);
    await phone.act((app) => app.skipNext(id));
    expect(next()).toEqual([jan(12, '07:00'), jan(12, '07:00')]);
    await phone.act((app) => app.undoSkipNext(id));
    expect(next()).toEqual([jan(11, '07:00'), jan(11, '07:00')]);

    await phone.act((app) => app.skipNext(id));
    await phone.reboot();
    expect(next()).toEqual([jan(12, '07:00'), jan(12, '07:00')]);
    // A launch arms from storage, so it would undo a skip that only the system held.
    await phone.openApp();
    await phone.advanceTo(jan(11, '07:00:10'));
    expect(phone.inspect().sounding).toBe(false);
    await phone.advanceTo(jan(12, '07:00:10'));
    expect(phone.inspect().sounding).toBe(true);
  });

  describe('after five weekday wins', () => {
    const warning = (tomorrow) => lapseDate(situationOf(phone.store.getState(), phone.clock), tomorrow);
    const streakAt = async (day) => {
      await phone.advanceTo(jan(day, '00:00'));
      return phone.inspect().app.streak;
    };

    beforeEach(async () => {
      await phone.addAlarm(ON_WEEKDAYS);
      await winDays(phone, 11, 15);
    });

    test('Friday warns, and the weekend ends the streak', async () => {
      expect(warning('2027-01-16')).toBe('2027-01-16');
      expect([await streakAt(16), await streakAt(17)]).toEqual([5, 0]);
      // Too late: a change never rewrites the past.
      await phone.act((app) => app.setRestDays([0, 6]));
      await winDays(phone, 18, 18);
      expect(phone.inspect().app).toMatchObject({ streak: 1, best: 5 });
    });

    test('rest days carry it through the weekend', async () => {
      await phone.act((app) => app.setRestDays([0, 6]));
      expect(warning('2027-01-16')).toBeNull();
      expect([await streakAt(17), await streakAt(18)]).toEqual([5, 5]);
      await winAt(phone, jan(18, '07:02'));
      expect(phone.inspect().app.streak).toBe(6);
    });
  });

  test('no timer waits while no morning is pending', async () => {
    await phone.addAlarm(DAILY);
    await winDays(phone, 11, 11);
    await phone.leaveApp();
    expect(phone.app.timers.waiting).toBe(0);
  });
});
