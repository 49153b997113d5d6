import { MASK_SIDE, PASS_FRACTION, type SkyReading } from './skyReading';

/** Whatever its shape, a photo is shrunk to this many pixels a side before it is classified. */
export const PHOTO_SIDE = 128;

/** Takes a photo as RGB from 0 to 1. Gives the log-odds that each cell of the mask is sky. */
export type SkyModel = (photo: Float32Array<ArrayBuffer>) => Promise<readonly Float32Array[]>;

export interface PhotoPixels {
  /** `PHOTO_SIDE` rows of `PHOTO_SIDE` pixels, upright. */
  bytes: Uint8Array | Uint8ClampedArray;
  /** One letter for each byte of a pixel, such as `RGB` or `BGRA`. */
  format: string;
}

const CELL_SIDE = PHOTO_SIDE / MASK_SIDE;
const CELLS = MASK_SIDE * MASK_SIDE;

/** A camera exposes even a dull dawn well above this, so what stays below it is night or a covered lens. */
const LIT_LEVEL = 0.16;

export async function classifySky(photo: PhotoPixels, model: SkyModel): Promise<SkyReading> {
  const { upright, mirrored, levels } = readPixels(photo);
  // A second look, in the mirror, evens out the model's whims on bare surfaces.
  const odds = await skyOdds(model, upright);
  const mirroredOdds = await skyOdds(model, mirrored);

  const lit = Array.from(levels, (level) => level >= LIT_LEVEL);
  const mask = lit.map((isLit, cell) => isLit && odds[cell]! + mirroredOdds[mirror(cell, MASK_SIDE)]! > 0);
  return { fraction: share(mask), mask, isDark: share(lit) < PASS_FRACTION };
}

function readPixels({ bytes, format }: PhotoPixels) {
  const [red, green, blue] = [format.indexOf('R'), format.indexOf('G'), format.indexOf('B')];
  const pixels = PHOTO_SIDE * PHOTO_SIDE;
  if (Math.min(red, green, blue) < 0) throw new Error(`Can't read a photo in the pixel format "${format}".`);
  if (bytes.length !== pixels * format.length) {
    throw new Error(`Expected ${PHOTO_SIDE}×${PHOTO_SIDE} ${format} pixels, but got ${bytes.length} bytes.`);
  }

  const upright = new Float32Array(pixels * 3);
  const mirrored = new Float32Array(pixels * 3);
  const levels = new Float32Array(CELLS);
  for (let y = 0; y < PHOTO_SIDE; y++) {
    const firstCell = Math.floor(y / CELL_SIDE) * MASK_SIDE;
    for (let x = 0; x < PHOTO_SIDE; x++) {
      const pixel = y * PHOTO_SIDE + x;
      const from = pixel * format.length;
      const here = pixel * 3;
      const there = mirror(pixel, PHOTO_SIDE) * 3;
      const r = (upright[here] = mirrored[there] = bytes[from + red]! / 255);
      const g = (upright[here + 1] = mirrored[there + 1] = bytes[from + green]! / 255);
      const b = (upright[here + 2] = mirrored[there + 2] = bytes[from + blue]! / 255);
      // The strongest channel, since a deep blue or red twilight has little luminance.
      levels[firstCell + Math.floor(x / CELL_SIDE)]! += Math.max(r, g, b) / CELL_SIDE ** 2;
    }
  }
  return { upright, mirrored, levels };
}

async function skyOdds(model: SkyModel, photo: Float32Array<ArrayBuffer>): Promise<Float32Array> {
  const [odds] = await model(photo);
  if (odds?.length !== CELLS) throw new Error(`The sky model must give ${CELLS} cells.`);
  // The phone's runtime overwrites its output on the next run.
  return odds.slice();
}

const mirror = (index: number, side: number): number => index + side - 1 - 2 * (index % side);

const share = (cells: readonly boolean[]): number => cells.filter(Boolean).length / cells.length;
