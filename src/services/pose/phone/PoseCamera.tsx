import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, type CameraOrientation, useOrientation } from 'react-native-vision-camera';

import { phoneLifecycle } from '../../lifecycle/phoneLifecycle';
import { loadPoseModels } from '../loadPoseModels';
import type { PoseCameraProps, QuarterTurns } from '../PoseDetector';
import { createFrameProcessor, type PhoneModels } from './frameProcessor';
import { createFrameStream, type FrameStream } from './frameStream';
import { loadPhoneModel } from './loadPhoneModel';

/** VisionCamera calls a phone that is turned clockwise `right` on iOS and `left` on Android. */
const TURNS: Record<CameraOrientation, QuarterTurns> =
  Platform.OS === 'ios' ? { up: 0, left: 1, down: 2, right: 3 } : { up: 0, right: 1, down: 2, left: 3 };

interface Pipeline {
  models: PhoneModels;
  frames: FrameStream;
}

export const loadPipeline = async (): Promise<Pipeline> => ({
  models: await loadPoseModels(loadPhoneModel),
  frames: createFrameStream(),
});

interface PoseCameraViewProps extends PoseCameraProps, Pipeline {}

export function PoseCamera({ models, frames, onSighting, onFailure }: PoseCameraViewProps) {
  const foreground = useSyncExternalStore(phoneLifecycle.onForegroundChange, phoneLifecycle.isForeground);
  const orientation = useOrientation('device') ?? 'up';

  // VisionCamera reports errors after unmounting too. Going through state keeps them from ending the next mission.
  const [failed, fail] = useReducer(() => true, false);
  useEffect(() => {
    if (failed) onFailure();
  }, [failed, onFailure]);

  useEffect(() => {
    const onFrame = createFrameProcessor(
      models,
      (sighting) => onSighting(sighting, TURNS[orientation]),
      fail,
    );
    return frames.listen(orientation, onFrame);
  }, [models, frames, orientation, onSighting]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive={foreground}
      outputs={[frames.output]}
      // Otherwise the preview picks the format, and the frames come as large as the screen.
      constraints={[{ resolutionBias: frames.output }]}
      // Its own listener samples the sensor apart from ours, so the frames and the skeleton could disagree.
      orientationSource="custom"
      mirrorMode="on"
      resizeMode="contain"
      onError={fail}
    />
  );
}
