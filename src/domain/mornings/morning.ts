import * as z from 'zod/v3';

import { type MissionRun, performedMission } from '../missions/missionRun';
import { DIFFICULTIES, MISSION_TYPES, MISSIONS, missionTarget } from '../missions/missions';
import { dateTimeSchema, localDateSchema, localTimeSchema } from '../time/schemas';
import { SECOND } from '../time/units';
import { type Instant, type OffsetAt, toIso, toWallClock } from '../time/wallClock';

export const morningSchema = z.object({
  id: z.string(),
  alarmId: z.string(),
  /** The local date of the set time. */
  date: localDateSchema,
  /** Wall-clock times are kept as they were, so history reads the same after a trip. */
  setTime: localTimeSchema,
  upAt: z.nullable(localTimeSchema),
  scheduledAt: dateTimeSchema,
  rangAt: dateTimeSchema,
  outcome: z.enum(['pending', 'won', 'lost', 'skipped']),
  /** The mission performed, which after a fallback is not the one planned. */
  missionType: z.enum(MISSION_TYPES),
  difficulty: z.enum(DIFFICULTIES),
  plannedMissionType: z.enum(MISSION_TYPES),
  completedAt: z.nullable(dateTimeSchema),
  repsCounted: z.nullable(z.number().int().safe().nonnegative()),
  secondsToDismiss: z.nullable(z.number().int().safe().nonnegative()),
  /** When it stopped being pending, whatever the outcome. */
  settledAt: z.nullable(dateTimeSchema),
});
export type Morning = z.infer<typeof morningSchema>;
export type Outcome = Morning['outcome'];
export type Result = Exclude<Outcome, 'pending'>;

export const isPending = ({ outcome }: Morning): boolean => outcome === 'pending';

/** Only Smart Wake rings before the set time. */
export const rangEarly = ({ rangAt, scheduledAt }: Morning): boolean =>
  Date.parse(rangAt) < Date.parse(scheduledAt);

export interface Settlement {
  result: Result;
  at: Instant;
  /** Monotonic time since the first ring. */
  elapsedMs: number;
}

export function settleMorning(
  morning: Morning,
  { result, at, elapsedMs }: Settlement,
  run: MissionRun | null,
  offsetAt: OffsetAt,
): Morning {
  const ownRun = run?.morningIds.includes(morning.id) ? run : null;
  const settled = {
    ...morning,
    ...(ownRun && performedMission(ownRun)),
    outcome: result,
    settledAt: toIso(at),
  };
  const countsReps = MISSIONS[settled.missionType].unit === 'reps';
  if (result !== 'won') return { ...settled, repsCounted: countsReps && ownRun?.done ? ownRun.done : null };
  return {
    ...settled,
    completedAt: toIso(at),
    upAt: toWallClock(at, offsetAt).time,
    repsCounted: countsReps ? missionTarget(settled) : null,
    secondsToDismiss: Math.max(0, Math.floor(elapsedMs / SECOND)),
  };
}

/** The morning that counts on each day, by date. History is kept in the order that it rang. */
export function firstMornings<M extends Pick<Morning, 'date'>>(mornings: readonly M[]): M[] {
  const byDate = new Map<string, M>();
  for (const morning of mornings) if (!byDate.has(morning.date)) byDate.set(morning.date, morning);
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
