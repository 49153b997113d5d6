import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/units';

import { FakeAlarmScheduler } from './FakeAlarmScheduler';
import { sampleAlarm } from './ring/sampleAlarm';
import { offsetsOf } from './system/zones';

const at = (time, day = 11) => Date.parse(`2027-01-${day}T${time}-05:00`);
const WEEKDAYS_ONLY = { repeatDays: [1, 2, 3, 4, 5] };

/** Sunday night in New York, with the app open and the alarms armed. */
async function bedtime(platform, alarms = [{}], settings = {}) {
  const world = { now: at('22:00', 10), monotonic: 0, zone: 'America/New_York', granted: true, sleep: [] };
  const source = {
    now: () => world.now,
    monotonic: () => world.monotonic,
    zone: () => world.zone,
    offsetAt: (instant) => offsetsOf(world.zone)(instant),
    granted: () => world.granted,
    readSleep: () => world.sleep,
  };
  const ring = new FakeAlarmScheduler(platform, source);
  ring.change(settings);
  ring.setApp('foreground');
  for (const alarm of alarms) await ring.schedule(sampleAlarm(alarm));

  /** Lets time pass, and says how much of it was heard and what the longest silence was. */
  function until(instant) {
    let [heard, silence, longestSilence] = [0, 0, 0];
    while (world.now < instant) {
      const ms = Math.min(instant - world.now, ring.msUntilDue() ?? Infinity);
      heard += ring.sounding ? ms : 0;
      silence = ring.sounding ? 0 : silence + ms;
      longestSilence = Math.max(longestSilence, silence);
      world.now += ms;
      world.monotonic += ms;
      ring.runDue();
    }
    return { heard, longestSilence };
  }
  function change(facts) {
    Object.assign(world, facts);
    if ('granted' in facts) ring.permissionsChanged();
    else ring.timeChanged();
  }
  function open() {
    ring.setApp('foreground');
    return ring.report();
  }
  async function win() {
    for (const { morningId } of (await open()).pending) await ring.recordResult(morningId, 'won');
  }
  return { ring, world, source, until, wait: (ms) => until(world.now + ms), change, open, win };
}

const PHONES = [
  ['iOS', 'ios', {}],
  ['older iOS', 'ios', { olderIos: true }],
  ['Android', 'android', {}],
];

