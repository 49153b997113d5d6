import type * as z from 'zod/v3';

import type { Morning } from '@/domain/mornings/morning';
import { withNotice } from '@/domain/notice';
import { monthOf } from '@/domain/time/calendar';
import type { StoreServices } from '@/services/Services';

import type { Context } from '../Context';
import { ERASING, finishErase } from './erase';
import { canStoreMorningOn, readMonths, storedMonths } from './history';
import { FRESH_RECORDS, RECORD_KEYS, RECORD_SCHEMAS, type Records } from './records';
import { Shelf } from './Shelf';

async function listKeys(services: StoreServices): Promise<Set<string>> {
  const keys = await services.storage.getAllKeys();
  if (!keys.includes(ERASING)) return new Set(keys);
  await finishErase(services);
  return listKeys(services);
}

type Stored = Records & { mornings: Morning[] };

/**
 * Replaces the stored part of the state with what storage holds, and takes from `known` whatever can't be read.
 * It reads none of the old months.
 */
export async function load(
  context: Context,
  known: Stored = { ...FRESH_RECORDS, mornings: [] },
): Promise<void> {
  const { services, get, set } = context;
  const keys = await listKeys(services).catch(() => null);

  let setAside = false;
  const tellOfSetAside = () => {
    setAside = true;
    set({ notices: withNotice(get().notices, { kind: 'dataSetAside' }) });
  };
  const shelf = new Shelf(services.storage, keys, () => services.device.newUuid(), tellOfSetAside);

  const records = Object.fromEntries(
    await Promise.all(
      RECORD_KEYS.map(async (key) => {
        const value = await shelf.read(key, RECORD_SCHEMAS[key] as z.ZodType, FRESH_RECORDS[key]);
        return [key, shelf.unread.has(key) ? known[key] : value];
      }),
    ),
  ) as Records;
  const { before } = records.earlier;
  const mornings = [
    ...(await readMonths(shelf, (month) => month >= before)),
    ...known.mornings.filter(({ date }) => monthOf(date) >= before && !canStoreMorningOn(shelf, date)),
  ];

  context.shelf = shelf;
  context.hasBackups = false;
  set({
    ...records,
    mornings,
    firstMonth: storedMonths(shelf)[0] ?? null,
    verdict: records.unseenVerdict ?? get().verdict,
    // Data that can't be read is no fresh install.
    ...(shelf.isInDoubt('preferences') && { preferences: { ...records.preferences, onboarded: true } }),
  });
  if (setAside) tellOfSetAside();
}
