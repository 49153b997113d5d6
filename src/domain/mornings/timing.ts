import { HOUR, MINUTE, SECOND } from '../time/units';

/** A morning is won by finishing in less than this after its first ring. */
export const MORNING_LENGTH = 30 * MINUTE;
/** The most silence that a dismissal buys. */
export const REFIRE_DELAY = 30 * SECOND;
/** How long one piece of progress keeps the sound down. */
export const PROGRESS_HOLD = 20 * SECOND;
export const TEST_ALARM_DELAY = 10 * SECOND;
/** How long an outcome stays on show, unless another alarm rings first. */
export const OUTCOME_LENGTH = 2 * HOUR;
