import {
  type CameraFrameOutput,
  type CameraOrientation,
  CommonResolutions,
  type Frame,
  VisionCamera,
} from 'react-native-vision-camera';
import { createRuntimeThreadProvider } from 'react-native-vision-camera-worklets';

export interface FrameStream {
  output: CameraFrameOutput;
  /** Hands upright frames to a worklet, until the returned function is called. */
  listen(orientation: CameraOrientation, onFrame: (frame: Frame) => void): () => void;
}

/**
 * One stream serves every mission, so the models only ever run on one thread. `useFrameOutput` would make a thread
 * and a JavaScript runtime for each, and never clears its callbacks, which on iOS keeps them all alive.
 */
export function createFrameStream(): FrameStream {
  // The system's camera converts and turns these small frames, so no GPU resizer is needed, nor its Vulkan.
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const runtime = createRuntimeThreadProvider().createRuntimeForThread(output.thread);

  return {
    output,
    listen(orientation, onFrame) {
      output.outputOrientation = orientation;
      runtime.setOnFrameCallback(output, onFrame);
      return () => runtime.setOnFrameCallback(output, undefined);
    },
  };
}
