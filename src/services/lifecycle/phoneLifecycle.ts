import { addEventListener, getInitialURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { Lifecycle } from './Lifecycle';

// On iOS "inactive" is a system prompt or Control Centre over the app, which hasn't been left.
const isForeground = () => AppState.currentState !== 'background';

export const phoneLifecycle: Lifecycle = {
  isForeground,
  launchLink: getInitialURL,

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  onLink(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
