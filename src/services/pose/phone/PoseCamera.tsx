import { useMemo, useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOrientation,
  CommonResolutions,
  useFrameOutput,
  useOrientation,
} from 'react-native-vision-camera';

import { phoneLifecycle } from '../../lifecycle/phoneLifecycle';
import { loadPoseModels } from '../loadPoseModels';
import type { PoseCameraProps, QuarterTurns } from '../PoseDetector';
import { createFrameProcessor, type PhoneModels } from './frameProcessor';
import { loadPhoneModel } from './loadPhoneModel';

/** VisionCamera calls a phone that is turned clockwise `right` on iOS and `left` on Android. */
const TURNS: Record<CameraOrientation, QuarterTurns> =
  Platform.OS === 'ios' ? { up: 0, left: 1, down: 2, right: 3 } : { up: 0, right: 1, down: 2, left: 3 };

const ignore = () => {};

export const loadModels = (): Promise<PhoneModels> => loadPoseModels(loadPhoneModel);

interface PoseCameraViewProps extends PoseCameraProps {
  models: PhoneModels;
}

export function PoseCamera({ models, onSighting, onFailure }: PoseCameraViewProps) {
  const foreground = useSyncExternalStore(phoneLifecycle.onForegroundChange, phoneLifecycle.isForeground);
  const turns = TURNS[useOrientation('device') ?? 'up'];
  const onFrame = useMemo(
    () => createFrameProcessor(models, (sighting) => onSighting(sighting, turns), onFailure),
    [models, turns, onSighting, onFailure],
  );
  // The system's camera converts and turns these small frames, so no GPU resizer is needed, nor its Vulkan.
  const frames = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    onFrameDropped: ignore,
    onFrame,
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive={foreground}
      outputs={[frames]}
      // Otherwise the preview picks the format, and the frames come as large as the screen.
      constraints={[{ resolutionBias: frames }]}
      orientationSource="device"
      mirrorMode="on"
      resizeMode="contain"
      onError={onFailure}
    />
  );
}
