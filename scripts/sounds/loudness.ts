import { SAMPLE_RATE, samplesIn, type Track } from './track';

/** A two-pole filter given by its gain below, at and above its corner. */
function filtered(track: Track, corner: number, q: number, low: number, middle: number, high: number): Track {
  const k = Math.tan((Math.PI * corner) / SAMPLE_RATE);
  const [b0, b1, b2] = [
    high + (middle * k) / q + low * k * k,
    2 * (low * k * k - high),
    high - (middle * k) / q + low * k * k,
  ];
  const [a0, a1, a2] = [1 + k / q + k * k, 2 * (k * k - 1), 1 - k / q + k * k];
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return track.map((x) => {
    const y = (b0 * x + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    x2 = x1;
    x1 = x;
    y2 = y1;
    y1 = y;
    return y;
  });
}

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const inLufs = (power: number): number => -0.691 + 10 * Math.log10(power);

/** Integrated loudness in LUFS, after ITU-R BS.1770: weighted for the ear, in 400 ms blocks, rests left out. */
export function loudnessOf(track: Track): number {
  const shelved = filtered(track, 1681.97, 0.7072, 1, 1.2587, 1.5849);
  const weighted = filtered(shelved, 38.135, 0.5003, 0, 0, 1.005);
  const size = samplesIn(0.4);
  const blocks: number[] = [];
  for (let start = 0; start + size <= weighted.length; start += size / 4) {
    blocks.push(weighted.subarray(start, start + size).reduce((sum, x) => sum + x * x, 0) / size);
  }
  const sounding = blocks.filter((power) => inLufs(power) > -70);
  const gate = mean(sounding) / 10;
  return inLufs(mean(sounding.filter((power) => power > gate)));
}
