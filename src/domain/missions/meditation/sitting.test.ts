import fc from 'fast-check';

import { breathAt } from './breathing';
import { progressAt, renewsSilence, sittingAt } from './sitting';

test.each([
  [0, { phase: 'breathing', secondsLeft: 60 }, 0],
  [59, { phase: 'breathing', secondsLeft: 1 }, 59],
  [60, { phase: 'waking', secondsLeft: 20 }, 0],
  [79, { phase: 'waking', secondsLeft: 1 }, 0],
  [80, { phase: 'dozed' }, 0],
])('second %i is %j, and stores %i', (second, sitting, stored) => {
  expect(sittingAt(second, 60)).toEqual(sitting);
  expect(progressAt(second, 60)).toBe(stored);
});

test('even with late ticks, silence never runs out during the minute and is never renewed after it', () => {
  const ticks = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 90 });
  fc.assert(
    fc.property(ticks, (steps) => {
      let [second, renewedAt] = [0, 0];
      for (const step of steps) {
        if (second < 60) expect(second + step - renewedAt).toBeLessThan(20);
        if (renewsSilence(second, second + step, 60)) renewedAt = second + step;
        second += step;
      }
      expect(renewedAt).toBeGreaterThanOrEqual(60);
      expect(renewedAt).toBeLessThan(70);
    }),
    { seed: 11 },
  );
});

test('the minute starts on a breath in and ends on a breath out', () => {
  expect([0, 3, 4, 9, 10, 59].map((second) => breathAt(second).direction).join()).toBe(
    'in,in,out,out,in,out',
  );
});
