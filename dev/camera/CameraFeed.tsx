import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';

import type { Footage } from './DevCamera';

export type FeedElement = HTMLVideoElement | HTMLImageElement;

export const feedSize = (element: FeedElement): { width: number; height: number } =>
  'videoWidth' in element
    ? { width: element.videoWidth, height: element.videoHeight }
    : { width: element.naturalWidth, height: element.naturalHeight };

interface CameraFeedProps {
  source: Footage;
  /** The front camera shows its whole picture, and a webcam as a mirror. The back one fills the view. */
  facing: 'front' | 'back';
  /** The element has a picture, and can be drawn on a canvas. */
  onReady: (element: FeedElement) => void;
  onFailure: () => void;
}

export function CameraFeed({ source, facing, onReady, onFailure }: CameraFeedProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (source.kind !== 'webcam') return;
    const element = video.current;
    const opening = navigator.mediaDevices.getUserMedia({ video: true }).then(
      (stream) => {
        if (element) element.srcObject = stream;
        return stream;
      },
      () => fail(),
    );
    return () => void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [source]);

  const style: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: facing === 'front' ? 'contain' : 'cover',
    transform: facing === 'front' && source.kind === 'webcam' ? 'scaleX(-1)' : undefined,
  };
  const url = 'url' in source ? source.url : undefined;

  return source.kind === 'photo' ? (
    <img
      src={url}
      alt=""
      style={style}
      onLoad={(event) => onReady(event.currentTarget)}
      onError={onFailure}
    />
  ) : (
    <video
      key={url}
      ref={video}
      src={url}
      style={style}
      aria-hidden
      autoPlay
      loop
      muted
      playsInline
      onLoadedData={(event) => onReady(event.currentTarget)}
      onError={onFailure}
    />
  );
}
