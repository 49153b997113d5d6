import type { Clock } from '@/services/clock/Clock';
import type { Device } from '@/services/device/Device';
import type { Storage } from '@/services/storage/Storage';

/** AsyncStorage's defaults on Android: a larger entry can be written but not read back. */
const ANDROID_ENTRY_LIMIT = 2 * 1024 * 1024;
const ANDROID_TOTAL_LIMIT = 6 * 1024 * 1024;

/** Where the text is really kept. A `Map` is one. */
export interface Disk {
  keys(): Iterable<string>;
  get(key: string): string | undefined;
  /** For a disk that can tell without reading the text. */
  lengthOf?(key: string): number;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
}

const utf8 = new TextEncoder();

export class FakeStorage implements Storage {
  /** How long each call takes on the phone's clock. */
  delayMs = 0;
  /** True fails every read, the list of keys included. A pattern fails the keys that it matches. */
  failReads: boolean | RegExp = false;
  /** A full disk refuses every write, and still removes. */
  full = false;

  /** Writes and removals that took effect. */
  writes = 0;
  bytesWritten = 0;
  readonly keysRead = new Set<string>();

  private readonly delayed = new Set<() => void>();

  constructor(
    private readonly clock: Pick<Clock, 'after'>,
    private readonly platform: Device['platform'] = 'ios',
    readonly disk: Disk = new Map(),
  ) {}

  async getAllKeys(): Promise<string[]> {
    if (this.delayMs > 0) await this.delay();
    if (this.failReads === true) throw new Error('The storage can’t be read.');
    return [...this.disk.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.delayMs > 0) await this.delay();
    if (this.failReads === true || (this.failReads && this.failReads.test(key))) {
      throw new Error(`${key} can’t be read.`);
    }
    this.keysRead.add(key);
    const value = this.disk.get(key) ?? null;
    if (this.platform === 'android' && value && value.length > ANDROID_ENTRY_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.delayMs > 0) await this.delay();
    const overLimit =
      this.platform === 'android' && this.sizeWithout(key) + value.length > ANDROID_TOTAL_LIMIT;
    if (this.full || overLimit) throw new Error('database or disk is full');
    this.disk.set(key, value);
    this.writes++;
    this.bytesWritten += utf8.encode(value).length;
  }

  async removeItem(key: string): Promise<void> {
    if (this.delayMs > 0) await this.delay();
    this.disk.delete(key);
    this.writes++;
  }

  /** The app died, so the calls that it was still waiting for never happen. */
  dropDelayed(): void {
    this.delayed.forEach((cancel) => cancel());
    this.delayed.clear();
  }

  private delay(): Promise<void> {
    return new Promise((resolve) => this.delayed.add(this.clock.after(this.delayMs, resolve)));
  }

  private sizeWithout(key: string): number {
    const { disk } = this;
    let size = 0;
    for (const other of disk.keys()) {
      if (other !== key) size += disk.lengthOf?.(other) ?? disk.get(other)?.length ?? 0;
    }
    return size;
  }
}
