import { BYTES_PER_PIXEL, type Picture, placeIn, type Region } from './picture';

/** A model's square RGB input. It is written over for each frame. */
export interface Crop {
  size: number;
  /** The value of black. White is 1. */
  black: number;
  values: Float32Array<ArrayBuffer>;
  /** The value of each byte, gain included. */
  tones: Float32Array;
}

/** Positions are 16.16 fixed point, so that a shift finds the pixel. */
const ONE = 65_536;

export function createCrop(size: number, black: number): Crop {
  'worklet';
  return { size, black, values: new Float32Array(size * size * 3), tones: new Float32Array(256) };
}

/** The first step at which a walk is within 0 to `limit`, and the first at which it has left again. */
function stepsWithin(start: number, step: number, limit: number): { from: number; to: number } {
  'worklet';
  if (step === 0) return { from: 0, to: start >= 0 && start < limit ? Infinity : 0 };
  const atZero = -start / step;
  const atLimit = (limit - 1 - start) / step;
  return { from: Math.ceil(Math.min(atZero, atLimit)), to: Math.floor(Math.max(atZero, atLimit)) + 1 };
}

/**
 * Fills the crop with the nearest pixels of a region, and with black beyond the picture.
 * Hermes has no JIT, so this loop is most of what a frame costs besides the model: it checks no bounds,
 * and reads every other row and doubles it.
 */
export function fillCrop(crop: Crop, picture: Picture, region: Region, gain: number): void {
  'worklet';
  const { size, black, values, tones } = crop;
  const { pixels, format, columns, rows, bytesPerRow, mirrored } = picture;
  for (let byte = 0; byte < 256; byte++) tones[byte] = black + (1 - black) * Math.min(1, (byte * gain) / 255);
  values.fill(black);

  const toNextColumn = mirrored ? -BYTES_PER_PIXEL[format] : BYTES_PER_PIXEL[format];
  const toGreen = format === 'bgra' ? -1 : 1;
  const toBlue = 2 * toGreen;
  const firstRed = 1 - toGreen + (mirrored ? (columns - 1) * BYTES_PER_PIXEL[format] : 0);
  const line = size * 3;
  const scale = rows * ONE;
  const xStep = ((Math.cos(region.angle) * region.side * scale) / size) | 0;
  const yStep = ((Math.sin(region.angle) * region.side * scale) / size) | 0;

  for (let row = 0; row < size; row += 2) {
    const start = placeIn(region, 0.5 / size, (row + 1) / size);
    const xStart = Math.round(start.x * scale);
    const yStart = Math.round(start.y * scale);
    const across = stepsWithin(xStart, xStep, columns * ONE);
    const down = stepsWithin(yStart, yStep, rows * ONE);
    const from = Math.max(0, across.from, down.from);
    const to = Math.min(size, across.to, down.to);
    if (from >= to) continue;

    let x = (xStart + from * xStep) | 0;
    let y = (yStart + from * yStep) | 0;
    const first = (row * line + from * 3) | 0;
    const end = (row * line + to * 3) | 0;
    for (let at = first; at < end; at += 3) {
      const red = firstRed + (y >> 16) * bytesPerRow + (x >> 16) * toNextColumn;
      values[at] = tones[pixels[red]!]!;
      values[at + 1] = tones[pixels[red + toGreen]!]!;
      values[at + 2] = tones[pixels[red + toBlue]!]!;
      x += xStep;
      y += yStep;
    }
    values.copyWithin(first + line, first, end);
  }
}
