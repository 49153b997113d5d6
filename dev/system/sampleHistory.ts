import { type Alarm, NEW_ALARM } from '@/domain/alarms/alarm';
import { nextOccurrence } from '@/domain/alarms/occurrence';
import type { MissionType } from '@/domain/missions/missions';
import type { Morning, Result } from '@/domain/mornings/morning';
import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { ring, settle } from '@/domain/mornings/transitions';
import { type LocalDate, shiftDate, WEEKDAYS } from '@/domain/time/calendar';
import { SECOND } from '@/domain/time/units';
import { type OffsetAt, toInstant, toIso } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';
import { encode } from '@/store/persistence/format';
import { byMonthKey } from '@/store/persistence/history';

export interface HistorySpan {
  /** The history ends the day before. */
  today: LocalDate;
  days: number;
  offsetAt: OffsetAt;
}

export const TEN_YEARS = 3653;
/** The streak at the end of any longer sample. */
export const SAMPLE_STREAK = 12;

const ALARM_ID = '5a3b1e00-0000-4000-8000-000000000000';
const TIME = '06:30';
const ROTA: MissionType[] = [
  'pushups',
  'squats',
  'pushups',
  'math',
  'pushups',
  'sky',
  'squats',
  'meditation',
];

function resultOn(daysAgo: number): Result {
  if (daysAgo <= SAMPLE_STREAK) return 'won';
  if ([13, 36, 38, 45].includes(daysAgo % 53)) return 'lost';
  return daysAgo % 41 === 18 ? 'skipped' : 'won';
}

/** The date of the sample alarm's next ring, so that a history which ends the day before leaves no gap. */
export const firstDayToCome = ({ now, offsetAt }: Clock): LocalDate =>
  nextOccurrence({ time: TIME, repeatDays: WEEKDAYS }, now(), offsetAt)!.date;

/** A morning a day, oldest first, made by the app's own transitions. The same span gives the same mornings. */
export function sampleMornings({ today, days, offsetAt }: HistorySpan): Morning[] {
  return Array.from({ length: days }, (_, day) => days - day).flatMap((daysAgo) => {
    const set = { date: shiftDate(today, -daysAgo), time: TIME };
    const id = morningId(ALARM_ID, set);
    const rangAt = toInstant(set, offsetAt);
    const result = resultOn(daysAgo);
    const elapsedMs = result === 'lost' ? MORNING_LENGTH : (65 + ((daysAgo * 137) % 420)) * SECOND;
    const pending = ring(
      { mornings: [], run: null },
      { ...set, morningId: id, alarmId: ALARM_ID, scheduledAt: rangAt, rangAt },
      { ...NEW_ALARM, missionType: ROTA[daysAgo % ROTA.length]!, difficulty: 'normal' },
    );
    return settle(pending, id, { result, at: rangAt + elapsedMs, elapsedMs }, offsetAt).mornings;
  });
}

/** Those mornings and their daily alarm, as stored. The first launch folds the old months into its tally. */
export function sampleDisk(span: HistorySpan): Map<string, string> {
  const alarm: Alarm = {
    ...NEW_ALARM,
    id: ALARM_ID,
    time: TIME,
    label: 'Gym',
    repeatDays: [...WEEKDAYS],
    difficulty: 'normal',
    systemAlarmId: null,
    createdAt: toIso(toInstant({ date: shiftDate(span.today, -span.days), time: '00:00' }, span.offsetAt)),
  };
  const months = byMonthKey(sampleMornings(span)).map(([key, month]) => [key, encode(month)] as const);
  return new Map([['alarms', encode([alarm])], ...months]);
}
