import type { UpcomingRing } from '../alarms/upcoming';
import { firstMornings, isPending, type Outcome } from '../mornings/morning';
import { MORNING_LENGTH } from '../mornings/timing';
import type { Situation } from '../Situation';
import { countMornings, type DatedOutcome, streakOn } from '../streaks/streak';
import { type DayMark, type MarkedDay, weekOf } from '../streaks/week';
import type { LocalDate } from '../time/calendar';
import { HOUR } from '../time/units';
import { type Instant, toInstant } from '../time/wallClock';
import { formatDay } from '../time/words';
import { describeStreak } from './cards';
import type { DaySpan } from './format';
import { fixedMoment, type Moment, wallMoment } from './moment';
import { deadlineOf } from './morningSpans';

/** From UTC−12 to UTC+14. */
const WIDEST_ZONE_CHANGE = 26 * HOUR;

const LETTERS: Record<DayMark, string> = {
  won: 'w',
  lost: 'l',
  skipped: 's',
  rest: 'r',
  pending: '-',
  none: '-',
};

/** A midnight, or else the ring or the loss of a day's first morning. */
type Turn = { at: Instant; from: Moment; date: LocalDate } & (
  { names: DaySpan['names'] } | { outcome: Outcome }
);

interface Future {
  /** The dates whose midnights can change what is shown, in order. */
  dates: readonly LocalDate[];
  rings: readonly UpcomingRing[];
  /** The rings that will each make a morning. */
  sounding: readonly UpcomingRing[];
}

function turnsOf({ dates, rings, sounding }: Future, { mornings, offsetAt, locale }: Situation): Turn[] {
  const ringDates = [...new Set(rings.map(({ date }) => date))];
  const turns = dates.map((date): Turn => {
    const midnight = { date, time: '00:00' };
    const near = ringDates.filter((other) => other >= date).slice(0, ringDates.includes(date) ? 2 : 1);
    const names = Object.fromEntries(near.map((other) => [other, formatDay(other, date, locale)]));
    return { at: toInstant(midnight, offsetAt), from: wallMoment(midnight), date, names };
  });
  const counted = new Set(mornings.map(({ date }) => date));
  for (const ring of sounding) {
    const { at, date } = ring;
    if (counted.has(date)) continue;
    counted.add(date);
    turns.push(
      { at, from: wallMoment(ring), date, outcome: 'pending' },
      { at: at + MORNING_LENGTH, from: wallMoment(ring, MORNING_LENGTH), date, outcome: 'lost' },
    );
  }
  return turns.sort((a, b) => a.at - b.at);
}

function playOut(
  turns: readonly Turn[],
  days: readonly DatedOutcome[],
  { earlierStreak, restDays }: Situation,
) {
  const start = turns[0]?.date ?? '';
  const before = countMornings(
    earlierStreak,
    days.filter(({ date }) => date < start),
    restDays,
  );
  const since = new Map(days.filter(({ date }) => date >= start).map((day) => [day.date, day]));
  let counted = countMornings(before, [...since.values()], restDays);
  let today = { date: start, names: {} };
  let knownWeek: MarkedDay[] = [];
  let shown = '';

  const spans: DaySpan[] = [];
  for (const turn of turns) {
    if ('names' in turn) today = turn;
    else counted = countMornings(before, [...since.set(turn.date, turn).values()], restDays);
    if (!knownWeek.some(({ date }) => date === today.date)) knownWeek = weekOf(today.date, days, restDays);

    const streak = streakOn(counted, today.date, restDays);
    const week = knownWeek.map(({ date, mark }) => LETTERS[since.get(date)?.outcome ?? mark]).join('');
    const showing = `${streak} ${week} ${JSON.stringify(today.names)}`;
    if (showing === shown) continue;
    shown = showing;
    const wins = knownWeek.filter(({ mark }) => mark === 'won').length;
    const spoken = `${describeStreak(streak)}, ${wins} won this week`;
    spans.push({ from: turn.from, streak, week, spoken, names: today.names });
  }
  return spans;
}

/**
 * The streak and the week as they will stand. A pending morning's deadline is an instant, so a zone change can
 * put it on either side of a midnight: the days around it are told once more, ending at that deadline.
 */
export function daySpans(situation: Situation, future: Future): DaySpan[] {
  const turns = turnsOf(future, situation);
  const days = firstMornings(situation.mornings);
  const daysBefore = (instant: Instant) =>
    days.map((day): DatedOutcome =>
      isPending(day) && deadlineOf(day, situation) < instant ? { date: day.date, outcome: 'lost' } : day,
    );
  const whilePending = days
    .filter(isPending)
    .map((morning) => deadlineOf(morning, situation))
    .sort((a, b) => b - a)
    .flatMap((deadline) => {
      const near = turns.filter(({ at }) => at < deadline + WIDEST_ZONE_CHANGE);
      return playOut(near, daysBefore(deadline), situation).map((span) => ({
        ...span,
        until: fixedMoment(deadline),
      }));
    });
  return [...playOut(turns, daysBefore(Infinity), situation), ...whilePending];
}
