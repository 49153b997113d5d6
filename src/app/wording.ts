import type { Situation } from '@/domain/Situation';
import { dateAt, type Instant, type WallClock } from '@/domain/time/wallClock';
import { formatCountdown, formatDay, formatTime } from '@/domain/time/words';

export const countDays = (days: number): string => `${days} ${days === 1 ? 'day' : 'days'}`;

/** "Tomorrow, 6:30 AM". */
export const describeRing = (
  { date, time }: WallClock,
  { now, offsetAt, locale }: Pick<Situation, 'now' | 'offsetAt' | 'locale'>,
): string => `${formatDay(date, dateAt(now, offsetAt), locale)}, ${formatTime(time, locale)}`;

/** "in 7 h 48 min". It is drawn as a minute begins and has to hold for all of it, the last one too. */
export const describeWait = (at: Instant, now: Instant): string => `in ${formatCountdown(at - now - 1)}`;
