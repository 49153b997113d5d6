import { type Tally, tallyMornings } from '@/domain/achievements/tally';
import { isPending } from '@/domain/mornings/morning';
import { MORNING_LENGTH } from '@/domain/mornings/timing';
import { asEntitled } from '@/domain/pro/entitlement';
import { skipsLeft } from '@/domain/pro/skips';
import type { Situation } from '@/domain/Situation';
import { monthOf } from '@/domain/time/calendar';
import { SECOND } from '@/domain/time/units';
import { dateAt } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';

import type { AppState } from './state';

function deadlineInstants({ mornings, deadlines, clockSetting }: AppState): Situation['deadlines'] {
  return Object.fromEntries(
    mornings.filter(isPending).map(({ id, rangAt }) => {
      const byRing = Date.parse(rangAt) + MORNING_LENGTH;
      const deadline = deadlines[id];
      const byMonotonic =
        deadline === undefined ? byRing : Math.round(deadline + clockSetting.aheadOfMonotonic);
      // Unless the clock was set, the two differ only by the moment between two readings.
      return [id, Math.abs(byMonotonic - byRing) < SECOND ? byRing : byMonotonic];
    }),
  );
}

export function situationOf(state: AppState, clock: Clock): Situation {
  const { alarms, entitlement, preferences, readiness, run } = state;
  return {
    now: clock.now(),
    offsetAt: clock.offsetAt,
    locale: state.device.locale,
    alarms: alarms.map((alarm) => asEntitled(alarm, entitlement.isPro)),
    mornings: state.mornings,
    earlierStreak: state.earlier.tally.streak,
    restDays: preferences.restDays,
    run: run?.purpose === 'morning' ? run : null,
    deadlines: deadlineInstants(state),
    silentAlarmIds: readiness.canRing
      ? state.unarmedIds
      : alarms.filter(({ enabled }) => enabled).map(({ id }) => id),
    liveActivities: preferences.liveActivities,
  };
}

/** Over all history. */
export const tallyOf = ({
  earlier,
  mornings,
  preferences,
}: Pick<AppState, 'earlier' | 'mornings' | 'preferences'>): Tally =>
  tallyMornings(earlier.tally, mornings, preferences.restDays);

export const todayOn = (clock: Clock) => dateAt(clock.now(), clock.offsetAt);

export const skipsLeftOf = ({ skips }: Pick<AppState, 'skips'>, clock: Clock): number =>
  skipsLeft(skips, monthOf(todayOn(clock)));
