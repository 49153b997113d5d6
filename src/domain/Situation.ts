import type { Outlook } from './alarms/upcoming';
import type { MissionRun } from './missions/missionRun';
import type { Morning } from './mornings/morning';
import { MORNING_LENGTH } from './mornings/timing';
import type { RestDays } from './streaks/restDays';
import { countMornings, streakOn, type StreakState } from './streaks/streak';
import { dateAt, type Instant } from './time/wallClock';
import type { Locale } from './time/words';

/**
 * How things stand at one moment: what the screens, the widgets and the bedtime lock are all worked out from.
 * Its alarms are as they will ring, so with a lapse applied, and its mornings are the recent ones.
 */
export interface Situation extends Outlook {
  locale: Locale;
  /** The streak over all history older than `mornings`. */
  earlierStreak: StreakState;
  restDays: RestDays;
  /** The pending mornings' mission. Never a rehearsal. */
  run: MissionRun | null;
  /** Each pending morning's deadline on the clock as it is now set, by morning id. */
  deadlines: Readonly<Record<string, Instant>>;
  /** Enabled alarms that won't sound: all of them without permission, or those that failed to arm. */
  silentAlarmIds: readonly string[];
  liveActivities: boolean;
}

export const deadlineOf = ({ id, rangAt }: Morning, { deadlines }: Pick<Situation, 'deadlines'>): Instant =>
  deadlines[id] ?? Date.parse(rangAt) + MORNING_LENGTH;

export function shownStreak({
  earlierStreak,
  mornings,
  restDays,
  now,
  offsetAt,
}: Pick<Situation, 'earlierStreak' | 'mornings' | 'restDays' | 'now' | 'offsetAt'>): StreakState {
  const streak = countMornings(earlierStreak, mornings, restDays);
  return { ...streak, current: streakOn(streak, dateAt(now, offsetAt), restDays) };
}
