import type { Exposure } from './gain';
import { BYTES_PER_PIXEL, type Picture, placeIn, type Region } from './picture';

/** A model's square RGB input. It is written over for each frame. */
export interface Crop {
  size: number;
  /** The value of black. White is 1. */
  black: number;
  values: Float32Array<ArrayBuffer>;
  /** The value of each byte, or each sum of bytes, gain included. */
  tones: Float32Array;
}

/** One row of a crop, as a walk over the picture. Positions are 16.16 fixed point, so that a shift finds the pixel. */
interface Walk {
  x: number;
  y: number;
  xStep: number;
  yStep: number;
  first: number;
  end: number;
}

/** Where a picture's bytes are. */
interface Layout {
  pixels: Picture['pixels'];
  firstRed: number;
  toNextRow: number;
  toNextColumn: number;
  toGreen: number;
}

const ONE = 65_536;
const SMOOTHING_SIDE = 3;

export function createCrop(size: number, black: number): Crop {
  'worklet';
  const tones = new Float32Array(255 * SMOOTHING_SIDE * SMOOTHING_SIDE + 1);
  return { size, black, values: new Float32Array(size * size * 3), tones };
}

/** The first step at which a walk is within 0 to `limit`, and the first at which it has left again. */
function stepsWithin(start: number, step: number, limit: number): { from: number; to: number } {
  'worklet';
  if (step === 0) return { from: 0, to: start >= 0 && start < limit ? Infinity : 0 };
  const atZero = -start / step;
  const atLimit = (limit - 1 - start) / step;
  return { from: Math.ceil(Math.min(atZero, atLimit)), to: Math.floor(Math.max(atZero, atLimit)) + 1 };
}

function copyNearest(
  { values, tones }: Crop,
  layout: Layout,
  { x, y, xStep, yStep, first, end }: Walk,
): void {
  'worklet';
  const { pixels, firstRed, toNextRow, toNextColumn, toGreen } = layout;
  const toBlue = 2 * toGreen;
  for (let at = first; at < end; at += 3) {
    const red = firstRed + (y >> 16) * toNextRow + (x >> 16) * toNextColumn;
    values[at] = tones[pixels[red]!]!;
    values[at + 1] = tones[pixels[red + toGreen]!]!;
    values[at + 2] = tones[pixels[red + toBlue]!]!;
    x += xStep;
    y += yStep;
  }
}

/** Gives each value the mean of 3×3 pixels, which has a third of their noise. */
function copySmoothed(
  { values, tones }: Crop,
  layout: Layout,
  { x, y, xStep, yStep, first, end }: Walk,
): void {
  'worklet';
  const { pixels, firstRed, toNextRow, toNextColumn: one, toGreen } = layout;
  const two = 2 * one;
  for (let at = first; at < end; at += 3) {
    let top = firstRed + (y >> 16) * toNextRow + (x >> 16) * one;
    for (let channel = at; channel < at + 3; channel++) {
      const middle = top + toNextRow;
      const bottom = middle + toNextRow;
      // prettier-ignore
      const sum =
        pixels[top]!    + pixels[top + one]!    + pixels[top + two]! +
        pixels[middle]! + pixels[middle + one]! + pixels[middle + two]! +
        pixels[bottom]! + pixels[bottom + one]! + pixels[bottom + two]!;
      values[channel] = tones[sum]!;
      top += toGreen;
    }
    x += xStep;
    y += yStep;
  }
}

function layoutOf({ pixels, format, columns, bytesPerRow, mirrored }: Picture): Layout {
  'worklet';
  const bytes = BYTES_PER_PIXEL[format];
  const toGreen = format === 'bgra' ? -1 : 1;
  const firstRed = 1 - toGreen + (mirrored ? (columns - 1) * bytes : 0);
  return { pixels, firstRed, toNextRow: bytesPerRow, toNextColumn: mirrored ? -bytes : bytes, toGreen };
}

/**
 * Fills the crop with a region's pixels, and with black beyond the picture. Hermes has no JIT, so this is most
 * of what a frame costs besides the model: its loops check no bounds, and every other row is a copy.
 */
export function fillCrop(
  crop: Crop,
  picture: Picture,
  region: Region,
  { gain, noisy }: Pick<Exposure, 'gain' | 'noisy'>,
): void {
  'worklet';
  const { size, black, values, tones } = crop;
  const side = noisy ? SMOOTHING_SIDE : 1;
  const copy = noisy ? copySmoothed : copyNearest;
  const white = 255 * side * side;
  for (let sum = 0; sum <= white; sum++) tones[sum] = black + (1 - black) * Math.min(1, (sum * gain) / white);
  values.fill(black);

  const layout = layoutOf(picture);
  const line = size * 3;
  const scale = picture.rows * ONE;
  const toCorner = ((side - 1) / 2) * ONE;
  const xStep = ((Math.cos(region.angle) * region.side * scale) / size) | 0;
  const yStep = ((Math.sin(region.angle) * region.side * scale) / size) | 0;

  for (let row = 0; row < size; row += 2) {
    const start = placeIn(region, 0.5 / size, (row + 1) / size);
    const x = Math.round(start.x * scale) - toCorner;
    const y = Math.round(start.y * scale) - toCorner;
    const across = stepsWithin(x, xStep, (picture.columns - side + 1) * ONE);
    const down = stepsWithin(y, yStep, (picture.rows - side + 1) * ONE);
    const from = Math.max(0, across.from, down.from);
    const to = Math.min(size, across.to, down.to);
    if (from >= to) continue;

    const first = (row * line + from * 3) | 0;
    const end = (row * line + to * 3) | 0;
    copy(crop, layout, { x: (x + from * xStep) | 0, y: (y + from * yStep) | 0, xStep, yStep, first, end });
    values.copyWithin(first + line, first, end);
  }
}
