import { remembered } from '../remembered';
import { daysBetween, type LocalDate, shiftDate, type Weekday } from './calendar';
import { MINUTE, SECOND } from './units';
import type { LocalTime } from './wallClock';

/** How this phone shows times and dates. */
export interface Locale {
  /** A BCP 47 tag. */
  tag: string;
  hour12: boolean;
  firstWeekday: Weekday;
}

export interface ClockFace {
  digits: string;
  period: 'AM' | 'PM' | null;
}

export function clockFace(time: LocalTime, { hour12 }: Locale): ClockFace {
  if (!hour12) return { digits: time, period: null };
  const hour = Number(time.slice(0, 2));
  return { digits: `${hour % 12 || 12}${time.slice(2)}`, period: hour < 12 ? 'AM' : 'PM' };
}

export function formatTime(time: LocalTime, locale: Locale): string {
  const { digits, period } = clockFace(time, locale);
  return period ? `${digits} ${period}` : digits;
}

const DATE_STYLES = {
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Fri, Jan 8 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 8 */
  dayAndMonth: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// Hermes on iOS ignores the `calendar` option, so Persian or Thai dates would come in their own months or years.
const gregorian = (tag: string) => (tag.includes('-u-') ? tag : `${tag}-u-ca-gregory`);

// `Intl` is slow, above all at building a formatter.
const formatter = remembered((tag: string) =>
  remembered((style: DateStyle) => {
    const intl = new Intl.DateTimeFormat(gregorian(tag), {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
      calendar: 'gregory',
    });
    return remembered((date: LocalDate) => intl.format(Date.parse(date)));
  }),
);

export const formatDate = (date: LocalDate, style: DateStyle, { tag }: Locale): string =>
  formatter(tag)(style)(date);

const A_SUNDAY = '2023-01-01';

export const formatWeekday = (day: Weekday, style: Extract<DateStyle, `weekday${string}`>, locale: Locale) =>
  formatDate(shiftDate(A_SUNDAY, day), style, locale);

/** "Today", "Tomorrow", a weekday within the week, and a date beyond it. */
export function formatDay(date: LocalDate, today: LocalDate, locale: Locale): string {
  const days = daysBetween(today, date);
  if (days === -1) return 'Yesterday';
  if (days === 0) return 'Today';
  if (days === 1) return 'Tomorrow';
  if (days > 1 && days < 7) return formatDate(date, 'weekday', locale);
  return formatDate(date, Math.abs(days) < 300 ? 'short' : 'withYear', locale);
}

/** "7 h 48 min". It rounds up before splitting, so it never reads "60 min" or "0 min". */
export function formatCountdown(ms: number): string {
  if (ms < MINUTE) return 'under a minute';
  const minutes = Math.ceil(ms / MINUTE);
  const parts = { d: Math.floor(minutes / 1440), h: Math.floor(minutes / 60) % 24, min: minutes % 60 };
  return Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ');
}

/** "28:41". */
export function formatStopwatch(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
