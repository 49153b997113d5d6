import isEqual from 'fast-deep-equal';

import { type LockConfig, lockInForce, type LockSpan, lockSpan } from '@/domain/pro/bedtimeLock';
import { type Instant, type OffsetAt, toIso } from '@/domain/time/wallClock';
import type { AppLock } from '@/services/appLock/AppLock';
import type { Clock } from '@/services/clock/Clock';

/** Made-up apps. Each `icon` is an Ionicons name. */
export const DISTRACTING_APPS = [
  { id: 'scrollo', name: 'Scrollo', icon: 'infinite', color: '#E1306C' },
  { id: 'cliptide', name: 'Cliptide', icon: 'play', color: '#E5322D' },
  { id: 'natterbox', name: 'Natterbox', icon: 'chatbubbles', color: '#1E9E57' },
  { id: 'gemtumble', name: 'Gem Tumble', icon: 'diamond', color: '#7B4DFF' },
] as const;
export type DistractingAppId = (typeof DISTRACTING_APPS)[number]['id'];

export interface AppPicker {
  /** Ticked when the picker opens. */
  selected: DistractingAppId[];
  confirm(apps: readonly DistractingAppId[]): void;
  cancel(): void;
}

export interface SavedAppLock {
  available: boolean;
  locks: LockConfig[];
}

const ALL_APPS = DISTRACTING_APPS.map(({ id }) => id);

const selectionToken = (apps: readonly DistractingAppId[]): string | null => apps.join(',') || null;

const appsIn = (token: string | null) => ALL_APPS.filter((id) => token?.split(',').includes(id));

/**
 * Ties each pending morning's lock to its deadline and drops those of mornings that are over, so that no change of
 * clock or zone can prolong one or bring it back. A lock that ends at an instant is one whose morning has rung.
 */
export const shortened = (
  locks: readonly LockConfig[],
  deadlines: Record<string, Instant>,
  offsetAt: OffsetAt,
) =>
  locks.flatMap((lock) => {
    const hasRung = lock.endAt.endsWith('Z');
    const ends = Object.entries(deadlines).flatMap(([id, deadline]) =>
      hasRung || id.endsWith(`@${lock.endAt}`) ? deadline : [],
    );
    if (ends.length === 0) return hasRung ? [] : lock;
    return { ...lock, endAt: toIso(Math.min(Math.max(...ends), lockSpan(lock, offsetAt).end)) };
  });

export class FakeAppLock implements AppLock {
  available: boolean;
  locks: LockConfig[];
  /** Draws the system's picker. Until something does, every app is chosen at once. */
  onPicker: (picker: AppPicker) => void = (picker) => picker.confirm(ALL_APPS);

  private readonly clock: Clock;
  private readonly isPermitted: () => boolean;

  constructor(
    clock: Clock,
    isPermitted: () => boolean = () => true,
    saved: SavedAppLock = { available: true, locks: [] },
  ) {
    this.clock = clock;
    this.isPermitted = isPermitted;
    this.available = saved.available;
    this.locks = saved.locks;
  }

  chooseApps(currentToken: string | null): Promise<string | null> {
    return new Promise((resolve) =>
      this.onPicker({
        selected: appsIn(currentToken),
        confirm: (apps) => resolve(selectionToken(apps)),
        cancel: () => resolve(currentToken),
      }),
    );
  }

  async setLocks(locks: LockConfig[]): Promise<void> {
    this.locks = locks;
  }

  /** Android's ring calls this with every pending morning's deadline, since it runs with the app closed. */
  endBy(deadlines: Record<string, Instant>): void {
    const locks = shortened(this.locks, deadlines, this.clock.offsetAt);
    if (!isEqual(locks, this.locks)) this.locks = locks;
  }

  isShielded(app: DistractingAppId): boolean {
    return appsIn(this.inForce()?.appSelectionToken ?? null).includes(app);
  }

  /** When the shield will lift by itself. Null while nothing is shielded. */
  shieldedUntil(): Instant | null {
    const lock = this.inForce();
    return lock && lockSpan(lock, this.clock.offsetAt).end;
  }

  /** When apps are shielded. */
  spans(): LockSpan[] {
    if (!this.available || !this.isPermitted()) return [];
    return this.locks.map((lock) => lockSpan(lock, this.clock.offsetAt));
  }

  save(): SavedAppLock {
    return { available: this.available, locks: this.locks };
  }

  private inForce(): LockConfig | null {
    if (!this.available || !this.isPermitted()) return null;
    return lockInForce(this.locks, this.clock.now(), this.clock.offsetAt);
  }
}
