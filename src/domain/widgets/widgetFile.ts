import { nextRing, ringsOf, type UpcomingRing } from '../alarms/upcoming';
import { isPending } from '../mornings/morning';
import { morningId } from '../mornings/morningId';
import { deadlineOf, type Situation } from '../Situation';
import { daysBetween, type LocalDate, shiftDate, weekdayOf, WEEKDAYS, weekdaysFrom } from '../time/calendar';
import { dateAt, type Instant, toInstant } from '../time/wallClock';
import { formatCountdown, formatDate, formatTime, formatWeekday } from '../time/words';
import { nextCard, silentCard } from './cards';
import { daySpans } from './daySpans';
import { Deck } from './Deck';
import { type Ring, WIDGET_FILE_VERSION, type WidgetFile } from './format';
import { midnight, wallMoment, WIDEST_ZONE_CHANGE } from './moment';
import { morningSpans } from './morningSpans';

/** Dates after today that the file covers at the least: eight days, even if the clocks go forward. */
const DAYS_COVERED = 9;

const datesAround = (date: LocalDate, first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => shiftDate(date, first + index));

/** The rings up to an instant and two more, since an entry names the next ring and the one after it. */
function ringsPast(end: Instant, situation: Situation): UpcomingRing[] {
  const rings: UpcomingRing[] = [];
  for (const alarm of situation.alarms) {
    let beyond = 0;
    for (const ring of ringsOf(alarm, situation)) {
      rings.push(ring);
      if (ring.at >= end && ++beyond === 2) break;
    }
  }
  return rings.sort((a, b) => a.at - b.at).slice(0, rings.filter(({ at }) => at < end).length + 2);
}

function soundingRings(rings: readonly UpcomingRing[], situation: Situation): UpcomingRing[] {
  const pending = situation.mornings.filter(isPending);
  // The set time adds nothing while its early Smart Wake ring is still pending.
  const isAbsorbed = (ring: UpcomingRing) =>
    pending.some(
      (morning) => deadlineOf(morning, situation) > ring.at && morning.id === morningId(ring.alarm.id, ring),
    );
  return rings.filter(
    (ring) =>
      ring.at > situation.now && !situation.silentAlarmIds.includes(ring.alarm.id) && !isAbsorbed(ring),
  );
}

function wordRings(
  rings: readonly UpcomingRing[],
  today: LocalDate,
  { locale, silentAlarmIds }: Situation,
  deck: Deck,
): Ring[] {
  const cardOf = deck.perAlarm((alarm) =>
    (silentAlarmIds.includes(alarm.id) ? silentCard : nextCard)(alarm, locale),
  );
  const weekdays = WEEKDAYS.map((day) => formatWeekday(day, 'weekdayShort', locale));
  return rings.map((ring, index) => {
    // A ring is first shown once the one two back has rung. A week ahead, its weekday alone would mislead.
    const twoBack = rings[index - 2]?.date ?? today;
    const isNear = daysBetween(twoBack > today ? twoBack : today, ring.date) < 7;
    const day = isNear ? weekdays[weekdayOf(ring.date)] : formatDate(ring.date, 'dayAndMonth', locale);
    return {
      at: wallMoment(ring),
      when: `${day} ${formatTime(ring.time, locale)}`,
      card: cardOf(ring.alarm),
    };
  });
}

/** Holds no trace of `now` beyond the date and what has already rung, so it changes only when an entry does. */
export function widgetFile(situation: Situation): WidgetFile {
  const { now, offsetAt, locale } = situation;
  const today = dateAt(now, offsetAt);
  // The file starts before today, because flying west turns the calendar back.
  const start = toInstant(midnight(today), offsetAt) - WIDEST_ZONE_CHANGE;
  const firstDay = shiftDate(today, -2);
  const recent = { ...situation, mornings: situation.mornings.filter(({ date }) => date >= firstDay) };

  const lastDay = shiftDate(today, DAYS_COVERED);
  const nextDate = nextRing(recent)?.date ?? today;
  const staleDate = nextDate < lastDay ? shiftDate(lastDay, 1) : shiftDate(nextDate, 2);
  // On the way to a distant alarm, nothing changes between the streak's end and the last week.
  const dates = datesAround(today, -2, DAYS_COVERED);
  if (nextDate >= lastDay) dates.push(...datesAround(nextDate, -6, 1).filter((date) => date > lastDay));

  const staleAt = toInstant(midnight(staleDate), offsetAt);
  const rings = ringsPast(staleAt, { ...recent, now: start });
  const sounding = soundingRings(rings, situation).filter(({ at }) => at < staleAt);

  const deck = new Deck();

  return {
    version: WIDGET_FILE_VERSION,
    liveActivities: situation.liveActivities,
    words: {
      next: 'Next:',
      later: 'Then',
      until: 'in',
      left: 'left',
      soon: formatCountdown(0),
      week: 'This week',
      weekdays: weekdaysFrom(1).map((day) => formatWeekday(day, 'weekdayNarrow', locale)),
    },
    cards: deck.cards,
    rings: wordRings(rings, today, situation, deck),
    mornings: morningSpans(situation, sounding, deck, staleAt),
    days: daySpans(situation, { dates, rings, sounding }),
    staleFrom: wallMoment(midnight(staleDate)),
  };
}
