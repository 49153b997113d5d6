import fc from 'fast-check';

import { EMPTY_TALLY, tallyMornings } from '../achievements/tally';
import { changeRestDays } from './restDays';
import { countMornings, NO_STREAK, streakOn } from './streak';
import { completion, weekOf } from './week';

/** Day 0 is Monday 2027-01-11. */
const dateOf = (day) => new Date(Date.UTC(2027, 0, 11 + day)).toISOString().slice(0, 10);

const outcome = fc.constantFrom('won', 'won', 'won', 'won', 'won', 'skipped', 'lost');
const life = fc.array(
  fc.record({
    outcomes: fc.oneof(
      fc.array(outcome, { minLength: 1, maxLength: 3 }),
      fc.array(outcome, { maxLength: 1 }),
    ),
    restChoice: fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 2 }), { freq: 2 }),
    // Flying over the date line repeats a date, goes back one or leaves one out.
    step: fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 1, 0, -1, 2),
  }),
  { minLength: 1, maxLength: 60, size: 'max' },
);

/** Lives the days, keeping a wall calendar beside the app's own records. */
function live(days) {
  const calendar = Array.from({ length: 200 }, () => ({ first: null, rest: false }));
  const mornings = [];
  let restDays = [];
  let day = 63;
  let latest = day;
  for (const { outcomes, restChoice, step } of days) {
    for (const result of outcomes) {
      calendar[day].first ??= result;
      mornings.push({ date: dateOf(day), outcome: result, missionType: 'math', difficulty: 'easy' });
    }
    if (restChoice) {
      restDays = changeRestDays(restDays, restChoice, dateOf(day));
      for (let later = day + 1; later < 200; later++)
        calendar[later].rest = restChoice.includes((later + 1) % 7);
    }
    day += step;
    latest = Math.max(latest, day);
  }
  return { calendar, mornings, restDays, today: latest };
}

function countByHand(calendar, today) {
  let current = 0;
  let best = 0;
  calendar.slice(0, today + 1).forEach(({ first, rest }, day) => {
    if (first === 'won') current++;
    if (first === 'lost' || (!first && !rest && day < today)) current = 0;
    best = Math.max(best, current);
  });
  return { current, best };
}

test('streak, best and weekly completion match a count made day by day', () => {
  fc.assert(
    fc.property(life, (days) => {
      const { calendar, mornings, restDays, today } = live(days);
      const streak = countMornings(NO_STREAK, mornings, restDays);
      expect({ current: streakOn(streak, dateOf(today), restDays), best: streak.best }).toEqual(
        countByHand(calendar, today),
      );
      for (let monday = 56; monday <= today; monday += 7) {
        const count = (result) =>
          calendar.slice(monday, monday + 7).filter(({ first }) => first === result).length;
        const decided = count('won') + count('lost');
        expect(completion(weekOf(dateOf(monday + (today % 7)), mornings, restDays))).toBe(
          decided ? Math.round((100 * count('won')) / decided) : null,
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a tally stored at any date carries on to what all history gives', () => {
  fc.assert(
    fc.property(life, fc.nat(60), (days, cut) => {
      const { mornings, restDays } = live(days);
      const history = mornings.map((morning, n) => ({
        ...morning,
        completedAt: `${n}`,
        secondsToDismiss: 500 - n,
      }));
      const isOld = ({ date }) => date < dateOf(63 + cut);
      const stored = tallyMornings(EMPTY_TALLY, history.filter(isOld), restDays);
      const recent = history.filter((morning) => !isOld(morning));
      expect(tallyMornings(stored, recent, restDays)).toEqual(tallyMornings(EMPTY_TALLY, history, restDays));
    }),
    { seed: 1 },
  );
});

test('a third rest day is refused', () => {
  expect(() => changeRestDays([], [0, 5, 6], '2027-01-11')).toThrow('at most two');
});
