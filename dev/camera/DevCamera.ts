import { useSyncExternalStore } from 'react';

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
  private readonly listeners = new Set<() => void>();

  select(source: CameraSource): void {
    if ('url' in this.source) URL.revokeObjectURL(this.source.url);
    this.source = source;
    this.listeners.forEach((listener) => listener());
  }

  drop(file: File): void {
    const kind = file.type.startsWith('video/') ? 'video' : file.type.startsWith('image/') ? 'photo' : null;
    if (!kind) throw new Error(`${file.name} is neither a video nor a photo.`);
    this.select({ kind, url: URL.createObjectURL(file), name: file.name });
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export const useCameraSource = (camera: DevCamera): CameraSource =>
  useSyncExternalStore(camera.subscribe, () => camera.source);
