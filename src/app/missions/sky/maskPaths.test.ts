import sharp from 'sharp';

import { MASK_SIDE } from '@/domain/missions/sky/skyReading';

import { speckle } from '../../../../dev/sky/shading';
import { maskPaths } from './maskPaths';

const maskOf = (isSky) => Array.from({ length: MASK_SIDE ** 2 }, (_, cell) => isSky(cell));

test('the centre of a cell is dimmed exactly when it is not sky', async () => {
  const mask = maskOf((cell) => speckle(cell, 3) > 0);
  const side = MASK_SIDE * 5;
  const svg = `<svg width="${side}" height="${side}" viewBox="0 0 ${MASK_SIDE} ${MASK_SIDE}"><path d="${maskPaths(mask).ground}"/></svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const centreOf = (cell) => (Math.floor(cell / MASK_SIDE) * 5 + 2) * side + (cell % MASK_SIDE) * 5 + 2;
  expect(maskOf((cell) => alpha[centreOf(cell)] < 128)).toEqual(mask);
});

test('the skyline runs between sky and ground, and not round the frame', () => {
  const { skyline } = maskPaths(maskOf((cell) => cell < 10 * MASK_SIDE));
  expect(new Set(skyline.match(/ [\d.-]+/g))).toEqual(new Set([' 10']));
  expect(maskPaths(maskOf(() => true))).toEqual({ ground: '', skyline: '' });
});
