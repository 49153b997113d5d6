import { useCallback } from 'react';

import { type MonthKey, monthOf } from '@/domain/time/calendar';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useLoad } from '@/hooks/useLoad';

/** The recent mornings at once, joined by those of a span of older months once they have been read. */
export function useHistory(from: MonthKey, to: MonthKey) {
  const { readHistory } = useActions();
  const recent = useAppState(({ mornings }) => mornings);
  const recentFrom = useAppState(({ earlier }) => earlier.before);
  const inHand = from >= recentFrom;
  const {
    status,
    value = [],
    retry,
  } = useLoad(
    useCallback(
      async () => (from >= recentFrom ? [] : readHistory(from, to)),
      [from, readHistory, recentFrom, to],
    ),
  );
  return {
    mornings: [...value.filter(({ date }) => monthOf(date) < recentFrom), ...recent],
    status: inHand ? 'loaded' : status,
    retry,
  } as const;
}
