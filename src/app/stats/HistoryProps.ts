import type { Morning } from '@/domain/mornings/morning';
import type { LocalDate } from '@/domain/time/calendar';

/** What every view of past days is given. */
export interface HistoryProps {
  today: LocalDate;
  /** Takes the mornings in hand, unfiltered, so that the day's details need no second read. */
  onOpenDay: (date: LocalDate, mornings: readonly Morning[]) => void;
}
