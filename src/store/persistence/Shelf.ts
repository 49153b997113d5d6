import isEqual from 'fast-deep-equal';
import type * as z from 'zod/v3';

import { Refusal } from '@/domain/Refusal';
import type { Storage } from '@/services/storage/Storage';

import { decode, encode } from './format';

export type Unread = 'failed' | 'newer';

const UNREAD_MESSAGES: Record<Unread, string> = {
  failed: 'Daywon couldn’t read its saved data, so it won’t write over it. Try again, or restart your phone.',
  newer: 'Your data was saved by a newer Daywon. Update the app to change it.',
};

export const writeRefusal = () =>
  new Refusal('Daywon couldn’t save. Your phone’s storage may be full: free some space and try again.');

/** One reading of storage, which remembers what it couldn't read and never writes over that. */
export class Shelf {
  readonly unread = new Map<string, Unread>();
  /** Keys whose text was set aside and has not been replaced yet. */
  readonly damaged = new Set<string>();
  /** What each key is known to hold. Records are never changed in place, so an unchanged one compares at once. */
  private readonly held = new Map<string, unknown>();

  constructor(
    private readonly storage: Storage,
    /** Null when not even the list of keys could be had. */
    readonly keys: Set<string> | null,
    private readonly newUuid: () => string,
    private readonly onSetAside: () => void,
  ) {}

  async read<T>(key: string, schema: z.ZodType<T>, absent: T): Promise<T> {
    if (this.keys?.has(key) === false) {
      this.held.set(key, absent);
      return absent;
    }
    this.unread.set(key, 'failed');
    if (!this.keys) return absent;
    try {
      const text = (await this.storage.getItem(key)) ?? encode(absent);
      const decoded = decode(text, schema);
      if (decoded.state === 'newer') {
        this.unread.set(key, 'newer');
        return absent;
      }
      if (decoded.state === 'damaged') {
        await this.storage.setItem(`aside/${key}/${this.newUuid()}`, text);
        this.damaged.add(key);
        this.onSetAside();
      }
      this.unread.delete(key);
      if (decoded.state === 'whole') this.held.set(key, decoded.value);
      else this.held.delete(key);
      return decoded.value ?? absent;
    } catch {
      return absent;
    }
  }

  canWrite(key: string): boolean {
    return this.keys !== null && !this.unread.has(key);
  }

  /** Leaves a key alone when it already holds the value. */
  async write(key: string, value: unknown): Promise<void> {
    if (!this.canWrite(key)) throw new Refusal(UNREAD_MESSAGES[this.unread.get(key) ?? 'failed']);
    if (isEqual(this.held.get(key), value)) return;
    await this.storage.setItem(key, encode(value)).catch(() => Promise.reject(writeRefusal()));
    this.held.set(key, value);
    this.keys?.add(key);
    this.damaged.delete(key);
  }

  /** True when what was loaded from a key may be less than what was stored. */
  isInDoubt(key: string): boolean {
    return this.unread.has(key) || this.damaged.has(key);
  }
}
