import fc from 'fast-check';

import {
  type Body,
  film,
  LENGTH,
  pushUpBody,
  reach,
  type Shot,
  squatBody,
} from '../../../../dev/camera/actedBody';
import { countSighting, startCounter } from './counter';
import type { Exercise, Pose } from './pose';

type Move = (angle: number) => Body;
const MOVES: Record<Exercise, Move> = { pushups: (angle) => pushUpBody(angle), squats: squatBody };
const EXERCISES = ['pushups', 'squats'] as const;

const watch = (exercise: Exercise, poses: (Pose | null)[], frameMs = 100) =>
  poses.reduce(
    (counter, pose, frame) => countSighting(counter, { at: frame * frameMs, pose }),
    startCounter(exercise),
  );

const act = (move: Move, angles: number[], shot?: Shot) => angles.map((angle) => film(move(angle), shot));
const hold = (...angles: number[]) => angles.flatMap((angle) => Array<number>(5).fill(angle));
const nobody = (frames: number) => Array<null>(frames).fill(null);

const reps = (count: number, { top = 170, bottom = 80, frames = 20 } = {}) =>
  Array.from(
    { length: count * frames + 1 },
    (_, frame) => bottom + ((top - bottom) * (1 + Math.cos((2 * Math.PI * frame) / frames))) / 2,
  );

const moved = (body: Body, to: (back: number, up: number) => [number, number]) =>
  Object.fromEntries(Object.entries(body).map(([joint, [back, up]]) => [joint, to(back, up)])) as Body;

/** The same limb movement, with one joint held still in the picture. */
const pinned = (body: Body, joint: keyof Body) =>
  moved(body, (back, up) => [back, up - body[joint][1] + 0.9]);

const curl: Move = (angle) => {
  const standing = squatBody(178);
  return { ...standing, wrist: reach(standing.elbow, LENGTH.forearm, -angle) };
};

const sitUp: Move = (angle) => {
  const hip = [0.5, 0.1] as const;
  const shoulder = reach(hip, LENGTH.torso, angle - 80);
  const elbow = reach(shoulder, LENGTH.upperArm, -100);
  const knee = reach(hip, LENGTH.thigh, -45);
  return {
    hip,
    shoulder,
    elbow,
    wrist: reach(elbow, LENGTH.forearm, 30),
    knee,
    ankle: reach(knee, LENGTH.shin, -135),
  };
};

const pickUp: Move = (angle) => {
  const standing = squatBody(Math.max(angle, 100));
  const shoulder = reach(standing.hip, LENGTH.torso, 0.75 * (angle - 180));
  const elbow = reach(shoulder, LENGTH.upperArm, 180);
  return { ...standing, shoulder, elbow, wrist: reach(elbow, LENGTH.forearm, 185) };
};

describe('false reps', () => {
  test('a push-up that starts at the bottom is not one', () => {
    expect(watch('pushups', act(MOVES.pushups, hold(80, 170))).count).toBe(0);
  });

  test('bending the elbows with an upright torso is not one', () => {
    expect(watch('pushups', act(curl, hold(170, 80, 170))).count).toBe(0);
  });

  test('the same angles in a plank are one', () => {
    expect(watch('pushups', act(MOVES.pushups, hold(170, 80, 170))).count).toBe(1);
  });
});

describe('noise counted as movement', () => {
  test('landmarks that jump every 33 ms count nothing', () => {
    const angles = Array.from({ length: 61 }, (_, frame) => (frame % 2 ? 80 : 170));
    expect(watch('squats', act(squatBody, angles), 33).count).toBe(0);
  });

  test('a wobble at the bottom is one squat', () => {
    expect(watch('squats', act(squatBody, [170, 89, 91, 88, 92, 170]), 600).count).toBe(1);
  });

  test('a full cycle at confidence 0.1 counts nothing', () => {
    expect(watch('squats', act(squatBody, hold(170, 80, 170), { visibility: 0.1 })).count).toBe(0);
  });
});

