import { HOUR, MINUTE, SECOND } from '@/domain/time/units';

import { FakeClock } from './FakeClock';
import { FakePhone } from './FakePhone';
import { FakeStorage } from './FakeStorage';
import { SAMPLE_STREAK, sampleDisk, TEN_YEARS } from './system/sampleHistory';
import { offsetsOf } from './system/zones';

const zone = 'America/New_York';
const monday = (time: string) => `2027-01-11T${time}-05:00`;
const DAILY = { time: '07:00', repeatDays: [0, 1, 2, 3, 4, 5, 6] };

describe('the clock', () => {
  test('an offset changes at the very millisecond', () => {
    const offsetAt = offsetsOf('Australia/Lord_Howe');
    const change = Date.parse('2027-10-02T15:30:00Z');
    expect([offsetAt(change - 1), offsetAt(change)]).toEqual([630, 660]);
  });

  test('timers run in order on monotonic time, whatever the clock is set to', () => {
    const clock = new FakeClock(monday('06:00'), zone, 0);
    const ran: number[] = [];
    for (const ms of [300, 100, 900]) clock.after(ms, () => ran.push(clock.monotonic()));
    clock.after(200, () => ran.push(-1))();
    clock.set(monday('09:00'));
    clock.advance(500);
    expect(ran).toEqual([100, 300]);
    expect(clock.now()).toBe(Date.parse(monday('09:00')) + 500);
  });

  test('an unknown zone and an instant with no offset are refused', () => {
    expect(() => new FakeClock(monday('06:00'), 'Mars/Olympus')).toThrow('not a time zone');
    expect(() => new FakeClock('2027-01-11T06:00', zone)).toThrow('with an offset');
  });
});

test('Android’s storage has its size limits', async () => {
  const storage = new FakeStorage(new FakeClock(0, 'UTC'), 'android');
  await storage.setItem('a', 'x'.repeat(4e6));
  await expect(storage.getItem('a')).rejects.toThrow('too big');
  await expect(storage.setItem('b', 'x'.repeat(3e6))).rejects.toThrow('full');
});

describe.each(['ios', 'android'] as const)('as %s', (platform) => {
  const newPhone = (disk?: Map<string, string>) =>
    new FakePhone({ now: monday('06:00'), zone, platform, disk });

  test('mornings ring and are lost in order while the app is closed', async () => {
    const phone = newPhone();
    await phone.addAlarm(DAILY);
    await phone.reboot();
    await phone.advanceTo('2027-01-13T07:00-05:00');
    expect(phone.inspect()).toMatchObject({ sounding: true, mornings: [], app: null });
    await phone.openApp();
    expect(phone.inspect().mornings.map(({ outcome }) => outcome)).toEqual(['lost', 'lost', 'pending']);
  });

  test('time never passes backwards', async () => {
    await expect(newPhone().advanceTo(monday('05:00'))).rejects.toThrow('forwards');
  });

  test('the app’s timers wait in the background and die with it', async () => {
    const phone = newPhone();
    await phone.openApp();
    const ran: string[] = [];
    phone.app.services.clock.after(SECOND, () => ran.push('soon'));
    phone.app.services.clock.after(HOUR, () => ran.push('late'));
    await phone.leaveApp();
    await phone.advanceBy(MINUTE);
    expect(ran).toEqual([]);
    await phone.openApp();
    await phone.forceQuit();
    await phone.openApp();
    await phone.advanceBy(2 * HOUR);
    expect(ran).toEqual(['soon']);
  });

  test('a killed app’s slow write never lands', async () => {
    const phone = newPhone();
    await phone.openApp();
    const { storage } = phone.app.services;
    phone.storage.delayMs = 500;
    void storage.setItem('before', '1');
    await phone.kill();
    void storage.setItem('after', '1');
    await phone.advanceBy(MINUTE);
    expect([...phone.storage.disk.keys()]).toEqual(['preferences']);
  });

  test.each([
    ['before', 0],
    ['after', 1],
  ] as const)('killed %s its first write, the app has stored %i alarms', async (when, stored) => {
    const phone = newPhone();
    await phone.openApp();
    phone.killAt('storageWrite', 1, when);
    await expect(phone.addAlarm(DAILY)).rejects.toThrow('died');
    expect(phone.inspect()).toMatchObject({ app: null, nextRingAt: null, alarms: { length: stored } });
  });

  test('a saved phone carries on ringing', async () => {
    const disk = new Map();
    const phone = newPhone(disk);
    await phone.addAlarm(DAILY);
    await phone.forceQuit();
    await phone.advanceTo(monday('07:01'));
    const restored = new FakePhone({ ...JSON.parse(JSON.stringify(phone.save())), disk });
    expect(restored.inspect()).toEqual({ ...phone.inspect(), sounding: true });
  });
});

test('the app reads ten years of sample history whole', async () => {
  const disk = sampleDisk({ today: '2027-01-11', days: TEN_YEARS, offsetAt: offsetsOf(zone) });
  const phone = new FakePhone({ now: monday('06:00'), zone, platform: 'android', disk });
  await phone.openApp();
  expect(phone.inspect()).toMatchObject({ mornings: { length: TEN_YEARS }, app: { streak: SAMPLE_STREAK } });
  expect(phone.store.getState()).toMatchObject({ notices: [], saveFailed: false });
});
