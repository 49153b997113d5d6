import type { Instant, OffsetAt } from '@/domain/time/wallClock';
import { type Card, type Span, WIDGET_FILE_VERSION, type WidgetFile } from '@/domain/widgets/format';
import { resolveMoment } from '@/domain/widgets/moment';

import { type EarlyRing, withEarlyRings } from './earlyRings';

export interface Stretch {
  start: Instant;
  end: Instant;
}

function resolve(file: WidgetFile, offsetAt: OffsetAt) {
  const stretch = ({ from, until }: Span): Stretch => ({
    start: from ? resolveMoment(from, offsetAt) : -Infinity,
    end: until ? resolveMoment(until, offsetAt) : Infinity,
  });
  const card = (index: number): Card => {
    const found = file.cards[index];
    if (!found) throw new Error(`The widget file has no card ${index}.`);
    return found;
  };
  return {
    liveActivities: file.liveActivities,
    words: file.words,
    noAlarm: card(0),
    rings: file.rings
      .map((ring) => ({
        key: ring.at,
        at: resolveMoment(ring.at, offsetAt),
        when: ring.when,
        card: card(ring.card),
      }))
      .sort((a, b) => a.at - b.at),
    mornings: file.mornings.map((span) => ({
      key: span.ring ?? span.from ?? '',
      card: card(span.card),
      own: card(span.own ?? span.card),
      ...stretch(span),
    })),
    days: file.days.map((day) => ({ day, ...stretch(day) })),
    staleAt: resolveMoment(file.staleFrom, offsetAt),
  };
}

/** The file with every moment placed in one zone. */
export type Timeline = ReturnType<typeof resolve>;

/** Null for a file that is missing, damaged or of another version. */
export function readTimeline(
  json: string | null,
  offsetAt: OffsetAt,
  earlyRings: readonly EarlyRing[] = [],
): Timeline | null {
  try {
    const file = JSON.parse(json ?? '') as WidgetFile;
    return file.version === WIDGET_FILE_VERSION ? withEarlyRings(resolve(file, offsetAt), earlyRings) : null;
  } catch {
    return null;
  }
}

export const inForce = <S extends Stretch>(spans: readonly S[], now: Instant): S | undefined =>
  spans.findLast(({ start, end }) => start <= now && now < end);
