import type { Morning } from '@/domain/mornings/morning';
import type { Verdict } from '@/domain/mornings/verdict';
import type { MonthKey } from '@/domain/time/calendar';
import type { DeviceSettings } from '@/services/device/Device';
import type { PermissionName, PermissionStatus } from '@/services/permissions/Permissions';
import type { Readiness, RingReport } from '@/services/scheduler/AlarmScheduler';

import { FRESH_RECORDS, type Records } from './persistence/records';
import type { Unread } from './persistence/Shelf';

export interface AppState extends Records {
  /** True once storage has been read, and brought up to what the ring has done. */
  ready: boolean;
  /** From `earlier.before` on, so at least the last week, in the order that they rang. */
  mornings: Morning[];
  /** The oldest month of history that was stored at launch. */
  firstMonth: MonthKey | null;
  /** Each pending morning's deadline on the monotonic clock, by morning id. */
  deadlines: Record<string, number>;
  /** Shown until dismissed. Null while a morning is pending. */
  verdict: Verdict | null;
  /** The rehearsal's mission is done, and its ring has stopped. */
  rehearsalFinished: boolean;
  test: RingReport['test'];

  readiness: Readiness;
  /** Enabled alarms that the system failed to arm. */
  unarmedIds: string[];
  /** Why some stored data could not be read. The app must then never look empty. */
  unread: Unread | null;
  saveFailed: boolean;

  permissions: Record<PermissionName, PermissionStatus>;
  device: DeviceSettings;
  foreground: boolean;
  /** Changes whenever the clock or the zone is set, so that whatever shows the time reads it again. */
  clockSetting: { aheadOfMonotonic: number; offset: number };
}

export const initialState = (device: DeviceSettings, foreground: boolean): AppState => ({
  ...FRESH_RECORDS,
  ready: false,
  mornings: [],
  firstMonth: null,
  deadlines: {},
  verdict: null,
  rehearsalFinished: false,
  test: 'none',
  readiness: { canRing: true, passesSilent: true, obstacles: [] },
  unarmedIds: [],
  unread: null,
  saveFailed: false,
  permissions: {
    alarms: 'undetermined',
    notifications: 'undetermined',
    camera: 'undetermined',
    health: 'undetermined',
    screenTime: 'undetermined',
  },
  device,
  foreground,
  clockSetting: { aheadOfMonotonic: 0, offset: 0 },
});
