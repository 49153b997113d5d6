import { type ComponentType, useEffect, useState } from 'react';

import type { PoseCameraProps, PoseDetector } from './PoseDetector';

type CameraView = ComponentType<PoseCameraProps>;

/** The camera libraries set up native objects as they are imported, which launch must not wait for. */
async function loadCamera(): Promise<CameraView> {
  const { loadPipeline, PoseCamera } = await import('./phone/PoseCamera');
  const pipeline = await loadPipeline();
  return function LoadedCamera(props) {
    return <PoseCamera {...props} {...pipeline} />;
  };
}

let loading: Promise<CameraView> | null = null;

function loadOnce(): Promise<CameraView> {
  if (!loading) {
    loading = loadCamera();
    // The next mission tries again.
    loading.catch(() => (loading = null));
  }
  return loading;
}

function Camera(props: PoseCameraProps) {
  const [Loaded, setLoaded] = useState<CameraView | null>(null);
  const { onFailure } = props;
  useEffect(() => {
    let open = true;
    loadOnce().then(
      (view) => setLoaded(() => view),
      () => open && onFailure(),
    );
    return () => {
      open = false;
    };
  }, [onFailure]);
  return Loaded && <Loaded {...props} />;
}

export const phonePoseDetector: PoseDetector = { Camera, warmUp: () => void loadOnce() };
