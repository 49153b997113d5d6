import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppState } from '@/hooks/useAppState';

import type { ProChoice, RouteProps } from '../navigation/routes';

/** Applies a Pro choice at once for Pro. Anyone else gets the Paywall, and the choice if they come back with Pro. */
export function useProChoice(
  { navigation, route }: RouteProps<'Editor'>,
  apply: (choice: ProChoice) => void,
) {
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const focused = useIsFocused();

  const onReturn = useEffectEvent(() => {
    const { wanted } = route.params;
    if (!wanted) return;
    navigation.setParams({ wanted: undefined });
    if (isPro) apply(wanted);
  });
  useEffect(() => {
    if (focused) onReturn();
  }, [focused]);

  return (choice: ProChoice) => {
    if (isPro) return apply(choice);
    navigation.setParams({ wanted: choice });
    navigation.navigate('Paywall');
  };
}
