import type { LockConfig } from '@/domain/pro/bedtimeLock';

export interface AppLock {
  /** False in an iOS build without Apple's entitlement, which leaves the lock out of the app. */
  available: boolean;
  /** Opens the picker. Resolves with the selection's opaque token, which is the old one on cancel and null when empty. */
  chooseApps(currentToken: string | null): Promise<string | null>;
  /** Replaces every lock, so an empty list lifts them all. The same list twice changes nothing. */
  setLocks(locks: LockConfig[]): Promise<void>;
}
