import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const backButton = Platform.select({ native: BackHandler });

/** Takes Android's back button while mounted. The one mounted last wins. */
export function useBackButton(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = backButton?.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription?.remove();
  }, []);
}
