import equal from 'fast-deep-equal';

import type { Instant } from '@/domain/time/wallClock';

import { ACTIVE_LIMIT, type LiveContent } from './activities';

const KEYS_REMEMBERED = 8;

/** An activity that iOS still shows. One that has ended can be removed, but no longer updated. */
export interface ShownActivity {
  id: string;
  startedAt: Instant;
  ended: boolean;
  content: LiveContent;
}

export type ActivityStep =
  | { action: 'start'; content: LiveContent }
  | { action: 'update' | 'finish'; id: string; content: LiveContent }
  | { action: 'remove'; id: string };

export interface ActivityScene {
  now: Instant;
  wanted: LiveContent[];
  shown: ShownActivity[];
  /** Keys that were started and never taken down by the app. One that isn't shown was dismissed by the user. */
  started: string[];
  /** iOS starts an activity only for an app in the foreground, or from an alarm's button. */
  canStart: boolean;
}

/** A fresh eight hours are worth taking once they reach the morning's deadline. */
function needsRenewal({ ended, startedAt }: ShownActivity, content: LiveContent, now: Instant): boolean {
  const neededUntil = content.after.countdownTo ?? content.until;
  return ended || (startedAt + ACTIVE_LIMIT < neededUntil && now + ACTIVE_LIMIT >= neededUntil);
}

function hasBecomeMorning({ ended, content: { kind, until, after } }: ShownActivity, now: Instant): boolean {
  return kind === 'tonight' && !ended && until <= now && now < (after.countdownTo ?? until);
}

/** The steps that make what iOS shows equal what is wanted, removals first. */
export function planActivities({ now, wanted, shown, started, canStart }: ActivityScene): ActivityStep[] {
  const steps: ActivityStep[] = [];
  const kept = new Set<string>();
  for (const content of wanted) {
    const same = shown.find((activity) => activity.content.key === content.key);
    if (content.kind === 'result') {
      const morning = shown.find((activity) => activity.content.kind === 'morning' && !activity.ended);
      if (morning) steps.push({ action: 'finish', id: morning.id, content });
      const result = morning ?? same;
      if (result) kept.add(result.id);
    } else if (same && !(canStart && needsRenewal(same, content, now))) {
      kept.add(same.id);
      if (!equal(same.content, content)) steps.push({ action: 'update', id: same.id, content });
    } else if (canStart && (same || !started.includes(content.key))) {
      steps.push({ action: 'start', content });
    } else if (!canStart && content.kind === 'morning') {
      const tonight = shown.find((activity) => hasBecomeMorning(activity, now));
      if (tonight) kept.add(tonight.id);
    }
  }
  const removals = shown
    .filter(({ id }) => !kept.has(id))
    .map(({ id }) => ({ action: 'remove' as const, id }));
  return [...removals, ...steps];
}

/** `started` after a step that succeeded. */
export function rememberStep(
  started: string[],
  step: ActivityStep,
  shown: readonly ShownActivity[],
): string[] {
  if (step.action === 'update') return started;
  if (step.action === 'start') return [...started, step.content.key].slice(-KEYS_REMEMBERED);
  return started.filter((key) => key !== shown.find(({ id }) => id === step.id)?.content.key);
}
