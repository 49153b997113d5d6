import { DAY, Zone } from '../oracle/time';
import type { Dice } from './Dice';

/** Daylight saving of half an hour, at midnight and in the south; odd offsets; both sides of the date line. */
export const ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const PLATFORMS = ['iOS', 'older iOS', 'Android'] as const;

/** Who lives a life, on what phone, and when. */
export function characterOf(seed: number, dice: Dice) {
  const platform = PLATFORMS[seed % PLATFORMS.length]!;
  const zone = Zone.named(dice.oneOf(ZONES));
  const someTime = Date.UTC(2027, 0) + dice.between(0, 500 * DAY);
  const clockChange = zone.nextChange(someTime);
  return {
    platform,
    handset: {
      android: platform === 'Android',
      alarmKit: platform === 'iOS',
      notifications: platform === 'older iOS' || dice.chance(0.9),
    },
    zone,
    start: clockChange < Infinity ? clockChange - dice.between(DAY, 20 * DAY) : someTime,
    alarms:
      seed % 50 === 10
        ? 20
        : dice.weighted([
            [45, 1],
            [33, 2],
            [17, 3],
            [5, 6],
          ]),
    /** The minute of the day around which alarms cluster. */
    wakesAround: dice.weighted([
      [6, dice.between(5 * 60, 9 * 60)],
      [2, 2 * 60],
      [2, 0],
    ]),
    /** The share of rings that get no answer at all. */
    oversleeps: dice.oneOf([0.02, 0.1, 0.3]),
    /** Scales the odds of every mishap, so that some lives are calm enough for long streaks. */
    misfortune: dice.oneOf([0.2, 1, 1, 3]),
    usesSilent: dice.chance(0.3),
    buysAtOnce: dice.chance(0.6),
  };
}

export type Character = ReturnType<typeof characterOf>;
