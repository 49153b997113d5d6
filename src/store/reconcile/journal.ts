import * as z from 'zod/mini';

import { localDateSchema, localTimeSchema } from '@/domain/time/schemas';
import type { JournalEvent } from '@/services/scheduler/AlarmScheduler';

const instant = z.number().check(z.gte(0), z.lt(Date.UTC(10_000, 0)));
const setTime = { alarmId: z.string(), date: localDateSchema, time: localTimeSchema, scheduledAt: instant };
const morningId = z.string().check(z.maxLength(200));

const eventSchema: z.ZodMiniType<JournalEvent> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rang'), morningId, rangAt: instant, ...setTime }),
  z.object({ kind: z.literal('dismissed'), morningId, at: instant }),
  z.object({
    kind: z.literal('settled'),
    morningId,
    result: z.enum(['won', 'lost', 'skipped']),
    at: instant,
    elapsedMs: z.number().check(z.lte(Number.MAX_SAFE_INTEGER)),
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
