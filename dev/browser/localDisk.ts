import { parseJson } from '@/store/persistence/format';

import type { SavedPhone } from '../FakePhone';
import type { Disk } from '../FakeStorage';
import type { KnownOffsets } from '../system/zones';

const DISK = 'daywon/disk/';
/** The fakes' own formats aren't checked, so a change to any of them takes a new number here. */
const SYSTEM = 'daywon/system/1';

/** One entry for each key, so that a launch reads no more than the app asks for. */
export const localDisk: Disk = {
  keys: () =>
    Object.keys(localStorage).flatMap((key) => (key.startsWith(DISK) ? key.slice(DISK.length) : [])),
  get: (key) => localStorage.getItem(DISK + key) ?? undefined,
  set: (key, value) => localStorage.setItem(DISK + key, value),
  delete: (key) => localStorage.removeItem(DISK + key),
};

interface SavedSystem {
  phone: SavedPhone;
  offsets: KnownOffsets;
  /** The real time that the phone's clock had caught up with. Null while it stands still. */
  realTime: number | null;
  autoplay: boolean;
}

export const loadSystem = () => parseJson(localStorage.getItem(SYSTEM) ?? '') as SavedSystem | undefined;

export const saveSystem = (system: SavedSystem): void => localStorage.setItem(SYSTEM, JSON.stringify(system));
