import sharp from 'sharp';

import { PHOTO_SIDE } from '@/domain/missions/sky/classifySky';

import { clamp, type Color } from '../../dev/sky/shading';
import { around, between, chance } from './dice';

export const SKY = 1;
export const NOT_SKY = 0;
/** Left out of the loss. NaN stays NaN through any resampling, so doubt spreads and never shrinks. */
export const UNSURE = NaN;

/** Four numbers a pixel: linear red, green and blue, then the label. */
export interface Raster {
  width: number;
  height: number;
  data: Float32Array;
}

export const blank = (width = PHOTO_SIDE, height = PHOTO_SIDE): Raster => ({
  width,
  height,
  data: new Float32Array(width * height * 4),
});

export const brightness = ({ data }: Raster, pixel: number): number =>
  (data[pixel * 4]! + data[pixel * 4 + 1]! + data[pixel * 4 + 2]!) / 3;

export const colorAt = ({ data }: Raster, pixel: number): Color => [
  data[pixel * 4]!,
  data[pixel * 4 + 1]!,
  data[pixel * 4 + 2]!,
];

export function setColor({ data }: Raster, pixel: number, color: Color): void {
  data[pixel * 4] = color[0];
  data[pixel * 4 + 1] = color[1];
  data[pixel * 4 + 2] = color[2];
}

export const quantile = (values: ArrayLike<number>, rank: number): number =>
  Float32Array.from(values).sort()[Math.floor(rank * (values.length - 1))]!;

/** Visits each pixel of a training picture, with `x` and `y` from -0.5 to 0.5. */
export function eachPixel(visit: (x: number, y: number, pixel: number) => void): void {
  const side = PHOTO_SIDE;
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      visit((column + 0.5) / side - 0.5, (row + 0.5) / side - 0.5, row * side + column);
    }
  }
}

/** Draws a picture that holds no sky. */
export function paint(colorOf: (x: number, y: number, pixel: number) => Color): Raster {
  const picture = blank();
  eachPixel((x, y, pixel) => setColor(picture, pixel, colorOf(x, y, pixel)));
  return picture;
}

/** Fills a picture from the source's point, 0 to 1 each way, that `locate` names for each pixel. */
export function resample(
  source: Raster,
  locate: (x: number, y: number) => readonly [number, number],
): Raster {
  const { width, height, data } = source;
  const picture = blank();
  eachPixel((x, y, pixel) => {
    const point = locate(x, y);
    const column = clamp(point[0] * width - 0.5, 0, width - 1.001);
    const row = clamp(point[1] * height - 0.5, 0, height - 1.001);
    const across = column - Math.floor(column);
    const down = row - Math.floor(row);
    for (let channel = 0; channel < 4; channel++) {
      const above = (Math.floor(row) * width + Math.floor(column)) * 4 + channel;
      const below = above + width * 4;
      picture.data[pixel * 4 + channel] =
        (data[above]! * (1 - across) + data[above + 4]! * across) * (1 - down) +
        (data[below]! * (1 - across) + data[below + 4]! * across) * down;
    }
  });
  return picture;
}

export function anyCrop(source: Raster, smallest: number): Raster {
  const width = chance(0.3) ? 1 : between(smallest, 1);
  const height = Math.min(1, width * between(0.8, 1.25));
  const centerX = 0.5 + around(1 - width) / 2;
  const centerY = 0.5 + around(1 - height) / 2;
  return resample(source, (x, y) => [centerX + x * width, centerY + y * height]);
}

const LINEAR = Float32Array.from({ length: 256 }, (_, byte) => (byte / 255) ** 2.2);

export const readBytes = (file: string, side: number, fit: 'fill' | 'cover' = 'fill'): Promise<Buffer> =>
  sharp(file).resize(side, side, { fit }).removeAlpha().toColourspace('srgb').raw().toBuffer();

export async function readPhoto(file: string, side: number): Promise<Raster> {
  const bytes = await readBytes(file, side);
  const photo = blank(side, side);
  for (let at = 0; at < bytes.length; at++) photo.data[at + Math.floor(at / 3)] = LINEAR[bytes[at]!]!;
  return photo;
}
