import { morningId } from '@/domain/mornings/morningId';
import { MINUTE } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';

import { begin, spend } from './mornings';
import type { Armed, RingState, SleepEnd } from './state';

/** Spent in place of the morning's own id, which leaves its set time armed. */
export const earlyMark = (id: string): string => `${id}#early`;

const minuteOf = (instant: Instant) => Math.floor(instant / MINUTE);

/** When the next occurrence's window opens, unless it has none or has rung early already. */
function windowStart(state: RingState, { alarm, next }: Armed): Instant | null {
  if (!next || alarm.smartWakeMinutes === null || !state.seen.permitted) return null;
  const start = next.at - alarm.smartWakeMinutes * MINUTE;
  const rangEarly = start <= state.seen.now && state.spent.includes(earlyMark(morningId(alarm.id, next)));
  return rangEarly ? null : start;
}

function firstWindowStart(state: RingState): Instant | null {
  let first: Instant | null = null;
  for (const armed of state.alarms) {
    const start = windowStart(state, armed);
    if (start !== null && (first === null || start < first)) first = start;
  }
  return first;
}

/** Whether the shell should read sleep now and answer with `sleepRead`. */
export function wantsSleep(state: RingState): boolean {
  const start = firstWindowStart(state);
  return start !== null && start <= state.seen.now && state.sleepReadMinute !== minuteOf(state.seen.now);
}

export function nextSleepCheck(state: RingState): Instant | null {
  const start = firstWindowStart(state);
  return start === null ? null : Math.max(start, (minuteOf(state.seen.now) + 1) * MINUTE);
}

export function wakeLightSleeper(draft: RingState, samples: SleepEnd[]) {
  const { now } = draft.seen;
  draft.sleepReadMinute = minuteOf(now);
  let latest: SleepEnd | null = null;
  for (const sample of samples) {
    if (sample.stage !== 'inBed' && sample.end <= now && (!latest || sample.end >= latest.end))
      latest = sample;
  }
  if (latest?.stage !== 'awake' && latest?.stage !== 'core') return;

  for (const armed of draft.alarms) {
    const start = windowStart(draft, armed);
    if (!armed.next || start === null || latest.end < start) continue;
    const id = morningId(armed.alarm.id, armed.next);
    spend(draft, earlyMark(id));
    begin(draft, { morningId: id, alarm: armed.alarm, startedAt: draft.steady }, armed.next);
  }
}
