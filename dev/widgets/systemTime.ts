import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/units';
import { formatStopwatch } from '@/domain/time/words';

import type { WidgetProps } from './useWidgets';

/** "7:48:12", as SwiftUI's timer text and Android's Chronometer put it. */
export function timerText(ms: number): string {
  const whole = Math.ceil(ms / SECOND) * SECOND;
  if (whole < HOUR) return formatStopwatch(whole);
  return `${Math.floor(whole / HOUR)}:${formatStopwatch(whole % HOUR).padStart(5, '0')}`;
}

/** "7 hr, 48 min": SwiftUI's relative style keeps the two largest units. */
function relativeText(ms: number): string {
  const units = [
    [Math.floor(ms / DAY), ms < 2 * DAY ? 'day' : 'days'],
    [Math.floor((ms % DAY) / HOUR), 'hr'],
    [Math.floor((ms % HOUR) / MINUTE), 'min'],
    [Math.ceil((ms % MINUTE) / SECOND), 'sec'],
  ] as const;
  const first = units.findIndex(([count]) => count > 0);
  return units
    .slice(first, first + 2)
    .filter(([count]) => count > 0)
    .map((unit) => unit.join(' '))
    .join(', ');
}

export function countdownText({ entry: { countdown, card }, now, platform }: WidgetProps): string | null {
  if (!countdown) return null;
  const left = countdown.to - now;
  if (platform === 'android' && left > DAY) return null;
  const onIos = card.state === 'ringing' ? timerText(left) : relativeText(left);
  const onAndroid = left > MINUTE ? timerText(left) : countdown.soon;
  return `${countdown.before}${platform === 'ios' ? onIos : onAndroid}${countdown.after}`;
}
