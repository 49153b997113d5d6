import { Violation } from '../oracle/exceptions';
import { DAY } from '../oracle/time';
import { describeAlarm } from './alarmDeeds';
import { Life } from './Life';
import { live } from './sleeper';

export type Counts = Partial<Record<string, number>>;

export interface Biography {
  seed: number;
  weeks: number;
  platform: string;
  totals: Counts;
  deeds: Counts;
  exceptions: Counts;
  failure: { message: string; isViolation: boolean; story: string[] } | null;
}

/** Lives one life. A shorter one with the same seed is its beginning. */
export async function biographyOf(seed: number, weeks: number): Promise<Biography> {
  const life = new Life(seed, weeks * 7 * DAY);
  const { world, character, story } = life;
  const failure = await live(life).then(
    () => null,
    (error: Error) => ({
      message: (error instanceof Violation ? error.message : error.stack) ?? String(error),
      isViolation: error instanceof Violation,
      story: [
        `In ${world.zone.name}, ${world.pro ? 'Pro' : 'free'}${world.silent ? ', on Silent' : ''}` +
          `${world.handset.notifications ? '' : ', notifications denied'}, with these alarms:`,
        ...world.alarms.map((alarm) => `  ${describeAlarm(alarm)}`),
        ...story.tell(world),
      ],
    }),
  );
  return {
    seed,
    weeks,
    platform: character.platform,
    totals: { weeks, steps: life.steps, ...world.totals },
    deeds: life.deeds,
    exceptions: world.excuses.counts,
    failure,
  };
}
