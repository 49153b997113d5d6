import fc from 'fast-check';

import { createCrop, fillCrop } from './crop';
import { meter } from './gain';
import { BYTES_PER_PIXEL, type Picture, placeIn } from './picture';

const [COLUMNS, ROWS, SIZE] = [60, 40, 16];

type Layout = Pick<Picture, 'format' | 'mirrored'> & { padding: number };

function paint(colour: (x: number, y: number) => number[], layout?: Layout): Picture {
  const { format = 'rgba', mirrored = false, padding = 0 } = layout ?? {};
  const bytesPerRow = COLUMNS * BYTES_PER_PIXEL + padding;
  const pixels = new Uint8Array(bytesPerRow * ROWS).fill(99);
  for (let y = 0; y < ROWS; y++) {
    for (let x = 0; x < COLUMNS; x++) {
      const at = y * bytesPerRow + (mirrored ? COLUMNS - 1 - x : x) * BYTES_PER_PIXEL;
      pixels.set(format === 'bgra' ? colour(x, y).reverse() : colour(x, y), at);
    }
  }
  return { pixels, format, mirrored, bytesPerRow, columns: COLUMNS, rows: ROWS };
}

test('a crop holds the pixels under its region and black beyond the picture, in every camera layout', () => {
  const number = (min: number, max: number) =>
    fc.integer({ min: min * 20, max: max * 20 }).map((n) => n / 20);
  const regions = fc.record({
    centre: fc.record({ x: number(-0.5, 2), y: number(-0.5, 1.5) }),
    side: number(0.1, 3),
    angle: number(-1, 1).map((halfTurns) => halfTurns * Math.PI),
  });
  const layouts = fc.record({
    format: fc.constantFrom('rgba', 'bgra'),
    mirrored: fc.boolean(),
    padding: fc.constantFrom(0, 16),
  });
  fc.assert(
    fc.property(regions, layouts, fc.boolean(), (region, layout, noisy) => {
      const crop = createCrop(SIZE, 0);
      crop.values.fill(0.5);
      const selfDescribing = paint((x, y) => [x, y, 255], layout);
      fillCrop(crop, selfDescribing, region, { gain: 1, noisy });

      return Array.from({ length: SIZE * SIZE }).every((_, pixel) => {
        const [red, green, blue] = Array.from(
          crop.values.subarray(pixel * 3, pixel * 3 + 3),
          (value) => value * 255,
        );
        const rowPair = Math.floor(pixel / SIZE / 2);
        const place = placeIn(region, ((pixel % SIZE) + 0.5) / SIZE, (2 * rowPair + 1) / SIZE);
        const [x, y] = [place.x * ROWS, place.y * ROWS];
        const inside = Math.min(x, y, COLUMNS - x, ROWS - y);
        if (blue === 0) return inside < (noisy ? 1.01 : 0.01) && red === 0 && green === 0;
        return blue === 255 && Math.abs(red + 0.5 - x) < 0.51 && Math.abs(green + 0.5 - y) < 0.51;
      });
    }),
    { seed: 5 },
  );
});

test('smoothing gives each channel the mean of nine pixels, whatever the others and the alpha hold', () => {
  const bytes = fc.uint8Array({ minLength: 36, maxLength: 36 });
  fc.assert(
    fc.property(bytes, (pixels) => {
      const crop = createCrop(2, 0);
      const picture = { pixels, format: 'rgba', columns: 3, rows: 3, bytesPerRow: 12, mirrored: false };
      fillCrop(crop, picture, { centre: { x: 0.5, y: 0.5 }, side: 0.1, angle: 0 }, { gain: 1, noisy: true });
      for (const channel of [0, 1, 2]) {
        const sum = pixels.reduce((total, byte, at) => total + (at % 4 === channel ? byte : 0), 0);
        expect(crop.values[channel]).toBeCloseTo(sum / 9 / 255, 6);
      }
    }),
    { seed: 6, examples: [[new Uint8Array(36).fill(255)]] },
  );
});

test("gain brightens a crop within its model's range", () => {
  const crop = createCrop(SIZE, -1);
  const dim = paint(() => [0, 17, 200]);
  fillCrop(crop, dim, { centre: { x: 0.5, y: 0.5 }, side: 0.5, angle: 0 }, { gain: 7.5, noisy: false });
  expect([...crop.values.subarray(0, 3)]).toEqual([-1, 0, 1]);
});

test.each<[string, (x: number) => number, number, number]>([
  ['a lit room is left alone', () => 140, 1, 1],
  ['a dark room is brightened', () => 15, 6, 8],
  ['a lamp does not keep a room dark', (x) => (x < 4 ? 255 : 15), 3, 5],
  ['a covered lens gets a finite gain', () => 0, 16, 16],
])('%s', (_, level, least, most) => {
  const { gain } = meter(paint((x) => [level(x), level(x), level(x)]));
  expect(gain).toBeGreaterThanOrEqual(least);
  expect(gain).toBeLessThanOrEqual(most);
});

test('only a picture that is both dark and grainy is smoothed', () => {
  const noisy = (level: number, grain: number) =>
    meter(paint((_, y) => Array(3).fill(level + (y % 2) * grain))).noisy;
  expect([noisy(15, 5), noisy(15, 0), noisy(140, 20)]).toEqual([true, false, false]);
});
