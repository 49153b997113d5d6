export type Exercise = 'pushups' | 'squats';

/** In picture heights from the top left of the upright picture, so that angles are true and y is down. */
export interface Point {
  x: number;
  y: number;
}

/** In metres from between the hips, along the picture's axes, with z away from the camera. */
export interface Point3 extends Point {
  z: number;
}

export interface Landmark extends Point {
  /** From 0 to 1. The model also places the joints that it can't see. */
  visibility: number;
  world: Point3;
}

export const JOINTS = ['wrist', 'elbow', 'shoulder', 'hip', 'knee', 'ankle'] as const;
export type Joint = (typeof JOINTS)[number];

export type Side = Record<Joint, Landmark>;

export interface Pose {
  left: Side;
  right: Side;
}

/** All that is kept of a camera frame. */
export interface Sighting {
  /** Milliseconds on any steady clock. */
  at: number;
  pose: Pose | null;
  /** The picture's width over its height. */
  aspect: number;
  /** From 0 to 1, before gain. */
  brightness: number;
}