describe.each(PHONES)('on %s', (_, platform, settings) => {
  const phone = (alarms) => bedtime(platform, alarms, settings);

  describe.each(['foreground', 'background', 'closed', 'killed'])('with the app %s', (status) => {
    test.each([{}, WEEKDAYS_ONLY, { date: '2027-01-11' }])(
      '%j sounds for 30 minutes, no more',
      async (alarm) => {
        const { ring, until } = await phone([alarm]);
        ring.setApp(status);
        expect(ring.nextRingAt).toBe(at('07:00'));
        expect(until(at('07:00')).heard).toBe(0);
        expect(until(at('07:30')).longestSilence).toBeLessThan(SECOND);
        expect(until(at('07:00', 12)).heard).toBe(0);
      },
    );

    test.each([true, false])(
      'no swipe (reported: %s) buys over 30 s or outlasts the deadline',
      async (reported) => {
        for (const every of [7 * SECOND, 47 * SECOND, 4 * MINUTE, 16 * MINUTE, 1785 * SECOND]) {
          const { ring, world, until, wait } = await phone([WEEKDAYS_ONLY]);
          ring.setApp(status);
          for (let swipe = at('07:00') + every; swipe < at('07:30'); swipe = world.now + every) {
            expect(until(Math.max(world.now, at('07:00'))).heard).toBe(0);
            expect(until(swipe).longestSilence).toBeLessThan(30 * SECOND);
            ring.swipeAway(reported);
            if (swipe >= at('07:29:30')) break;
            wait(30 * SECOND);
            expect(ring.sounding).not.toBeNull();
          }
          until(at('07:30'));
          expect(until(at('07:00', 12)).heard).toBe(0);
          expect(ring.sounding).not.toBeNull();
        }
      },
    );

    test('the ring comes back in mid-meditation, and after a reboot', async () => {
      const { ring, until, wait, open } = await phone();
      until(at('07:01:03'));
      await ring.hold('silent');
      expect(ring.sounding).toBeNull();
      ring.setApp(status);
      wait(30 * SECOND);
      expect(ring.sounding).toMatchObject({ level: 'full' });
      ring.reboot();
      expect(until(at('07:10')).longestSilence).toBeLessThanOrEqual(30 * SECOND);
      expect((await open()).pending).toEqual([{ morningId: 'a@2027-01-11T07:00', remainingMs: 20 * MINUTE }]);
    });

    test('after a win it is silent until tomorrow, even with the clock set back', async () => {
      const { ring, until, win, change } = await phone();
      until(at('07:03'));
      await win();
      change({ now: at('06:00') });
      ring.setApp(status);
      expect(until(at('07:00', 12)).heard).toBe(0);
      expect(until(at('07:25', 12)).longestSilence).toBeLessThan(SECOND);
    });

    test('a clock that jumps over the set time rings at once', async () => {
      const { ring, until, change, open } = await phone();
      ring.setApp(status);
      until(at('06:02'));
      change({ now: at('07:02') });
      expect(ring.sounding).not.toBeNull();
      expect((await open()).journal).toMatchObject([{ kind: 'rang', rangAt: at('07:02') }]);
    });

    test.each([{}, { date: '2027-01-11' }])('%j follows the zone', async (alarm) => {
      const { ring, until, change } = await phone([alarm]);
      ring.setApp(status);
      change({ zone: 'America/Los_Angeles' });
      expect(until(at('10:00')).heard).toBe(0);
      expect(until(at('10:30')).longestSilence).toBeLessThan(SECOND);
    });

    test('without permission nothing rings, and the journal says so', async () => {
      const { ring, until, change, open } = await phone();
      ring.setApp(status);
      change({ granted: false });
      expect(until(at('09:00')).heard).toBe(0);
      expect(await open()).toMatchObject({
        journal: [{ kind: 'couldNotRing', cause: 'permission' }],
        readiness: { canRing: false },
      });
    });

    test('a delivered alarm rings though the state file is unreadable', async () => {
      const { ring, until, wait } = await phone([{ sound: 'since_removed' }]);
      ring.setApp(status);
      ring.corrupt();
      // As the app does whenever it is told of news.
      ring.subscribe(async () => (await ring.report()).armed.length || ring.schedule(sampleAlarm()));
      until(at('07:00'));
      await new Promise(process.nextTick);
      ring.swipeAway();
      wait(30 * SECOND);
      expect(ring.sounding).toMatchObject({ sound: 'first_light' });
    });

    test('the test alarm rings in ten seconds, and stops when told', async () => {
      const { ring, wait, open } = await phone();
      await ring.startTest(sampleAlarm({ sound: 'klaxon' }));
      ring.setApp(status);
      expect(wait(10 * SECOND).heard).toBe(0);
      expect(ring.sounding).toMatchObject({ sound: 'klaxon' });
      expect(await open()).toMatchObject({ test: 'ringing', journal: [] });
      await ring.stopTest();
      expect(wait(HOUR).heard).toBe(0);
    });
  });

  test('weeks of mornings ring with the app never opened, all but the skipped one', async () => {
    const { ring, until } = await phone([{ ...WEEKDAYS_ONLY, skipDate: '2027-01-11' }]);
    ring.setApp('closed');
    const days = Array.from({ length: 15 }, (_, day) => {
      until(at('07:00') + day * DAY);
      return ring.sounding ? 'R' : '-';
    });
    expect(days.join('')).toBe('-RRRR--RRRRR--R');
  });

  test('twenty alarms all ring tomorrow too', async () => {
    const times = Array.from({ length: 20 }, (_, hour) => `${String(hour + 1).padStart(2, '0')}:00`);
    const { ring, until } = await phone(times.map((time) => ({ ...WEEKDAYS_ONLY, id: time, time })));
    ring.setApp('closed');
    const silent = [11, 12].flatMap((day) => times.filter((time) => until(at(time, day)) && !ring.sounding));
    expect(silent).toEqual([]);
  });

  test('a second alarm joins without raising the sound of a mission in progress', async () => {
    const { ring, until, wait, win } = await phone([{}, { id: 'b', time: '07:05', sound: 'klaxon' }]);
    until(at('07:04:50'));
    await ring.hold('quiet');
    wait(19 * SECOND);
    expect(ring.sounding).toMatchObject({ sound: 'first_light', level: 'quiet' });
    wait(SECOND);
    expect(ring.sounding).toMatchObject({ level: 'full' });
    await win();
    ring.setApp('closed');
    expect(until(at('07:00', 12)).heard).toBe(0);
  });

  test('turning the volume down is no way out, and the level is the user’s afterwards', async () => {
    const volume = platform === 'ios' ? 'mediaVolume' : 'alarmVolume';
    const { ring, until, win } = await phone();
    until(at('07:00:10'));
    ring.change({ [volume]: 0 });
    until(at('07:00:40'));
    expect(ring.sounding).not.toBeNull();
    expect(until(at('07:20')).longestSilence).toBeLessThanOrEqual(2 * SECOND);
    await win();
    // iOS lets no app set it.
    expect(ring.settings[volume]).toBe(platform === 'ios' ? 0 : 0.8);

    ring.change({ [volume]: 0 });
    until(at('07:00:05', 12));
    expect(ring.sounding).not.toBeNull();
    await win();
    expect(ring.settings[volume]).toBe(0);
  });

  test('Smart Wake rings early wherever code can run', async () => {
    const { ring, world, until, win } = await phone([{ smartWakeMinutes: 30 }]);
    world.sleep = [{ start: '2027-01-11T11:35Z', end: '2027-01-11T11:40Z', stage: 'awake' }];
    if (platform === 'android') ring.setApp('killed');
    expect(until(at('06:40')).heard).toBe(0);
    expect(ring.sounding).not.toBeNull();
    expect(ring.nextRingAt).toBe(at('07:00'));
    await win();
    ring.setApp('closed');
    expect(until(at('07:00', 12)).heard).toBe(0);
  });

  test.each([
    ['02:30', '2027-03-14T07:30Z'],
    ['01:45', '2027-03-14T06:45Z'],
    ['01:45', '2027-11-07T05:45Z'],
    ['01:10', '2027-11-07T05:10Z'],
  ])('%s rings once, in full, as daylight saving changes at %s', async (time, iso) => {
    const { ring, until, change } = await phone([]);
    const start = Date.parse(iso);
    change({ now: start - 5 * HOUR });
    await ring.schedule(sampleAlarm({ time }));
    ring.setApp('closed');
    expect(until(start).heard).toBe(0);
    expect(until(start + 25 * MINUTE).longestSilence).toBeLessThan(SECOND);
    until(start + 30 * MINUTE);
    expect(until(start + 20 * HOUR).heard).toBe(0);
  });

  test('a saved phone rings on after a page reload', async () => {
    const { ring, source, world, until } = await phone();
    ring.setApp('closed');
    until(at('06:59'));
    const reloaded = new FakeAlarmScheduler(platform, source, ring.save());
    expect(reloaded.msUntilDue()).toBe(MINUTE);
    world.now += MINUTE;
    world.monotonic += MINUTE;
    reloaded.runDue();
    expect(reloaded.alert).toMatchObject({ title: 'Alarm' });
  });

  test('erasing leaves nothing queued, not even a ghost', async () => {
    const { ring, wait } = await phone();
    ring.fireGhost();
    expect(ring.sounding).not.toBeNull();
    await ring.cancelAll();
    expect(wait(8 * DAY).heard).toBe(0);
    expect(ring.msUntilDue()).toBeNull();
  });
});

