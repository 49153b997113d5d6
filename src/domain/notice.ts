import * as z from 'zod/v3';

import { localDateSchema, localTimeSchema } from './time/schemas';

/** Why an alarm could not ring. */
export const MISS_CAUSES = ['permission', 'phoneOff', 'clockChange', 'stopped'] as const;
export type MissCause = (typeof MISS_CAUSES)[number];

/** Something that happened out of the user's sight. It stays on Alarms until it is dismissed. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('couldNotRing'),
    date: localDateSchema,
    time: localTimeSchema,
    cause: z.enum(MISS_CAUSES),
  }),
  z.object({ kind: z.literal('dataSetAside') }),
  z.object({ kind: z.literal('lockRevoked') }),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** Only the latest of each kind is kept, so a month without permission leaves one notice. */
export const withNotice = (notices: readonly Notice[], notice: Notice): Notice[] => [
  ...notices.filter(({ kind }) => kind !== notice.kind),
  notice,
];
