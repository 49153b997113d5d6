import { PRODUCT_IDS } from '@/services/billing/productIds';

import { FakePhone } from './FakePhone';

const january = (dayAndTime) => `2027-01-${dayAndTime}:00-05:00`;

describe.each(['ios', 'android'])('on %s, the bedtime lock', (platform) => {
  let phone;
  const shieldedAt = async (dayAndTime) => {
    await phone.advanceTo(january(dayAndTime));
    return phone.appLock.isShielded('scrollo');
  };

  beforeEach(async () => {
    phone = new FakePhone({ now: january('10T20:00'), zone: 'America/New_York', platform });
    phone.appLock.onPicker = (picker) => picker.confirm(['scrollo']);
    await phone.act((actions) => actions.purchase(PRODUCT_IDS.lifetime));
    await phone.act((actions) => actions.chooseLockedApps());
    await phone.addAlarm({ repeatDays: [1, 2, 3, 4, 5], bedtimeLockAt: '22:30' });
  });

  it('shields only the chosen app, each night, with the app closed', async () => {
    await phone.forceQuit();
    expect(await shieldedAt('11T07:29')).toBe(true);
    expect(phone.appLock.isShielded('cliptide')).toBe(false);
    expect(await shieldedAt('11T07:30')).toBe(false);
    expect(await shieldedAt('13T22:30')).toBe(true);
  });

  it('holds while the alarm rings, and lifts with its outcome', async () => {
    expect(await shieldedAt('11T07:05')).toBe(true);
    await phone.act((actions) => actions.emergencySkip());
    expect(await shieldedAt('11T07:06')).toBe(false);
  });

  it('ends with an early ring’s morning, though another alarm’s lock overlaps it', async () => {
    await phone.addAlarm({ time: '07:40', smartWakeMinutes: 45, bedtimeLockAt: '23:00' });
    phone.sleepReader.samples = [{ start: january('11T06:00'), end: january('11T07:05'), stage: 'awake' }];
    // Only Android can ring early with the app closed.
    if (platform === 'android') await phone.kill();
    expect(await shieldedAt('11T07:34')).toBe(true);
    expect(await shieldedAt('11T07:35')).toBe(false);
  });

  it('stays off after a deadline when a flight west puts the clock before another alarm’s lock', async () => {
    await phone.addAlarm({ time: '08:00', bedtimeLockAt: '06:00' });
    expect(await shieldedAt('11T07:05')).toBe(true);
    await phone.kill();
    await phone.setZone('America/Los_Angeles');
    expect(await shieldedAt('11T07:30')).toBe(false);
  });

  it('lifts when Pro is refunded', async () => {
    expect(await shieldedAt('10T23:00')).toBe(true);
    phone.billing.refund();
    expect(await shieldedAt('10T23:01')).toBe(false);
  });
});
