import { ringModule } from '../../../modules/ring';
import type { Clock } from './Clock';

export const phoneClock: Clock = {
  now: () => Date.now(),
  // `performance.now()` stops while the phone sleeps.
  monotonic: () => ringModule.monotonic(),
  offsetAt: (instant) => ringModule.offsetAt(instant),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
