import type { Instant } from '@/domain/time/wallClock';
import { STALE_CARD } from '@/domain/widgets/cards';
import type { Card } from '@/domain/widgets/format';
import { linkFor } from '@/domain/widgets/links';

import { inForce, type Timeline } from './timeline';

/** All that a widget draws at one time. The Swift and Kotlin cores pick the same one. */
export interface WidgetEntry {
  card: Card;
  link: string;
  spoken: string;
  streak: number;
  week?: { title: string; initials: string[]; marks: string };
  /** "Tomorrow", and "Fri 6:30 AM", when the card is the next alarm. */
  day?: string;
  when?: string;
  /** The system ticks the figure between the two words. On Android, `soon` stands for its last minute. */
  countdown?: { before: string; to: Instant; after: string; soon: string };
  /** The ring that follows whatever the card shows. */
  footer?: string;
  nextRingAt?: Instant;
  /** When to pick again. */
  endsAt?: Instant;
}

const sentences = (parts: (string | undefined)[]) => parts.filter(Boolean).join('. ');

const STALE_ENTRY: WidgetEntry = {
  card: STALE_CARD,
  link: linkFor('stale'),
  spoken: `${STALE_CARD.title} ${STALE_CARD.detail}`,
  streak: 0,
};

export function entryAt(timeline: Timeline | null, now: Instant): WidgetEntry {
  const day = timeline && inForce(timeline.days, now)?.day;
  if (!timeline || !day || now >= timeline.staleAt) return STALE_ENTRY;

  const { words } = timeline;
  const morning = inForce(timeline.mornings, now);
  const [next, later] = timeline.rings.filter(({ at }) => at > now);
  const card = morning?.card ?? next?.card ?? timeline.noAlarm;
  const following = morning ? next : later;
  const footer =
    following?.card.state === 'next'
      ? `${morning ? words.next : words.later} ${following.when}`
      : morning && following?.card.title;
  const edges = [...timeline.mornings, ...timeline.days].map(({ start, end }) => (start > now ? start : end));

  const entry: WidgetEntry = {
    card,
    link: linkFor(card.state),
    spoken: sentences([card.title, card.detail, footer, day.spoken]),
    streak: day.streak,
    week: { title: words.week, initials: words.weekdays, marks: day.week },
    footer,
    nextRingAt: next?.card.state === 'next' ? next.at : undefined,
    endsAt: Math.min(timeline.staleAt, next?.at ?? Infinity, ...edges.filter((edge) => edge > now)),
  };
  if (morning && card.state === 'ringing') {
    return {
      ...entry,
      countdown: { before: '', to: morning.end, after: ` ${words.left}`, soon: words.soon },
    };
  }
  if (!next || card.state !== 'next') return entry;

  const name = day.names[next.key.slice(0, 10)];
  return {
    ...entry,
    spoken: sentences([`${words.next} ${name ?? next.when}`, card.line, card.detail, day.spoken]),
    day: name,
    when: next.when,
    countdown: { before: `${words.until} `, to: next.at, after: '', soon: words.soon },
  };
}
