import { useEffect, useEffectEvent, useRef } from 'react';

import type { SkyShutter } from '@/services/sky/SkyClassifier';

import { CameraFeed, type FeedElement, feedSize } from '../camera/CameraFeed';
import { type DevCamera, isFootage, useCameraSource } from '../camera/DevCamera';
import type { SceneCameraProps } from '../FakeSkyClassifier';
import { drawScene } from './scenes';

const SCENE_SIDE = 512;

const shutterFor = (element: FeedElement | HTMLCanvasElement): SkyShutter => ({
  takePhoto: async () =>
    (await import('./photograph')).photograph(element, 'getContext' in element ? element : feedSize(element)),
});

function DrawnScene({ scene, onReady }: Omit<SceneCameraProps, 'onError'>) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const ready = useEffectEvent(onReady);
  useEffect(() => {
    if (!canvas.current) return;
    canvas.current
      .getContext('2d')
      ?.putImageData(new ImageData(drawScene(scene, SCENE_SIDE), SCENE_SIDE), 0, 0);
    ready(shutterFor(canvas.current));
  }, [scene]);
  return <canvas ref={canvas} aria-hidden width={SCENE_SIDE} height={SCENE_SIDE} style={{ width: '100%' }} />;
}

/** The dev phone's rear camera. Webcam, dropped file or drawn scene: the real classifier judges them all. */
export const liveSkyCamera = (camera: DevCamera) =>
  function LiveSkyCamera({ scene, onReady, onError }: SceneCameraProps) {
    const source = useCameraSource(camera);
    useEffect(() => {
      if (source.kind === 'throws') onError();
    }, [source, onError]);

    if (source.kind === 'noFrames' || source.kind === 'throws') return null;
    if (!isFootage(source)) return <DrawnScene scene={scene} onReady={onReady} />;
    return (
      <CameraFeed
        source={source}
        facing="back"
        onReady={(element) => onReady(shutterFor(element))}
        onFailure={onError}
      />
    );
  };
