import { MINUTE } from '@/domain/time/units';
import { widgetFile } from '@/domain/widgets/widgetFile';

import { damagedFiles, frozenFile } from '../modules/widgets/tests/vectors';
import { FakeWidgets } from './FakeWidgets';
import { DAILY, jan, phoneOn } from './sampleMorning';
import { offsetsOf } from './system/zones';
import { faceOf } from './widgets/faceOf';
import { AWKWARD_LABEL } from './widgets/randomSituation';
import {
  afterProgress,
  afterResult,
  afterRing,
  sampleAlarm,
  sampleSituation,
} from './widgets/sampleSituation';

const at = (wall) => sampleSituation(`2027-01-${wall}`).now;
const seven = sampleAlarm({ time: '07:00', label: 'Gym' });
const evening = (wall, fields = {}) => sampleSituation(`2027-01-${wall}`, { alarms: [seven], ...fields });
const ringing = afterRing(evening('07T21:00'), seven, '2027-01-08');

function widgetsOn(platform = 'ios') {
  const phone = {
    now: 0,
    inForeground: true,
    widgets: new FakeWidgets({
      now: () => phone.now,
      offsetAt: ringing.offsetAt,
      platform: () => platform,
      inForeground: () => phone.inForeground,
    }),
    open(situation) {
      phone.now = situation.now;
      return phone.widgets.publish(JSON.stringify(widgetFile(situation)));
    },
    shows: (now = phone.now) =>
      phone.widgets.activities(now).map((activity) => faceOf(activity, now).card.line),
    swipe: () => phone.widgets.dismiss(phone.widgets.activities()[0].id),
  };
  return phone;
}

describe('the file', () => {
  test('is written only when its text changes, and survives a save', async () => {
    const { widgets, open } = widgetsOn();
    await open(evening('07T21:00'));
    await open(evening('07T22:00'));
    expect(widgets.writes).toBe(1);
    await open(evening('07T22:00', { alarms: [sampleAlarm({ time: '06:30' })] }));
    expect(widgets.writes).toBe(2);

    const restored = new FakeWidgets(widgets.host, JSON.parse(JSON.stringify(widgets.save())));
    expect(restored.activities()).toEqual(widgets.activities());
    expect(restored.glance(at('07T22:00'), offsetsOf('America/Denver'))).toEqual({
      state: 'next',
      nextRingAt: '2027-01-08T13:30:00.000Z',
      streak: 0,
    });
  });

  test('follows each edit made in the app', async () => {
    const phone = await phoneOn(11, 'ios');
    const seen = [];
    const note = () => seen.push([phone.inspect().widget.nextRingAt, phone.widgets.activities().length]);
    const id = await phone.addAlarm(DAILY);
    note();
    for (const edit of [
      (app) => app.saveAlarm({ ...phone.inspect().alarms[0], time: '06:30' }),
      (app) => app.setEnabled(id, false),
      (app) => app.setEnabled(id, true),
      (app) => app.skipNext(id),
      (app) => app.eraseAll(),
    ]) {
      await phone.act(edit);
      note();
    }
    expect(seen).toEqual([
      [jan(11, '07:00'), 1],
      [jan(11, '06:30'), 1],
      [null, 0],
      [jan(11, '06:30'), 1],
      [jan(12, '06:30'), 0],
      [null, 0],
    ]);
  });

  test('of version 1 still opens', async () => {
    const { widgets } = widgetsOn();
    await widgets.publish(frozenFile());
    const entries = ['08T06:32', '08T07:00', '08T09:00'].map((wall) => widgets.entry(at(wall)));
    expect(entries.map(({ card, streak }) => `${card.state} ${streak}`)).toEqual([
      'ringing 12',
      'lost 0',
      'next 0',
    ]);
    expect(entries[2].card.label).toBe(AWKWARD_LABEL);
  });

  test('says "Open Daywon" when it is missing, damaged or newer', async () => {
    const { widgets } = widgetsOn();
    expect(widgets.entry(at('08T06:32')).card.title).toBe('Open Daywon');
    for (const json of damagedFiles()) {
      await widgets.publish(json);
      expect(widgets.entry(at('08T06:32')).card.title).toBe('Open Daywon');
    }
  });
});

describe.each(['ios', 'android'])('Tonight on %s', (platform) => {
  test('follows an edit without doubling', async () => {
    const phone = widgetsOn(platform);
    await phone.open(evening('07T21:00'));
    await phone.open(evening('07T21:01', { alarms: [{ ...seven, label: 'Run' }] }));
    expect(phone.shows()).toEqual(['7:00 AM · Run']);
    await phone.open(evening('07T21:02', { alarms: [{ ...seven, time: '06:30' }] }));
    expect(phone.shows()).toEqual(['6:30 AM · Gym']);
  });

  test.each([{ alarms: [] }, { liveActivities: false }, { silentAlarmIds: [seven.id] }])(
    'goes with %j, and comes back',
    async (fields) => {
      const phone = widgetsOn(platform);
      await phone.open(evening('07T21:00'));
      await phone.open(evening('07T21:01', fields));
      expect(phone.shows()).toEqual([]);
      await phone.open(evening('07T21:02'));
      expect(phone.shows()).toEqual(['7:00 AM · Gym']);
    },
  );

  test('stays dismissed for that ring only', async () => {
    const phone = widgetsOn(platform);
    await phone.open(evening('07T21:00'));
    phone.swipe();
    await phone.open(evening('07T23:45', { alarms: [{ ...seven, label: 'Run' }] }));
    expect(phone.shows()).toEqual([]);
    await phone.open(evening('08T21:00'));
    expect(phone.shows()).toEqual(['7:00 AM · Gym']);
  });
});

