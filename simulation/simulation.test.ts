import { readFileSync } from 'node:fs';

import { FAULTS } from './faults/faults';
import { plant } from './faults/plant';
import { EXCEPTIONS } from './oracle/exceptions';
import { Zone } from './oracle/time';
import { simulate } from './simulate';

const FORTNIGHT = { weeks: 2, seed: 2, jobs: 1, mostFailures: 1 };

test('a seed is one life, and a planted fault ends it with a story', async () => {
  const [life] = await simulate(FORTNIGHT);
  expect([life.failure, life.totals.won > 0]).toEqual([null, true]);
  expect(await simulate(FORTNIGHT)).toEqual([life]);

  const fault = FAULTS.find(({ name }) => name.includes('watchdog'));
  const [{ failure }] = await simulate({ ...FORTNIGHT, weeks: 10, plugins: [plant(fault)] });
  expect(failure.message).toMatch(fault.caughtAs);
  expect(failure.story.join('\n')).toMatch(/is due[^]*kill/);
});

test('every fault still applies, and one that doesn’t says so', () => {
  expect(() => FAULTS.map(plant)).not.toThrow();
  expect(() => plant({ ...FAULTS[0], right: 'not in the file' })).toThrow('no longer applies');
});

test('the docs name every exception, and no other', () => {
  const page = readFileSync('docs/simulation.md', 'utf8');
  const named = [...page.matchAll(/^\| `([a-z0-9-]+)` /gm)].map(([, name]) => name);
  expect(named).toEqual(Object.keys(EXCEPTIONS));
});

test.each([
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T07:30'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30'],
  ['America/New_York', '2027-11-07T07:00', '2027-11-07T12:00'],
  ['Australia/Lord_Howe', '2027-10-03T02:10', '2027-10-02T15:40'],
  ['Asia/Kathmandu', '2027-01-11T07:00', '2027-01-11T01:15'],
])('the oracle puts %s %s at %s UTC', (zone, reading, clock) => {
  expect(Zone.named(zone).clock(Date.parse(`${reading}Z`))).toBe(Date.parse(`${clock}Z`));
});
