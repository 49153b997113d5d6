import landmarker from '@mediapipe/pose/pose_landmark_full.tflite';
// This file is the detector's .tflite and nothing else.
import detector from '@mediapipe/pose/pose_solution_packed_assets.data';

import type { ModelName } from '@/domain/missions/reps/tracking/blazePose';

/** Loads BlazePose's two bundled models with a runtime's own loader. */
export async function loadPoseModels<Model>(
  load: (asset: number) => Promise<Model>,
): Promise<Record<ModelName, Model>> {
  const models = await Promise.all([load(detector), load(landmarker)]);
  return { detector: models[0], landmarker: models[1] };
}
