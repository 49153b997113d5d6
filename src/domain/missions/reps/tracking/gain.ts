import { BYTES_PER_PIXEL, type Picture } from './picture';

const GRID = 16;
const WELL_LIT = 0.38;
const MOST_GAIN = 16;
/** A lamp or a window may burn out, but no more of the picture than this. */
const BURNT_SHARE = 0.15;
/** Levels between neighbouring pixels, after gain. The detector starts to miss people beyond this. */
const MOST_GRAIN = 6;

export interface Exposure {
  brightness: number;
  /** What to multiply by, since the models find nobody in a dark picture. */
  gain: number;
  /** The gain brings up enough noise to be worth smoothing. */
  noisy: boolean;
}

export function meter({ pixels, columns, rows, bytesPerRow }: Picture): Exposure {
  'worklet';
  const levels = new Uint8Array(GRID * GRID);
  const steps = new Uint8Array(GRID * GRID);
  let sum = 0;
  for (let cell = 0; cell < levels.length; cell++) {
    const column = Math.floor((((cell % GRID) + 0.5) * columns) / GRID);
    const row = Math.floor(((Math.floor(cell / GRID) + 0.5) * rows) / GRID);
    const at = row * bytesPerRow + column * BYTES_PER_PIXEL;
    const level = (pixels[at]! + 2 * pixels[at + 1]! + pixels[at + 2]!) >> 2;
    levels[cell] = level;
    steps[cell] = Math.abs(pixels[at + 1]! - pixels[at + 1 + bytesPerRow]!);
    sum += level;
  }
  const brightness = sum / levels.length / 255;
  const highlight = levels.sort()[Math.floor(levels.length * (1 - BURNT_SHARE))]! / 255;
  const gain = Math.max(1, Math.min(WELL_LIT / brightness, 1 / highlight, MOST_GAIN));
  const grain = steps.sort()[steps.length / 2]! * gain;
  return { brightness, gain, noisy: gain > 1.5 && grain > MOST_GRAIN };
}
