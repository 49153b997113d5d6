import type { StoreServices } from '@/services/Services';

import { encode } from './format';
import { FRESH_RECORDS } from './records';

/** Stored first and removed last, so that an erase which is interrupted finishes at the next launch. */
export const ERASING = 'erasing';

const KEPT = ['entitlement', 'skips', ERASING];

export async function finishErase({ scheduler, storage }: StoreServices): Promise<void> {
  await scheduler.cancelAll();
  for (const key of await storage.getAllKeys()) if (!KEPT.includes(key)) await storage.removeItem(key);
  await storage.setItem('preferences', encode({ ...FRESH_RECORDS.preferences, onboarded: true }));
  await storage.removeItem(ERASING);
}
