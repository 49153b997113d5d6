import { useCallback } from 'react';

import { HOUR } from '@/domain/time/units';
import { useAppState } from '@/hooks/useAppState';
import { useLoad } from '@/hooks/useLoad';
import { useServices } from '@/hooks/useServices';
import { SLEEP_LOOKBACK } from '@/services/sleep/SleepReader';

/** Says whether sleep data is arriving, afresh on each return. With HealthKit it is the only sign of access. */
export function useSleepArrival(): string | undefined {
  const { sleepReader } = useServices();
  const mayRead = useAppState(
    ({ foreground, permissions: { health } }) =>
      foreground && (health === 'granted' || health === 'requested'),
  );
  const describe = useCallback(async () => {
    if (!mayRead) return undefined;
    const samples = await sleepReader.recentSamples();
    return samples.length > 0 ? 'Sleep data is arriving' : `No sleep data in ${SLEEP_LOOKBACK / HOUR} hours`;
  }, [mayRead, sleepReader]);
  return useLoad(describe).value;
}
