import type { MISSIONS, MissionType } from '../missions/missions';
import type { LocalDate } from '../time/calendar';
import type { Moment } from './moment';

/** A reader shows "Open Daywon" for any other version. */
export const WIDGET_FILE_VERSION = 1;

/** `silent` is a next alarm that can't ring. */
export type WidgetState = 'next' | 'ringing' | 'won' | 'lost' | 'skipped' | 'none' | 'silent' | 'stale';

/** MaterialCommunityIcons names, as the missions' icons are. */
export const ICONS = {
  alarm: 'alarm',
  won: 'white-balance-sunny',
  lost: 'weather-sunset',
  skipped: 'skip-next',
  night: 'moon-waning-crescent',
  silent: 'alarm-off',
  streak: 'fire',
  tick: 'check-bold',
  cross: 'close-thick',
} as const;
export type WidgetIcon = (typeof ICONS)[keyof typeof ICONS] | (typeof MISSIONS)[MissionType]['icon'];

/** One state in words. Timelines refer to cards by position, which keeps the file small. */
export interface Card {
  state: WidgetState;
  icon: WidgetIcon;
  /** For `next`, the time's digits. */
  title: string;
  period?: string;
  detail: string;
  /** The whole card in one line. */
  line: string;
  label?: string;
  action?: string;
  /** Of a mission that has begun. */
  percent?: number;
}

/** In each timeline, the last span that has begun and has not ended is in force. */
export interface Span {
  from?: Moment;
  until?: Moment;
}

/** A morning's ring or its outcome. Outside all of them, a widget shows the next ring. */
export interface MorningSpan extends Span {
  until: Moment;
  card: number;
  /** The set time of a morning that was already pending, and so has no `from`. */
  ring?: Moment;
  /** The card of its own mission, where it shares another's. An early ring can change which of the two leads. */
  own?: number;
}

export interface DaySpan extends Span {
  streak: number;
  /** Monday to Sunday: `w`on, `l`ost, `s`kipped, `r`est or `-`. */
  week: string;
  /** The streak and the week, for a screen reader. */
  spoken: string;
  /** What this day calls the dates on which the next ring can fall. */
  names: Record<LocalDate, string>;
}

export interface Ring {
  at: Moment;
  /** "Sat 8:00 AM". */
  when: string;
  card: number;
}

/** The future in which the user does nothing. */
export interface WidgetFile {
  version: typeof WIDGET_FILE_VERSION;
  liveActivities: boolean;
  words: {
    next: string;
    later: string;
    until: string;
    left: string;
    soon: string;
    week: string;
    weekdays: string[];
  };
  /** The first is shown when no ring is left. */
  cards: Card[];
  rings: Ring[];
  mornings: MorningSpan[];
  days: DaySpan[];
  staleFrom: Moment;
}
