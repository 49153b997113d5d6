/** The part of the alarm editor beside which a refusal belongs. */
export type RefusedField = 'time' | 'days' | 'date' | 'label' | 'mission' | 'smartWake' | 'bedtimeLock';

/** Something that was not done, with the cause in words for the user. */
export class Refusal extends Error {
  readonly field: RefusedField | null;

  constructor(message: string, field: RefusedField | null = null) {
    super(message);
    this.field = field;
  }
}
