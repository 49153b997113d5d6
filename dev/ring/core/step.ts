import { morningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH, PROGRESS_HOLD, TEST_ALARM_DELAY } from '@/domain/mornings/timing';
import { MINUTE } from '@/domain/time/units';
import type { RingResult, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { catchUp, passTime } from './catchUp';
import { aim, findPending, record, settle, spend } from './mornings';
import { currentRing, TEST_LENGTH } from './ring';
import { earlyMark, wakeLightSleeper } from './smartWake';
import { emptyState, type Moment, type RingEvent, type RingState } from './state';

const RECOVERY_LENGTH = MINUTE;

/** Every decision that the two platforms share. Time is caught up first, so no event can beat a deadline. */
export function step(state: RingState, event: RingEvent, moment: Moment): RingState {
  // The sequence goes on, or a late acknowledgement could drop entries that it never saw.
  if (event.kind === 'cancelAll') return { ...emptyState(moment, false), sequence: state.sequence };

  const draft = { ...state };
  const passage = passTime(draft, moment);
  catchUp(draft, moment, passage);
  if (draft.steady >= RECOVERY_LENGTH) draft.recovering = false;
  if (draft.test && draft.steady >= draft.test.startsAt + TEST_LENGTH) draft.test = null;

  apply(draft, event, moment);

  if (draft.recovering) catchUp(draft, moment, passage);
  if (draft.hold && (draft.hold.until <= draft.steady || !currentRing(draft))) draft.hold = null;
  return draft;
}

function apply(draft: RingState, event: RingEvent, moment: Moment) {
  switch (event.kind) {
    case 'schedule':
      schedule(draft, event.alarm, moment);
      break;
    case 'cancel':
      draft.alarms = draft.alarms.filter(({ alarm }) => alarm.id !== event.alarmId);
      break;
    case 'dismissed':
      for (const morning of draft.pending) {
        record(draft, { kind: 'dismissed', morningId: morning.morningId, at: moment.now });
      }
      break;
    case 'refire':
      if (findPending(draft, event.morningId)) draft.hold = null;
      break;
    case 'hold':
      draft.hold = { level: event.level, until: draft.steady + PROGRESS_HOLD };
      break;
    case 'left':
      draft.hold = null;
      break;
    case 'result':
      finish(draft, event.morningId, event.result, moment);
      break;
    case 'acknowledge':
      draft.journal = draft.journal.filter((entry) => entry.sequence > event.sequence);
      break;
    case 'startTest':
      if (draft.pending.length > 0) break;
      draft.test = { alarm: event.alarm, startsAt: draft.steady + TEST_ALARM_DELAY };
      break;
    case 'stopTest':
      draft.test = null;
      break;
    case 'sleepRead':
      wakeLightSleeper(draft, event.samples);
      break;
  }
}

function schedule(draft: RingState, alarm: SystemAlarm, { now, offsetAt }: Moment) {
  const known = draft.alarms.some((armed) => armed.alarm.id === alarm.id);
  // The state that was lost may have held a pending morning. When in doubt, ring.
  const aimed = aim(draft, alarm, draft.recovering && !known ? now - MORNING_LENGTH : now, offsetAt);
  draft.alarms = known
    ? draft.alarms.map((armed) => (armed.alarm.id === alarm.id ? aimed : armed))
    : [...draft.alarms, aimed];
}

function finish(draft: RingState, id: string, result: RingResult, { now, offsetAt }: Moment) {
  const morning = findPending(draft, id);
  if (!morning) return;
  settle(draft, morning, result, draft.steady);
  if (result === 'lost' || !draft.spent.includes(earlyMark(id))) return;
  // An early ring that was won or skipped stands its set time down.
  spend(draft, id);
  draft.alarms = draft.alarms.map((armed) =>
    armed.next && morningId(armed.alarm.id, armed.next) === id
      ? aim(draft, armed.alarm, now, offsetAt)
      : armed,
  );
}
