import type { Sighting } from '@/domain/missions/reps/pose';
import type { ModelName } from '@/domain/missions/reps/tracking/blazePose';
import type { Picture } from '@/domain/missions/reps/tracking/picture';
import { beginFrame, continueFrame, createTracker } from '@/domain/missions/reps/tracking/tracker';

import type { Model } from './liteRt';

export type PoseModels = Record<ModelName, Model>;

/** Follows one person through a run of pictures. */
export function startTracking(models: PoseModels): (picture: Picture, at: number) => Promise<Sighting> {
  const tracker = createTracker();
  return async (picture, at) => {
    let step = beginFrame(tracker, picture, at);
    while ('model' in step) step = continueFrame(tracker, step, await models[step.model](step.input));
    return step;
  };
}
