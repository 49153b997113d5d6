import type { Difficulty } from '../missions';

export interface Problem {
  text: string;
  answer: number;
}

/** One more than the longest answer, so that the field gives nothing away. */
const ANSWER_DIGITS = 4;

type Pick = (choices: readonly number[]) => number;

// Round tens, elevens and doubling can all be done without waking up.
const TWO_DIGITS = Array.from({ length: 88 }, (_, index) => index + 12).filter((number) => number % 10 > 1);
const FACTORS = [3, 4, 5, 6, 7, 8, 9];

const RECIPES: Record<Difficulty, (a: number, pick: Pick) => Problem> = {
  easy(a, pick) {
    const b = pick(TWO_DIGITS);
    return { text: `${a} + ${b}`, answer: a + b };
  },
  normal(a, pick) {
    const b = pick(FACTORS);
    return { text: `${a} × ${b}`, answer: a * b };
  },
  hard(a, pick) {
    const { text, answer } = RECIPES.normal(a, pick);
    const c = pick([...TWO_DIGITS, ...TWO_DIGITS.filter((term) => term < answer).map((term) => -term)]);
    return { text: `${text} ${c < 0 ? '−' : '+'} ${Math.abs(c)}`, answer: answer + c };
  },
};

/** `random` gives numbers from 0 up to 1. The result never starts with the same number as the problem before. */
export function newProblem(difficulty: Difficulty, random: () => number, before?: Problem): Problem {
  const pick: Pick = (choices) => choices[Math.floor(random() * choices.length)]!;
  return RECIPES[difficulty](pick(TWO_DIGITS.filter((a) => !before?.text.startsWith(`${a} `))), pick);
}

export const typeDigit = (typed: string, digit: number): string =>
  typed.length < ANSWER_DIGITS ? String(Number(`${typed}${digit}`)) : typed;

/** Screen readers skip or misread the signs. */
export const speakProblem = ({ text }: Problem): string =>
  text.replace('+', 'plus').replace('−', 'minus').replace('×', 'times');
