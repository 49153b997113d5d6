import { buy, DAILY, jan, phoneOn, winAt } from '../../sampleMorning';

describe('when Smart Wake rings on Android with the app closed', () => {
  let phone;
  const instant = (time) => Date.parse(jan(12, time));
  const stirAt = async (time) => {
    phone.sleepReader.samples = [{ start: jan(12, '06:00'), end: jan(12, time), stage: 'awake' }];
    await phone.kill();
  };
  const entryAt = async (time) => {
    await phone.advanceTo(jan(12, time));
    return phone.widgets.entry();
  };
  const shownAt = async (time) => {
    const { card, countdown, streak } = await entryAt(time);
    return [card.state, countdown?.to, streak, phone.widgets.activities().length];
  };

  beforeEach(async () => {
    phone = await phoneOn(11, 'android');
    await buy(phone, 'lifetime');
    await phone.addAlarm({ ...DAILY, missionType: 'pushups', smartWakeMinutes: 45 });
    await winAt(phone, jan(11, '07:02'));
  });

  test('the widget rings, loses and recovers early, and the upcoming-alarm notification goes', async () => {
    await stirAt('06:40');
    expect(await shownAt('06:39')).toEqual(['next', instant('07:00'), 1, 1]);
    expect(await shownAt('06:40')).toEqual(['ringing', instant('07:10'), 1, 0]);
    expect(await shownAt('07:05')).toEqual(['ringing', instant('07:10'), 1, 0]);
    expect(await shownAt('07:10')).toEqual(['lost', undefined, 0, 0]);
    expect((await entryAt('09:10')).card.state).toBe('next');
  });

  test('the set time is shown again after an early loss', async () => {
    await stirAt('06:20');
    expect(await shownAt('06:50')).toEqual(['lost', undefined, 0, 1]);
    expect(await shownAt('07:00')).toEqual(['ringing', instant('07:30'), 0, 0]);
  });

  test('the app’s next file replaces what the ring told', async () => {
    await stirAt('06:20');
    await winAt(phone, jan(12, '06:25'));
    await phone.act((app) => app.deleteAlarm(phone.inspect().alarms[0].id));
    await phone.addAlarm(DAILY);
    expect(await shownAt('06:30')).toEqual(['won', undefined, 2, 1]);
  });

  test('an alarm that it overtakes takes on its mission', async () => {
    await phone.addAlarm({ ...DAILY, time: '06:45', missionType: 'squats' });
    await stirAt('06:40');
    for (const time of ['06:40', '07:12']) expect((await entryAt(time)).card.detail).toMatch(/push-ups/);
  });
});
