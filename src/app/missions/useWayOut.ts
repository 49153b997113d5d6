import { useCallback, useEffect, useRef, useState } from 'react';

import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { offersWayOut, STUCK_AFTER } from '@/domain/missions/wayOut';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

export interface WayOut {
  offered: boolean;
  onFailedPhoto: () => void;
}

/**
 * Time on Ringing or out of the app pauses the wait. Once made, the offer stands: a stray rep on the way to the
 * phone doesn't take it back.
 */
export function useWayOut(run: MissionRun, started: boolean): WayOut {
  const { clock } = useServices();
  const trying = useAppState(({ foreground }) => started && foreground);
  const screenReader = useAppState(({ device }) => device.screenReader);
  const [stuck, setStuck] = useState(false);
  const [failedPhotos, setFailedPhotos] = useState(0);
  const wait = useRef({ done: run.done, left: STUCK_AFTER });

  useEffect(() => {
    if (!trying || stuck) return;
    const left = wait.current.done === run.done ? wait.current.left : STUCK_AFTER;
    const stuckAt = clock.monotonic() + left;
    const cancel = clock.after(left, () => setStuck(true));
    return () => {
      cancel();
      wait.current = { done: run.done, left: Math.max(0, stuckAt - clock.monotonic()) };
    };
  }, [clock, run.done, stuck, trying]);

  return {
    offered: offersWayOut(performedMission(run).missionType, { stuck, failedPhotos, screenReader }),
    onFailedPhoto: useCallback(() => setFailedPhotos((count) => count + 1), []),
  };
}
