interface Timer {
  dueAt: number;
  run: () => void;
}

/** A queue of timers that run only when told to. */
export class Timers {
  private queue: Timer[] = [];

  constructor(private readonly monotonic: () => number) {}

  get waiting(): number {
    return this.queue.length;
  }

  after = (ms: number, run: () => void): (() => void) => {
    const timer = { dueAt: this.monotonic() + Math.max(0, Math.ceil(ms)), run };
    this.queue.splice(this.queue.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1, 0, timer);
    return () => void (this.queue = this.queue.filter((other) => other !== timer));
  };

  msUntilDue(): number {
    return Math.max(0, (this.queue[0]?.dueAt ?? Infinity) - this.monotonic());
  }

  /** Runs the earliest timer if it is due, and says whether it was. */
  runNext(): boolean {
    if (this.msUntilDue() > 0) return false;
    this.queue.shift()?.run();
    return true;
  }

  clear(): void {
    this.queue = [];
  }
}