describe('on iOS', () => {
  test('Tonight, begun at 21:00, outlasts its eight hours and counts down to 07:00', async () => {
    const phone = widgetsOn();
    await phone.open(evening('07T21:00'));
    expect(phone.widgets.activities(at('08T06:59'))).toMatchObject([
      { ended: true, content: { face: { countdownTo: at('08T07:00') } } },
    ]);
    expect(phone.shows(at('08T09:00'))).toEqual([]);
  });

  test('Tonight is not begun so early that it would vanish before the alarm', async () => {
    const phone = widgetsOn();
    await phone.open(evening('07T18:59'));
    expect(phone.shows()).toEqual([]);
  });

  test('a late visit renews Tonight, which then turns into Morning by itself', async () => {
    const phone = widgetsOn();
    for (const wall of ['07T21:00', '07T22:00', '07T23:45', '07T23:50']) await phone.open(evening(wall));
    expect(phone.widgets.save().activitiesStarted).toBe(2);
    expect(phone.shows(at('08T07:00'))).toEqual(['Win your morning']);
  });

  test('from the background it takes down nothing that it can’t replace', async () => {
    const phone = widgetsOn();
    await phone.open(evening('07T21:00'));
    phone.inForeground = false;
    await phone.open(evening('08T06:00'));
    expect(phone.shows()).toEqual(['7:00 AM · Gym']);
  });

  test('from the background it leaves a Tonight that has turned into Morning', async () => {
    const phone = widgetsOn();
    await phone.open(evening('07T23:45'));
    phone.inForeground = false;
    await phone.open(ringing);
    expect(phone.shows()).toEqual(['Win your morning']);
    await phone.open(afterResult(ringing, 'lost', 30 * MINUTE));
    expect(phone.shows()).toEqual([]);
  });

  test.each([
    ['Stop starts Morning', {}, true, 'morning'],
    ['a swipe that iOS doesn’t report starts nothing', {}, false, 'tonight'],
    ['clearing a notification starts nothing', { olderIos: true }, true, 'tonight'],
  ])('with the app closed, %s', async (_, settings, reported, kind) => {
    const phone = await phoneOn(11, 'ios');
    phone.scheduler.change(settings);
    await phone.addAlarm(DAILY);
    await phone.forceQuit();
    await phone.advanceTo(jan(11, '07:00'));
    for (let ring = 0; ring < 2; ring++) {
      expect(phone.scheduler.alert).not.toBeNull();
      await phone.swipeAway(reported);
      expect(phone.widgets.activities()).toMatchObject([{ content: { kind } }]);
      await phone.advanceBy(MINUTE);
    }
  });

  test('Morning replaces Tonight, counts the reps, shows the result and leaves', async () => {
    const phone = widgetsOn();
    await phone.open(evening('07T21:00'));
    await phone.open(ringing);
    await phone.open(afterProgress(ringing, 4));
    expect(phone.widgets.activities()).toMatchObject([
      { content: { face: { card: { detail: '4 of 10 push-ups' } } } },
    ]);
    expect(phone.shows(at('08T07:30'))).toEqual(['Morning lost']);

    await phone.open(afterResult(ringing, 'won', MINUTE));
    expect(phone.shows()).toEqual(['Morning won']);
    expect(phone.shows(at('08T07:06'))).toEqual([]);
    await phone.open(evening('08T07:02', { alarms: [] }));
    expect(phone.shows()).toEqual([]);
  });

  test('a dismissed Morning is brought back by neither a rep nor the result', async () => {
    const phone = widgetsOn();
    await phone.open(ringing);
    phone.swipe();
    await phone.open(afterProgress(ringing, 4));
    expect(phone.shows()).toEqual([]);
    await phone.open(afterResult(ringing, 'won', MINUTE));
    expect(phone.shows()).toEqual([]);
  });
});

test('on Android, Tonight comes and goes with the app closed, and Morning waits for the mission', async () => {
  const phone = widgetsOn('android');
  await phone.open(evening('07T12:00'));
  expect(
    ['07T18:59', '07T19:00', '08T07:00', '10T19:00'].map((wall) => phone.shows(at(wall)).length),
  ).toEqual([0, 1, 0, 1]);
  await phone.open(afterProgress(ringing, 1));
  expect(phone.shows()).toEqual(['Win your morning']);
  expect(phone.shows(at('08T07:30'))).toEqual([]);
});
