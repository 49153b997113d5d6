import { Asset } from 'expo-asset';

import { loadPoseModels } from '@/services/pose/loadPoseModels';

import { loadModel } from './liteRt';

/** Importing this module is what loads LiteRT.js and the models, once. */
export const poseModels = loadPoseModels((asset) => loadModel(Asset.fromModule(asset).uri));
