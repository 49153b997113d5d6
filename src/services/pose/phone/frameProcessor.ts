import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { Sighting } from '@/domain/missions/reps/pose';
import type { ModelName } from '@/domain/missions/reps/tracking/blazePose';
import type { Picture } from '@/domain/missions/reps/tracking/picture';
import {
  beginFrame,
  continueFrame,
  createTracker,
  type Tracker,
} from '@/domain/missions/reps/tracking/tracker';

export type PhoneModels = Record<ModelName, TfliteModel>;

/** A view of the frame's own memory, valid until the frame is disposed. */
function pictureOf(frame: Frame): Picture {
  'worklet';
  // Android's converted pixels are its one plane, which knows its own row length. iOS gives BGRA no planes.
  const source = frame.getPlanes()[0] ?? frame;
  return {
    pixels: new Uint8Array(source.getPixelBuffer()),
    format: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
    columns: frame.width,
    rows: frame.height,
    bytesPerRow: source.bytesPerRow,
    // iOS mirrors the pixels themselves. Android only says that they should be.
    mirrored: frame.isMirrored,
  };
}

/** A worklet for the camera's thread. Only the sighting leaves it. */
export function createFrameProcessor(
  models: PhoneModels,
  onSighting: (sighting: Sighting) => void,
  onFailure: () => void,
): (frame: Frame) => void {
  // The camera's runtime gets its own copy of this, once, and keeps it between frames.
  const kept: { tracker: Tracker | null; failures: number } = { tracker: null, failures: 0 };
  return (frame) => {
    'worklet';
    try {
      const tracker = kept.tracker ?? createTracker();
      kept.tracker = tracker;
      // A frame's own timestamp is in different units on the two platforms.
      let step = beginFrame(tracker, pictureOf(frame), performance.now());
      while ('model' in step) {
        const buffers = models[step.model].runSync([step.input.buffer]);
        const outputs = buffers.map((buffer) => new Float32Array(buffer));
        step = continueFrame(tracker, step, outputs);
      }
      kept.failures = 0;
      scheduleOnRN(onSighting, step);
    } catch {
      // One frame can be closed under us as the camera stops, which is no reason to give up the mission.
      kept.failures += 1;
      if (kept.failures === 5) scheduleOnRN(onFailure);
    } finally {
      frame.dispose();
    }
  };
}
