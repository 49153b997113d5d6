import type { AlarmDraft } from '../alarms/alarm';
import { type MissionRun, startRun } from '../missions/missionRun';
import { SECOND } from '../time/units';
import { type Instant, type OffsetAt, toIso, type WallClock } from '../time/wallClock';
import { isPending, type Morning, type Settlement, settleMorning } from './morning';

/**
 * A morning goes from nothing to pending to one result, and never back. While any is pending there is one
 * mission, which all of them share. Every transition may be applied twice.
 */
export interface Mornings {
  mornings: Morning[];
  run: MissionRun | null;
}

interface Ring extends WallClock {
  morningId: string;
  alarmId: string;
  scheduledAt: Instant;
  rangAt: Instant;
}

export function ring(state: Mornings, rung: Ring, alarm: AlarmDraft): Mornings {
  if (state.mornings.some(({ id }) => id === rung.morningId)) return state;
  const morning: Morning = {
    id: rung.morningId,
    alarmId: rung.alarmId,
    date: rung.date,
    setTime: rung.time,
    upAt: null,
    scheduledAt: toIso(rung.scheduledAt),
    rangAt: toIso(rung.rangAt),
    outcome: 'pending',
    missionType: alarm.missionType,
    difficulty: alarm.difficulty,
    plannedMissionType: alarm.missionType,
    completedAt: null,
    repsCounted: null,
    secondsToDismiss: null,
    settledAt: null,
  };
  return shareMission({ ...state, mornings: [...state.mornings, morning] }, alarm.label);
}

export function settle(
  state: Mornings,
  morningId: string,
  settlement: Settlement,
  offsetAt: OffsetAt,
): Mornings {
  const mornings = state.mornings.map((morning) =>
    morning.id === morningId && isPending(morning)
      ? settleMorning(morning, settlement, state.run, offsetAt)
      : morning,
  );
  const over = state.run?.purpose === 'morning' && !mornings.some(isPending);
  return { mornings, run: over ? null : state.run };
}

/** Gives the pending mornings their one mission: the first one's, in place of any rehearsal. */
function shareMission({ mornings, run }: Mornings, label: string): Mornings {
  const pending = mornings.filter(isPending);
  const [first] = pending;
  if (!first) return { mornings, run: run?.purpose === 'morning' ? null : run };
  const ids = pending.map(({ id }) => id);
  const shared = run?.morningIds.some((id) => ids.includes(id))
    ? run
    : startRun('morning', { ...first, label });
  return { mornings, run: { ...shared, morningIds: [...new Set([...shared.morningIds, ...ids])] } };
}

/** Completes whatever an app that died between two writes left half stored. */
export function resume(
  state: Mornings,
  paidSkips: readonly string[],
  alarms: readonly AlarmDraft[],
  now: Instant,
  offsetAt: OffsetAt,
): Mornings {
  const joined = state.run?.morningIds ?? [];
  const wonAt = state.mornings.find(
    ({ id, outcome }) => outcome === 'won' && joined.includes(id),
  )?.completedAt;

  let resumed = state;
  for (const { id, rangAt } of state.mornings.filter(isPending)) {
    if (paidSkips.includes(id)) {
      resumed = settle(resumed, id, { result: 'skipped', at: now, elapsedMs: 0 }, offsetAt);
    } else if (wonAt && joined.includes(id)) {
      const at = Date.parse(wonAt);
      const elapsedMs = Math.max(SECOND, at - Date.parse(rangAt));
      resumed = settle(resumed, id, { result: 'won', at, elapsedMs }, offsetAt);
    }
  }
  const alarmId = resumed.mornings.find(isPending)?.alarmId;
  return shareMission(resumed, alarms.find(({ id }) => id === alarmId)?.label ?? '');
}
