import type { WallClock } from '../time/wallClock';

/** Derived from the set date and time, so a repeated event can't make two mornings. */
export const morningId = (alarmId: string, { date, time }: WallClock): string => `${alarmId}@${date}T${time}`;

/** The ring at the set time after an early Smart Wake ring was lost. */
export const secondMorningId = (firstId: string): string => `${firstId}#2`;
