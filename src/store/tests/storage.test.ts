import fc from 'fast-check';

import { FakePhone } from '../../../dev/FakePhone';
import version1 from '../../../dev/fixtures/storage-v1.json';
import { DAILY, jan, outcomes, phoneOn, relaunch, winAt, winDays } from '../../../dev/sampleMorning';
import { sampleDisk, sampleMornings, TEN_YEARS } from '../../../dev/system/sampleHistory';
import { encode } from '../persistence/format';
import { byMonthKey } from '../persistence/history';
import { RECORD_KEYS } from '../persistence/records';

const frozenDisk = () =>
  new Map(Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]));
const phoneWith = (disk, now = jan(11, '07:05')) =>
  new FakePhone({ now, zone: 'America/New_York', platform: 'android', disk });
const state = (phone) => phone.store.getState();

describe('the frozen version 1', () => {
  test('holds every record', () => {
    expect(Object.keys(version1)).toEqual(expect.arrayContaining(RECORD_KEYS));
  });

  test.each(['before', 'after'])(
    'loses nothing to a death %s each write of its first launch',
    async (when) => {
      let deaths = 0;
      for (; ; deaths++) {
        // Months later, so that the launch has a morning to settle and January to fold into its tally.
        const phone = phoneWith(frozenDisk(), jan(100, '12:00'));
        phone.killAt('storageWrite', deaths + 1, when);
        await phone.openApp();
        if (phone.app) break;
        await relaunch(phone);
        await relaunch(phone);
        const { alarms, mornings, app } = phone.inspect();
        expect([alarms.length, mornings.length, app.best]).toEqual([3, 120, 40]);
        const wins = outcomes(phone).filter((outcome) => outcome === 'won').length;
        expect(state(phone).earlier.tally.wins).toBe(wins);
      }
      expect(deaths).toBeGreaterThan(1);
    },
  );

  test('opens whole, through two launches', async () => {
    const phone = phoneWith(frozenDisk());
    await phone.openApp();
    await relaunch(phone);

    const { alarms, mornings, app } = phone.inspect();
    expect([alarms.length, mornings.length]).toEqual([3, 120]);
    expect(app).toMatchObject({ best: 40, isPro: true, skipsLeft: 2 });
    expect(alarms[0]).toMatchObject({
      smartWakeMinutes: 30,
      repeatDays: [1, 2, 3, 4, 5],
      sound: 'since_removed',
    });
    expect((await phone.scheduler.report()).armed[0].alarm.sound).toBe('first_light');
    expect(state(phone)).toMatchObject({
      unread: null,
      notices: [{ kind: 'lockRevoked' }],
      run: { done: 6 },
    });
    expect(await phone.act((actions) => actions.readHistory('2026-01', '2027-01'))).toEqual(mornings);
  });
});

describe.each(Object.keys(version1))('with "%s" spoilt', (key) => {
  const text = JSON.stringify(version1[key]);

  /** Launches with the key replaced, reads all history, and checks that every other key came through. */
  async function launchWith(value) {
    const phone = phoneWith(frozenDisk().set(key, value));
    await phone.openApp();
    const history = await phone
      .act((app) => app.readHistory('2026-01', '2027-01'))
      .catch((refusal) => refusal);
    const { alarms, mornings, app } = phone.inspect();
    if (key !== 'alarms') expect(alarms).toHaveLength(3);
    if (key !== 'entitlement') expect(app.isPro).toBe(true);
    const others = Object.entries(version1).filter(
      ([other]) => other !== key && other.startsWith('mornings/'),
    );
    const ids = new Set(mornings.map((morning) => morning?.id));
    expect(others.flatMap(([, { data }]) => data).filter(({ id }) => !ids.has(id))).toEqual([]);
    return { phone, history };
  }

  test('the rest loads, the text is set aside and the user is told', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.nat(text.length - 1).map((length) => text.slice(0, length)),
          fc.string({ unit: 'binary' }),
          fc.json(),
          fc.constantFrom(7, 'text', [null], { alarms: 1 }).map(encode),
        ),
        async (value) => {
          const { phone } = await launchWith(value);
          const aside = [...phone.storage.disk].filter(([name]) => name.startsWith(`aside/${key}/`));
          expect(aside.map(([, kept]) => kept === value)).toEqual([true]);
          expect(state(phone).notices).toContainEqual({ kind: 'dataSetAside' });
        },
      ),
      { seed: 1, numRuns: 12, examples: [[text.padEnd(2_050_000)]] },
    ));

  test.each([
    ['newer', JSON.stringify({ version: 2, data: { shape: 'unknown' } })],
    ['failed', text.padEnd(3_000_000)],
  ])('a value that can’t be read (%s) is never written over', async (cause, value) => {
    const { phone, history } = await launchWith(value);
    await winAt(phone, jan(11, '07:06'));
    expect(phone.storage.disk.get(key) === value).toBe(true);
    expect(state(phone).unread ?? history.message).toMatch(new RegExp(`${cause}|couldn’t be read`));
  });
});

test('one unreadable alarm comes back from the scheduler, and none is cancelled', async () => {
  const phone = await phoneOn(11, 'android');
  await phone.addAlarm({ ...DAILY, label: 'Gym', missionType: 'squats' });
  await phone.addAlarm({ ...DAILY, time: '08:00' });
  const { disk } = phone.storage;
  disk.set('alarms', disk.get('alarms').replace('"07:00"', '"7 o’clock"'));
  await relaunch(phone);
  await relaunch(phone);
  expect(phone.inspect()).toMatchObject({
    alarms: [{ time: '08:00' }, { time: '07:00', label: 'Gym', missionType: 'squats' }],
    nextRingAt: jan(11, '07:00'),
  });
});

