import { DEFAULT_SOUND } from '@/domain/alarms/sounds';
import { WEEKDAYS } from '@/domain/time/calendar';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

/** Daily at 07:00, unless told otherwise. */
export const sampleAlarm = (fields: Partial<SystemAlarm> = {}): SystemAlarm => ({
  id: 'a',
  time: '07:00',
  repeatDays: fields.date ? [] : [...WEEKDAYS],
  date: null,
  skipDate: null,
  sound: DEFAULT_SOUND.id,
  ringThroughSilent: true,
  smartWakeMinutes: null,
  title: 'Alarm',
  body: '10 push-ups',
  backup: '',
  ...fields,
});
