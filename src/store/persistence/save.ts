import type { Context } from '../Context';
import { byMonthKey } from './history';
import { RECORD_KEYS, type RecordKey, type Records } from './records';

/** For the user's own edits: shown only once stored, so a failed write changes nothing and can be tried again. */
export async function commit<Key extends RecordKey>({ shelf, set }: Context, key: Key, value: Records[Key]) {
  await shelf.write(key, value);
  set({ [key]: value });
}

/** The same, for one preference. */
export const commitPreferences = (context: Context, change: Partial<Records['preferences']>) =>
  commit(context, 'preferences', { ...context.get().preferences, ...change });

/**
 * For what has happened whether or not it can be stored. Never rejects: a failure is shown, and the next
 * reconcile tries again. Resolves with whether every morning is now safely stored.
 */
export async function flush({ shelf, hasBackups, get, set }: Context): Promise<boolean> {
  const state = get();
  const records: Records = { ...state, run: state.run?.purpose === 'morning' ? state.run : null };
  const months = byMonthKey(state.mornings);
  // Once damaged alarms are written over they are no longer in doubt, and the missing ones would be cancelled.
  const keys = RECORD_KEYS.filter((key) => key !== 'alarms' || hasBackups || !shelf.damaged.has(key));
  // A skip is charged before its morning is marked, and a result is stored before its mission is forgotten.
  const entries: [string, unknown][] = [
    ['skips', records.skips],
    ...months,
    ...keys.map((key): [string, unknown] => [key, records[key]]),
  ];

  let saveFailed = false;
  try {
    for (const [key, value] of entries) if (shelf.canWrite(key)) await shelf.write(key, value);
  } catch {
    saveFailed = true;
  }
  set({ saveFailed });
  return !saveFailed && months.every(([key]) => shelf.canWrite(key));
}
