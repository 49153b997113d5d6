import type { SleepSample } from '@/domain/pro/sleep';
import { HOUR } from '@/domain/time/units';

export const SLEEP_LOOKBACK = 8 * HOUR;

/** Smart Wake's own checks run in native code. The app reads only to show whether sleep data is arriving. */
export interface SleepReader {
  /** The last eight hours. Empty with no data, no permission or a locked health store. */
  recentSamples(): Promise<SleepSample[]>;
}
