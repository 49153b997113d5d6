import { Refusal } from '@/domain/Refusal';
import { useApp } from '@/hooks/AppContext';

/** Gets what the lock needs, the first time that it is needed. Rejects with whatever is still missing. */
export function useBedtimeLockSetup(): () => Promise<void> {
  const { actions, getState } = useApp().store;
  const hasApps = () => getState().preferences.appSelectionToken !== null;

  return async () => {
    const allowed =
      getState().permissions.screenTime === 'granted' ||
      (await actions.requestPermission('screenTime')) === 'granted';
    if (!allowed) throw new Refusal('The bedtime lock needs screen-time access.', 'bedtimeLock');
    if (!hasApps()) await actions.chooseLockedApps();
    if (!hasApps()) throw new Refusal('Choose at least one app to lock.', 'bedtimeLock');
  };
}
