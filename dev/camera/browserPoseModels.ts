import { Asset } from 'expo-asset';

import { loadPoseModels } from '@/services/pose/loadPoseModels';

import { startTracking } from './startTracking';

/** Importing this module is what loads LiteRT.js and the models, once. */
const poseModels = loadPoseModels(async (asset) =>
  // The sky's camera needs it too, and Metro loads at launch whatever two lazy bundles have in common.
  (await import('./liteRt')).loadModel(Asset.fromModule(asset).uri),
);

export const newTracker = async () => startTracking(await poseModels);
