import isEqual from 'fast-deep-equal';

import { type Alarm, type AlarmDraft, alarmSchema } from '@/domain/alarms/alarm';
import { toAlertWords } from '@/domain/alarms/alertWords';
import { soundFor } from '@/domain/alarms/sounds';
import { describeMission } from '@/domain/missions/missions';
import { asEntitled } from '@/domain/pro/entitlement';
import type { ArmedAlarm, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import type { Context } from '../Context';
import { decode, encode } from '../persistence/format';

const backups = new WeakMap<AlarmDraft, string>();

/** Parsing puts the fields in one order, so an unchanged alarm always has the same text. */
function backupOf(alarm: AlarmDraft): string {
  const backup = backups.get(alarm) ?? encode(alarmSchema.safeParse({ ...alarm, systemAlarmId: null }).data);
  backups.set(alarm, backup);
  return backup;
}

export function toSystemAlarm(
  stored: AlarmDraft & Pick<Alarm, 'id' | 'skipDate'>,
  isPro: boolean,
): SystemAlarm {
  const alarm = asEntitled(stored, isPro);
  return {
    id: alarm.id,
    time: alarm.time,
    repeatDays: alarm.repeatDays,
    date: alarm.date ?? null,
    skipDate: alarm.skipDate ?? null,
    sound: soundFor(alarm.sound).id,
    ringThroughSilent: alarm.ringThroughSilent,
    smartWakeMinutes: alarm.smartWakeMinutes,
    ...toAlertWords({ label: alarm.label, mission: describeMission(alarm) }),
    backup: backupOf(stored),
  };
}

/** Adds the alarms that the scheduler holds and a damaged or unread record lacks. */
export const withBackups = (alarms: readonly Alarm[], armed: readonly ArmedAlarm[]): Alarm[] => [
  ...alarms,
  ...armed.flatMap(({ alarm: { id, backup } }) => {
    const decoded = decode(backup, alarmSchema);
    return decoded.state === 'whole' && !alarms.some((alarm) => alarm.id === id) ? decoded.value : [];
  }),
];

/** Makes the armed alarms equal the stored ones, by difference. Resolves with whether all of it worked. */
export async function armAlarms(
  { get, set, services: { scheduler } }: Context,
  armed: readonly ArmedAlarm[],
  mayCancel: boolean,
): Promise<boolean> {
  const { alarms, entitlement } = get();
  const enabled = alarms.filter((alarm) => alarm.enabled);

  const orphans = armed.filter(({ alarm }) => mayCancel && !enabled.some(({ id }) => id === alarm.id));
  const cancels = await Promise.allSettled(
    orphans.map(({ systemAlarmId }) => scheduler.cancel(systemAlarmId)),
  );

  const systemIds = new Map<string, string | null>();
  for (const alarm of enabled) {
    const wanted = toSystemAlarm(alarm, entitlement.isPro);
    const held = armed.find((candidate) => isEqual(candidate.alarm, wanted));
    systemIds.set(alarm.id, held?.systemAlarmId ?? (await scheduler.schedule(wanted).catch(() => null)));
  }

  const unarmedIds = enabled.filter(({ id }) => !systemIds.get(id)).map(({ id }) => id);
  set({
    alarms: alarms.map((alarm) => ({ ...alarm, systemAlarmId: systemIds.get(alarm.id) ?? null })),
    unarmedIds,
  });
  return unarmedIds.length === 0 && cancels.every(({ status }) => status === 'fulfilled');
}
