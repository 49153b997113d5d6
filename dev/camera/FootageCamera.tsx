import { useEffect, useEffectEvent, useState } from 'react';

import type { Picture } from '@/domain/missions/reps/tracking/picture';
import type { PoseCameraProps } from '@/services/pose/PoseDetector';

import { CameraFeed, type FeedElement, feedSize } from './CameraFeed';
import type { Footage } from './DevCamera';
import type { startTracking } from './startTracking';

const LONGEST_SIDE = 640;
const PHOTO_EVERY_MS = 200;

function pictureTaker(element: FeedElement, mirrored: boolean): () => Picture {
  const { width, height } = feedSize(element);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const [columns, rows] = [Math.round(width * scale), Math.round(height * scale)];
  const canvas = new OffscreenCanvas(columns, rows).getContext('2d', { willReadFrequently: true })!;
  return () => {
    canvas.drawImage(element, 0, 0, columns, rows);
    const pixels = canvas.getImageData(0, 0, columns, rows).data;
    return { pixels, format: 'rgba', columns, rows, bytesPerRow: columns * 4, mirrored };
  };
}

const nextFrame = (element: FeedElement) =>
  new Promise((resolve) =>
    'videoWidth' in element
      ? element.requestVideoFrameCallback(resolve)
      : setTimeout(resolve, PHOTO_EVERY_MS),
  );

interface FootageCameraProps extends PoseCameraProps {
  source: Footage;
  loadTracker: () => Promise<ReturnType<typeof startTracking>>;
}

/** Runs a webcam, video or photo through the phone's own models and pipeline. */
export function FootageCamera({ source, loadTracker, onSighting, onFailure }: FootageCameraProps) {
  const [element, setElement] = useState<FeedElement | null>(null);
  const report = useEffectEvent(onSighting);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    let open = true;
    const watch = async () => {
      const track = await loadTracker();
      if (!element) return;
      const takePicture = pictureTaker(element, source.kind === 'webcam');
      while (open) {
        const sighting = await track(takePicture(), performance.now());
        if (open) report(sighting, 0);
        await nextFrame(element);
      }
    };
    watch().catch(() => open && fail());
    return () => {
      open = false;
    };
  }, [element, loadTracker, source]);

  return <CameraFeed source={source} facing="front" onReady={setElement} onFailure={onFailure} />;
}
