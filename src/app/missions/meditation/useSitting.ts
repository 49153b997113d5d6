import { useEffect, useEffectEvent, useState } from 'react';

import { progressAt, renewsSilence, sittingAt } from '@/domain/missions/meditation/sitting';
import { SECOND } from '@/domain/time/units';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

import type { MissionProps } from '../MissionProps';

/** Counts the minute on monotonic time, and only while the app is in front. */
export function useSitting({ done, target, onProgress }: MissionProps) {
  const { clock, lifecycle } = useServices();
  const foreground = useAppState((state) => state.foreground);
  const [second, setSecond] = useState(done);
  const sitting = sittingAt(second, target);
  // The wait for "I'm up" doesn't pause, or locking the screen would be a way round it.
  const running = sitting.phase === 'waking' || (sitting.phase === 'breathing' && foreground);

  const run = useEffectEvent(() => {
    const startedAt = clock.monotonic() - second * SECOND;
    let reached = second;
    let cancel = clock.after(SECOND, tick);
    function tick() {
      if (reached < target && !lifecycle.isForeground()) return;
      const elapsed = clock.monotonic() - startedAt;
      const before = reached;
      reached = Math.floor(elapsed / SECOND);
      setSecond(reached);
      if (sittingAt(reached, target).phase === 'dozed') return onProgress(0, 'full');
      if (renewsSilence(before, reached, target)) onProgress(progressAt(reached, target), 'silent');
      cancel = clock.after(SECOND - (elapsed % SECOND), tick);
    }
    const unsubscribe = lifecycle.onForegroundChange((inFront) => {
      if (!inFront) onProgress(progressAt(reached, target), 'full');
    });
    onProgress(second, 'silent');
    return () => {
      cancel();
      unsubscribe();
    };
  });
  useEffect(() => (running ? run() : undefined), [running]);

  return { second, sitting, startAgain: () => setSecond(0) };
}
