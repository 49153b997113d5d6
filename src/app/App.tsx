import { useMemo, useState, useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppContext } from '@/hooks/AppContext';

import type { Launch } from './launch';
import { FirstRinging } from './ringing/FirstRinging';
import { Stage } from './Stage';

export function App({ services, progress }: Launch) {
  const { ring, store } = useSyncExternalStore(progress.subscribe, progress.getState);
  const [startedMorningId, setStartedMorningId] = useState<string | null>(null);
  const app = useMemo(() => store && { services, store }, [services, store]);

  return (
    <View style={styles.app}>
      <StatusBar barStyle="light-content" />
      {app && (
        <AppContext value={app}>
          <Stage startedMorningId={startedMorningId} />
        </AppContext>
      )}
      {!app && ring && (
        <ErrorBoundary fallback={null}>
          <FirstRinging
            services={services}
            words={ring}
            starting={startedMorningId !== null}
            onStart={() => setStartedMorningId(ring.morningId)}
          />
        </ErrorBoundary>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
