import { MINUTE, SECOND } from '@/domain/time/units';

import { DAILY, jan, outcomes, phoneOn, PLATFORMS, winAt } from '../../../dev/sampleMorning';

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;

  beforeEach(async () => {
    phone = await phoneOn(11, platform);
    await phone.addAlarm(DAILY);
  });

  test.each(['06:00', '09:00'])(
    'a report lost after the clock was set to %s moves no deadline',
    async (time) => {
      await phone.advanceTo(jan(11, '07:10'));
      await phone.kill();
      await phone.setClock(jan(11, time));
      phone.scheduler.failNext('report');
      await phone.openApp();
      await phone.advanceBy(10 * SECOND);
      const [deadline] = Object.values(phone.store.getState().deadlines);
      expect([outcomes(phone), deadline - phone.clock.monotonic()]).toEqual([
        ['pending'],
        20 * MINUTE - 10 * SECOND,
      ]);
    },
  );

  test('a report lost hours after a one-off doesn’t lose its morning', async () => {
    await phone.addAlarm({ time: '06:00' });
    await phone.kill();
    await phone.advanceTo(jan(11, '12:00'));
    phone.scheduler.failNext('report');
    await phone.openApp();
    await phone.advanceBy(10 * SECOND);
    expect(outcomes(phone)).toEqual(['lost', 'lost']);
  });

  test('after the clock went back, opening the app doesn’t change the widget’s outcome', async () => {
    await winAt(phone, jan(11, '07:20'));
    await phone.setClock(jan(11, '06:00'));
    await phone.addAlarm({ time: '06:30' });
    await phone.kill();
    await phone.advanceTo(jan(11, '07:25'));
    const { widget } = phone.inspect();
    await phone.openApp();
    expect(phone.inspect().widget).toEqual(widget);
  });

  test('a 02:30 that daylight saving leaves out rings once at 03:30, and is still stored as 02:30', async () => {
    await phone.act((app) => app.eraseAll());
    await phone.advanceTo('2027-03-13T22:00-05:00');
    await phone.addAlarm({ ...DAILY, time: '02:30' });
    await winAt(phone, '2027-03-14T07:32Z');
    await phone.advanceTo('2027-03-14T12:00Z');
    expect(phone.inspect()).toMatchObject({
      alarms: [{ time: '02:30' }],
      mornings: [{ outcome: 'won', rangAt: '2027-03-14T07:30:00.000Z' }],
      nextRingAt: '2027-03-15T06:30:00.000Z',
    });
  });

  test('a phone that is switched on in another zone rings by its clock', async () => {
    await phone.powerOff();
    await phone.setZone('America/Chicago');
    await phone.powerOn();
    await phone.openApp();
    await phone.advanceTo(jan(11, '08:01'));
    expect(outcomes(phone)).toEqual(['pending']);
  });
});
