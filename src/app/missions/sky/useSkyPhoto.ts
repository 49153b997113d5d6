import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { CAMERA_PATIENCE } from '@/domain/missions/wayOut';
import { useServices } from '@/hooks/useServices';
import type { SkyPhoto, SkyShutter } from '@/services/sky/SkyClassifier';

import type { MissionProps } from '../MissionProps';

interface Listeners extends Pick<MissionProps, 'onCameraFrame' | 'onCameraFailure'> {
  /** Null when the camera gave no photo. */
  onResult: (photo: SkyPhoto | null) => void;
}

/** Takes one photo at a time. A camera that misses twice in a row, or never answers, has failed. */
export function useSkyPhoto({ onCameraFrame, onCameraFailure, onResult }: Listeners) {
  const { clock } = useServices();
  const [shutter, setShutter] = useState<SkyShutter | null>(null);
  const [pressed, setPressed] = useState<SkyShutter | null>(null);
  const [result, setResult] = useState<{ photo: SkyPhoto | null } | null>(null);

  const settle = useEffectEvent((photo: SkyPhoto | null) => {
    if (!photo && result?.photo === null) return onCameraFailure();
    setPressed(null);
    setResult({ photo });
    onResult(photo);
  });

  useEffect(() => {
    if (!pressed) return;
    let wanted = true;
    const stopWaiting = clock.after(CAMERA_PATIENCE, onCameraFailure);
    pressed
      .takePhoto()
      .catch(() => null)
      .then((photo) => wanted && settle(photo));
    return () => {
      wanted = false;
      stopWaiting();
    };
  }, [clock, onCameraFailure, pressed]);

  return {
    result,
    starting: !shutter,
    taking: pressed !== null,
    takePhoto: () => setPressed(shutter),
    onReady: useCallback(
      (ready: SkyShutter) => {
        setShutter(ready);
        onCameraFrame();
      },
      [onCameraFrame],
    ),
  };
}
