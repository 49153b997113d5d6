/** The share of a photo that has to be sky. */
export const PASS_FRACTION = 0.4;

/** The mask is a square grid with this many cells a side, stretched over the whole photo. */
export const MASK_SIDE = 32;

export interface SkyReading {
  /** The share of the photo taken for sky, from 0 to 1. */
  fraction: number;
  /** Whether each cell was taken for sky, row by row from the top left. */
  mask: readonly boolean[];
  /** Too little light to tell a night sky from a covered lens. */
  isDark: boolean;
}

export type SkyVerdict = 'pass' | 'dark' | 'tooLittleSky' | 'noSky';

const GLIMPSE_FRACTION = 0.1;

export function skyVerdict({ fraction, isDark }: SkyReading): SkyVerdict {
  if (fraction >= PASS_FRACTION) return 'pass';
  // A dark room with a daylit window needs a step closer, not a wait for dawn.
  if (fraction >= GLIMPSE_FRACTION) return 'tooLittleSky';
  return isDark ? 'dark' : 'noSky';
}

/** Rounds down, so a photo that failed never reads 40%. */
export const skyPercent = (fraction: number): number => Math.floor(fraction * 100 + 1e-9);