describe('the plan for iOS', () => {
  test.each([
    ['a day that no other alarm joins', [1], 12, '07:30'],
    ['a day that one joins, though the nearest has none', [2], 12, '07:40'],
  ])('on Silent sounds to the end of %s', async (_, repeatDays, day, end) => {
    const { ring, until } = await bedtime('ios', [{}, { id: 'b', time: '07:10', repeatDays }], {
      silent: true,
    });
    ring.setApp('closed');
    until(at('07:25', day));
    expect(until(at(end, day)).longestSilence).toBe(0);
  });

  test('on Silent sounds for all of a morning whose weekday is given as single dates', async () => {
    const { ring, until } = await bedtime('ios', [{ skipDate: '2027-01-18' }], { silent: true });
    ring.setApp('closed');
    expect(until(at('08:00')).heard).toBe(30 * MINUTE);
  });

  test('takes back the notifications of a skipped date once it is over', async () => {
    const { ring, until, open } = await bedtime('ios', [{ skipDate: '2027-01-11' }], { olderIos: true });
    until(at('22:00'));
    await open();
    ring.setApp('closed');
    until(at('07:00', 12));
    expect(until(at('07:30', 12)).longestSilence).toBeLessThan(SECOND);
  });

  test('comes back within 30 s of a swipe when the open app can’t be heard', async () => {
    const { ring, until } = await bedtime('ios', [{}], { olderIos: true, mediaVolume: 0 });
    until(at('07:01:02'));
    ring.swipeAway();
    expect(until(at('07:05')).longestSilence).toBeLessThanOrEqual(30 * SECOND);
  });

  test('leaves out a settled morning that lies beyond the next, after the clock went back by days', async () => {
    const { ring, until, change, win } = await bedtime('ios');
    change({ now: at('06:00', 13) });
    until(at('07:01', 13));
    await win();
    change({ now: at('22:00') });
    ring.setApp('closed');
    until(at('08:00', 12));
    expect(until(at('08:00', 13)).heard).toBe(0);
  });

  test('stays quiet after a win at a time that daylight saving left out', async () => {
    const { ring, until, change, win } = await bedtime('ios', [{ time: '02:20' }]);
    change({ now: Date.parse('2027-03-13T22:00-05:00') });
    until(Date.parse('2027-03-14T03:22-04:00'));
    await win();
    ring.setApp('closed');
    expect(until(Date.parse('2027-03-14T12:00-04:00')).heard).toBe(0);
  });

  test('stays quiet after a later morning in which the clocks go back', async () => {
    const { ring, until, change } = await bedtime('ios', [{ time: '01:45' }]);
    change({ now: Date.parse('2027-11-04T22:00-04:00') });
    ring.setApp('closed');
    until(Date.parse('2027-11-07T06:15Z'));
    expect(until(Date.parse('2027-11-07T12:00Z')).heard).toBe(0);
  });

  test('hands an early ring to the system at once when the open app can’t be heard', async () => {
    const { until, world } = await bedtime('ios', [{ smartWakeMinutes: 30 }], { mediaVolume: 0 });
    world.sleep = [{ end: new Date(at('06:40')).toISOString(), stage: 'awake' }];
    until(at('06:40'));
    expect(until(at('06:41')).longestSilence).toBe(2 * SECOND);
  });

  test('on Silent, takes over 15 minutes after an early ring’s own set time', async () => {
    const { ring, until, world } = await bedtime('ios', [{ smartWakeMinutes: 30 }], { silent: true });
    world.sleep = [{ end: new Date(at('06:55')).toISOString(), stage: 'awake' }];
    until(at('06:56'));
    ring.setApp('closed');
    until(at('07:15'));
    expect(until(at('07:25')).longestSilence).toBe(0);
  });

  test('leaves a first ring sounding when it comes at the deadline of a ring that the app was playing', async () => {
    const { ring, until } = await bedtime('ios', [{}, { id: 'b', time: '07:30', ringThroughSilent: false }]);
    until(at('07:01'));
    ring.setApp('background');
    until(at('07:30'));
    expect(ring.sounding?.source).toBe('system');
  });

  test('comes back within 30 s of an unreported swipe of an alarm that stood in for the watchdog', async () => {
    const { ring, until, open, world } = await bedtime('ios', [{ smartWakeMinutes: 30 }]);
    ring.setApp('closed');
    until(at('06:59:55'));
    world.sleep = [{ end: new Date(at('06:59')).toISOString(), stage: 'awake' }];
    await open();
    ring.setApp('closed');
    until(at('07:00:01'));
    ring.swipeAway(false);
    expect(until(at('07:05')).longestSilence).toBe(24 * SECOND);
  });

  test('rings for 30 minutes on the day after an early ring that was left unanswered', async () => {
    const { ring, until, world } = await bedtime('ios', [{ smartWakeMinutes: 30 }]);
    world.sleep = [{ end: new Date(at('06:55')).toISOString(), stage: 'awake' }];
    until(at('06:56'));
    ring.setApp('closed');
    until(at('07:25'));
    expect(until(at('08:00', 12)).heard).toBe(30 * MINUTE);
  });

  test('keeps no hold across a restart, whatever the clock says', async () => {
    const { ring, until, change, open } = await bedtime('ios');
    until(at('07:01'));
    await ring.hold('quiet');
    ring.reboot();
    change({ now: at('06:00') });
    await open();
    expect(ring.sounding.level).toBe('full');
  });
});

