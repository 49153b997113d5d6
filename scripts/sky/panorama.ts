import { readFileSync } from 'node:fs';

import { anyLens } from './lens';
import { blank, type Raster, resample } from './raster';

const SCALES = Float32Array.from({ length: 256 }, (_, exponent) => 2 ** (exponent - 136));

/** Reads a run-length encoded Radiance file, the only kind that Poly Haven publishes. */
export function readPanorama(file: string): Raster {
  const bytes = readFileSync(file);
  const size = /\n-Y (\d+) \+X (\d+)\n/.exec(bytes.toString('latin1', 0, 4096));
  if (!size) throw new Error(`${file} is not a Radiance panorama.`);
  const panorama = blank(Number(size[2]), Number(size[1]));
  const { width, height, data } = panorama;

  const planes = new Uint8Array(width * 4);
  let at = size.index + size[0].length;
  for (let row = 0; row < height; row++) {
    if (bytes[at] !== 2) throw new Error(`${file} is cut short or not run-length encoded.`);
    at += 4;
    for (let filled = 0; filled < planes.length && at < bytes.length;) {
      const count = bytes[at++]!;
      if (count > 128) planes.fill(bytes[at++]!, filled, (filled += count - 128));
      else for (const end = filled + count; filled < end;) planes[filled++] = bytes[at++]!;
    }
    for (let column = 0; column < width; column++) {
      const scale = SCALES[planes[3 * width + column]!]!;
      for (let channel = 0; channel < 3; channel++) {
        data[(row * width + column) * 4 + channel] = (planes[channel * width + column]! + 0.5) * scale;
      }
    }
  }
  return panorama;
}

/** What a phone at the panorama's centre would see. */
export function viewOf(panorama: Raster, tilt: number, fieldOfView: number): Raster {
  const lens = anyLens(tilt, fieldOfView);
  return resample(panorama, (x, y) => {
    const ray = lens(x, y);
    const level = Math.sqrt(ray[0] * ray[0] + ray[2] * ray[2]);
    return [0.5 + Math.atan2(ray[0], ray[2]) / (2 * Math.PI), 0.5 - Math.atan(ray[1] / level) / Math.PI];
  });
}
