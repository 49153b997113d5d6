import type { Instant } from '@/domain/time/wallClock';

import { ACTIVE_LIMIT, type Face } from './core/activities';
import type { ShownActivity } from './core/activityPlan';

/** iOS redraws an activity when it goes stale, unless the eight hours ran out first. */
export const faceOf = ({ content, startedAt }: ShownActivity, now: Instant): Face =>
  now >= content.until && content.until < startedAt + ACTIVE_LIMIT ? content.after : content.face;
