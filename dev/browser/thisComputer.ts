import type { Weekday } from '@/domain/time/calendar';
import type { Locale } from '@/domain/time/words';

import type { SavedDevice } from '../FakeDevice';

/** Left out, the tag is the browser's own. */
export function localeOf(tag?: string): Locale {
  const { locale, hour12 = false } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  const week: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(locale);
  return { tag: locale, hour12, firstWeekday: ((week.getWeekInfo?.().firstDay ?? 0) % 7) as Weekday };
}

export const computerZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A new phone is set up as the browser is. */
export const deviceLikeComputer = (): SavedDevice => ({
  settings: {
    locale: localeOf(),
    fontScale: 1,
    screenReader: false,
    reduceMotion: matchMedia('(prefers-reduced-motion: reduce)').matches,
  },
  uuidsMade: 0,
});
