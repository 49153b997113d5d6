import type { Situation } from '@/domain/Situation';
import { MINUTE } from '@/domain/time/units';
import { situationOf } from '@/store/selectors';

import { useAppState } from './useAppState';
import { useClockReading, useNow } from './useNow';
import { useServices } from './useServices';

/** How things stand now. It renders its component on every change of state, and once a minute. */
export function useSituation(): Situation {
  const { clock } = useServices();
  useNow();
  return situationOf(
    useAppState((state) => state),
    clock,
  );
}

/** One fact about how things stand. Passing time renders its component only when the fact changes. */
export function useFact<Fact extends string | number | boolean | null>(
  read: (situation: Situation) => Fact,
): Fact {
  const state = useAppState((whole) => whole);
  return useClockReading(MINUTE, (clock) => read(situationOf(state, clock)));
}
