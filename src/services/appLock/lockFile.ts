import type { LockConfig } from '@/domain/pro/bedtimeLock';

/**
 * What native code stores and reads with the app closed. There is one app selection, and it is written once:
 * Apple's tokens are long, and its monitor extension has about 6 MB of memory.
 */
export const lockFile = (locks: readonly LockConfig[]): string =>
  JSON.stringify({
    version: 1,
    appSelectionToken: locks[0]?.appSelectionToken ?? '',
    locks: locks.map(({ startTime, endAt }) => ({ startTime, endAt })),
  });
