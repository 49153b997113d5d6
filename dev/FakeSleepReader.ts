import type { SleepSample } from '@/domain/pro/sleep';
import type { Instant } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';
import { SLEEP_LOOKBACK, type SleepReader } from '@/services/sleep/SleepReader';

export interface SavedSleep {
  samples: SleepSample[];
  locked: boolean;
  lateByMs: number;
}

/** A health store, and the tracker that feeds it. */
export class FakeSleepReader implements SleepReader {
  samples: SleepSample[];
  /** HealthKit can't be read while the phone is locked. */
  locked: boolean;
  /** How long the tracker takes to hand a sample over. Most wait until their wearer is up. */
  lateByMs: number;

  private readonly clock: Pick<Clock, 'now'>;
  private readonly isPermitted: () => boolean;

  constructor(
    clock: Pick<Clock, 'now'>,
    isPermitted: () => boolean = () => true,
    saved: SavedSleep = { samples: [], locked: false, lateByMs: 0 },
  ) {
    this.clock = clock;
    this.isPermitted = isPermitted;
    this.samples = saved.samples;
    this.locked = saved.locked;
    this.lateByMs = saved.lateByMs;
  }

  async recentSamples(): Promise<SleepSample[]> {
    return this.read();
  }

  /** What native code gets when it asks at an instant. */
  read(at: Instant = this.clock.now()): SleepSample[] {
    if (this.locked || !this.isPermitted()) return [];
    return this.samples
      .filter(({ end }) => Date.parse(end) + this.lateByMs <= at && Date.parse(end) > at - SLEEP_LOOKBACK)
      .sort((a, b) => Date.parse(a.end) - Date.parse(b.end));
  }

  save(): SavedSleep {
    return { samples: this.samples, locked: this.locked, lateByMs: this.lateByMs };
  }
}
