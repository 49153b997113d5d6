import type { Instant } from '@/domain/time/wallClock';
import type { Readiness } from '@/services/scheduler/AlarmScheduler';

import type { IosState } from '../core/ios/refire';
import { emptyState, type Moment, type RingEvent } from '../core/state';

import {
  type AppStatus,
  DEFAULT_SETTINGS,
  type RingAlert,
  type RingSettings,
  type RingWorld,
  type Sounding,
} from './world';

/** What either platform's phone remembers. Plain JSON, so that it survives a page reload. */
export interface Handset {
  file: IosState | 'missing' | 'unreadable';
  app: AppStatus;
  on: boolean;
  boots: number;
  settings: RingSettings;
  /** When the running process's timer fires, in monotonic time. */
  tickAt: number | null;
  lastDelivery: 'ring' | 'dismissal' | null;
}

export const newHandset = (): Handset => ({
  file: 'missing',
  app: 'closed',
  on: true,
  boots: 0,
  settings: DEFAULT_SETTINGS,
  tickAt: null,
  lastDelivery: null,
});

export const TICK: RingEvent = { kind: 'tick' };

/** An operating system together with the native shell that runs the ring's core on it. */
export abstract class FakeSystem<Held> {
  constructor(
    protected readonly world: RingWorld,
    readonly handset: Handset,
    /** What the system holds for the app. Plain JSON too. */
    public held: Held,
  ) {}

  abstract get sounding(): Sounding | null;
  abstract get alert(): RingAlert | null;
  abstract get nextRingAt(): Instant | null;
  abstract get readiness(): Readiness;
  /** The next instant at which the system acts by itself. */
  protected abstract get dueAt(): Instant | null;

  /** The shell's loop: step the core, save, and make the system hold the plan. */
  abstract dispatch(event: RingEvent): void;
  abstract appChanged(): void;
  abstract timeChanged(): void;
  abstract conditionsChanged(): void;
  abstract swipeAway(reported: boolean): void;
  abstract pressStartMission(): void;
  abstract redeliver(): void;
  abstract powerOff(): void;
  abstract powerOn(): void;
  abstract forget(): void;
  protected abstract deliverDue(): void;

  msUntilDue(): number | null {
    const { on, tickAt } = this.handset;
    const wait = Math.min(
      (this.dueAt ?? Infinity) - this.world.now(),
      (tickAt ?? Infinity) - this.world.monotonic(),
    );
    return on && wait < Infinity ? Math.max(0, wait) : null;
  }

  runDue() {
    if (!this.handset.on) return;
    if ((this.dueAt ?? Infinity) <= this.world.now()) this.deliverDue();
    if ((this.handset.tickAt ?? Infinity) <= this.world.monotonic()) this.dispatch(TICK);
  }

  protected moment(permitted: boolean, unattended: boolean): Moment {
    const { world, handset } = this;
    return {
      now: world.now(),
      monotonic: world.monotonic(),
      boot: String(handset.boots),
      zone: world.zone(),
      offsetAt: world.offsetAt,
      permitted,
      unattended,
    };
  }

  protected load(moment: Moment): IosState {
    const { file } = this.handset;
    return typeof file === 'string' ? emptyState(moment, file === 'unreadable') : file;
  }

  protected setTimer(ms: number | null) {
    this.handset.tickAt = ms === null ? null : this.world.monotonic() + ms;
  }

  protected readSleep() {
    const samples = this.world.readSleep().map(({ end, stage }) => ({ end: Date.parse(end), stage }));
    this.dispatch({ kind: 'sleepRead', samples });
  }
}
