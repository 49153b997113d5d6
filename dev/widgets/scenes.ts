import type { Result } from '@/domain/mornings/morning';
import type { Situation } from '@/domain/Situation';
import { DAY, MINUTE, SECOND } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';

import { afterProgress, afterResult, afterRing, sampleAlarm, sampleSituation } from './sampleSituation';

export interface Scene {
  name: string;
  /** Each time that the app was open, in order. */
  visits: [Situation, ...Situation[]];
  /** When someone looks, with the app closed. */
  now: Instant;
}

const gym = sampleAlarm({ time: '06:30', label: 'Gym', repeatDays: [1, 2, 3, 4, 5], difficulty: 'normal' });
const saturday = sampleAlarm({ time: '08:00', repeatDays: [6], missionType: 'squats' });

/** One Thursday night and the ways in which Friday can go. */
export function scenes(): Scene[] {
  const blank = sampleSituation('2027-01-07T23:05', {
    alarms: [gym, saturday],
    earlierStreak: { current: 9, best: 9, lastCountedDate: '2027-01-03' },
    restDays: [{ from: '2027-01-01', days: [0] }],
  });
  const week: Result[] = ['won', 'won', 'skipped', 'won'];
  const { mornings } = week.reduce(
    (sofar, result, day) => afterResult(afterRing(sofar, gym, `2027-01-0${4 + day}`), result, 2 * MINUTE),
    blank,
  );
  const evening = { ...blank, mornings };
  const ringing = afterRing(evening, gym, '2027-01-08');
  const ending = (result: Result): Scene['visits'] => [
    evening,
    ringing,
    afterResult(ringing, result, 3 * MINUTE),
  ];
  return [
    { name: 'Next', visits: [evening], now: evening.now + 37 * MINUTE - 12 * SECOND },
    { name: 'Ringing', visits: [evening], now: ringing.now + 79 * SECOND },
    {
      name: 'In the mission',
      visits: [evening, afterProgress(ringing, 12)],
      now: ringing.now + 139 * SECOND,
    },
    { name: 'Won', visits: ending('won'), now: ringing.now + 4 * MINUTE },
    { name: 'Lost', visits: [evening, ringing], now: ringing.now + 31 * MINUTE },
    { name: 'Skipped', visits: ending('skipped'), now: ringing.now + 4 * MINUTE },
    { name: 'None', visits: [{ ...evening, alarms: [] }], now: evening.now },
    { name: 'Can’t ring', visits: [{ ...evening, silentAlarmIds: [gym.id, saturday.id] }], now: evening.now },
    { name: 'Stale', visits: [evening], now: evening.now + 10 * DAY },
  ];
}
