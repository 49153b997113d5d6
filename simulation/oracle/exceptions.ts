/** Every case in which a promise may be broken. docs/simulation.md gives the exact condition of each. */
export const EXCEPTIONS = {
  'phone-off': 'Silent: the phone is off',
  'no-permission': 'Silent: permission is revoked',
  'silent-switch': 'Silent: on Silent, and the alarm doesn’t or can’t pass it',
  'android-force-stop': 'Silent: force-stopped',
  'ios-permission-back': 'Silent: permission came back unseen',
  'ios-64-notifications': 'Silent: the notifications are used up',
  'ios-unreported-stop': 'Silent: AlarmKit stopped unseen, notifications mute',
  'ios-close-alarms': 'Silent: alarms close together, notifications mute',
  'ios-second-half': 'Silent: no alarm at 15 minutes, notifications mute',
  'ios-overrun': 'Sound: a re-fire outlasts its deadline',
  'ios-late-delivery': 'Sound: missed alerts arrive after a restart',
  'ios-follows-clock': 'Either: the time moved across a ring unseen',
  'ios-fixed-date': 'Either: a single date stays in the old zone',
  'record-time-moved': 'Record: nobody saw when the time was changed',
  'record-permission': 'Record: nobody saw when permission went',
  'widget-permission': 'Widget: permission changed',
  'widget-no-ring': 'Widget: off or force-stopped at the set time',
  'widget-time-moved': 'Widget: the time moved across a ring',
  'lock-time-moved': 'Lock: the time moved across a ring',
} as const;

export type Exception = keyof typeof EXCEPTIONS;

/** Counts an exception once for each subject, such as a morning, however long it lasts. */
export class Excuses {
  readonly counts: Partial<Record<Exception, number>> = {};
  private readonly subjects = new Map<Exception, unknown>();

  use(exception: Exception, subject: unknown): void {
    if (this.subjects.get(exception) === subject) return;
    this.subjects.set(exception, subject);
    this.counts[exception] = (this.counts[exception] ?? 0) + 1;
  }
}

/** A promise was broken, and no exception covers it. */
export class Violation extends Error {}
