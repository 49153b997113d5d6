import * as z from 'zod/v3';

import { parseJson } from './parseJson';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number().int().safe().positive(), data: z.unknown() });

export type Decoded<T> =
  | { state: 'whole'; value: T }
  /** With the readable items of a list. */
  | { state: 'damaged'; value?: T }
  | { state: 'newer' };

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

export function decode<T>(text: string, schema: z.ZodType<T>): Decoded<T> {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) return { state: 'damaged' };
  if (envelope.version > FORMAT_VERSION) return { state: 'newer' };

  const whole = schema.safeParse(envelope.data);
  if (whole.success) return { state: 'whole', value: whole.data };
  if (!Array.isArray(envelope.data)) return { state: 'damaged' };
  const bad = new Set(whole.error.issues.map(({ path }) => path[0]));
  return {
    state: 'damaged',
    value: schema.safeParse(envelope.data.filter((_, index) => !bad.has(index))).data,
  };
}
