import type { Exposure } from './gain';
import { type Picture, placeIn, type Region } from './picture';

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

/** A picture with each pixel as one number, whose lowest byte is the first. */
interface Layout {
  pixels: Int32Array;
  firstPixel: number;
  toNextRow: number;
  toNextColumn: number;
  /** Which of red, green and blue the first byte is. The third is the other end. */
  firstChannel: 0 | 2;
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
  const { pixels, firstPixel, toNextRow, toNextColumn, firstChannel } = layout;
  const thirdChannel = 2 - firstChannel;
  for (let at = first; at < end; at += 3) {
    const pixel = pixels[firstPixel + (y >> 16) * toNextRow + (x >> 16) * toNextColumn]!;
    values[at + firstChannel] = tones[pixel & 0xff]!;
    values[at + 1] = tones[(pixel >> 8) & 0xff]!;
    values[at + thirdChannel] = tones[(pixel >> 16) & 0xff]!;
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
  const { pixels, firstPixel, toNextRow, toNextColumn, firstChannel } = layout;
  const thirdChannel = 2 - firstChannel;
  const secondPixel = firstPixel + toNextColumn;
  for (let at = first; at < end; at += 3) {
    const top = secondPixel + (y >> 16) * toNextRow + (x >> 16) * toNextColumn;
    const middle = top + toNextRow;
    const bottom = middle + toNextRow;
    // prettier-ignore
    const a = pixels[top - 1]!,    b = pixels[top]!,    c = pixels[top + 1]!,
          d = pixels[middle - 1]!, e = pixels[middle]!, f = pixels[middle + 1]!,
          g = pixels[bottom - 1]!, h = pixels[bottom]!, i = pixels[bottom + 1]!;
    // Red and blue are added up together, 16 bits apart. Green is what they leave of the whole sum.
    // prettier-ignore
    const ends = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) +
                 (d & 0xff00ff) + (e & 0xff00ff) + (f & 0xff00ff) +
                 (g & 0xff00ff) + (h & 0xff00ff) + (i & 0xff00ff);
    values[at + firstChannel] = tones[ends & 0xfff]!;
    values[at + 1] = tones[((a + b + c + d + e + f + g + h + i - ends) >> 8) & 0xfff]!;
    values[at + thirdChannel] = tones[ends >> 16]!;
    x += xStep;
    y += yStep;
  }
}

function layoutOf({ pixels: bytes, format, columns, bytesPerRow, mirrored }: Picture): Layout {
  'worklet';
  return {
    pixels: new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2),
    firstPixel: mirrored ? columns - 1 : 0,
    toNextRow: bytesPerRow >> 2,
    toNextColumn: mirrored ? -1 : 1,
    firstChannel: format === 'bgra' ? 2 : 0,
  };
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
