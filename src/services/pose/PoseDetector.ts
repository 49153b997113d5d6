import type { ComponentType } from 'react';

import type { Exercise, Sighting } from '@/domain/missions/reps/pose';

/** Clockwise quarter turns from the upright picture to the screen, which stays in portrait when the phone lies on its side. */
export type QuarterTurns = 0 | 1 | 2 | 3;

/** The callbacks must keep their identity: a new one restarts the tracking. */
export interface PoseCameraProps {
  exercise: Exercise;
  /** Once for each frame that was looked at. Frames that arrive meanwhile are dropped. */
  onSighting: (sighting: Sighting, turns: QuarterTurns) => void;
  /** There is no camera, or it or the model broke. */
  onFailure: () => void;
}

export interface PoseDetector {
  /** Fills its parent, and shows the whole of the picture that the sightings describe, centred. */
  Camera: ComponentType<PoseCameraProps>;
  /** Starts loading the model, so that it is ready by the tap. A failure is left for `Camera` to report. */
  warmUp(): void;
}