describe.each([
  ['AlarmKit and notifications', {}, true],
  ['AlarmKit alone', {}, false],
  ['notifications alone', { olderIos: true }, true],
])('on iOS with %s', (_, settings, notifications) => {
  async function phone(alarms, status = 'closed') {
    const night = await bedtime('ios', alarms, settings);
    night.source.granted = (name) => notifications || name === 'alarms';
    night.ring.permissionsChanged();
    night.ring.setApp(status);
    return night;
  }

  describe.each([
    ['the zone goes west', { zone: 'America/Los_Angeles' }],
    ['the zone goes east', { zone: 'Europe/London' }],
    ['the clock goes back', { now: at('06:05') }],
    ['the clock goes on', { now: at('09:05') }],
  ])('when %s during a ring that no code has seen', (_, facts) => {
    test('opening the app finds the morning, with its first ring and deadline', async () => {
      const { until, change, open } = await phone();
      until(at('07:05'));
      change(facts);
      const { pending, journal } = await open();
      expect(pending).toEqual([{ morningId: 'a@2027-01-11T07:00', remainingMs: 25 * MINUTE }]);
      expect(journal).toMatchObject([{ kind: 'rang', rangAt: at('07:00'), scheduledAt: at('07:00') }]);
    });

    test('Stop buys 30 s, and the ring ends at its deadline', async () => {
      const { ring, until, wait, change } = await phone();
      until(at('07:05'));
      change(facts);
      ring.pressStop();
      expect(wait(25 * MINUTE).longestSilence).toBeLessThanOrEqual(30 * SECOND);
      expect(wait(6 * HOUR).heard).toBe(0);
    });
  });

  test.each([11, 12])('a traveller who opens the app at 04:05 on the %ith keeps their 07:00', async (day) => {
    const { ring, until, change, open } = await phone();
    until(at('01:00', day));
    change({ zone: 'America/Los_Angeles' });
    until(at('07:05', day));
    expect((await open()).pending).toEqual([]);
    expect(until(at('10:00', day)).heard).toBe(0);
    expect(ring.sounding).not.toBeNull();
  });

  test.each([
    [{ date: '2027-01-11' }, 11],
    [{ date: '2027-01-13' }, 13],
    [{}, 11],
  ])('a tick at the set time leaves the first ring of %j to a system that is late', async (alarm, day) => {
    const { ring, until } = await phone([alarm], 'foreground');
    ring.change({ mediaVolume: 0 });
    ring.delayAlerts(SECOND);
    until(at('07:00:00.500', day));
    await ring.report();
    expect(until(at('07:00:20', day)).heard).toBe(19 * SECOND);
  });

  test('a late first ring is cancelled when the app’s own can be heard', async () => {
    const { ring, until } = await phone([{ date: '2027-01-11' }], 'foreground');
    ring.delayAlerts(SECOND);
    until(at('07:00'));
    expect(ring.sounding.source).toBe('app');
    expect(ring.nextRingAt).toBeNull();
  });
});

