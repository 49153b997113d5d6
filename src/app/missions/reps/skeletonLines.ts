import { VISIBLE } from '@/domain/missions/reps/counter';
import { JOINTS, type Landmark, type Point, type Pose } from '@/domain/missions/reps/pose';
import { turn } from '@/domain/missions/reps/tracking/picture';

import type { RepState } from './repSession';

export interface Size {
  width: number;
  height: number;
}

type Line = [Landmark, Landmark];

export const bonesOf = ({ left, right }: Pose): Line[] => [
  [left.shoulder, right.shoulder],
  [left.hip, right.hip],
  ...[left, right].flatMap((side) =>
    JOINTS.slice(1).map((joint, index): Line => [side[JOINTS[index]!], side[joint]]),
  ),
];

/** A line of no length, with round ends, is a dot. */
export const jointsOf = ({ left, right }: Pose): Line[] =>
  [left, right].flatMap((side) => JOINTS.map((joint): Line => [side[joint], side[joint]]));

/** An SVG path of the lines that the camera can see, over a picture that is fitted whole into the view. */
export function skeletonPath(
  { sighting, turns }: Pick<RepState, 'sighting' | 'turns'>,
  view: Size,
  linesOf: (pose: Pose) => Line[],
): string {
  if (!sighting?.pose) return '';
  const { aspect, pose } = sighting;
  const [across, down] = turns % 2 ? [view.height, view.width] : [view.width, view.height];
  const scale = Math.min(across / aspect, down);
  const place = ({ x, y }: Point) => {
    const offset = turn({ x: x - aspect / 2, y: y - 0.5 }, (turns * Math.PI) / 2);
    return `${Math.round(view.width / 2 + offset.x * scale)} ${Math.round(view.height / 2 + offset.y * scale)}`;
  };
  return linesOf(pose)
    .filter((line) => line.every(({ visibility }) => visibility >= VISIBLE))
    .map(([from, to]) => `M${place(from)}L${place(to)}`)
    .join('');
}
