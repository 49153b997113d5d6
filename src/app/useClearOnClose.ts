import { useEffect } from 'react';

import { isNews } from '@/domain/mornings/verdict';
import { useApp } from '@/hooks/AppContext';

/** Swiping the app away on Android leaves its store alive, which must not reopen on a practice or an old win. */
export function useClearOnClose(): void {
  const { store } = useApp();
  useEffect(
    () => () => {
      const { run, rehearsalFinished, verdict } = store.getState();
      if (verdict && !isNews(verdict)) store.actions.dismissVerdict();
      if (run?.purpose === 'try' || rehearsalFinished) void store.actions.leaveRehearsal();
    },
    [store],
  );
}
