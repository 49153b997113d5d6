import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import { MINUTE, SECOND } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';

import { useAppState } from './useAppState';
import { useServices } from './useServices';

/** False in a screen that another one covers. */
export const ScreenFocusContext = createContext(true);

/**
 * Takes a reading on every step while it can be seen, and whenever the clock or the zone is set. A step that
 * leaves the reading as it was causes no render.
 */
export function useClockReading<Reading extends string | number | boolean | null>(
  step: number,
  read: (clock: Clock) => Reading,
): Reading {
  const { clock } = useServices();
  const focused = use(ScreenFocusContext);
  // A new setting moves the start of each step, so the timer is set again.
  const watched = useAppState(({ foreground, clockSetting }) =>
    focused && foreground ? clockSetting : null,
  );

  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancel = () => {};
      const wait = () => {
        cancel = clock.after(step - (clock.now() % step), () => {
          wait();
          onTick();
        });
      };
      if (watched) wait();
      return () => cancel();
    },
    [clock, step, watched],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}

/** The time, rounded down to a whole step. */
export const useNow = (step: number = MINUTE): Instant =>
  useClockReading(step, ({ now }) => Math.floor(now() / step) * step);

/** Milliseconds until the first pending morning is lost, in whole seconds. Null with none pending. */
export function useTimeLeft(): number | null {
  const deadline = useAppState(({ deadlines }) => Math.min(...Object.values(deadlines)));
  return useClockReading(SECOND, ({ monotonic }) =>
    deadline === Infinity ? null : Math.max(0, Math.ceil((deadline - monotonic()) / SECOND)) * SECOND,
  );
}
