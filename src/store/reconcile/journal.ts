import * as z from 'zod/v3';

import type { Morning } from '@/domain/mornings/morning';
import { readMorningId } from '@/domain/mornings/morningId';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { MISS_CAUSES } from '@/domain/notice';
import { localDateSchema, localTimeSchema } from '@/domain/time/schemas';
import { toInstant } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';
import type { JournalEvent, RingReport } from '@/services/scheduler/AlarmScheduler';

import { canStoreMorningOn } from '../persistence/history';
import type { Shelf } from '../persistence/Shelf';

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
    cause: z.enum(MISS_CAUSES),
    ...setTime,
  }),
]);

/** The journal comes from a file, and what is taken from it goes into history for good. */
export const readableEvents = (journal: readonly unknown[]): JournalEvent[] =>
  journal.flatMap((entry) => eventSchema.safeParse(entry).data ?? []);

/**
 * The `rang` events of mornings that still ring, but are in neither history nor the journal because their record
 * couldn't be read. Without them those rings would be silenced as strays.
 */
export function forgottenRings(
  pending: RingReport['pending'],
  mornings: readonly Morning[],
  events: readonly JournalEvent[],
  { now, offsetAt }: Clock,
): JournalEvent[] {
  const isKnown = (id: string) =>
    mornings.some((morning) => morning.id === id) ||
    events.some((event) => event.kind === 'rang' && event.morningId === id);
  return readableEvents(
    pending.flatMap(({ morningId, remainingMs }) => {
      const set = isKnown(morningId) ? null : readMorningId(morningId);
      const rangAt = now() + remainingMs - MORNING_LENGTH;
      return set ? { kind: 'rang', morningId, ...set, scheduledAt: toInstant(set, offsetAt), rangAt } : [];
    }),
  );
}

/** The journal is the only record of a result whose month couldn't be read, so it must not be acknowledged. */
export const holdsUnstoredResult = (journal: RingReport['journal'], shelf: Shelf): boolean =>
  shelf.unread.size > 0 &&
  readableEvents(journal).some((event) => {
    const set = event.kind === 'settled' ? readMorningId(event.morningId) : null;
    return set !== null && !canStoreMorningOn(shelf, set.date);
  });
