import { useCallback, useEffect, useRef } from 'react';

import { MISSIONS, type MissionType } from '@/domain/missions/missions';
import { CAMERA_PATIENCE } from '@/domain/missions/wayOut';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

/** Gets a mission its camera, and falls back to easy math when that is denied, broken or delivers no frames. */
export function useCamera(missionType: MissionType) {
  const { clock, permissions } = useServices();
  const { fallBack, requestPermission } = useActions();
  const { foreground, status } = useAppState((state) => ({
    foreground: state.foreground,
    status: state.permissions.camera,
  }));
  const { usesCamera, unit } = MISSIONS[missionType];
  const lastFrameAt = useRef<number | null>(null);

  useEffect(() => {
    if (!usesCamera || status === 'granted') return;
    let wanted = true;
    // Straight after launch the store may not have heard the system's answer yet.
    permissions.camera
      .status()
      .then((known) => (known === 'undetermined' ? requestPermission('camera') : known))
      .catch(() => 'unavailable')
      .then((answer) => {
        if (wanted && answer !== 'granted')
          void fallBack(answer === 'unavailable' ? 'cameraFailed' : 'cameraDenied');
      });
    return () => {
      wanted = false;
    };
  }, [fallBack, permissions, requestPermission, status, usesCamera]);

  // The wait starts over on returning to the app, and once the system's prompt is answered.
  useEffect(() => {
    if (!usesCamera || !foreground) return;
    let cancel = clock.after(CAMERA_PATIENCE, check);
    function check() {
      const last = lastFrameAt.current;
      // A camera for photos reports only its first frame.
      if (last !== null && unit === 'photo') return;
      const left = last === null ? 0 : last + CAMERA_PATIENCE - clock.monotonic();
      if (left > 0) cancel = clock.after(left, check);
      else void fallBack('cameraFailed');
    }
    return () => cancel();
  }, [clock, fallBack, foreground, status, unit, usesCamera]);

  return {
    waiting: usesCamera && status !== 'granted',
    onCameraFrame: useCallback(() => {
      lastFrameAt.current = clock.monotonic();
    }, [clock]),
    onCameraFailure: useCallback(() => void fallBack('cameraFailed'), [fallBack]),
  };
}
