import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import type { AlarmDraft } from '@/domain/alarms/alarm';

import type { RouteProps } from '../navigation/routes';

export interface FieldProps {
  draft: AlarmDraft;
  onChange: (change: Partial<AlarmDraft>) => void;
}

/** Holds the unsaved alarm, and stops any way of leaving that would lose it without a question. */
export function useDraft({ navigation, route: { params } }: RouteProps<'Editor'>) {
  const [draft, setDraft] = useState(params.draft ?? params.alarm);
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const [finished, setFinished] = useState(false);
  const changed = !isEqual({ date: undefined, ...draft }, { date: undefined, ...params.alarm });

  usePreventRemove(changed && !finished, ({ data }) => setBlocked(data.action));
  useEffect(() => navigation.setParams({ draft }), [draft, navigation]);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return {
    draft,
    onChange: (change: Partial<AlarmDraft>) => setDraft((before) => ({ ...before, ...change })),
    /** Leaves without asking. */
    finish: () => setFinished(true),
    leaving: blocked && { discard: () => navigation.dispatch(blocked), stay: () => setBlocked(null) },
  };
}
