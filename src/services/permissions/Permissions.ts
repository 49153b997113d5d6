export const PERMISSION_NAMES = ['alarms', 'notifications', 'camera', 'health', 'screenTime'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * `requested` is all that HealthKit will say of read access. `unavailable` means that this phone or this build
 * has nothing to grant.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'requested' | 'unavailable';

export interface Permission {
  status(): Promise<PermissionStatus>;
  /** Shows the system's prompt where it still can, and resolves once the user has answered. */
  request(): Promise<PermissionStatus>;
  /** Opens the page of the system's settings where it is changed. */
  openSettings(): Promise<void>;
}

export type Permissions = Record<PermissionName, Permission>;
