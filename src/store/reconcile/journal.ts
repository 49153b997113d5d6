import * as z from 'zod/v3';

import { localDateSchema, localTimeSchema } from '@/domain/time/schemas';
import type { JournalEvent } from '@/services/scheduler/AlarmScheduler';

const instant = z.number().gte(0).lt(Date.UTC(10_000, 0));
const setTime = { alarmId: z.string(), date: localDateSchema, time: localTimeSchema, scheduledAt: instant };
const morningId = z.string().max(200);

const eventSchema: z.ZodType<JournalEvent> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rang'), morningId, rangAt: instant, ...setTime }),
  z.object({ kind: z.literal('dismissed'), morningId, at: instant }),
  z.object({
    kind: z.literal('settled'),
    morningId,
    result: z.enum(['won', 'lost', 'skipped']),
    at: instant,
    elapsedMs: z.number().safe(),
  }),
  z.object({
    kind: z.literal('couldNotRing'),
    cause: z.enum(['permission', 'phoneOff', 'clockChange', 'stopped']),
    ...setTime,
  }),
]);

/** The journal comes from a file, and what is taken from it goes into history for good. */
export const readableEvents = (journal: readonly unknown[]): JournalEvent[] =>
  journal.flatMap((entry) => eventSchema.safeParse(entry).data ?? []);
