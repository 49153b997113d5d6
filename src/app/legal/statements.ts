import { SKIP_LIMIT } from '@/domain/pro/skips';

import { NO_MEDICAL_ADVICE } from './pages';

export interface Statement {
  headline: string;
  summary: string;
  sections: [heading: string, text: string][];
}

export const PRIVACY: Statement = {
  headline: 'Your mornings stay on your phone',
  summary: 'Daywon collects no data. It has no account, server, adverts or analytics.',
  sections: [
    [
      'What is kept',
      'Your alarms, mornings, streak, achievements and settings, and whether you have Pro. They are stored on this phone and left out of cloud backups, so they don’t move to a new one.',
    ],
    [
      'Camera',
      'It is on only during a push-up, squat or sky mission. Video is checked in memory on the phone, and is never recorded or sent. The sky photo is discarded once it has been checked.',
    ],
    [
      'Sleep data',
      'If you allow it, Daywon reads the last eight hours of sleep from Apple Health or Health Connect: before an alarm with Smart Wake, and in Settings to show whether data is arriving. It never stores, shares or writes health data.',
    ],
    [
      'Screen time',
      'Where the bedtime lock is offered, your choice of apps is kept on this phone. iOS doesn’t tell Daywon which apps they are. On Android, Daywon checks which app is in front while a lock is on, and keeps no record of it.',
    ],
    [
      'Purchases',
      'Apple or Google takes the payment, under its own privacy policy. Daywon learns which plan you hold, and never sees your name or payment details.',
    ],
    [
      'What others can see',
      'An alarm’s time, label and mission, and your streak, can show on the lock screen and in widgets.',
    ],
    [
      'Erasing it',
      'Erase all data, in Settings, deletes everything but the record of your purchase and the count of emergency skips used. Deleting the app removes those from the phone too. You can take back any permission in your phone’s settings.',
    ],
  ],
};

export const TERMS: Statement = {
  headline: 'The terms, in plain words',
  summary: 'By using Daywon you agree to these terms and to those of the store that you got it from.',
  sections: [
    [
      'No medical advice',
      `${NO_MEDICAL_ADVICE} It doesn’t diagnose or treat anything. Ask a doctor about trouble sleeping, or if you are unsure whether exercise is safe for you.`,
    ],
    [
      'Do missions safely',
      'Choose a mission that you can do just after waking, and clear some space. Stop if you feel pain or dizziness: math is offered when you get stuck. Never look straight at the sun, and never do a mission while driving.',
    ],
    [
      'No alarm is certain',
      'A phone that is off can’t ring, and its settings or a missing permission can silence an alarm. Use Test alarm, and set a second clock for anything that you can’t afford to miss.',
    ],
    [
      'Paying for Pro',
      'Pro is a monthly or yearly subscription, or one lifetime purchase, charged to your App Store or Google Play account at the price shown. A subscription renews unless you cancel it there at least 24 hours before its period ends. Deleting Daywon or buying lifetime doesn’t cancel it. Ask the store for any refund.',
    ],
    [
      'What Pro can’t promise',
      `Smart Wake rings early only if your phone supplies sleep data in time, which it often can’t. There are ${SKIP_LIMIT} emergency skips in each calendar month, and unused ones don’t carry over.`,
    ],
    [
      'When Pro ends',
      'Your alarms still ring and your history is kept. Pro missions become easy push-ups, and Smart Wake and the bedtime lock turn off.',
    ],
    [
      'Responsibility',
      'Daywon is for your personal use and is provided as it is. As far as the law allows, its publisher isn’t liable for loss from a missed alarm or a mission. Nothing here takes away your rights as a consumer.',
    ],
  ],
};
