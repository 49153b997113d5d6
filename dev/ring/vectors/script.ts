import type { RingResult } from '@/services/scheduler/AlarmScheduler';

import { offsetsOf } from '../../system/zones';
import type { AndroidConditions } from '../core/androidPlan';
import type { IosConditions } from '../core/ios/refire';
import { type Trace, witnessedRing } from '../core/ios/witness';
import { nextTickIn } from '../core/ring';
import {
  emptyState,
  type Moment,
  type RingEvent,
  type RingState,
  seenAt,
  type SleepEnd,
} from '../core/state';
import { step } from '../core/step';

export type Conditions = AndroidConditions & IosConditions;

/** One step: what the world did, in this order, and then one event, which is a tick unless another is named. */
export interface Move {
  /** Time passes: so many milliseconds, up to an ISO instant, or until the core next wants to run. */
  wait?: number | string;
  /** The clock is moved by so many milliseconds, or to an ISO instant. */
  setClock?: number | string;
  reboot?: boolean;
  /** These three last until they are changed again. */
  zone?: string;
  permitted?: boolean;
  conditions?: Partial<Conditions>;
  unattended?: boolean;
  /** What iOS shows of its rings. A notification has a date: an ISO instant, or so long before the wait ended. */
  traces?: { alarmId: string; delivered?: number | string }[];

  event?: RingEvent;
  /** Events that name the oldest pending morning. */
  settle?: RingResult;
  refire?: boolean;
  sleep?: { endedAgo: number; stage: SleepEnd['stage'] }[];
}

export interface Script {
  name: string;
  start: string;
  zone?: string;
  recovering?: boolean;
  moves: Move[];
}

export interface Step {
  moment: Moment;
  event: RingEvent;
  conditions: Conditions;
  /** On the first step of a move with traces. If they prove a ring, this step is the tick at its moment. */
  evidence?: { traces: Trace[]; moment: Moment; proves: RingState['seen'] | null };
  state: RingState;
}

export const NEXT_TICK = 'next tick';

function eventOf({ event, settle, refire, sleep }: Move, state: RingState, now: number): RingEvent {
  const morningId = state.pending[0]?.morningId ?? 'none';
  if (settle) return { kind: 'result', morningId, result: settle };
  if (refire) return { kind: 'refire', morningId };
  if (sleep)
    return {
      kind: 'sleepRead',
      samples: sleep.map(({ endedAgo, stage }) => ({ end: now - endedAgo, stage })),
    };
  return event ?? { kind: 'tick' };
}

export function play({ start, zone = 'America/New_York', recovering = false, moves }: Script): Step[] {
  let now = Date.parse(start);
  let monotonic = 5_000_000;
  let boots = 1;
  let permitted = true;
  let conditions: Conditions = {
    silent: false,
    inCall: false,
    alarmKit: true,
    notifications: true,
    audible: false,
  };
  let state: RingState | undefined;
  const spanTo = (target: number | string = 0) =>
    typeof target === 'number' ? target : Date.parse(target) - now;

  return moves.flatMap((move) => {
    const waited = move.wait === NEXT_TICK ? ((state && nextTickIn(state)) ?? 0) : spanTo(move.wait);
    now += waited;
    const traces = move.traces?.map(({ alarmId, delivered }) => ({
      alarmId,
      at: typeof delivered === 'number' ? now - delivered : delivered ? Date.parse(delivered) : null,
    }));
    now += spanTo(move.setClock);
    monotonic = move.reboot ? 20_000 : monotonic + waited;
    boots += move.reboot ? 1 : 0;
    zone = move.zone ?? zone;
    permitted = move.permitted ?? permitted;
    conditions = { ...conditions, ...move.conditions };

    const unattended = move.unattended ?? false;
    const moment = {
      now,
      monotonic,
      boot: String(boots),
      zone,
      offsetAt: offsetsOf(zone),
      permitted,
      unattended,
    };
    state ??= emptyState(moment, recovering);
    const steps: Step[] = [];
    const rang = witnessedRing(state, traces ?? [], moment, offsetsOf);
    const evidence = traces && { traces, moment, proves: rang && seenAt(rang) };
    if (rang) {
      state = step(state, { kind: 'tick' }, rang);
      steps.push({ moment: rang, event: { kind: 'tick' }, conditions, evidence, state });
    }
    const event = eventOf(move, state, now);
    state = step(state, event, moment);
    return [...steps, { moment, event, conditions, evidence: rang ? undefined : evidence, state }];
  });
}
