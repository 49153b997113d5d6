import type { Alarm, AlarmDraft } from '@/domain/alarms/alarm';
import { ringsOf } from '@/domain/alarms/upcoming';
import { acceptDraft } from '@/domain/alarms/validation';
import { isPending } from '@/domain/mornings/morning';
import { Refusal } from '@/domain/Refusal';

import type { Context } from '../Context';
import { commit, flush } from '../persistence/save';
import { change } from '../reconcile/reconcile';
import { situationOf } from '../selectors';
import { endMornings } from './endMornings';

export function alarmActions(context: Context) {
  const { get, services } = context;
  const situation = () => situationOf(get(), services.clock);

  function stored(id: string): Alarm {
    const alarm = get().alarms.find((candidate) => candidate.id === id);
    if (!alarm) throw new Refusal('That alarm no longer exists.');
    return alarm;
  }

  const accept = (draft: AlarmDraft & { id: string }) =>
    acceptDraft(draft, { ...situation(), alarms: get().alarms, isPro: get().entitlement.isPro });

  /** Stores an alarm, or deletes it. One that stops being enabled while it rings loses its morning. */
  async function put(id: string, alarm: Alarm | null) {
    // A morning that was only just learnt of is stored while its alarm still explains it.
    await flush(context);
    const ringing = get().mornings.filter((morning) => morning.alarmId === id && isPending(morning));
    if (!alarm?.enabled && ringing.length > 0) await endMornings(context, ringing, 'lost');

    const { alarms } = get();
    const replaced = alarms.flatMap((other) => (other.id === id ? (alarm ?? []) : other));
    await commit(context, 'alarms', alarm && !replaced.includes(alarm) ? [...alarms, alarm] : replaced);
  }

  function unskipped(id: string): Alarm {
    const { skipDate: _, ...alarm } = stored(id);
    return alarm;
  }

  return {
    /** Resolves with the alarm's id. */
    saveAlarm: (draft: AlarmDraft) =>
      change(context, async () => {
        const id = draft.id ?? services.device.newUuid();
        await put(id, accept({ ...draft, id }));
        return id;
      }),

    setEnabled: (id: string, enabled: boolean) =>
      change(context, async () => {
        const alarm = { ...stored(id), enabled };
        // A one-off whose time has gone moves to that time's next occurrence.
        const isGone = enabled && !ringsOf(alarm, situation()).next().value;
        await put(id, accept(isGone ? { ...alarm, date: undefined } : alarm));
      }),

    deleteAlarm: (id: string) => change(context, () => put(id, null)),

    skipNext: (id: string) =>
      change(context, async () => {
        const alarm = unskipped(id);
        const next = ringsOf(alarm, situation()).next().value;
        if (alarm.date || !next) throw new Refusal('Only a repeating alarm that is on can skip a day.');
        await put(id, { ...alarm, skipDate: next.date });
      }),

    undoSkipNext: (id: string) => change(context, () => put(id, unskipped(id))),
  };
}
