import { brightness, NOT_SKY, quantile, type Raster, SKY, UNSURE } from './raster';

const LIKELY = 0.8;
const UNLIKELY = 0.35;

/** Marks every pixel that can be reached from a seed, wrapping round at the sides. */
function flood(width: number, size: number, seeds: number[], isOpen: (pixel: number) => boolean): Uint8Array {
  const reached = new Uint8Array(size);
  const pending = [...seeds];
  for (let pixel = pending.pop(); pixel !== undefined; pixel = pending.pop()) {
    if (pixel < 0 || pixel >= size || reached[pixel] || !isOpen(pixel)) continue;
    reached[pixel] = 1;
    pending.push(pixel - 1, pixel + 1, pixel - width, pixel + width);
  }
  return reached;
}

const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from }, (_, step) => from + step);

/**
 * Labels an outdoor panorama, or returns false if it has no daylit sky. Unclipped light and the whole dome make
 * easy what is hard in a photo: the sky is the smooth part that spreads from overhead and is strong in blue.
 */
export function labelPanorama({ width, height, data }: Raster): boolean {
  const horizon = (width * height) / 2;
  const blue = (pixel: number) => data[pixel * 4 + 2]!;
  const differ = (a: number, b: number) => Math.abs(data[a]! - data[b]!) / (data[a]! + data[b]!);
  const step = (a: number, b: number) => Math.max(differ(a * 4, b * 4), differ(a * 4 + 2, b * 4 + 2));
  const isSmooth = (pixel: number) => step(pixel, pixel + 1) + step(pixel, pixel + width) < 0.06;

  const overhead = range(0, horizon / 16).map((index) => index * 7);
  const candidates = overhead.filter((pixel) => isSmooth(pixel) && blue(pixel) > 0.9 * data[pixel * 4]!);
  if (candidates.length < overhead.length / 50) return false;
  const skyBlue = quantile(candidates.map(blue), 0.6);
  const groundBlue = quantile(
    overhead.map((pixel) => blue(pixel + horizon * 1.25)),
    0.5,
  );
  if (skyBlue < 1.3 * groundBlue) return false;

  const isDim = (pixel: number) => blue(pixel) < 0.35 * skyBlue && data[pixel * 4]! < 0.7 * skyBlue;
  const seeds = candidates.filter((pixel) => blue(pixel) > 0.8 * skyBlue);
  const open = flood(width, horizon, seeds, (pixel) => isSmooth(pixel) && !isDim(pixel));
  // What stands on the ground is solid all the way down. A cloud has open sky beneath it.
  for (let column = 0; column < width; column++) {
    let openBelow = 0;
    let dimBelow = 0;
    for (let pixel = horizon - width + column; pixel >= 0; pixel -= width) {
      openBelow += open[pixel]!;
      dimBelow = isDim(pixel) ? 12 : Math.max(0, dimBelow - 1);
      const isAloft = openBelow > 6 && dimBelow === 0;
      const isBright = blue(pixel) > 0.8 * skyBlue;
      // Sunlit walls are as bright as clouds, but warmer.
      const isCool = blue(pixel) > 1.05 * data[pixel * 4]!;
      const isSky =
        open[pixel] || (isAloft && (isBright || isCool)) || (isBright && isCool && dimBelow === 0);
      data[pixel * 4 + 3] = isSky
        ? SKY
        : isBright && isCool
          ? LIKELY
          : isBright || isAloft
            ? UNLIKELY
            : NOT_SKY;
    }
  }
  return true;
}

/** Labels a photo of the sky: each column is sky down to the first thing that may be land, and unsure below. */
export function labelSkyPhoto(photo: Raster): void {
  const { width, height, data } = photo;
  const tones = new Float32Array(width * height).map((_, pixel) => Math.sqrt(brightness(photo, pixel)));
  const skyTone = quantile(tones.subarray(0, tones.length / 3), 0.5);
  const looksGreen = (pixel: number) =>
    data[pixel * 4 + 1]! > Math.max(data[pixel * 4]!, 1.5 * data[pixel * 4 + 2]!);

  for (let column = 0; column < width; column++) {
    let mayBeLand = false;
    for (let row = 0; row < height; row++) {
      const pixel = row * width + column;
      const tone = tones[pixel]!;
      const isGreen = looksGreen(pixel) && !looksGreen(column);
      const isBlack = tone < Math.min(0.09, 0.3 * skyTone);
      const drop = tone - (tones[pixel + 3 * width] ?? tone);
      const isLow = row > 0.45 * height;
      mayBeLand ||= isLow && (isBlack || isGreen || drop > 0.22 * tone);
      data[pixel * 4 + 3] =
        isBlack || (isGreen && isLow) ? NOT_SKY : mayBeLand || tone < 0.4 * skyTone ? UNSURE : SKY;
    }
  }
}
