import { StatusBar } from 'expo-status-bar';
import { type ContextType, useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppContext } from '@/hooks/AppContext';
import type { Services } from '@/services/Services';
import { type AppStore, createAppStore } from '@/store/createAppStore';

import { Stage } from './Stage';

interface AppProps {
  services: Services;
  onStore?: (store: AppStore) => void;
}

export function App({ services, onStore }: AppProps) {
  const [app, setApp] = useState<ContextType<typeof AppContext>>(null);
  const start = useEffectEvent((store: AppStore) => {
    setApp({ services, store });
    onStore?.(store);
  });

  // A store starts work as it is made, so it can't be made in a render that React might throw away.
  useLayoutEffect(() => {
    const store = createAppStore(services);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- once, before anything is drawn
    start(store);
    return store.stop;
  }, [services]);

  return (
    <View style={styles.app}>
      <StatusBar style="light" />
      {app && (
        <AppContext value={app}>
          <Stage />
        </AppContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
