import type { ComponentType } from 'react';

import type { SkyReading } from '@/domain/missions/sky/skyReading';

export interface SkyPhoto extends SkyReading {
  /** A small copy to show under the mask. It is a `data:` URI, so it lives in memory only. */
  previewUri: string;
}

export interface SkyShutter {
  /** Photographs and classifies the square that the view shows. However it ends, no file is left. */
  takePhoto(): Promise<SkyPhoto>;
}

export interface SkyCameraProps {
  /** Called when the camera starts to deliver frames, which a blocked camera never does. */
  onReady: (shutter: SkyShutter) => void;
  /** The camera is missing or could not start. */
  onError: () => void;
}

export interface SkyClassifier {
  /** The rear camera's live view. It fills its square parent, and the camera runs only while it is mounted. */
  Camera: ComponentType<SkyCameraProps>;
  /** Deletes a photo left by an app that was killed while classifying it. Called at launch. */
  clearLeftovers(): Promise<void>;
}
