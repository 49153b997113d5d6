import type { AlarmDraft } from '@/domain/alarms/alarm';
import type { StoreServices } from '@/services/Services';

import type { Shelf } from './persistence/Shelf';
import type { AppState } from './state';

/** What the store's actions and `reconcile` work on. */
export interface Context {
  readonly services: StoreServices;
  readonly get: () => AppState;
  /** Leaves out fields that are already equal, so that nothing renders without cause. */
  readonly set: (change: Partial<AppState>) => void;
  /** Runs tasks one at a time, the first being the load, so none sees another half done. */
  readonly inTurn: <T>(task: () => Promise<T>) => Promise<T>;
  /** Replaces the one timer that runs `reconcile`. Null clears it. */
  readonly reconcileAfter: (ms: number | null) => void;
  shelf: Shelf;
  /** The scheduler has given its copies of the alarms since the shelf was read. */
  hasBackups: boolean;
  /** What Test alarm was asked to rehearse. */
  tested: AlarmDraft | null;
  /** The user has finished or left the test, whether or not the scheduler has stopped it yet. */
  testEnded: boolean;
}
