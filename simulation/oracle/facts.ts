import { type Clock, type Day, type Elapsed, HOUR, MINUTE, type Reading, type Zone } from './time';

export const MORNING = 30 * MINUTE;
/** A set time that the clock or the zone jumps over still rings, if it is less than this past. */
export const JUMP_LIMIT = 3 * HOUR;
export const OUTCOME_SHOWN = 2 * HOUR;

export type Mission = 'pushups' | 'squats' | 'sky' | 'math' | 'meditation';
export type Outcome = 'pending' | 'won' | 'lost' | 'skipped';

export const isFree = (mission: Mission): boolean => mission === 'pushups' || mission === 'squats';

export interface Alarm {
  id: string;
  /** Since midnight. */
  minute: number;
  weekdays: readonly number[];
  /** A one-off's date. */
  day: Day | null;
  skipDay: Day | null;
  enabled: boolean;
  mission: Mission;
  /** Ring through Silent. */
  loud: boolean;
  /** Smart Wake's, in minutes. */
  window: number | null;
  lockMinute: number | null;
}

/** Names one set time of one alarm. */
export interface Slot {
  alarmId: string;
  reading: Reading;
}

export const sameSlot = (a: Slot, b: Slot): boolean => a.reading === b.reading && a.alarmId === b.alarmId;

export interface Morning extends Slot {
  /** Smart Wake rang it before its set time. */
  early: boolean;
  mission: Mission;
  outcome: Outcome;
  rangAt: Clock;
  endedAt: Clock | null;
}

export interface LiveMorning extends Morning {
  loud: boolean;
  began: Elapsed;
}

export const isPending = ({ outcome }: Morning): boolean => outcome === 'pending';

/** All that decides what the app, a widget or the lock shows. Its lists are replaced, never changed. */
export interface Facts {
  now: Clock;
  zone: Zone;
  alarms: readonly Alarm[];
  /** In the order that they rang. */
  mornings: readonly Morning[];
  restDays: readonly { from: Day; weekdays: readonly number[] }[];
  permitted: boolean;
  pro: boolean;
}
