import { PROGRESS_HOLD } from '../../mornings/timing';
import { SECOND } from '../../time/units';

/** After the breathing comes a short wait for "I'm up". Whoever misses it has dozed off. */
export type Sitting = { phase: 'breathing' | 'waking'; secondsLeft: number } | { phase: 'dozed' };

const WAKING_SECONDS = PROGRESS_HOLD / SECOND;
const REPORT_EVERY = 5;

export function sittingAt(second: number, target: number): Sitting {
  if (second < target) return { phase: 'breathing', secondsLeft: target - second };
  const secondsLeft = target + WAKING_SECONDS - second;
  return secondsLeft > 0 ? { phase: 'waking', secondsLeft } : { phase: 'dozed' };
}

/** Only "I'm up" reaches the target. Without it, a finished minute is worth nothing. */
export const progressAt = (second: number, target: number): number => (second < target ? second : 0);

/** Whether to keep the ring silent for another while. The last time is as the minute ends. */
export const renewsSilence = (from: number, to: number, target: number): boolean =>
  from < target && (to >= target || Math.floor(to / REPORT_EVERY) > Math.floor(from / REPORT_EVERY));
