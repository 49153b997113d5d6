import fc from 'fast-check';

import { offsetsOf } from '../../../dev/system/zones';
import { entryAt } from '../../../dev/widgets/core/entry';
import { readTimeline } from '../../../dev/widgets/core/timeline';
import { AWKWARD_LABEL, randomSituation, ZONES } from '../../../dev/widgets/randomSituation';
import {
  afterIdling,
  afterProgress,
  afterResult,
  afterRing,
  crowdedSituation,
  sampleAlarm,
  sampleSituation,
} from '../../../dev/widgets/sampleSituation';
import { nextRing, ringsOf } from '../alarms/upcoming';
import { isPending } from '../mornings/morning';
import { shownStreak } from '../Situation';
import { weekOf } from '../streaks/week';
import { DAY, HOUR, MINUTE } from '../time/units';
import { dateAt } from '../time/wallClock';
import { formatDay } from '../time/words';
import { widgetFile } from './widgetFile';

const RUNS = Number(process.env.RUNS ?? 40);

const textOf = (situation) => JSON.stringify(widgetFile(situation));
const at = (wall) => sampleSituation(`2027-${wall}`).now;
const look = (situation, wall) => entryAt(readTimeline(textOf(situation), situation.offsetAt), at(wall));

const seven = sampleAlarm({ time: '07:00' });
const thursday = (fields = {}) =>
  sampleSituation('2027-01-07T22:00', {
    alarms: [seven],
    earlierStreak: { current: 4, best: 4, lastCountedDate: '2027-01-07' },
    ...fields,
  });

describe('with the app closed', () => {
  test.each([
    ['01-07T23:59', 'next', 'Tomorrow', 4, '-------', 'alarms'],
    ['01-08T00:00', 'next', 'Today', 4, '-------', 'alarms'],
    ['01-08T07:00', 'ringing', undefined, 4, '-------', 'mission'],
    ['01-08T07:30', 'lost', undefined, 0, '----l--', 'alarms'],
    ['01-08T09:30', 'next', 'Tomorrow', 0, '----l--', 'alarms'],
    ['01-11T00:00', 'next', 'Today', 0, '-------', 'alarms'],
    ['01-16T23:59', 'next', 'Tomorrow', 0, 'llllll-', 'alarms'],
    ['01-17T00:00', 'stale', undefined, 0, undefined, 'alarms'],
  ])('at %s the widget says %s', (wall, state, day, streak, marks, target) => {
    const entry = look(thursday(), wall);
    expect([entry.card.state, entry.day, entry.streak, entry.week?.marks, entry.link]).toEqual([
      state,
      day,
      streak,
      marks,
      `daywon://${target}`,
    ]);
  });

  test('it reaches an alarm months away, and that morning’s outcome', () => {
    const situation = thursday({ alarms: [sampleAlarm({ date: '2027-06-18', time: '23:50' })] });
    const days = ['03-01T12:00', '06-12T00:00', '06-17T00:00', '06-18T00:00'].map(
      (wall) => look(situation, wall).day,
    );
    expect(days).toEqual(['Fri, Jun 18', 'Friday', 'Tomorrow', 'Today']);
    expect(look(situation, '03-01T12:00').when).toBe('Jun 18 11:50 PM');
    expect(look(situation, '06-19T00:20').card.state).toBe('lost');
    expect(look(situation, '06-19T02:20').link).toBe('daywon://new');
  });

  test('a joined alarm keeps the first one’s mission and progress, and its own deadline', () => {
    const alarms = [seven, sampleAlarm({ time: '07:10', missionType: 'squats' })];
    const situation = afterProgress(afterRing(thursday({ alarms }), seven, '2027-01-08'), 3);
    const card = { state: 'ringing', detail: '3 of 10 push-ups', percent: 30 };
    expect(look(situation, '01-08T07:15')).toMatchObject({
      card,
      streak: 4,
      countdown: { to: at('01-08T07:30') },
    });
    expect(look(situation, '01-08T07:30')).toMatchObject({
      card,
      streak: 0,
      countdown: { to: at('01-08T07:40') },
    });
  });

  test('the set time rings after a lost Smart Wake ring, and adds nothing to a pending or a won one', () => {
    const early = (minutes) => afterRing(thursday(), seven, '2027-01-08', minutes * MINUTE);
    expect(look(early(30), '01-08T07:15').card.state).toBe('ringing');
    expect(look(early(20), '01-08T07:15').card.state).toBe('lost');
    expect(look(afterResult(early(20), 'won', MINUTE), '01-08T07:15')).toMatchObject({
      card: { state: 'won', detail: '5-day streak' },
      footer: 'Next: Sat 7:00 AM',
    });
  });

  test('an alarm that can’t ring is not shown as next, and loses no morning', () => {
    for (const wall of ['01-07T22:00', '01-08T07:00', '01-08T07:30']) {
      expect(look(thursday({ silentAlarmIds: [seven.id] }), wall)).toMatchObject({
        card: { state: 'silent', title: 'Alarm can’t ring' },
        nextRingAt: undefined,
        streak: 4,
      });
    }
  });
});

