import { billows, type Color, mix, noise, ramp, shade, speckle } from './shading';

/** The colour at a point, each way from 0 to 1. */
type Painter = (x: number, y: number) => Color;

function skyline(above: Color, trees: Color, houses: Color, x: number, y: number): Color {
  const house = Math.floor(x * 4);
  const along = x * 4 - house;
  const eaves = 0.86 + 0.03 * speckle(house, 4);
  if (Math.abs(along - 0.5) < 0.36 && y > eaves - 0.2 * (0.36 - Math.abs(along - 0.5))) {
    const isWindow = Math.abs(Math.abs(along - 0.5) - 0.16) < 0.06 && Math.abs(y - eaves - 0.05) < 0.02;
    return shade(houses, y < eaves || isWindow ? 0.45 : 1);
  }
  const treetops = 0.78 + 0.16 * billows(x * 7, y * 7);
  return mix(above, shade(trees, 1 + 0.9 * billows(x * 30, y * 30, 3)), ramp(0, 0.006, y - treetops));
}

const clouds = (x: number, y: number): number =>
  billows(((x - 0.5) * 4) / (1.3 - y) + 3, 5 / (1.3 - y) + 9, 6);

const daylight: Painter = (x, y) => {
  const cloud = mix([255, 255, 255], [196, 205, 222], ramp(0.15, 0.6, clouds(x, y - 0.02)));
  const sky = mix(mix([58, 122, 208], [178, 210, 240], y), cloud, ramp(0, 0.3, clouds(x, y)));
  return skyline(sky, [58, 92, 44], [214, 186, 160], x, y);
};

const dullDawn: Painter = (x, y) => {
  const sky = mix([104, 114, 136], [196, 168, 156], ramp(0.3, 0.9, y));
  return skyline(shade(sky, 1 + 0.3 * clouds(x + 2, y)), [24, 28, 28], [54, 50, 54], x, y);
};

const windowOf =
  (halfSize: number): Painter =>
  (x, y) => {
    const outside = Math.max(Math.abs(x - 0.5), Math.abs(y - 0.48)) - halfSize;
    if (outside > 0.035) return shade([104, 92, 80], 1 - outside + 0.15 * noise(x * 40, y));
    if (outside > 0 || Math.abs(x - 0.5) < 0.012) return [62, 60, 60];
    return daylight((x - 0.5) / halfSize / 2 + 0.5, (y - 0.48) / halfSize / 2 + 0.45);
  };

const ceiling: Painter = (x, y) => {
  const fromLamp = Math.hypot(x - 0.6, (y - 0.34) * 1.2);
  const belowCornice = y - Math.min(0.74 + 0.5 * x, 0.95 - 0.2 * x);
  if (belowCornice > 0) return shade([186, 180, 166], belowCornice < 0.025 ? 1.12 : x < 0.3 ? 0.88 : 1);
  const plaster = shade([222, 218, 210], 1.08 - 0.3 * fromLamp);
  return mix(
    mix(plaster, [150, 140, 124], ramp(0.115, 0.11, fromLamp)),
    [255, 250, 232],
    ramp(0.1, 0.095, fromLamp),
  );
};

const duvet: Painter = (x, y) => {
  const fold = (at: number) => Math.abs(noise(at * 4 + y * 2 + noise(at * 3, y * 3), y * 1.5 + 7));
  return shade([140, 176, 220], 0.8 + 0.25 * fold(x) + 3 * (fold(x + 0.01) - fold(x)));
};

export const SKY_SCENES = [
  { id: 'sky', name: 'Sky', paint: daylight },
  { id: 'dawn', name: 'Dull dawn', paint: dullDawn },
  { id: 'window', name: 'Window', paint: windowOf(0.43) },
  { id: 'farWindow', name: 'Far window', paint: windowOf(0.28) },
  { id: 'ceiling', name: 'Ceiling', paint: ceiling },
  { id: 'duvet', name: 'Duvet', paint: duvet },
  { id: 'dark', name: 'Dark room', paint: (x: number, y: number) => shade(duvet(x, y), 0.08) },
] as const;
export type SkyScene = (typeof SKY_SCENES)[number]['id'];

/** A scene as a square of RGBA pixels, with a little sensor noise. */
export function drawScene(scene: SkyScene, side: number): Uint8ClampedArray<ArrayBuffer> {
  const { paint } = SKY_SCENES.find(({ id }) => id === scene)!;
  const bytes = new Uint8ClampedArray(side * side * 4).fill(255);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      bytes.set(
        shade(paint(column / side, row / side), 1 + 0.008 * speckle(column, row)),
        (row * side + column) * 4,
      );
    }
  }
  return bytes;
}
