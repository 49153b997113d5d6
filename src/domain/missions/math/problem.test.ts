import fc from 'fast-check';

import { newProblem, speakProblem, typeDigit } from './problem';

const SEEDS = { seed: 11, numRuns: 1000 };
const randoms = fc.infiniteStream(fc.nat(999_999)).map((stream) => () => stream.next().value / 1_000_000);

const SHAPES = { easy: /^\d\d \+ \d\d$/, normal: /^\d\d × \d$/, hard: /^\d\d × \d [+−] \d\d$/ };
const SIGNS = { '+': (a, b) => a + b, '−': (a, b) => a - b, '×': (a, b) => a * b };

function workOut(text) {
  const [a, first, b, second, c] = text.split(' ');
  const sofar = SIGNS[first](Number(a), Number(b));
  return second ? SIGNS[second](sofar, Number(c)) : sofar;
}

describe.each(Object.entries(SHAPES))('%s math', (difficulty, shape) => {
  const always = (holds) =>
    fc.assert(
      fc.property(randoms, (random) => holds(newProblem(difficulty, random), random)),
      SEEDS,
    );

  test('the answer worked out from the text can be typed, and is accepted', () => {
    always(({ text, answer }) => {
      const digits = String(workOut(text));
      expect(digits).toMatch(/^\d+$/);
      expect(Number([...digits].map(Number).reduce(typeDigit, ''))).toBe(answer);
    });
  });

  test('has its level’s shape, and no trivial term', () => {
    always(({ text }) => {
      expect(text).toMatch(shape);
      expect(text).not.toMatch(/\b(\d0|11|[012])\b/);
    });
  });

  test('the next problem differs, even from the same random numbers', () => {
    always((_, random) => {
      const value = random();
      const before = newProblem(difficulty, () => value);
      expect(newProblem(difficulty, () => value, before).text).not.toBe(before.text);
    });
  });
});

test('hard math both adds and subtracts', () => {
  expect(newProblem('hard', () => 0).text).toContain('+');
  expect(newProblem('hard', () => 0.999).text).toContain('−');
});

test('leading zeros never use up the answer’s room', () => {
  expect([0, 0, 0, 0, 8, 5].reduce(typeDigit, '')).toBe('85');
});

test('signs are spoken as words', () => {
  expect(speakProblem({ text: '34 × 3 − 16', answer: 86 })).toBe('34 times 3 minus 16');
});
