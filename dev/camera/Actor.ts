const REP_MS = 2000;
const FRAMES_PER_REP = 40;
const FRAME_MS = REP_MS / FRAMES_PER_REP;

export interface ActedFrame {
  at: number;
  /** How far through a rep, from 0 to 1. */
  phase: number;
}

/** Directs the acted figure. Its frames carry their own time, so they count while the phone's clock stands still. */
export class Actor {
  private at = 0;
  private frame = 0;
  private show: ((frame: ActedFrame) => void) | null = null;
  private autoplay = false;
  private ticker: ReturnType<typeof setInterval> | undefined;

  /** Called by the open camera. Returns a function that closes it. */
  enter(show: (frame: ActedFrame) => void): () => void {
    this.show = show;
    this.frame = 0;
    this.setAutoplay(this.autoplay);
    return () => {
      this.show = null;
      clearInterval(this.ticker);
    };
  }

  get filmed(): boolean {
    return this.show !== null;
  }

  setAutoplay(on: boolean): void {
    this.autoplay = on;
    clearInterval(this.ticker);
    if (on && this.show) this.ticker = setInterval(() => this.move(), FRAME_MS);
  }

  private move(): void {
    this.frame = (this.frame + 1) % FRAMES_PER_REP;
    this.showAfter(FRAME_MS);
  }

  showAfter(ms: number): void {
    this.at += ms;
    this.show?.({ at: this.at, phase: this.frame / FRAMES_PER_REP });
  }

  async doReps(count: number, advance: (ms: number) => Promise<void> | void): Promise<void> {
    for (let rep = 0; rep < count; rep++) {
      await advance(REP_MS);
      do this.move();
      while (this.frame !== 0);
    }
  }
}
