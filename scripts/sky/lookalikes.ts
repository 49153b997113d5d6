import sharp from 'sharp';

import { readBytes } from './raster';

const SIDE = 16;
// prettier-ignore
const PARTS = [[0, 0], [4, 0], [2, 2], [0, 4], [4, 4]] as const;

interface Thumbnail {
  tones: Float32Array;
  /** The tones less their surroundings, at unit length: most skies share a gradient, but not their clouds. */
  detail: Float32Array;
}

function thumbnail(bytes: Buffer, isMirrored: boolean): Thumbnail {
  const tones = new Float32Array(SIDE * SIDE).map((_, pixel) => {
    const at = 3 * (isMirrored ? pixel ^ (SIDE - 1) : pixel);
    return (bytes[at]! + bytes[at + 1]! + bytes[at + 2]!) / 3;
  });
  const detail = tones.map((tone, pixel) => {
    const isInner = [pixel % SIDE, Math.floor(pixel / SIDE)].every((at) => at > 0 && at < SIDE - 1);
    return isInner
      ? Math.cbrt(
          4 * tone - tones[pixel - 1]! - tones[pixel + 1]! - tones[pixel - SIDE]! - tones[pixel + SIDE]!,
        )
      : 0;
  });
  const length = Math.hypot(...detail) || 1;
  return { tones, detail: detail.map((value) => value / length) };
}

function areAlike(a: Thumbnail, b: Thumbnail): boolean {
  let correlation = 0;
  let difference = 0;
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    correlation += a.detail[pixel]! * b.detail[pixel]!;
    difference += Math.abs(a.tones[pixel]! - b.tones[pixel]!);
  }
  return correlation > 0.5 || difference / SIDE ** 2 < 2;
}

/** The photo stretched and cut square, and five parts of it. */
async function cutsOf(file: string, mirrors: boolean[]): Promise<Record<'whole' | 'parts', Thumbnail[]>> {
  const raw = { width: SIDE + 4, height: SIDE + 4, channels: 3 } as const;
  const larger = await readBytes(file, raw.width);
  const partAt = ([left, top]: readonly [number, number]) =>
    sharp(larger, { raw }).extract({ left, top, width: SIDE, height: SIDE }).toBuffer();
  const thumbnails = async (cuts: Promise<Buffer>[]) =>
    (await Promise.all(cuts)).flatMap((bytes) => mirrors.map((isMirrored) => thumbnail(bytes, isMirrored)));
  return {
    whole: await thumbnails([readBytes(file, SIDE, 'fill'), readBytes(file, SIDE, 'cover')]),
    parts: await thumbnails(PARTS.map(partAt)),
  };
}

const anyAlike = (these: Thumbnail[], those: Thumbnail[]): boolean =>
  these.some((one) => those.some((other) => areAlike(one, other)));

/** Leaves out each file that looks like a reserved one, whether stretched, cropped, mirrored or recoloured. */
export async function withoutLookalikes(files: string[], reserved: string[]): Promise<string[]> {
  const taken = [];
  for (const file of reserved) taken.push(await cutsOf(file, [false, true]));
  const kept: string[] = [];
  for (const file of files) {
    const { whole, parts } = await cutsOf(file, [false]);
    const own = [...whole, ...parts];
    if (!taken.some((other) => anyAlike(own, other.whole) || anyAlike(whole, other.parts))) kept.push(file);
  }
  return kept;
}
