import * as z from 'zod/v3';

import { DIFFICULTIES, type Mission, MISSION_TYPES } from './missions';

const missionSchema = z.object({ missionType: z.enum(MISSION_TYPES), difficulty: z.enum(DIFFICULTIES) });

const FALLBACKS = ['cameraDenied', 'cameraFailed', 'crashed', 'wayOut'] as const;
/** Why math stands in for the planned mission. */
export type Fallback = (typeof FALLBACKS)[number];

/** The one mission in hand, fixed when its ring began. */
export const missionRunSchema = z.object({
  /** Test alarm and Try mission are rehearsals: they can be left, and leave no history. */
  purpose: z.enum(['morning', 'test', 'try']),
  /** Every morning that has joined it, oldest first. */
  morningIds: z.array(z.string()),
  label: z.string(),
  planned: missionSchema,
  fallback: z.nullable(z.enum(FALLBACKS)),
  /** Progress towards the performed mission's target. */
  done: z.number().int().safe().nonnegative(),
});
export type MissionRun = z.infer<typeof missionRunSchema>;

export function startRun(
  purpose: MissionRun['purpose'],
  { label, missionType, difficulty }: Mission & { label: string },
): MissionRun {
  return { purpose, morningIds: [], label, planned: { missionType, difficulty }, fallback: null, done: 0 };
}

/** A fault of ours or of the phone gets easy math. The way out that a sleeper can choose is never the easy way. */
export function performedMission({ planned, fallback }: MissionRun): Mission {
  if (!fallback) return planned;
  return { missionType: 'math', difficulty: fallback === 'wayOut' ? 'hard' : 'easy' };
}

export const withFallback = (run: MissionRun, fallback: Fallback): MissionRun =>
  run.fallback ? run : { ...run, fallback, done: 0 };
