import { createStore } from 'zustand/vanilla';

import { fromAlertWords, type RingWords } from '@/domain/alarms/alertWords';
import { readMorningId } from '@/domain/mornings/morningId';
import type { RingReport } from '@/services/scheduler/AlarmScheduler';
import type { Services } from '@/services/Services';
import { type AppStore, createAppStore } from '@/store/createAppStore';

export type Launch = ReturnType<typeof launch>;

interface LaunchState {
  /** What was ringing as the app launched. */
  ring: (RingWords & { morningId: string }) | null;
  /** Null until it is ready. */
  store: AppStore | null;
}

function ringIn({ armed, pending: [first] }: RingReport): LaunchState['ring'] {
  if (!first) return null;
  const alarmId = readMorningId(first.morningId)?.alarmId;
  const ringing = armed.find(({ alarm }) => alarm.id === alarmId);
  return ringing ? { morningId: first.morningId, ...fromAlertWords(ringing.alarm) } : null;
}

/**
 * Starts the app, once for each process. The scheduler knows what is ringing, so that is drawn before the store is
 * made and storage is opened.
 */
export function launch(services: Services, onStore?: (store: AppStore) => void) {
  const { clock, lifecycle, scheduler } = services;
  const progress = createStore<LaunchState>(() => ({ ring: null, store: null }));

  function startStore() {
    const store = createAppStore(services);
    const stopWaiting = store.subscribe(({ ready }) => {
      if (!ready) return;
      stopWaiting();
      progress.setState({ store });
    });
    onStore?.(store);
  }

  void scheduler
    .report()
    .then(ringIn)
    .catch(() => null)
    .then((ring) => {
      progress.setState({ ring });
      // No timer runs in the background.
      if (ring && lifecycle.isForeground()) clock.after(0, startStore);
      else startStore();
    });

  return { services, progress };
}
