import { newlyUnlocked } from '@/domain/achievements/achievements';
import { isPending } from '@/domain/mornings/morning';
import type { Mornings } from '@/domain/mornings/transitions';
import { afterUnseen, verdictBetween } from '@/domain/mornings/verdict';
import type { Instant } from '@/domain/time/wallClock';

import { tallyOf } from '../selectors';
import type { AppState } from '../state';

/** A change of mornings with all that follows from it: achievements, and the verdict to show. */
export function showMornings(state: AppState, { mornings, run }: Mornings, now: Instant): Partial<AppState> {
  const { achievements, earlier, entitlement, foreground, preferences } = state;
  const unlocked = newlyUnlocked(achievements, tallyOf({ ...state, mornings }), entitlement.isPro, now);
  const reached = verdictBetween(state.mornings, mornings, earlier.tally.streak, preferences.restDays);
  const fresh =
    reached && afterUnseen(state.unseenVerdict, { ...reached, unlocked: unlocked.map(({ key }) => key) });
  const ringing = mornings.some(isPending);
  return {
    mornings,
    run,
    rehearsalFinished: state.rehearsalFinished && run?.purpose === state.run?.purpose,
    achievements: [...achievements, ...unlocked],
    verdict: ringing ? null : (fresh ?? state.verdict),
    unseenVerdict: foreground && !ringing ? null : (fresh ?? state.unseenVerdict),
  };
}
