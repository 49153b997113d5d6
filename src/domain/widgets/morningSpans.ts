import type { UpcomingRing } from '../alarms/upcoming';
import { performedMission } from '../missions/missionRun';
import { isPending } from '../mornings/morning';
import { MORNING_LENGTH, OUTCOME_LENGTH } from '../mornings/timing';
import { deadlineOf, shownStreak, type Situation } from '../Situation';
import { type Instant, toIso } from '../time/wallClock';
import { LOST_CARD, outcomeCard, ringingCard } from './cards';
import type { Deck } from './Deck';
import type { MorningSpan } from './format';
import { fixedMoment, wallMoment } from './moment';

/** By the clock. Once it has been set back, an outcome that is known can fall after one that is still to come. */
function outcomeSpans(
  situation: Situation,
  rings: readonly UpcomingRing[],
  deck: Deck,
  staleAt: Instant,
): MorningSpan[] {
  const lost = deck.place(LOST_CARD);
  const since = toIso(situation.now - OUTCOME_LENGTH);
  const until = toIso(staleAt);
  const known = situation.mornings
    .filter(({ settledAt }) => settledAt === null || (settledAt > since && settledAt < until))
    .map((morning) => {
      const at = morning.settledAt ? Date.parse(morning.settledAt) : deadlineOf(morning, situation);
      const result = morning.outcome === 'pending' ? 'lost' : morning.outcome;
      const card = deck.place(outcomeCard(result, shownStreak(situation).current));
      return { at, span: { from: fixedMoment(at), until: fixedMoment(at + OUTCOME_LENGTH), card } };
    });
  const coming = rings.map((ring) => ({
    at: ring.at + MORNING_LENGTH,
    span: {
      from: wallMoment(ring, MORNING_LENGTH),
      until: wallMoment(ring, MORNING_LENGTH + OUTCOME_LENGTH),
      card: lost,
    },
  }));
  return [...known, ...coming].sort((a, b) => a.at - b.at).map(({ span }) => span);
}

function ringSpans(situation: Situation, rings: readonly UpcomingRing[], deck: Deck): MorningSpan[] {
  const { mornings, run } = situation;
  const spans: MorningSpan[] = [];
  const cardOf = deck.perAlarm((alarm) => ringingCard(alarm, 0));
  let card = 0;
  let quietAt = -Infinity;
  for (const morning of mornings.filter(isPending)) {
    const deadline = deadlineOf(morning, situation);
    card = deck.place(ringingCard(run ? performedMission(run) : morning, run?.done ?? 0));
    quietAt = Math.max(quietAt, deadline);
    spans.push({
      ring: wallMoment({ date: morning.date, time: morning.setTime }),
      until: fixedMoment(deadline),
      card,
    });
  }
  for (const ring of rings) {
    const own = cardOf(ring.alarm);
    // An alarm that joins a pending morning shares its mission.
    if (ring.at >= quietAt) card = own;
    quietAt = ring.at + MORNING_LENGTH;
    spans.push({
      from: wallMoment(ring),
      until: wallMoment(ring, MORNING_LENGTH),
      card,
      ...(own !== card && { own }),
    });
  }
  return spans;
}

/** In rising precedence: a newer outcome hides an older one, a ring hides both, and the first deadline leads. */
export function morningSpans(
  situation: Situation,
  rings: readonly UpcomingRing[],
  deck: Deck,
  staleAt: Instant,
): MorningSpan[] {
  return [...outcomeSpans(situation, rings, deck, staleAt), ...ringSpans(situation, rings, deck).reverse()];
}
