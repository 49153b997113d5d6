import sharp from 'sharp';

import { PHOTO_SIDE } from '@/domain/missions/sky/classifySky';
import { MASK_SIDE } from '@/domain/missions/sky/skyReading';

import { type Color, lerp, ramp, speckle } from '../../dev/sky/shading';
import { around, between, chance, scaled } from './dice';
import { brightness, eachPixel, quantile, type Raster } from './raster';

const METERED = Array.from({ length: 200 }, (_, spot) => (spot * 83) % PHOTO_SIDE ** 2);
const CURVE_STEPS = 1024;

export interface Film {
  /** The linear level that the metered part is exposed to. A photo is exposed already, and has none. */
  exposure?: number;
  /** How far white balance pulls the picture's own colour to grey, from 0 to 1. */
  balance?: number;
  tint?: Color;
  /** The strongest sensor noise, in 8-bit steps. */
  grain: number;
}

/** From the square root of light, up to four times white, to an 8-bit value. */
function anyToneCurve(isRaw: boolean): Float32Array {
  const shoulder = isRaw ? between(0, 1) : 0;
  const gamma = isRaw ? between(1.6, 2.8) : between(2, 2.4);
  const punch = isRaw ? between(0, 0.7) : around(0.15);
  return new Float32Array(CURVE_STEPS).map((_, step) => {
    const light = ((2 * step) / CURVE_STEPS) ** 2;
    const tone = lerp(Math.min(1, light), 1 - Math.exp(-1.3 * light), shoulder) ** (1 / gamma);
    return 255 * lerp(tone, ramp(0, 1, tone), punch);
  });
}

/** Does what some camera would: exposure, white balance, vignette, tone curve, noise, sharpening and JPEG. */
export async function develop(
  picture: Raster,
  { exposure, balance = 0, tint = [1, 1, 1], grain }: Film,
): Promise<Buffer> {
  const { data } = picture;
  const rank = between(0.5, 0.85);
  const level =
    quantile(
      METERED.map((pixel) => brightness(picture, pixel)),
      rank,
    ) + 1e-6;
  const gain = exposure === undefined ? scaled(0.65, 1.25) : exposure / level;
  const warmth = around(0.07);
  const gains = tint.map((strength, channel) => {
    const cast =
      (quantile(
        METERED.map((pixel) => data[pixel * 4 + channel]!),
        rank,
      ) +
        1e-6) /
      level;
    return (gain * strength * (1 + warmth * (1 - channel) + around(0.015))) / cast ** balance;
  });
  const curve = anyToneCurve(exposure !== undefined);
  const saturation = between(0.75, 1.3);
  const vignette = chance(0.5) ? between(0, 0.6) : 0;
  const noise = scaled(grain / 8, grain);
  const noiseRow = Math.floor(between(2, 1e6));

  const bytes = new Uint8ClampedArray(PHOTO_SIDE ** 2 * 3);
  const toneOf = (light: number) =>
    curve[Math.min(CURVE_STEPS - 1, Math.floor((Math.sqrt(light) * CURVE_STEPS) / 2))] ?? 0;
  eachPixel((x, y, pixel) => {
    const falloff = 1 - vignette * (x * x + y * y);
    const red = toneOf(data[pixel * 4]! * gains[0]! * falloff);
    const green = toneOf(data[pixel * 4 + 1]! * gains[1]! * falloff);
    const blue = toneOf(data[pixel * 4 + 2]! * gains[2]! * falloff);
    const base = ((red + green + blue) / 3) * (1 - saturation) + noise * speckle(pixel, noiseRow);
    bytes[pixel * 3] = base + red * saturation;
    bytes[pixel * 3 + 1] = base + green * saturation;
    bytes[pixel * 3 + 2] = base + blue * saturation;
  });
  if (chance(0.65)) return Buffer.from(bytes.buffer);

  const image = sharp(bytes, { raw: { width: PHOTO_SIDE, height: PHOTO_SIDE, channels: 3 } });
  const focused = chance(0.6) ? image.sharpen() : image.blur(between(0.3, 0.9));
  const jpeg = await focused
    .jpeg({ quality: Math.round(between(78, 98)), chromaSubsampling: '4:4:4' })
    .toBuffer();
  return sharp(jpeg).raw().toBuffer();
}

/** Each cell's share of sky as a percentage, or 255 where it is unsure. */
export function maskOf({ data }: Raster): Uint8Array {
  const shares = new Float32Array(MASK_SIDE ** 2);
  const weight = 100 * (MASK_SIDE / PHOTO_SIDE) ** 2;
  eachPixel((x, y, pixel) => {
    shares[Math.floor((y + 0.5) * MASK_SIDE) * MASK_SIDE + Math.floor((x + 0.5) * MASK_SIDE)]! +=
      data[pixel * 4 + 3]! * weight;
  });
  return Uint8Array.from(shares, (share) => (Number.isNaN(share) ? 255 : Math.round(share)));
}
