// Globals are slow to reach inside Jest, and these run millions of times a picture.
const { floor, imul, max, min } = Math;

export type Color = readonly [red: number, green: number, blue: number];

export const clamp = (value: number, low = 0, high = 1): number => min(high, max(low, value));

export const lerp = (from: number, to: number, amount: number): number => from + (to - from) * amount;

export const mix = (from: Color, to: Color, amount: number): Color => [
  lerp(from[0], to[0], amount),
  lerp(from[1], to[1], amount),
  lerp(from[2], to[2], amount),
];

export const shade = (color: Color, light: number): Color => [
  color[0] * light,
  color[1] * light,
  color[2] * light,
];

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** A repeatable value from -1 to 1 for each pair of whole numbers. */
export function speckle(x: number, y: number): number {
  const mixed = imul(x, 0x27d4eb2d) ^ imul(y, 0x165667b1);
  const folded = imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return imul(folded ^ (folded >>> 13), 0xc2b2ae35) / 2 ** 31;
}

/** Smooth bumps from -1 to 1, about one unit wide. */
export function noise(x: number, y: number): number {
  const left = floor(x);
  const top = floor(y);
  const across = ramp(0, 1, x - left);
  return lerp(
    lerp(speckle(left, top), speckle(left + 1, top), across),
    lerp(speckle(left, top + 1), speckle(left + 1, top + 1), across),
    ramp(0, 1, y - top),
  );
}

/** Noise with ever finer detail laid over it, as in clouds and treetops. */
export function billows(x: number, y: number, octaves = 5): number {
  let sum = 0;
  for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2) {
    sum += noise(x * scale + 17.3 * octave, y * scale + 5.7 * octave) / scale;
  }
  return sum / 2;
}
