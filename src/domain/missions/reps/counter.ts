import { EXERCISES, type Stance } from './exercises';
import { visibilityOf } from './measures';
import type { Exercise, Pose, Sighting } from './pose';

type Obstacle = 'nobody' | 'outOfView' | 'wrongPosture';
export type Coaching = Obstacle | 'startAtTop' | 'goDown' | 'lower' | 'comeUp';

/** A rep under way, from the last moment at the top. */
interface Rep {
  top: Stance;
  leftTopAt: number;
  framesDown: number;
  lowest: number;
  smallestAngle: number;
  /** It has been deep enough, and counts on the way up. */
  earned: boolean;
}

export interface Counter {
  exercise: Exercise;
  count: number;
  /** 0 at the top, and 1 when low enough. */
  depth: number;
  coaching: Coaching;
  rep: Rep | null;
  inPostureAt: number;
}

export const VISIBLE = 0.5;
/** The model misplaces or loses a body for a few frames at a time, most often at the bottom of a rep. */
const PATIENCE_MS: Record<Obstacle, number> = { nobody: 2000, outOfView: 2000, wrongPosture: 1200 };
/** Anything quicker is the landmarks jumping. */
const SHORTEST_REP = { ms: 300, framesDown: 2 };
/** Depths: still at the top, and plainly on the way down. */
const NEAR_TOP = 0.2;
const UNDER_WAY = 0.5;
/** A rep ends this far back up, because tired and fast reps stop short of the top. */
const RETURN_SHARE = 0.65;
/** The body must make this much of the drop itself, or lifting hands or knees would do. The rest allows for a moving camera. */
const OWN_SHARE = 0.2;

export const startCounter = (exercise: Exercise): Counter => ({
  exercise,
  count: 0,
  depth: 0,
  coaching: 'nobody',
  rep: null,
  inPostureAt: -Infinity,
});

export const isObstacle = (coaching: Coaching): coaching is Obstacle => coaching in PATIENCE_MS;

function readStance(exercise: Exercise, pose: Pose | null): Stance | Obstacle {
  if (!pose) return 'nobody';
  const { mustSee, stanceOf } = EXERCISES[exercise];
  const seen = [pose.left, pose.right].some((side) => visibilityOf(side, mustSee) >= VISIBLE);
  return seen ? (stanceOf(pose) ?? 'wrongPosture') : 'outOfView';
}

const repFrom = (top: Stance, at: number): Rep => ({
  top,
  leftTopAt: at,
  framesDown: 0,
  lowest: top.height,
  smallestAngle: top.angle,
  earned: false,
});

/** Depth is a share of this person's own height at the top, so it holds for any build and any camera angle. */
function follow(counter: Counter, rep: Rep, stance: Stance, at: number): Counter {
  const { drop, bend } = EXERCISES[counter.exercise];
  const { top } = rep;
  const lost = top.height - stance.height;
  const depth = Math.max(0, lost / (top.height * drop));
  const lowest = Math.min(rep.lowest, stance.height);

  if (rep.earned && stance.up && stance.height - lowest >= RETURN_SHARE * (top.height - lowest)) {
    const real = at - rep.leftTopAt >= SHORTEST_REP.ms && rep.framesDown >= SHORTEST_REP.framesDown;
    const count = counter.count + (real ? 1 : 0);
    return { ...counter, count, depth: 0, coaching: 'goDown', rep: repFrom(stance, at) };
  }

  if (!rep.earned && depth < NEAR_TOP) {
    // The top is the highest point so far, and sinks slowly so that one stray frame doesn't set it for good.
    const sinking = lost < 0 ? 1 : Math.min(1, (at - rep.leftTopAt) / 2000);
    const height = top.height - lost * sinking;
    const angle = Math.max(stance.angle, top.angle + (stance.angle - top.angle) * sinking);
    const turnedBack = counter.coaching === 'lower' || rep.framesDown >= SHORTEST_REP.framesDown;
    const coaching = turnedBack ? 'lower' : 'goDown';
    return { ...counter, depth, coaching, rep: repFrom({ ...stance, height, angle }, at) };
  }

  const smallestAngle = Math.min(rep.smallestAngle, stance.angle);
  const sank = (stance.y - top.y) / top.metre >= OWN_SHARE * lost;
  const earned = rep.earned || (depth >= 1 && sank && top.angle - smallestAngle >= bend);
  const framesDown = rep.framesDown + (depth >= UNDER_WAY ? 1 : 0);
  const hesitating = counter.coaching === 'lower' || (depth >= UNDER_WAY && at - rep.leftTopAt > 700);
  return {
    ...counter,
    depth: earned ? depth : Math.min(depth, 0.95),
    coaching: earned ? 'comeUp' : hesitating ? 'lower' : 'goDown',
    rep: { ...rep, lowest, smallestAngle, earned, framesDown },
  };
}

export function countSighting(counter: Counter, { at, pose }: Pick<Sighting, 'at' | 'pose'>): Counter {
  const stance = readStance(counter.exercise, pose);
  if (typeof stance === 'string') {
    const passing = at - counter.inPostureAt < PATIENCE_MS[stance];
    return passing ? counter : { ...counter, depth: 0, coaching: stance, rep: null };
  }
  const seen = { ...counter, inPostureAt: at };
  const unbroken = Math.abs(at - counter.inPostureAt) <= PATIENCE_MS.nobody;
  if (counter.rep && unbroken) return follow(seen, counter.rep, stance, at);
  return stance.up
    ? { ...seen, coaching: 'goDown', rep: repFrom(stance, at) }
    : { ...seen, coaching: 'startAtTop' };
}
