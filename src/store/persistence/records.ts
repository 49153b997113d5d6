import * as z from 'zod/v3';

import { achievementSchema } from '@/domain/achievements/achievements';
import { EMPTY_TALLY, tallySchema } from '@/domain/achievements/tally';
import { alarmSchema } from '@/domain/alarms/alarm';
import { missionRunSchema } from '@/domain/missions/missionRun';
import { verdictSchema } from '@/domain/mornings/verdict';
import { noticeSchema } from '@/domain/notice';
import { entitlementSchema, FREE } from '@/domain/pro/entitlement';
import { NO_SKIPS_USED, skipsSchema } from '@/domain/pro/skips';
import { restDaysSchema } from '@/domain/streaks/restDays';
import { monthKeySchema } from '@/domain/time/schemas';

/** Every storage key apart from the months of history. */
export const RECORD_SCHEMAS = {
  skips: skipsSchema,
  run: z.nullable(missionRunSchema),
  alarms: z.array(alarmSchema),
  entitlement: entitlementSchema,
  achievements: z.array(achievementSchema),
  notices: z.array(noticeSchema),
  /** A verdict reached in the background, kept until the app is next in front. */
  unseenVerdict: z.nullable(verdictSchema),
  preferences: z.object({
    onboarded: z.boolean(),
    restDays: restDaysSchema,
    liveActivities: z.boolean(),
    appSelectionToken: z.nullable(z.string()),
  }),
  /** The streak and totals over all months before this one. */
  earlier: z.object({ before: monthKeySchema, tally: tallySchema }),
};

export type RecordKey = keyof typeof RECORD_SCHEMAS;
export type Records = { [Key in RecordKey]: z.infer<(typeof RECORD_SCHEMAS)[Key]> };
export const RECORD_KEYS = Object.keys(RECORD_SCHEMAS) as RecordKey[];

export const FRESH_RECORDS: Records = {
  skips: NO_SKIPS_USED,
  run: null,
  alarms: [],
  entitlement: FREE,
  achievements: [],
  notices: [],
  unseenVerdict: null,
  preferences: { onboarded: false, restDays: [], liveActivities: true, appSelectionToken: null },
  earlier: { before: '0000-01', tally: EMPTY_TALLY },
};
