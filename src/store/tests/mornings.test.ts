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

describe.each(PLATFORMS)('with a streak of 4 on %s', (platform) => {
  let phone;
  let id;
  const state = () => phone.store.getState();

  beforeEach(async () => {
    phone = await phoneOn(7, platform);
    id = await phone.addAlarm(DAILY);
    await winDays(phone, 7, 10);
    await phone.advanceTo(jan(11, '05:00'));
  });

  test('a win stops the ring and makes it 5', async () => {
    await winAt(phone, jan(11, '07:29:59'));
    const { sounding, app, mornings } = phone.inspect();
    expect({ sounding, app }).toMatchObject({ sounding: false, app: { streak: 5, best: 5 } });
    expect(mornings.at(-1)).toMatchObject({
      alarmId: id,
      date: '2027-01-11',
      scheduledAt: jan(11, '07:00'),
      rangAt: jan(11, '07:00'),
      completedAt: jan(11, '07:29:59'),
      outcome: 'won',
      repsCounted: 10,
      secondsToDismiss: 1799,
    });
    expect(state().verdict).toMatchObject({ streakBefore: 4, counted: true, mornings: 1 });
  });

  test('finishing at 30:00 is too late', async () => {
    await winAt(phone, jan(11, '07:30'));
    expect(phone.inspect()).toMatchObject({ sounding: false, app: { streak: 0, best: 4 } });
    expect(state().verdict).toMatchObject({ morning: { outcome: 'lost' }, streakBefore: 4 });
  });

  test('a force-quit ends neither the ring nor the progress, and a repeated event adds nothing', async () => {
    await phone.advanceTo(jan(11, '07:01'));
    await phone.act((app) => app.recordProgress(6));
    const { mornings } = phone.inspect();
    await phone.forceQuit();
    await phone.advanceTo(jan(11, '07:01:30'));
    expect(phone.inspect().sounding).toBe(true);
    phone.scheduler.redeliver();
    await phone.advanceTo(jan(11, '07:10'));
    await phone.openApp();
    expect(outcomes(phone).slice(4)).toEqual(['pending']);
    expect(phone.inspect().mornings).toEqual(mornings);
    expect(state().run.done).toBe(6);
    expect(Object.values(state().deadlines)).toEqual([phone.clock.monotonic() + 20 * 60_000]);
  });

  test.each([
    ['forceQuit', '07:31'],
    ['forceStop', '12:00'],
  ])('after a %s, at %s the morning is lost and every alarm is armed again', async (end, time) => {
    await phone.addAlarm({ time: '09:00', repeatDays: [2] });
    await phone.advanceTo(jan(11, '07:01'));
    await phone[end]();
    await phone.advanceTo(jan(11, time));
    await phone.openApp();
    expect(outcomes(phone).slice(4)).toEqual(['lost']);
    expect(phone.inspect()).toMatchObject({
      sounding: false,
      app: { streak: 0 },
      nextRingAt: jan(12, '07:00'),
    });
    await phone.forceQuit();
    await phone.advanceTo(jan(12, '09:00'));
    expect(phone.inspect().sounding).toBe(true);
  });

  test('a loss in the background is shown once, even if the app is killed first', async () => {
    await phone.advanceTo(jan(11, '07:01'));
    await phone.leaveApp();
    await phone.advanceTo(jan(11, '08:00'));
    await relaunch(phone);
    expect(state().verdict.morning.outcome).toBe('lost');
    await relaunch(phone);
    expect(state().verdict).toBeNull();
  });

  test('a second alarm joins the mission in hand, and one finish settles both', async () => {
    await phone.addAlarm({ ...DAILY, time: '07:05', missionType: 'squats' });
    await phone.advanceTo(jan(11, '07:04'));
    await phone.act((app) => app.recordProgress(6));
    await phone.advanceTo(jan(11, '07:05:30'));
    expect(state().run).toMatchObject({ done: 6, planned: { missionType: 'pushups' } });
    await winAt(phone, jan(11, '07:06'));
    expect(outcomes(phone).slice(4)).toEqual(['won', 'won']);
    expect(phone.inspect()).toMatchObject({ sounding: false, app: { streak: 5 } });
    expect(state().verdict.mornings).toBe(2);
  });

  test('joined mornings keep their own deadlines, and only the first counts', async () => {
    await phone.addAlarm({ ...DAILY, time: '07:20' });
    await winAt(phone, jan(11, '07:35'));
    expect(outcomes(phone).slice(4)).toEqual(['lost', 'won']);
    expect(phone.inspect().app.streak).toBe(0);
    expect(state().verdict.counted).toBe(false);
  });

  test('disabling a ringing alarm loses the morning, and enabling doesn’t undo that', async () => {
    await phone.advanceTo(jan(11, '07:02'));
    await phone.act((app) => app.setEnabled(id, false));
    await phone.advanceTo(jan(11, '07:03'));
    expect(phone.inspect()).toMatchObject({ sounding: false, nextRingAt: null });
    await phone.act((app) => app.setEnabled(id, true));
    expect(outcomes(phone).slice(4)).toEqual(['lost']);
    expect(phone.inspect()).toMatchObject({
      sounding: false,
      app: { streak: 0 },
      nextRingAt: jan(12, '07:00'),
    });
  });

  test('deleting a ringing alarm loses the morning, and history outlives it', async () => {
    await phone.advanceTo(jan(11, '07:02'));
    await phone.act((app) => app.deleteAlarm(id));
    expect(phone.inspect()).toMatchObject({ sounding: false, alarms: [] });
    expect(outcomes(phone)).toEqual(['won', 'won', 'won', 'won', 'lost']);
  });

  test('the mission is fixed when it first rings', async () => {
    await phone.advanceTo(jan(11, '07:01'));
    await phone.addAlarm({ ...DAILY, id, missionType: 'squats', label: 'Later' });
    expect(state().run).toMatchObject({ label: '', planned: { missionType: 'pushups' } });
    expect(phone.inspect().sounding).toBe(true);
  });

  test('history records the planned mission and the one performed', async () => {
    await phone.advanceTo(jan(11, '07:03'));
    await phone.act((app) => app.fallBack('wayOut'));
    await relaunch(phone);
    await winAt(phone, jan(11, '07:09'));
    expect(phone.inspect().mornings.at(-1)).toMatchObject({
      plannedMissionType: 'pushups',
      missionType: 'math',
      difficulty: 'hard',
      repsCounted: null,
    });
  });

  test('an alarm that could not ring leaves a notice and no morning', async () => {
    await phone.forceQuit();
    await phone.setPermission('alarms', false);
    await phone.advanceTo(jan(11, '09:00'));
    await phone.openApp();
    expect(outcomes(phone)).toHaveLength(4);
    expect(state().notices).toEqual([
      { kind: 'couldNotRing', date: '2027-01-11', time: '07:00', cause: 'permission' },
    ]);
  });

  test('a clock that jumps over the alarm rings it at once, and going back never repeats it', async () => {
    await phone.setClock(jan(11, '07:02'));
    expect(phone.inspect().mornings.at(-1)).toMatchObject({ outcome: 'pending', rangAt: jan(11, '07:02') });
    await winAt(phone, jan(11, '07:03'));
    await phone.setClock(jan(11, '06:00'));
    await phone.advanceTo(jan(11, '07:01'));
    expect(outcomes(phone)).toHaveLength(5);
    expect(phone.inspect()).toMatchObject({ sounding: false, app: { streak: 5 } });
  });

  test('moving the clock doesn’t end a ring', async () => {
    await phone.advanceTo(jan(11, '07:01'));
    await phone.setClock(jan(11, '09:00'));
    await relaunch(phone);
    await winAt(phone, jan(11, '09:28'));
    expect(phone.inspect().mornings.at(-1)).toMatchObject({ outcome: 'won', secondsToDismiss: 29 * 60 });
  });

  test('an achievement is announced once', async () => {
    await winAt(phone, jan(11, '07:00:50'));
    expect(state().verdict.unlocked).toEqual(['under-a-minute']);
    await relaunch(phone);
    await winAt(phone, jan(12, '07:00:20'));
    expect(state().verdict.unlocked).toEqual([]);
    await buy(phone, 'monthly');
    expect(state().achievements.at(-1)).toMatchObject({ key: 'under-30-s', proOnly: true });
  });

  test('rehearsals leave no history, and a real alarm interrupts them', async () => {
    await phone.act((app) => app.testAlarm());
    await phone.advanceBy(10_000);
    expect([phone.inspect().sounding, state().run.purpose]).toEqual([true, 'test']);
    await phone.act((app) => app.finishMission());
    expect([phone.inspect().sounding, state().rehearsalFinished]).toEqual([false, true]);
    await phone.act((app) => app.leaveRehearsal());
    expect(outcomes(phone)).toHaveLength(4);

    await phone.act((app) => app.tryMission({ ...state().alarms[0], missionType: 'squats' }));
    await phone.act((app) => app.recordProgress(9));
    await phone.advanceTo(jan(11, '07:00'));
    expect(state().run).toMatchObject({ purpose: 'morning', done: 0, planned: { missionType: 'pushups' } });
  });
});
