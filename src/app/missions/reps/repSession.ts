import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Counter, countSighting, startCounter } from '@/domain/missions/reps/counter';
import type { Exercise, Sighting } from '@/domain/missions/reps/pose';
import type { QuarterTurns } from '@/services/pose/PoseDetector';

const DARK = 0.12;
/** A camera's first frames are dark wherever it is. */
const DARK_FOR_MS = 1000;

export interface RepState {
  counter: Counter;
  sighting: Sighting | null;
  turns: QuarterTurns;
  darkSince: number | null;
  /** The screen lights the room. It stays on, or its own light would turn it off again. */
  lamp: boolean;
  see: (sighting: Sighting, turns: QuarterTurns) => void;
}

/** Changes with every frame, so it lives outside React, and each part of the screen takes only what it shows. */
export type RepSession = StoreApi<RepState>;

export const createRepSession = (exercise: Exercise, count: number): RepSession =>
  createStore<RepState>((set) => ({
    counter: { ...startCounter(exercise), count },
    sighting: null,
    turns: 0,
    darkSince: null,
    lamp: false,
    see: (sighting, turns) =>
      set((state) => {
        const darkSince = sighting.brightness < DARK ? (state.darkSince ?? sighting.at) : null;
        const lamp = state.lamp || (darkSince !== null && sighting.at - darkSince >= DARK_FOR_MS);
        return { counter: countSighting(state.counter, sighting), sighting, turns, darkSince, lamp };
      }),
  }));
