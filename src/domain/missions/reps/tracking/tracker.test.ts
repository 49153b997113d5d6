import type { Point } from '../pose';
import { type Picture, type Region, turn } from './picture';
import { beginFrame, continueFrame, createTracker } from './tracker';

interface Someone {
  hips: Point;
  head: Point;
  /** What the detector makes of them. */
  score: number;
}

const PICTURE: Picture = {
  pixels: new Uint8Array(128),
  format: 'rgba',
  columns: 8,
  rows: 4,
  bytesPerRow: 32,
  mirrored: false,
};
const planker: Someone = { hips: { x: 0.6, y: 0.7 }, head: { x: 0.3, y: 0.7 }, score: 0.95 };
const bystander: Someone = { hips: { x: 1.7, y: 0.5 }, head: { x: 1.7, y: 0.2 }, score: 0.99 };
const chair: Someone = { ...bystander, score: 0.6 };

function inCrop({ centre, side, angle }: Region, point: Point, size: number): number[] {
  const { x, y } = turn({ x: point.x - centre.x, y: point.y - centre.y }, -angle);
  return [x, y].map((offset) => (offset / side + 0.5) * size);
}

/** Each person is found from the last anchors, which are at 6.5 / 7 of the way across and down. */
function detect(people: Someone[], region: Region) {
  const [boxes, logits] = [new Float32Array(2254 * 12), new Float32Array(2254).fill(-9)];
  people.forEach(({ hips, head, score }, index) => {
    const fromAnchor = (point: Point) => inCrop(region, point, 224).map((pixels) => pixels - 208);
    boxes.set([...fromAnchor(head), 10, 10, ...fromAnchor(hips), ...fromAnchor(head)], (2253 - index) * 12);
    logits[2253 - index] = Math.log(score / (1 - score));
  });
  return [boxes, logits];
}

function landmark(people: Someone[], region: Region) {
  const [points, metres] = [new Float32Array(195), new Float32Array(117)];
  const found = people.find(
    ({ hips }) => Math.hypot(hips.x - region.centre.x, hips.y - region.centre.y) < 0.1,
  );
  if (found) {
    for (const index of [0, 11, 34]) points.set(inCrop(region, found.head, 256), index * 5);
    for (const index of [23, 33]) points.set(inCrop(region, found.hips, 256), index * 5);
    metres.set([0, -0.5, 0], 11 * 3);
  }
  return [points, Float32Array.of(found ? 1 : 0), new Float32Array(), new Float32Array(), metres];
}

function camera() {
  const tracker = createTracker();
  const runs = { detector: 0, landmarker: 0 };
  const frame = (people: Someone[]) => {
    let step = beginFrame(tracker, PICTURE, 0);
    while ('model' in step) {
      runs[step.model] += 1;
      step = continueFrame(
        tracker,
        step,
        (step.model === 'detector' ? detect : landmark)(people, step.region),
      );
    }
    return step.pose?.left;
  };
  const film = (frames: number, ...people: Someone[]) =>
    Array.from({ length: frames }, () => frame(people)).at(-1);
  return { film, runs };
}

test("a plank's landmarks come back in the picture's axes, not the turned crop's", () => {
  const { shoulder } = camera().film(2, planker);
  expect(shoulder).toMatchObject({ x: expect.closeTo(0.3), y: expect.closeTo(0.7) });
  expect(shoulder.world).toMatchObject({ x: expect.closeTo(-0.5), y: expect.closeTo(0) });
});

test('an empty room costs only the detector, and a person little but the landmarker', () => {
  const { film, runs } = camera();
  expect(film(5)).toBeUndefined();
  expect(runs).toEqual({ detector: 5, landmarker: 0 });
  film(60, planker);
  expect(runs).toEqual({ detector: 8, landmarker: 60 });
});

test('furniture gives way to a person within a second', () => {
  const { film } = camera();
  expect(film(20, chair).hip.x).toBeCloseTo(chair.hips.x);
  expect(film(10, chair, planker).hip.x).toBeCloseTo(planker.hips.x);
});

test('a bystander takes over neither from a known person nor while their face is briefly hidden', () => {
  const { film } = camera();
  film(10, planker);
  film(40, planker, bystander);
  expect(film(30, { ...planker, score: 0.1 }, bystander).hip.x).toBeCloseTo(planker.hips.x);
});

test('someone who is lost for a moment is found where they were, even with no face to detect', () => {
  const { film } = camera();
  film(3, planker);
  expect(film(3)).toBeUndefined();
  expect(film(1, { ...planker, score: 0.1 }).hip.x).toBeCloseTo(planker.hips.x);
});
