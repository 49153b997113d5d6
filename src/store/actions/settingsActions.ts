import type { Notice } from '@/domain/notice';
import { changeRestDays } from '@/domain/streaks/restDays';
import type { Weekday } from '@/domain/time/calendar';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions/Permissions';

import type { Context } from '../Context';
import { commitPreferences } from '../persistence/save';
import { change, reconcile } from '../reconcile/reconcile';
import { todayOn } from '../selectors';

/** Each answer is taken as it comes, so that a slow health store never holds up the camera's. */
export async function readPermissions(context: Context): Promise<void> {
  const { get, set, services } = context;
  const { screenTime } = get().permissions;
  await Promise.allSettled(
    PERMISSION_NAMES.map(async (name) => {
      const status = await services.permissions[name].status();
      set({ permissions: { ...get().permissions, [name]: status } });
    }),
  );
  const lockRevoked = screenTime !== 'denied' && get().permissions.screenTime === 'denied';
  if (lockRevoked) await context.inTurn(() => reconcile(context));
}

export function settingsActions(context: Context) {
  const { get, set, services } = context;
  return {
    /** A full disk is no reason to keep someone in onboarding, so this shows first and is stored after. */
    finishOnboarding: () =>
      change(context, async () => set({ preferences: { ...get().preferences, onboarded: true } })),

    async requestPermission(name: PermissionName): Promise<PermissionStatus> {
      const status = await services.permissions[name].request();
      await readPermissions(context);
      await context.inTurn(() => reconcile(context));
      return status;
    },

    setRestDays: (days: readonly Weekday[]) =>
      change(context, () =>
        commitPreferences(context, {
          restDays: changeRestDays(get().preferences.restDays, days, todayOn(services.clock)),
        }),
      ),

    setLiveActivities: (liveActivities: boolean) =>
      change(context, () => commitPreferences(context, { liveActivities })),

    async chooseLockedApps(): Promise<void> {
      const appSelectionToken = await services.appLock.chooseApps(get().preferences.appSelectionToken);
      await change(context, () => commitPreferences(context, { appSelectionToken }));
    },

    dismissNotice: (kind: Notice['kind']) =>
      change(context, async () => set({ notices: get().notices.filter((notice) => notice.kind !== kind) })),
  };
}
