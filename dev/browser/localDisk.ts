import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { remembered } from '@/domain/remembered';
import { parseJson } from '@/store/persistence/parseJson';

import type { SavedPhone } from '../FakePhone';
import type { Disk } from '../FakeStorage';
import type { KnownOffsets } from '../system/zones';

const DISK = 'daywon/disk/';
/** The fakes' own formats aren't checked, so a change to any of them takes a new number here. */
const SYSTEM = 'daywon/system/1';

const PACKED_FROM_LENGTH = 4000;
/** Followed by the deflated text. The number is that text's length. */
const PACKED = /^packed (\d+) /;

/** A damaged entry reaches the app as the garbage that it is. */
const unpack = remembered((entry: string) => {
  try {
    return strFromU8(inflateSync(strToU8(entry.replace(PACKED, ''), true)));
  } catch {
    return entry;
  }
});

/** One entry for each key, so that a launch reads no more than the app asks for. */
export const localDisk: Disk = {
  keys: () =>
    Object.keys(localStorage).flatMap((key) => (key.startsWith(DISK) ? key.slice(DISK.length) : [])),
  get(key) {
    const entry = localStorage.getItem(DISK + key) ?? undefined;
    return entry && PACKED.test(entry) ? unpack(entry) : entry;
  },
  lengthOf(key) {
    const entry = localStorage.getItem(DISK + key) ?? '';
    return Number(PACKED.exec(entry)?.[1] ?? entry.length);
  },
  set: (key, value) => localStorage.setItem(DISK + key, value),
  delete: (key) => localStorage.removeItem(DISK + key),
};

/** A browser reads all of `localStorage` at its first use, as no phone does its disk. So long entries rest packed. */
export function packDisk(): void {
  for (const key of localDisk.keys()) {
    const entry = localStorage.getItem(DISK + key) ?? '';
    if (entry.length < PACKED_FROM_LENGTH || PACKED.test(entry)) continue;
    localDisk.set(key, `packed ${entry.length} ${strFromU8(deflateSync(strToU8(entry)), true)}`);
  }
}

interface SavedSystem {
  phone: SavedPhone;
  offsets: KnownOffsets;
  /** The real time that the phone's clock had caught up with. Null while it stands still. */
  realTime: number | null;
  autoplay: boolean;
}

export const loadSystem = () => parseJson(localStorage.getItem(SYSTEM) ?? '') as SavedSystem | undefined;

export const saveSystem = (system: SavedSystem): void => localStorage.setItem(SYSTEM, JSON.stringify(system));
