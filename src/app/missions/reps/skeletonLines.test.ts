import { skeletonPath } from './skeletonLines';

const VIEW = { width: 300, height: 800 };

/** The top edge of a picture, from its left. */
function topEdge(aspect: number, turns: number, visibility = 1) {
  const line = [0, aspect].map((x) => ({ x, y: 0, visibility }));
  return skeletonPath({ sighting: { aspect, pose: {} }, turns }, VIEW, () => [line]);
}

test('the skeleton lies over a picture that is fitted whole into the view', () => {
  expect(topEdge(3 / 4, 0)).toBe('M0 200L300 200');
});

test('it follows the picture when the phone lies on either side', () => {
  expect(topEdge(4 / 3, 1)).toBe('M300 200L300 600');
  expect(topEdge(4 / 3, 3)).toBe('M0 600L0 200');
});

test('joints that the model only guessed are left out', () => {
  expect(topEdge(3 / 4, 0, 0.2)).toBe('');
});