test('every honest rep counts once, and only for its own exercise, from any side, at any pace, without locking out', () => {
  const set = fc.record({
    exercise: fc.constantFrom(...EXERCISES),
    count: fc.integer({ min: 1, max: 4 }),
    yaw: fc.integer({ min: 0, max: 359 }),
    top: fc.integer({ min: 150, max: 178 }),
    bottom: fc.integer({ min: 60, max: 80 }),
    repMs: fc.integer({ min: 900, max: 6000 }),
    frameMs: fc.integer({ min: 33, max: 167 }),
  });
  fc.assert(
    fc.property(set, ({ exercise, count, yaw, repMs, frameMs, ...range }) => {
      const poses = act(MOVES[exercise], reps(count, { ...range, frames: Math.ceil(repMs / frameMs) }), {
        yaw,
      });
      for (const counted of EXERCISES)
        expect(watch(counted, poses, frameMs).count).toBe(counted === exercise ? count : 0);
    }),
    { seed: 5, numRuns: 80 },
  );
});

test('knee push-ups count', () => {
  const onKnees: Move = (angle) => pushUpBody(angle, 'knees');
  expect(watch('pushups', act(onKnees, reps(3))).count).toBe(3);
});

test.each<[string, Pose[]]>([
  ['curls', act(curl, reps(3))],
  ['sit-ups', act(sitUp, reps(3))],
  ['bends to pick something up', act(pickUp, reps(3))],
  ['shallow push-ups', act(MOVES.pushups, reps(3, { bottom: 125 }))],
  ['shallow squats', act(squatBody, reps(3, { bottom: 130 }))],
  [
    'presses lying in bed',
    act(
      (angle) =>
        pinned(
          moved(pushUpBody(angle), (x, y) => [x, -y]),
          'shoulder',
        ),
      reps(3),
    ),
  ],
  ['knee bends lying in bed', act((angle) => moved(squatBody(angle), (x, y) => [y, 1 - x]), reps(3))],
  ['hands lifted to a still chest', act((angle) => pinned(pushUpBody(angle), 'shoulder'), reps(3))],
  ['knees lifted to still hips', act((angle) => pinned(squatBody(angle), 'hip'), reps(3))],
  ['lunges', act(squatBody, reps(3)).map(({ left }) => ({ left, right: film(squatBody(175)).right }))],
])('%s count for nothing', (_, poses) => {
  expect(EXERCISES.map((exercise) => watch(exercise, poses).count)).toEqual([0, 0]);
});

describe.each(EXERCISES)('%s', (exercise) => {
  const perform = (angles: number[], shot?: Shot) => act(MOVES[exercise], angles, shot);

  test('survive a moment out of sight, but not leaving', () => {
    const around = (gap: null[]) =>
      watch(exercise, [...perform(hold(170, 80)), ...gap, ...perform(hold(170))]).count;
    expect([around(nobody(5)), around(nobody(40))]).toEqual([1, 0]);
  });

  test('do not span a pause of the camera', () => {
    const down = watch(exercise, perform(hold(170, 80)));
    expect(countSighting(down, { at: 60_000, pose: perform([170])[0] }).count).toBe(0);
  });

  test('are not made of one stray frame on a slow phone', () => {
    expect(watch(exercise, perform([170, 170, 80, 170, 170]), 250).count).toBe(0);
  });

  test.each([
    ['nobody', nobody(3)],
    ['outOfView', perform(hold(170), { visibility: 0.2 })],
    ['wrongPosture', act(sitUp, hold(exercise === 'pushups' ? 80 : 170))],
    ['startAtTop', perform(hold(80))],
    ['goDown', perform(hold(170))],
    ['lower', perform(hold(170, 115, 115))],
    ['lower', perform(reps(1, { bottom: 115, frames: 10 }))],
    ['comeUp', perform(hold(170, 80))],
  ])('are coached with %s', (coaching, poses) => {
    expect(watch(exercise, poses).coaching).toBe(coaching);
  });

  test('fill the depth gauge only when low enough to count', () => {
    const depths = [170, 125, 80].map((angle) => watch(exercise, perform(hold(170, angle))).depth);
    expect(depths.map((depth) => (depth === 0 ? 'empty' : depth < 1 ? 'part' : 'full'))).toEqual([
      'empty',
      'part',
      'full',
    ]);
  });
});