test('a ring during a slow read waits for the alarms', async () => {
  const phone = await phoneOn(11, 'android');
  for (const time of ['07:00', '08:00', '09:00']) await phone.addAlarm({ ...DAILY, time });
  await phone.forceQuit();
  await phone.advanceTo(jan(11, '06:59:59.990'));
  phone.storage.delayMs = 500;
  await phone.openApp();
  await phone.advanceBy(10_000);
  expect([phone.inspect().alarms.length, outcomes(phone)]).toEqual([3, ['pending']]);
});

test('after a failed read nothing is written or cancelled, and a morning can still be won and kept', async () => {
  const phone = await phoneOn(10, 'ios');
  await phone.addAlarm({ ...DAILY, missionType: 'squats' });
  await winDays(phone, 10, 10);
  await phone.forceQuit();
  phone.storage.failReads = true;
  const { writes } = phone.storage;

  await phone.advanceTo(jan(11, '07:01'));
  await phone.openApp();
  expect(state(phone)).toMatchObject({ unread: 'failed', run: { planned: { missionType: 'squats' } } });
  await winAt(phone, jan(11, '07:03'));
  await expect(phone.addAlarm({ time: '09:00' })).rejects.toThrow('couldn’t read its saved data');
  expect(phone.inspect()).toMatchObject({ sounding: false, nextRingAt: jan(12, '07:00') });
  expect(phone.storage.writes).toBe(writes);

  phone.storage.failReads = false;
  await phone.act((app) => app.refresh());
  expect([state(phone).unread, outcomes(phone), phone.inspect().app.streak]).toEqual([
    null,
    ['won', 'won'],
    2,
  ]);
});

describe('on a full disk', () => {
  let phone;
  beforeEach(async () => {
    phone = await phoneOn(11, 'android');
    await phone.addAlarm(DAILY);
    phone.storage.full = true;
  });

  test('an edit is refused with the cause and changes nothing', async () => {
    await expect(phone.addAlarm({ time: '06:00' })).rejects.toThrow('storage may be full');
    expect([state(phone).alarms.length, phone.inspect().nextRingAt]).toEqual([1, jan(11, '07:00')]);
  });

  test.each([
    ['a retry', () => phone.advanceBy(10_000)],
    ['a relaunch', () => relaunch(phone)],
  ])('a finished mission stops the ring, and the win is stored by %s', async (_, recover) => {
    await winAt(phone, jan(11, '07:02'));
    expect([phone.inspect().sounding, state(phone).saveFailed, outcomes(phone)]).toEqual([false, true, []]);
    phone.storage.full = false;
    await recover();
    expect([state(phone).saveFailed, outcomes(phone)]).toEqual([false, ['won']]);
  });
});

test('journal entries that can’t be read are passed over, and the user is told', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('kind', 'date', 'time', 'rangAt', 'scheduledAt', 'morningId'),
      fc.oneof(fc.constantFrom(null, -1, 1e300, 'x'.repeat(100_000)), fc.array(fc.jsonValue())),
      async (field, value) => {
        const phone = await phoneOn(11, 'android');
        await phone.addAlarm(DAILY);
        const { report } = phone.scheduler;
        phone.scheduler.report = async () => {
          const { journal, ...rest } = await report();
          return {
            ...rest,
            journal: journal.flatMap((entry) => [{ ...entry, morningId: 'other', [field]: value }, entry]),
          };
        };
        await phone.advanceTo(jan(11, '07:01'));
        expect([outcomes(phone), state(phone).notices]).toEqual([['pending'], [{ kind: 'dataSetAside' }]]);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

describe('with ten years of history', () => {
  const span = { today: '2027-01-11', days: TEN_YEARS, offsetAt: () => -300 };
  let phone;
  beforeEach(async () => {
    phone = phoneWith(sampleDisk(span), jan(11, '05:00'));
    await phone.openApp();
  });

  test('a launch reads none of the old months, and gets the streak that all of them gave', async () => {
    const counted = phone.inspect().app;
    phone.storage.keysRead.clear();
    await relaunch(phone);
    expect([...phone.storage.keysRead].filter((key) => key.startsWith('mornings/'))).toEqual([
      'mornings/2027-01',
    ]);
    expect(phone.inspect().app).toEqual(counted);
  });

  test('a morning in a closed month joins that month', async () => {
    await phone.setClock('2026-06-10T10:00-04:00');
    await phone.addAlarm({ time: '10:01' });
    await winAt(phone, '2026-06-10T10:02-04:00');
    await relaunch(phone);
    expect(outcomes(phone)).toHaveLength(TEN_YEARS + 1);
  });

  test('five mornings a day take an eighth of Android’s 64 MB, and no month nears its 2 MB', () => {
    const mornings = sampleMornings(span).flatMap((morning) => Array(5).fill(morning));
    const sizes = byMonthKey(mornings).map(([, month]) => Buffer.byteLength(encode(month)));
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(8 * 2 ** 20);
    expect(Math.max(...sizes)).toBeLessThan(80 * 2 ** 10);
  });
});
