import type { Instant, OffsetAt } from '@/domain/time/wallClock';

/** The app's only source of time and timers. Its members work unbound. */
export interface Clock {
  now: () => Instant;
  /** Milliseconds since boot, sleep included. Setting the clock doesn't move it. */
  monotonic: () => number;
  /** Straight from the operating system, because Hermes caches the zone. */
  offsetAt: OffsetAt;
  /** Runs once after a span of monotonic time. Returns a function that cancels it. */
  after: (ms: number, run: () => void) => () => void;
}
