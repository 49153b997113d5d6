const noise = (seed: number) => Math.abs(Math.sin(seed * seed) * 43_758.5) % 1;

/** Points that look random and are the same every time. Each coordinate runs from 0 to 1. */
export const scatter = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    x: (index + noise(index + 1)) / count,
    y: noise(index + 101),
    z: noise(index + 211),
  }));
