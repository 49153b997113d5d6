/** What a ring is for, as the sleeper reads it. */
export interface RingWords {
  label: string;
  /** "20 push-ups". */
  mission: string;
}

/** The same on the system's alert. */
export interface AlertWords {
  title: string;
  body: string;
}

const UNLABELLED = 'Win your morning';
const PURPOSE = ' to stop the ring';

export const toAlertWords = ({ label, mission }: RingWords): AlertWords => ({
  title: label || UNLABELLED,
  body: mission + PURPOSE,
});

export const fromAlertWords = ({ title, body }: AlertWords): RingWords => ({
  label: title === UNLABELLED ? '' : title,
  mission: body.replace(PURPOSE, ''),
});
