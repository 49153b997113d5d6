import { type Color, lerp, speckle } from '../../dev/sky/shading';

let throws = 0;

/** One fixed sequence, so the same photos always give the same training set. */
export const between = (low: number, high: number): number => lerp(low, high, (speckle(++throws, 1) + 1) / 2);

export const around = (reach: number): number => between(-reach, reach);

/** Even in ratio: as likely from 1 to 2 as from 2 to 4. */
export const scaled = (low: number, high: number): number => low * (high / low) ** between(0, 1);

export const chance = (probability: number): boolean => between(0, 1) < probability;

export const oneOf = <T>(choices: readonly T[]): T => choices[Math.floor(between(0, choices.length))]!;

export const several = <T>(low: number, high: number, make: () => T): T[] =>
  Array.from({ length: Math.floor(between(low, high + 1)) }, make);

export function offWhite(): Color {
  const warmth = between(-0.06, 0.2);
  return [0.85, 0.85 * (1 - warmth / 2.5 + around(0.025)), 0.85 * (1 - warmth)];
}

/** Paint or dye, with more of the whites and blues that could be taken for sky. */
export function anyColor(): Color {
  if (chance(0.35)) return offWhite();
  const pale = between(0.15, 0.7);
  if (chance(0.3)) return [pale, lerp(pale, 0.8, between(0.3, 0.8)), 0.8];
  return [
    lerp(between(0, 0.9), 0.8, pale),
    lerp(between(0, 0.7), 0.7, pale),
    lerp(between(0, 0.6), 0.6, pale),
  ];
}
