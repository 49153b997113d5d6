import { angleOf, ARM, LEG, metreOf, onBothSides, uprightness } from './measures';
import type { Exercise, Joint, Pose, Side } from './pose';

/** A body in an exercise's posture. */
export interface Stance {
  /** How far the moving part is above its support: shoulders above hands, or hips above knees. In metres. */
  height: number;
  /** The working joint's angle. */
  angle: number;
  /** Near enough to the top for a rep to start or end. Few people lock out, and the model reads a straight limb as 150°. */
  up: boolean;
  /** Where the moving part is in the picture, and the length of a metre there. */
  y: number;
  metre: number;
}

interface ExerciseRules {
  mustSee: readonly Joint[];
  /** The share of its height that the body must lose. */
  drop: number;
  /** The degrees that the working joint must bend by on the way. */
  bend: number;
  /** Null in any other posture. */
  stanceOf: (pose: Pose) => Stance | null;
}

const THIGH_METRES = 0.4;

const torsoUprightness = (pose: Pose) =>
  onBothSides(pose, ['shoulder', 'hip'], (side) => uprightness(side, 'shoulder', 'hip'));

/** The feet play no part, so knee push-ups count, and so do those with the legs out of view. */
function plank(pose: Pose): Stance | null {
  const ofArms = (measure: (side: Side) => number) => onBothSides(pose, ARM, measure);
  const metre = metreOf(pose);
  const height = ofArms(({ wrist, shoulder }) => wrist.y - shoulder.y) / metre;
  const handsAboveKnees = ofArms(({ wrist, knee }) => knee.y - wrist.y) / metre;
  const onHands = torsoUprightness(pose) < 0.8 && handsAboveKnees < 0.15 && height > -0.1;
  if (!onHands) return null;

  const angle = ofArms((side) => angleOf(side, ARM));
  return { height, angle, up: angle > 115 && height > 0.3, y: ofArms(({ shoulder }) => shoulder.y), metre };
}

function standing(pose: Pose): Stance | null {
  const ofLegs = (measure: (side: Side) => number) => onBothSides(pose, ['hip', 'knee'], measure);
  const thighOf = (side: Side) => uprightness(side, 'hip', 'knee');
  const thigh = ofLegs(thighOf);
  const torso = torsoUprightness(pose);
  const onFeet =
    torso > 0.3 && [pose.left, pose.right].every((side) => uprightness(side, 'knee', 'ankle') > 0.3);
  // A lunge, a step or a raised knee leaves one thigh upright.
  const thighsTogether = Math.abs(thighOf(pose.left) - thighOf(pose.right)) < 0.6;
  if (!onFeet || !thighsTogether) return null;

  // A deep squat leans forward too, but only bending over tips the torso as far as the thighs. That is never low enough.
  const bentOver = torso < 0.65 && torso < thigh + 0.15;
  const angle = ofLegs((side) => angleOf(side, LEG));
  return {
    height: (bentOver ? Math.max(thigh, 0.7) : thigh) * THIGH_METRES,
    angle,
    up: angle > 125 && thigh > 0.65 && torso > 0.7,
    y: ofLegs(({ hip }) => hip.y),
    metre: metreOf(pose),
  };
}

export const EXERCISES: Record<Exercise, ExerciseRules> = {
  pushups: { mustSee: ARM, drop: 0.24, bend: 18, stanceOf: plank },
  squats: { mustSee: ['hip', 'knee'], drop: 0.38, bend: 30, stanceOf: standing },
};
