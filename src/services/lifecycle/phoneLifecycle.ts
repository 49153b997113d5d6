import { addEventListener, clearInitialURL, getInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

import type { Lifecycle } from './Lifecycle';

// On iOS "inactive" is a system prompt or Control Centre over the app, which hasn't been left.
const isForeground = () => AppState.currentState !== 'background';

export const phoneLifecycle: Lifecycle = {
  isForeground,

  // From cold, iOS's Start mission opens its link after the launch and before anything listens. Only Expo keeps it.
  async launchLink() {
    const launchedWith = await getInitialURL();
    const unheard = getLinkingURL();
    clearInitialURL();
    return unheard ?? launchedWith;
  },

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  onLink(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
