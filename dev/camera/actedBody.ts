import { type Exercise, type Joint, JOINTS, type Pose, type Side } from '@/domain/missions/reps/pose';

/** Metres behind the hands or feet, and above the floor. */
export type Place = readonly [back: number, up: number];
/** A body seen from its side. */
export type Body = Record<Joint, Place>;

export const LENGTH = { forearm: 0.27, upperArm: 0.3, torso: 0.52, thigh: 0.43, shin: 0.42 };

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** `lean` is in degrees backwards from straight up. */
export const reach = ([back, up]: Place, length: number, lean: number): Place => [
  back + length * Math.sin(radians(lean)),
  up + length * Math.cos(radians(lean)),
];

const leanOf = (from: Place, to: Place) => (Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI;

/** Where a limb from `a` meets a limb from `b`. */
function hinge(a: Place, fromA: number, b: Place, fromB: number): Place {
  const span = Math.hypot(b[0] - a[0], b[1] - a[1]);
  const opening = Math.acos(Math.min(1, (fromA ** 2 + span ** 2 - fromB ** 2) / (2 * fromA * span)));
  return reach(a, fromA, leanOf(a, b) + (opening * 180) / Math.PI);
}

export function pushUpBody(elbowAngle: number, on: 'toes' | 'knees' = 'toes'): Body {
  const { forearm, upperArm, torso, thigh, shin } = LENGTH;
  const arm = Math.sqrt(
    forearm ** 2 + upperArm ** 2 - 2 * forearm * upperArm * Math.cos(radians(elbowAngle)),
  );
  const plank = torso + thigh + (on === 'toes' ? shin : 0);
  const wrist: Place = [0, 0.04];
  const pivot: Place = [plank - 0.16, on === 'toes' ? 0.14 : 0.06];
  const shoulder = hinge(pivot, plank, wrist, arm);
  const along = (length: number) => reach(shoulder, length, leanOf(shoulder, pivot));
  return {
    wrist,
    elbow: hinge(wrist, forearm, shoulder, upperArm),
    shoulder,
    hip: along(torso),
    knee: along(torso + thigh),
    ankle: on === 'toes' ? pivot : reach(pivot, shin, 55),
  };
}

export function squatBody(kneeAngle: number): Body {
  const bend = 180 - kneeAngle;
  const ankle: Place = [0.5, 0.08];
  const knee = reach(ankle, LENGTH.shin, -0.28 * bend);
  const hip = reach(knee, LENGTH.thigh, 0.72 * bend);
  const shoulder = reach(hip, LENGTH.torso, -0.34 * bend);
  const elbow = reach(shoulder, LENGTH.upperArm, 180 + 0.75 * bend);
  return { wrist: reach(elbow, LENGTH.forearm, 195 + 0.75 * bend), elbow, shoulder, hip, knee, ankle };
}

/** The body at a phase of a rep, from 0 at the top, through the bottom, to 1 at the top again. */
export function actedBody(exercise: Exercise, phase: number): Body {
  const angle = 122 + 50 * Math.cos(2 * Math.PI * phase);
  return exercise === 'pushups' ? pushUpBody(angle) : squatBody(angle);
}

/** The acted picture: its shape, and where its floor is and how long a metre is, in picture heights. */
export const STAGE = { aspect: 0.5, floor: 0.74, metre: 0.2 };

export interface Shot {
  /** Degrees that the body is turned towards the camera: 0 from the side, 90 from the front. */
  yaw?: number;
  visibility?: number;
}

/** The landmarks that a perfect model would find. */
export function film(body: Body, { yaw = 0, visibility = 1 }: Shot = {}): Pose {
  const [cos, sin] = [Math.cos(radians(yaw)), Math.sin(radians(yaw))];
  const sideAt = (across: number) => {
    const landmarks = JOINTS.map((joint) => {
      const [back, up] = body[joint];
      const behindHips = back - body.hip[0];
      const landmark = {
        x: STAGE.aspect / 2 + ((back - 0.45) * cos + across * sin) * STAGE.metre,
        y: STAGE.floor - up * STAGE.metre,
        visibility,
        world: {
          x: behindHips * cos + across * sin,
          y: body.hip[1] - up,
          z: behindHips * sin - across * cos,
        },
      };
      return [joint, landmark];
    });
    return Object.fromEntries(landmarks) as Side;
  };
  return { left: sideAt(0.16), right: sideAt(-0.16) };
}
