import type { Mission } from '@/domain/missions/missions';

export type RingLevel = 'quiet' | 'silent' | 'full';

/** What every mission is given. The callbacks keep their identity for as long as it is mounted. */
export interface MissionProps extends Mission {
  done: number;
  target: number;
  /** Stores the count and sets the ring, to `quiet` by default. Reaching the target finishes the mission. */
  onProgress: (done: number, ring?: RingLevel) => void;
  /** The camera is alive: on every frame for reps, once it is ready for photos. It causes no render. */
  onCameraFrame: () => void;
  onCameraFailure: () => void;
  onFailedPhoto: () => void;
}
