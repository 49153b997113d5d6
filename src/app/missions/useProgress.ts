import { useCallback, useEffect, useState } from 'react';

import { PROGRESS_HOLD } from '@/domain/mornings/timing';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

import type { MissionProps, RingLevel } from './MissionProps';

/** Records a mission's progress, and follows what that does to the sound. */
export function useProgress(target: number) {
  const { clock } = useServices();
  const { finishMission, recordProgress } = useActions();
  const foreground = useAppState((state) => state.foreground);
  const [hold, setHold] = useState<{ ring: RingLevel } | null>(null);
  if (hold && !foreground) setHold(null);

  useEffect(() => (hold ? clock.after(PROGRESS_HOLD, () => setHold(null)) : undefined), [clock, hold]);

  const onProgress = useCallback<MissionProps['onProgress']>(
    (done, ring = 'quiet') => {
      // The last step is stored only as the win, so a relaunch never finds a mission with nothing left to do.
      if (done >= target) return void finishMission();
      setHold({ ring });
      void recordProgress(done, ring);
    },
    [finishMission, recordProgress, target],
  );

  return { onProgress, ring: hold?.ring ?? 'full' };
}
