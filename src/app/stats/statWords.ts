import { DAY_MARKS } from '@/components/MarkDot';
import type { MarkedDay } from '@/domain/streaks/week';
import type { MonthKey } from '@/domain/time/calendar';
import { formatDate, type Locale } from '@/domain/time/words';

/** "4 min 12 s". */
export function formatSeconds(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

export const formatPercent = (percent: number | null): string => (percent === null ? '—' : `${percent}%`);

// In English, to match titles such as "1,000 reps".
export const formatCount = (count: number): string => count.toLocaleString('en');

/** "Jan". */
export const nameMonth = (month: MonthKey, locale: Locale): string =>
  formatDate(`${month}-01`, 'monthShort', locale);

/** "Won", "Rest day". */
export const nameMark = (mark: MarkedDay['mark']): string =>
  DAY_MARKS[mark].words.replace(/^./, (first) => first.toUpperCase());