describe('the widget shows what the app would', () => {
  function inTheApp(situation) {
    const { now, mornings, restDays, locale } = situation;
    const ring = nextRing(situation);
    const sounds = ring && !situation.silentAlarmIds.includes(ring.alarm.id);
    const outcome = mornings.findLast(({ settledAt }) => now - Date.parse(settledAt) < 2 * HOUR)?.outcome;
    const state = mornings.some(isPending)
      ? 'ringing'
      : (outcome ?? (sounds ? 'next' : ring ? 'silent' : 'none'));
    const today = dateAt(now, situation.offsetAt);
    const marks = weekOf(today, mornings, restDays).map(({ mark }) =>
      /none|pending/.test(mark) ? '-' : mark[0],
    );
    return {
      state,
      nextRingAt: sounds ? ring.at : undefined,
      day: state === 'next' && ring.date >= today ? formatDay(ring.date, today, locale) : undefined,
      streak: shownStreak(situation).current,
      marks: state === 'ringing' ? expect.any(String) : marks.join(''),
    };
  }

  function expectAgreement(situation, offsetAt) {
    const timeline = readTimeline(textOf(situation), offsetAt);
    let app = { ...situation, offsetAt };
    let start = situation.now;
    for (let end = entryAt(timeline, start).endsAt; end; start = end, end = entryAt(timeline, start).endsAt) {
      for (const now of [start, end - 1]) {
        app = afterIdling(app, now);
        const { card, nextRingAt, day, streak, week } = entryAt(timeline, now);
        expect({ now, state: card.state, nextRingAt, day, streak, marks: week.marks }).toEqual({
          now,
          ...inTheApp(app),
        });
      }
    }
    return start;
  }

  test('at both ends of every entry, for eight days and up to the next alarm', () => {
    const agrees = fc.property(randomSituation, ({ situation }) => {
      const staleAt = expectAgreement(situation, situation.offsetAt);
      expect(staleAt).toBeGreaterThan(Math.max(situation.now + 8 * DAY, nextRing(situation)?.at ?? 0));
    });
    fc.assert(agrees, { seed: 1, numRuns: RUNS });
  });

  test('after a change to any zone that crosses no set time', () => {
    const agrees = fc.property(randomSituation, fc.constantFrom(...ZONES), ({ situation }, zone) => {
      const dueDates = (offsetAt) =>
        situation.alarms.map((alarm) => ringsOf(alarm, { ...situation, offsetAt }).next().value?.date).join();
      fc.pre(dueDates(situation.offsetAt) === dueDates(offsetsOf(zone)));
      expect(expectAgreement(situation, offsetsOf(zone))).toBeGreaterThan(situation.now + 6 * DAY);
    });
    fc.assert(agrees, { seed: 2, numRuns: RUNS });
  });
});

describe('the text', () => {
  test('stays the same while only time passes', () => {
    const ringing = afterRing(thursday(), seven, '2027-01-08');
    for (const situation of [thursday(), ringing, afterResult(ringing, 'won', MINUTE)]) {
      expect(textOf({ ...situation, now: situation.now + 29 * MINUTE })).toBe(textOf(situation));
    }
  });

  test('follows the locale', () => {
    const entry = look(thursday({ locale: { tag: 'de-DE', hour12: false, firstWeekday: 1 } }), '01-07T22:00');
    expect(entry).toMatchObject({ card: { title: '07:00' }, when: 'Fr 07:00' });
    expect(entry.week.initials.join('')).toBe('MDMDFSS');
  });

  test('holds a label as typed, and no half of an emoji', () => {
    const shown = (label) => look(thursday({ alarms: [sampleAlarm({ label })] }), '01-07T22:00').card.label;
    expect(shown(AWKWARD_LABEL)).toBe(AWKWARD_LABEL);
    expect(shown('💪💪'.slice(0, 3))).toBe('💪\uFFFD');
  });

  test.each([
    [3, 16_000],
    [20, 64_000],
  ])('for %i daily alarms with the longest labels is under %i bytes', (count, limit) => {
    expect(Buffer.byteLength(textOf(crowdedSituation(count)))).toBeLessThan(limit);
  });
});
