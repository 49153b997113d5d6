import { HOUR } from '@/domain/time/units';
import type { Instant, OffsetAt } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';

import { Timers } from './system/Timers';
import { instantOf, offsetsOf } from './system/zones';

/** A wall clock that can be set, a monotonic one that can't, and a zone. It stands still until time is passed. */
export class FakeClock implements Clock {
  /** The system's own. A running app has a queue of its own, which dies with it. */
  readonly timers = new Timers(() => this.uptime);
  private wall: Instant;
  private offsets: OffsetAt;

  constructor(
    now: string | Instant,
    private zoneName: string,
    private uptime = HOUR,
  ) {
    this.wall = instantOf(now);
    this.offsets = offsetsOf(zoneName);
  }

  now = (): Instant => this.wall;
  monotonic = (): number => this.uptime;
  offsetAt: OffsetAt = (instant) => this.offsets(instant);
  after = this.timers.after;

  get zone(): string {
    return this.zoneName;
  }

  set(now: string | Instant): void {
    this.wall = instantOf(now);
  }

  setZone(zone: string): void {
    this.offsets = offsetsOf(zone);
    this.zoneName = zone;
  }

  /** Moves both clocks and runs nothing. */
  pass(ms: number): void {
    this.wall += ms;
    this.uptime += ms;
  }

  /** For a clock outside a `FakePhone`: passes time, running each timer at its moment. */
  advance(ms: number): void {
    const end = this.uptime + ms;
    do this.pass(Math.min(end - this.uptime, this.timers.msUntilDue()));
    while (this.timers.runNext());
  }

  boot(): void {
    this.timers.clear();
    this.uptime = 0;
  }
}
