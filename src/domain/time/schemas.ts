import * as z from 'zod/v3';

import { type Weekday, WEEKDAYS } from './calendar';

export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const localDateSchema = z.string().date();
export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const weekdaySchema = z.custom<Weekday>((day) => WEEKDAYS.includes(day));

// zod's own `datetime()` compiles its pattern again for every value, and lets an offset of +99:99 through.
const DATE_TIME = z.datetimeRegex({ offset: true });
export const dateTimeSchema = z
  .string()
  .refine((text) => DATE_TIME.test(text) && !Number.isNaN(Date.parse(text)));
