import { useSyncExternalStore } from 'react';

import { Signal } from '../system/Signal';

export const CAMERA_CHOICES = {
  acted: 'Acted',
  emptyRoom: 'Empty room',
  webcam: 'Webcam',
  noFrames: 'No frames',
  throws: 'Fails to start',
} as const;
export type CameraChoice = keyof typeof CAMERA_CHOICES;

/** Real pixels, which go through the same models as on a phone. */
export type Footage = { kind: 'webcam' } | { kind: 'video' | 'photo'; url: string; name: string };
export type CameraSource = { [Kind in CameraChoice]: { kind: Kind } }[CameraChoice] | Footage;

export const isFootage = (source: CameraSource): source is Footage =>
  source.kind === 'webcam' || 'url' in source;

/** What both of the dev phone's cameras point at. */
export class DevCamera {
  source: CameraSource = { kind: 'acted' };
  private readonly changed = new Signal();

  subscribe = this.changed.subscribe;

  select(source: CameraSource): void {
    if ('url' in this.source) URL.revokeObjectURL(this.source.url);
    this.source = source;
    this.changed.emit();
  }

  drop(file: File): void {
    const kind = file.type.startsWith('video/') ? 'video' : file.type.startsWith('image/') ? 'photo' : null;
    if (!kind) throw new Error(`${file.name} is neither a video nor a photo.`);
    this.select({ kind, url: URL.createObjectURL(file), name: file.name });
  }
}

export const useCameraSource = (camera: DevCamera): CameraSource =>
  useSyncExternalStore(camera.subscribe, () => camera.source);
