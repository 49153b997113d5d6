import { type Joint, JOINTS, type Point, type Point3, type Pose, type Side } from './pose';

/** From the body outwards. */
export type Limb = readonly [Joint, Joint, Joint];
export const ARM: Limb = ['shoulder', 'elbow', 'wrist'];
export const LEG: Limb = ['hip', 'knee', 'ankle'];

const distance = (a: Point3, b: Point3) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

export const visibilityOf = (side: Side, joints: readonly Joint[]): number =>
  Math.min(...joints.map((joint) => side[joint].visibility));

/** A measure of both sides, weighted to the one on which these joints are better seen. */
export function onBothSides(pose: Pose, joints: readonly Joint[], measure: (side: Side) => number): number {
  const left = visibilityOf(pose.left, joints) ** 2 + Number.EPSILON;
  const right = visibilityOf(pose.right, joints) ** 2 + Number.EPSILON;
  return (left * measure(pose.left) + right * measure(pose.right)) / (left + right);
}

/** The elbow's or knee's angle in degrees. In three dimensions, as a bend towards the camera doesn't show in two. */
export function angleOf(side: Side, [root, middle, tip]: Limb): number {
  const upper = distance(side[root].world, side[middle].world);
  const lower = distance(side[middle].world, side[tip].world);
  const span = distance(side[root].world, side[tip].world);
  const cosine = (upper ** 2 + lower ** 2 - span ** 2) / (2 * upper * lower);
  return (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
}

/** 1 when one joint is straight above the other, 0 when they are level, and -1 when it is straight below. */
export const uprightness = (side: Side, upper: Joint, lower: Joint): number =>
  (side[lower].world.y - side[upper].world.y) / distance(side[upper].world, side[lower].world);

function spread(points: Point[]): number {
  const mean = (of: (point: Point) => number) =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  return Math.sqrt(mean(({ x, y }) => (x - centre.x) ** 2 + (y - centre.y) ** 2));
}

/** The length of a metre in the picture, at the body's distance. */
export function metreOf({ left, right }: Pose): number {
  const landmarks = JOINTS.flatMap((joint) => [left[joint], right[joint]]);
  return spread(landmarks) / spread(landmarks.map(({ world }) => world));
}
