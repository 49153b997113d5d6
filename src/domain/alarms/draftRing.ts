import { WEEKDAYS } from '../time/calendar';
import { toIso } from '../time/wallClock';
import type { Alarm, AlarmDraft } from './alarm';
import type { Occurrence } from './occurrence';
import { type Outlook, ringsOf } from './upcoming';

/** Someone who moves an alarm expects it to ring, so a skip doesn't outlive a change of time or days. */
export function keptSkipDate({ time, repeatDays }: AlarmDraft, stored: Alarm | undefined): Alarm['skipDate'] {
  const unmoved = stored?.time === time && stored.repeatDays.join() === repeatDays.join();
  return unmoved && stored.enabled ? stored.skipDate : undefined;
}

/** When a draft would first ring once saved. With neither days nor a date, that is on the next day that it can. */
export function draftRing(draft: AlarmDraft, outlook: Outlook): Occurrence | null {
  const stored = outlook.alarms.find(({ id }) => id === draft.id);
  const alarm: Alarm = {
    ...draft,
    id: draft.id ?? '',
    enabled: true,
    repeatDays: draft.repeatDays.length > 0 ? draft.repeatDays : [...WEEKDAYS],
    skipDate: keptSkipDate(draft, stored),
    systemAlarmId: null,
    createdAt: toIso(outlook.now),
  };
  return ringsOf(alarm, outlook).next().value ?? null;
}

/** A one-off that is over opens in the editor on its time's next occurrence. */
export const withoutPastDate = (draft: AlarmDraft, outlook: Outlook): AlarmDraft =>
  draftRing(draft, outlook) ? draft : { ...draft, date: undefined };
