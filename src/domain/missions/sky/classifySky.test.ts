import fc from 'fast-check';

import { classifySky, PHOTO_SIDE } from './classifySky';
import { MASK_SIDE, skyPercent, skyVerdict } from './skyReading';

const BLUE = { R: 60, G: 120, B: 220 };
const BRICK = { R: 170, G: 80, B: 50 };

function photoOf(colorAt, format = 'RGB') {
  const bytes = new Uint8Array(PHOTO_SIDE ** 2 * format.length).map((_, at) => {
    const pixel = Math.floor(at / format.length);
    const color = colorAt((pixel % PHOTO_SIDE) / PHOTO_SIDE, pixel / PHOTO_SIDE ** 2);
    return color[format[at % format.length]] ?? 255;
  });
  return { bytes, format };
}

/** Takes blue for sky, and reuses its output as the phone's runtime does. */
const output = new Float32Array(MASK_SIDE ** 2);
async function blueModel(photo) {
  const step = PHOTO_SIDE / MASK_SIDE;
  output.forEach((_, cell) => {
    const at = 3 * step * (Math.floor(cell / MASK_SIDE) * PHOTO_SIDE + (cell % MASK_SIDE));
    output[cell] = Math.sign(photo[at + 2] - photo[at]);
  });
  return [output];
}

test.each(['RGB', 'RGBA', 'BGRA', 'ARGB', 'XBGR'])(
  'the mask lies where the sky is, in %s pixels',
  async (format) => {
    const photo = photoOf((x, y) => (x < 0.25 && y < 0.5 ? BLUE : BRICK), format);
    const { fraction, mask } = await classifySky(photo, blueModel);
    expect(fraction).toBe(0.125);
    expect(mask).toEqual(mask.map((_, cell) => cell % MASK_SIDE < MASK_SIDE / 4 && cell < mask.length / 2));
  },
);

test.each([
  ['a covered lens', 'dark', () => ({ R: 4, G: 6, B: 20 })],
  ['a deep blue twilight', 'pass', () => ({ R: 10, G: 22, B: 60 })],
  ['a small window in a dark room', 'tooLittleSky', (x) => (x < 0.25 ? BLUE : { R: 9, G: 9, B: 12 })],
  ['a lit wall', 'noSky', () => BRICK],
])('%s is judged %s', async (_, verdict, colorAt) => {
  expect(skyVerdict(await classifySky(photoOf(colorAt), blueModel))).toBe(verdict);
});

test('pixels or a model of the wrong shape are refused with the cause', async () => {
  const { bytes } = photoOf(() => BLUE);
  await expect(classifySky({ bytes, format: 'unknown' }, blueModel)).rejects.toThrow(
    'pixel format "unknown"',
  );
  await expect(classifySky({ bytes, format: 'RGBA' }, blueModel)).rejects.toThrow(
    `got ${bytes.length} bytes`,
  );
  await expect(classifySky({ bytes, format: 'RGB' }, async () => [])).rejects.toThrow('must give 1024 cells');
});

test('the percentage shown reaches 40 exactly when the photo passes', () => {
  const agrees = fc.property(fc.integer({ min: 0, max: 10_000 }), (parts) => {
    const fraction = parts / 10_000;
    expect(skyVerdict({ fraction, mask: [], isDark: false }) === 'pass').toBe(parts >= 4000);
    expect(skyPercent(fraction)).toBe(Math.floor(parts / 100));
  });
  fc.assert(agrees, { seed: 5, examples: [[2900], [3900], [3999], [4000]] });
});