describe('what a platform makes impossible', () => {
  test.each([
    ['ios', {}, true, true],
    ['ios', {}, false, false],
    ['ios', { olderIos: true }, true, false],
    ['android', {}, true, true],
    ['android', {}, false, false],
    ['android', { doNotDisturb: true }, true, false],
  ])(
    'on Silent, %s %j with ring-through %s is heard: %s',
    async (platform, settings, ringThroughSilent, heard) => {
      const { ring, until } = await bedtime(platform, [{ ringThroughSilent }], { ...settings, silent: true });
      ring.setApp('closed');
      expect(until(at('07:30')).heard).toBe(heard ? 30 * MINUTE : 0);
    },
  );

  test('on Silent, a swipe that iOS does not report is answered only at the halfway alarm', async () => {
    const { ring, until } = await bedtime('ios', [{}], { silent: true });
    ring.setApp('closed');
    until(at('07:01'));
    ring.swipeAway(false);
    expect(until(at('07:30')).longestSilence).toBe(14 * MINUTE);
  });

  test('on older iOS a morning after an unanswered one gets its first ring and no more', async () => {
    const { ring, until } = await bedtime('ios', [WEEKDAYS_ONLY], { olderIos: true });
    ring.setApp('closed');
    until(at('07:00:20'));
    ring.swipeAway();
    expect(until(at('07:30')).longestSilence).toBe(10 * SECOND);
    until(at('07:00', 12));
    expect(until(at('07:30', 12)).heard).toBe(29_600);
  });

  test('after a force-stop Android is silent until the app is opened, which arms it again', async () => {
    const { ring, until, open } = await bedtime('android');
    until(at('07:01'));
    ring.setApp('forceStopped');
    ring.reboot();
    expect(until(at('12:00', 12)).heard).toBe(0);
    expect((await open()).journal).toMatchObject([
      { kind: 'rang' },
      { result: 'lost' },
      { kind: 'couldNotRing' },
    ]);
    expect(ring.nextRingAt).toBe(at('07:00', 13));
  });
});

test('a call can be made to fail before or after it takes effect', async () => {
  const { ring } = await bedtime('android', []);
  ring.failNext('schedule');
  await expect(ring.schedule(sampleAlarm())).rejects.toThrow('refused');
  expect(ring.nextRingAt).toBeNull();
  ring.failNext('schedule', { when: 'after' });
  await expect(ring.schedule(sampleAlarm())).rejects.toThrow('refused');
  expect(ring.nextRingAt).toBe(at('07:00'));
});
