/** Answers a math problem from its text alone, as a sleeper has to. */
export const workOut = (problem: string): number =>
  problem
    .replace('− ', '+ -')
    .split(' + ')
    .map((term) => term.split(' × ').reduce((product, factor) => product * Number(factor), 1))
    .reduce((sum, term) => sum + term);
