import { MINUTE } from '@/domain/time/units';

import iosFixture from '../../../modules/ring/tests/fixtures/state-v1-ios-test-alarm.json';
import fixture from '../../../modules/ring/tests/fixtures/state-v1.json';
import { offsetsOf } from '../../system/zones';
import { generatedScripts } from '../vectors/generated';
import { play } from '../vectors/script';
import { WRITTEN_CASES } from '../vectors/written';
import { firstSetTime } from './catchUp';
import { planIos } from './ios/plan';
import { nextRefire } from './ios/refire';
import { currentRing, reportOf } from './ring';
import { step } from './step';

const short = (instant) => new Date(instant).toISOString().slice(5, 19);

function inWords(entry) {
  if (entry.kind === 'rang') return `rang ${entry.morningId} ${short(entry.rangAt)}`;
  if (entry.kind === 'settled') return `${entry.result} ${entry.morningId} after ${entry.elapsedMs / 1000} s`;
  if (entry.kind === 'dismissed') return `dismissed ${entry.morningId}`;
  return `${entry.cause} ${entry.alarmId} ${entry.date}`;
}

test.each(WRITTEN_CASES)('$name', (written) => {
  const { state } = play(written).at(-1);
  const next = firstSetTime(state)?.next.at;
  expect(state.journal.map(inWords)).toEqual(written.journal);
  expect(next ? short(next) : null).toBe(written.next);
});

describe('whatever happens', () => {
  const runs = generatedScripts(200).map(play);

  test('a step leaves the state it was given alone', () => {
    for (const steps of runs) {
      steps.slice(1).forEach(({ event, moment }, index) => {
        const before = JSON.stringify(steps[index].state);
        step(steps[index].state, event, { ...moment, now: moment.now + MINUTE });
        expect(JSON.stringify(steps[index].state)).toBe(before);
      });
    }
  });

  test('a second tick changes nothing', () => {
    for (const { state, moment } of runs.flat()) expect(step(state, { kind: 'tick' }, moment)).toEqual(state);
  });

  test('no morning rings twice', () => {
    for (const { state } of runs.flat()) {
      const ids = state.journal.filter(({ kind }) => kind === 'rang').map(({ morningId }) => morningId);
      expect(new Set(ids).size).toBe(ids.length);
    }
  });

  test('iOS is asked for no more than it holds, and its own ring is never over 30 s away', () => {
    for (const steps of runs) {
      let refire = null;
      for (const { state, event, conditions, moment } of steps) {
        refire = nextRefire({ ...state, refire }, event, conditions);
        const plan = planIos({ ...state, refire }, conditions, moment.offsetAt);
        expect(plan.notifications.length).toBeLessThanOrEqual(64);
        expect(plan.alarms.length).toBeLessThan(90);
        expect(plan.tickInMs ?? 1).toBeGreaterThan(0);
        if (currentRing(state)) expect(refire.at - state.steady).toBeLessThanOrEqual(30_000);
      }
    }
  });
});

describe('a version 1 state file', () => {
  const later = ({ seen }, ms) => ({
    ...seen,
    now: seen.now + ms,
    monotonic: seen.monotonic + ms,
    offsetAt: offsetsOf(seen.zone),
    unattended: false,
  });

  test('still holds its morning and its alarms', () => {
    const state = step(fixture, { kind: 'tick' }, later(fixture, MINUTE));
    expect(reportOf(state).pending).toEqual([
      { morningId: 'work@2027-01-11T07:00', remainingMs: 28 * MINUTE },
    ]);
    expect(state.alarms[0].alarm).toMatchObject({ repeatDays: [1, 2, 3, 4, 5], smartWakeMinutes: 30 });
    expect(firstSetTime(state).next.date).toBe('2027-01-13');
  });

  test('still holds its test alarm and re-fire', () => {
    const state = step(iosFixture, { kind: 'tick' }, later(iosFixture, 1000));
    expect(reportOf(state).test).toBe('ringing');
    expect(
      nextRefire(state, { kind: 'tick' }, { alarmKit: true, notifications: true, audible: false }),
    ).toEqual({ cause: 'dismissal', at: 45_000 });
  });
});
