import type { UpcomingRing } from '../alarms/upcoming';
import { firstMornings, isPending } from '../mornings/morning';
import { MORNING_LENGTH } from '../mornings/timing';
import { deadlineOf, type Situation } from '../Situation';
import { countMornings, type DatedOutcome, streakOn } from '../streaks/streak';
import { type DayMark, type MarkedDay, weekOf } from '../streaks/week';
import type { LocalDate } from '../time/calendar';
import { dateAt, type Instant } from '../time/wallClock';
import { formatDay } from '../time/words';
import { describeStreak } from './cards';
import type { DaySpan } from './format';
import { fixedMoment, midnight, wallMoment, WIDEST_ZONE_CHANGE } from './moment';

/** Every zone changes its clocks between these times, so only then can a zone decide which moment comes first. */
const CLOCK_CHANGES = { from: '22:00', until: '05:00' };

const LETTERS: Record<DayMark, string> = {
  won: 'w',
  lost: 'l',
  skipped: 's',
  rest: 'r',
  pending: '-',
  none: '-',
};

interface Future {
  /** The dates whose midnights can change what is shown, in order. */
  dates: readonly LocalDate[];
  rings: readonly UpcomingRing[];
  /** The rings that will each make a morning. */
  sounding: readonly UpcomingRing[];
}

/** Those of a date's rings that are its first in some zone: a missing 02:30 rings after 03:00. */
function firstRings(rings: readonly UpcomingRing[]): UpcomingRing[] {
  const halfHour = ({ time }: UpcomingRing) => 2 * Number(time.slice(0, 2)) + Number(time.slice(3) >= '30');
  const [first, ...others] = [...rings].sort((a, b) => (a.time < b.time ? -1 : 1));
  if (!first) return [];
  if (first.time >= CLOCK_CHANGES.until) return [first];
  return [
    first,
    ...[1, 2].flatMap((later) => others.find((ring) => halfHour(ring) === halfHour(first) + later) ?? []),
  ];
}

const withPending = (date: LocalDate, days: readonly DatedOutcome[]): DatedOutcome[] => [
  ...days,
  { date, outcome: 'pending' },
];

function playOut(
  { dates, rings, sounding }: Future,
  known: readonly DatedOutcome[],
  situation: Situation,
): DaySpan[] {
  const { earlierStreak, restDays, locale } = situation;
  const start = dates[0] ?? '';
  const before = countMornings(
    earlierStreak,
    known.filter(({ date }) => date < start),
    restDays,
  );
  const since = known.filter(({ date }) => date >= start);
  const ringDates = [...new Set(rings.map(({ date }) => date))].sort();
  const spans: DaySpan[] = [];
  let knownWeek: MarkedDay[] = [];
  let overnight: UpcomingRing | undefined;

  for (const today of dates) {
    if (!knownWeek.some(({ date }) => date === today)) knownWeek = weekOf(today, known, restDays);
    const wins = knownWeek.filter(({ mark }) => mark === 'won').length;
    const near = ringDates.filter((date) => date >= today).slice(0, ringDates.includes(today) ? 2 : 1);
    const names = Object.fromEntries(near.map((date) => [date, formatDay(date, today, locale)]));
    const standing = (days: readonly DatedOutcome[]) => {
      const streak = streakOn(countMornings(before, days, restDays), today, restDays);
      const marks = knownWeek.map(
        ({ date, mark }) => LETTERS[days.find((day) => day.date === date)?.outcome ?? mark],
      );
      return {
        streak,
        week: marks.join(''),
        spoken: `${describeStreak(streak)}, ${wins} won this week`,
        names,
      };
    };

    const from = wallMoment(midnight(today));
    const firsts = since.some(({ date }) => date === today)
      ? []
      : firstRings(sounding.filter(({ date }) => date === today));
    const [first] = firsts;
    spans.push({ from, ...standing(since) });
    // A ring changes the streak only by filling a gap, when a later date has already had its morning.
    if (first && since.some(({ date }) => date > today))
      spans.push({ from: wallMoment(first), ...standing(withPending(today, since)) });
    if (overnight) {
      // Last night's morning may still be pending at midnight, or have been pushed past it.
      const unrung = since.slice(0, -1);
      spans.push(
        {
          from,
          until: wallMoment(overnight, MORNING_LENGTH),
          ...standing(withPending(overnight.date, unrung)),
        },
        { from, until: wallMoment(overnight), ...standing(unrung) },
      );
    }
    if (first) since.push({ date: today, outcome: 'lost' });
    spans.push(...firsts.map((ring) => ({ from: wallMoment(ring, MORNING_LENGTH), ...standing(since) })));
    overnight = first && first.time >= CLOCK_CHANGES.from ? first : undefined;
  }
  return spans;
}

/**
 * The streak and the week as they will stand. A pending morning's deadline is an instant, so a zone change can
 * put it on either side of a midnight: the days around it are told once more, ending at that deadline.
 */
export function daySpans(situation: Situation, future: Future): DaySpan[] {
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
      const last = dateAt(deadline + WIDEST_ZONE_CHANGE, situation.offsetAt);
      const near = { ...future, dates: future.dates.filter((date) => date <= last) };
      return playOut(near, daysBefore(deadline), situation).map((span) => ({
        ...span,
        until: fixedMoment(deadline),
      }));
    });
  return [...playOut(future, daysBefore(Infinity), situation), ...whilePending];
}
