import { useCallback, useEffect, useState } from 'react';

import type { MissionType } from '@/domain/missions/missions';
import { offersWayOut, STUCK_AFTER } from '@/domain/missions/wayOut';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

/** Once made, the offer stands: a stray rep on the way to the phone doesn't take it back. */
export function useWayOut(missionType: MissionType, done: number) {
  const { clock } = useServices();
  const { foreground, screenReader } = useAppState(({ foreground, device }) => ({
    foreground,
    screenReader: device.screenReader,
  }));
  const [stuck, setStuck] = useState(false);
  const [failedPhotos, setFailedPhotos] = useState(0);

  useEffect(
    () => (foreground ? clock.after(STUCK_AFTER, () => setStuck(true)) : undefined),
    [clock, done, foreground],
  );

  return {
    offered: offersWayOut(missionType, { stuck, failedPhotos, screenReader }),
    onFailedPhoto: useCallback(() => setFailedPhotos((count) => count + 1), []),
  };
}
