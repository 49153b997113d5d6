import type { Instant } from '@/domain/time/wallClock';
import type { Moment } from '@/domain/widgets/moment';

import type { Timeline } from './timeline';

/** A morning that Smart Wake began. Only Android does so with the app closed, so the Swift core has no such thing. */
export interface EarlyRing {
  setTime: Moment;
  start: Instant;
  deadline: Instant;
}

type Mornings = Timeline['mornings'];

/** The ring tells of a morning for as long as it is pending, and setting the clock moves its instants. */
export const afterTelling = (known: readonly EarlyRing[], told: readonly EarlyRing[]): EarlyRing[] => [
  ...known.filter(({ setTime }) => !told.some((ring) => ring.setTime === setTime)),
  ...told,
];

/** In the file's order of precedence. An alarm that joins a pending morning shares its mission. */
function ranked(mornings: Mornings): Mornings {
  const outcomes = mornings.filter(({ card }) => card.state !== 'ringing').sort((a, b) => a.start - b.start);
  const rings: Mornings = [];
  for (const span of mornings.filter(({ card }) => card.state === 'ringing').sort((a, b) => a.end - b.end)) {
    const [last] = rings;
    rings.unshift({ ...span, card: last && span.start < last.end ? last.card : span.own });
  }
  return [...outcomes, ...rings];
}

function withEarlyRing(timeline: Timeline, { setTime, start, deadline }: EarlyRing): Timeline {
  const ringing = timeline.mornings.filter(({ key }) => key === setTime);
  const [ring] = ringing;
  const loss = timeline.mornings.find(({ key }) => key.startsWith(`${setTime}+`));
  // Otherwise the file was written in the knowledge of this morning.
  if (!ring || !loss || ringing.length > 1) return timeline;

  // The set time rings again only once its early morning is lost.
  const absorbed = deadline > ring.start ? [ring, loss] : [];
  // A date's first morning decides it, so whatever the file expects of that date comes no later than with this one.
  const hastened = (at: Instant, moment = '') =>
    moment.startsWith(setTime.slice(0, 10)) ? Math.min(at, moment.includes('+') ? deadline : start) : at;
  return {
    ...timeline,
    mornings: [
      ...timeline.mornings.filter((span) => !absorbed.includes(span)),
      { ...ring, start, end: deadline },
      { ...loss, start: deadline, end: deadline + loss.end - loss.start },
    ],
    days: timeline.days.map(({ day, ...was }) => ({
      day,
      start: hastened(was.start, day.from),
      end: hastened(was.end, day.until),
    })),
  };
}

/** The file's future, corrected by the early rings that have come since it was written. */
export function withEarlyRings(timeline: Timeline, rings: readonly EarlyRing[]): Timeline {
  const moved = rings.reduce(withEarlyRing, timeline);
  return moved === timeline ? timeline : { ...moved, mornings: ranked(moved.mornings) };
}
