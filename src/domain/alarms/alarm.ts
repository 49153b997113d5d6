import * as z from 'zod/v3';

import { DIFFICULTIES, MISSION_TYPES } from '../missions/missions';
import { dateTimeSchema, localDateSchema, localTimeSchema, weekdaySchema } from '../time/schemas';
import { DEFAULT_SOUND } from './sounds';

export const ALARM_LIMIT = 20;
export const LABEL_LIMIT = 40;
export const SMART_WAKE_MINUTES = { min: 10, max: 45 } as const;

const smartWakeSchema = z.number().int().gte(SMART_WAKE_MINUTES.min).lte(SMART_WAKE_MINUTES.max);

export const alarmSchema = z.object({
  id: z.string().min(1),
  time: localTimeSchema,
  label: z.string().refine((label) => [...label].length <= LABEL_LIMIT),
  repeatDays: z.array(weekdaySchema).max(7),
  /** On a one-off only, which has no repeat days. */
  date: z.optional(localDateSchema),
  /** The date that Skip next leaves out. */
  skipDate: z.optional(localDateSchema),
  enabled: z.boolean(),
  missionType: z.enum(MISSION_TYPES),
  difficulty: z.enum(DIFFICULTIES),
  sound: z.string(),
  ringThroughSilent: z.boolean(),
  smartWakeMinutes: z.nullable(smartWakeSchema),
  bedtimeLockAt: z.nullable(localTimeSchema),
  systemAlarmId: z.nullable(z.string()),
  createdAt: dateTimeSchema,
});
export type Alarm = z.infer<typeof alarmSchema>;

/** What the editor holds. With an `id` it replaces that alarm. */
export type AlarmDraft = Omit<Alarm, 'id' | 'skipDate' | 'systemAlarmId' | 'createdAt'> & { id?: string };

export const NEW_ALARM: AlarmDraft = {
  time: '07:00',
  label: '',
  repeatDays: [],
  enabled: true,
  missionType: 'pushups',
  difficulty: 'easy',
  sound: DEFAULT_SOUND.id,
  ringThroughSilent: true,
  smartWakeMinutes: null,
  bedtimeLockAt: null,
};
