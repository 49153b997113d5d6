import type { MissionType } from '../missions/missions';
import { firstMornings, type Morning } from '../mornings/morning';
import { type LocalDate, shiftDate } from '../time/calendar';

export type MissionFilter = MissionType | 'all';

/** How much history shows without Pro, today included. */
export const FREE_DAYS = 7;

/** Newest first. */
export const freeDates = (today: LocalDate): LocalDate[] =>
  Array.from({ length: FREE_DAYS }, (_, daysAgo) => shiftDate(today, -daysAgo));

/** Each day's first morning is found before filtering, so a filter never makes a later alarm count. */
export const countedMornings = (mornings: readonly Morning[], filter: MissionFilter): Morning[] =>
  firstMornings(mornings).filter(({ missionType }) => filter === 'all' || missionType === filter);
