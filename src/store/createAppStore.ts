import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { StoreServices } from '@/services/Services';

import { alarmActions } from './actions/alarmActions';
import { billingActions, checkEntitlement } from './actions/billingActions';
import { historyActions } from './actions/historyActions';
import { missionActions } from './actions/missionActions';
import { rehearsalActions } from './actions/rehearsalActions';
import { readPermissions, settingsActions } from './actions/settingsActions';
import type { Context } from './Context';
import { load } from './persistence/load';
import { Shelf } from './persistence/Shelf';
import { reconcile } from './reconcile/reconcile';
import { type AppState, initialState } from './state';

export type AppStore = ReturnType<typeof createAppStore>;
export type Actions = AppStore['actions'];

/** One life of the app. It starts loading at once, and listens to its services for as long as the process lives. */
export function createAppStore(services: StoreServices) {
  const { billing, clock, device, lifecycle, scheduler, storage } = services;
  const state = createStore<AppState>(() => initialState(device.settings(), lifecycle.isForeground()));
  let queue: Promise<unknown> = Promise.resolve();
  let cancelTimer: (() => void) | null = null;

  const context: Context = {
    services,
    get: state.getState,
    set(change) {
      const changed = Object.entries(change).filter(
        ([key, value]) => !isEqual(state.getState()[key as keyof AppState], value),
      );
      if (changed.length > 0) state.setState(Object.fromEntries(changed));
    },
    inTurn(task) {
      const result = queue.then(task);
      queue = result.catch(() => {});
      return result;
    },
    reconcileAfter(ms) {
      cancelTimer?.();
      cancelTimer = ms === null ? null : clock.after(ms, refresh);
    },
    shelf: new Shelf(storage, null, String, () => {}),
    hasBackups: false,
    tested: null,
    testEnded: false,
  };

  async function refresh(): Promise<void> {
    const reconciled = context.inTurn(async () => {
      // Reading again would drop the progress of a mission that could not be stored.
      const { ready, unread, run, saveFailed } = context.get();
      if (!ready || (unread === 'failed' && !run && !saveFailed)) await load(context, context.get());
      context.set({ device: device.settings() });
      await reconcile(context);
    });
    await Promise.all([reconciled, readPermissions(context)]);
  }

  scheduler.subscribe(refresh);
  device.onSettingsChange(refresh);
  billing.subscribe(() => void refresh().then(() => checkEntitlement(context, 'hint')));
  lifecycle.onForegroundChange((foreground) => {
    context.set({ foreground });
    void refresh().then(() => (foreground ? checkEntitlement(context, 'foreground') : undefined));
  });
  void refresh().then(() => checkEntitlement(context, 'launch'));

  return {
    getState: state.getState,
    getInitialState: state.getInitialState,
    subscribe: state.subscribe,
    /** Each rejects with a `Refusal`, whose message is for the user. */
    actions: {
      ...alarmActions(context),
      ...missionActions(context),
      ...rehearsalActions(context),
      ...billingActions(context),
      ...settingsActions(context),
      ...historyActions(context),
      /** Reconciles now, which also retries a failed read, write or arming. */
      refresh,
    },
    /** Resolves once no change is queued. */
    async settled(): Promise<void> {
      for (let last; last !== queue;) await (last = queue);
    },
  };
}
