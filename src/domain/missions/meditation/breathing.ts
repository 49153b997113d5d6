export interface Breath {
  direction: 'in' | 'out';
  seconds: number;
}

const IN: Breath = { direction: 'in', seconds: 4 };
const OUT: Breath = { direction: 'out', seconds: 6 };

/** Six slow breaths fill the minute. */
export const breathAt = (second: number): Breath =>
  second % (IN.seconds + OUT.seconds) < IN.seconds ? IN : OUT;
