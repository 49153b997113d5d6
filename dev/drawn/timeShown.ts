import { type Instant, toWallClock } from '@/domain/time/wallClock';
import { clockFace, formatDate, formatTime } from '@/domain/time/words';

import type { FakePhone } from '../FakePhone';

/** An instant as this phone would write it. */
export function timeShown({ clock, device }: FakePhone, at: Instant = clock.now()) {
  const { locale } = device.settings();
  const { date, time } = toWallClock(at, clock.offsetAt);
  return {
    ...clockFace(time, locale),
    time: formatTime(time, locale),
    longDate: formatDate(date, 'long', locale),
    shortDate: `${formatDate(date, 'weekdayShort', locale)} ${Number(date.slice(-2))}`,
  };
}
