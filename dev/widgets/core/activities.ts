import { HOUR, MINUTE } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';
import type { Card } from '@/domain/widgets/format';

import { entryAt } from './entry';
import { inForce, type Timeline } from './timeline';

/** iOS ends a live activity after eight hours, and keeps it on the lock screen for four more. */
export const ACTIVE_LIMIT = 8 * HOUR;
export const VISIBLE_LIMIT = 12 * HOUR;
const RESULT_LENGTH = 5 * MINUTE;

export interface Face {
  card: Card;
  countdownTo?: Instant;
}

export interface LiveContent {
  /** `result` is Morning's last content. */
  kind: 'tonight' | 'morning' | 'result';
  /** Its kind and set time. No two enabled alarms share a minute, so it names the alarm too. */
  key: string;
  face: Face;
  until: Instant;
  /** Shown from `until`: the one change that iOS makes to an activity without running the app. */
  after: Face;
}

/** The live activities that the file calls for at an instant. */
export function wantedActivities(timeline: Timeline | null, now: Instant): LiveContent[] {
  const { state } = entryAt(timeline, now).card;
  if (!timeline?.liveActivities || state === 'stale') return [];

  const counting = (
    kind: 'tonight' | 'morning',
    { key, card }: { key: string; card: Card },
    until: Instant,
  ) => {
    const then = entryAt(timeline, until);
    const after = { card: then.card, countdownTo: then.countdown?.to };
    return { kind, key: `${kind} ${key}`, face: { card, countdownTo: until }, until, after };
  };
  const morning = inForce(timeline.mornings, now);
  if (morning && state === 'ringing') return [counting('morning', morning, morning.end)];

  const wanted: LiveContent[] = [];
  if (morning && now < morning.start + RESULT_LENGTH) {
    const face = { card: morning.card };
    wanted.push({ kind: 'result', key: 'result', face, until: morning.start + RESULT_LENGTH, after: face });
  }
  const next = timeline.rings.find(({ at }) => at > now);
  // Started any earlier, Tonight would leave the lock screen before its alarm.
  if (next?.card.state === 'next' && next.at - now <= VISIBLE_LIMIT)
    wanted.push(counting('tonight', next, next.at));
  return wanted;
}

/** Android's ring has its own notification, and only a task that the user has begun may be a Live Update. */
export const wantedNotifications = (timeline: Timeline | null, now: Instant, dismissed: readonly string[]) =>
  wantedActivities(timeline, now).filter(
    ({ kind, key, face }) =>
      (kind === 'tonight' || face.card.percent !== undefined) && !dismissed.includes(key),
  );
