import type { WallClock } from '../time/wallClock';

/** Derived from the set date and time, so a repeated event can't make two mornings. */
export const morningId = (alarmId: string, { date, time }: WallClock): string => `${alarmId}@${date}T${time}`;

/** The ring at the set time after an early Smart Wake ring was lost. */
export const secondMorningId = (firstId: string): string => `${firstId}#2`;

/** What either kind of id was made from. */
export function readMorningId(id: string): (WallClock & { alarmId: string }) | null {
  const [, alarmId, date, time] = /^(.+)@(\d{4}-\d\d-\d\d)T(\d\d:\d\d)(?:#2)?$/.exec(id) ?? [];
  return alarmId && date && time ? { alarmId, date, time } : null;
}
