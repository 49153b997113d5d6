import * as z from 'zod/mini';

import { WEEKDAYS } from './calendar';

export const localTimeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const localDateSchema = z.iso.date();
export const monthKeySchema = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const weekdaySchema = z.literal(WEEKDAYS);
