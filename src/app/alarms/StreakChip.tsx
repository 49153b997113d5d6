import { Chip } from '@/components/Chip';
import { colors } from '@/constants/theme';
import { shownStreak } from '@/domain/Situation';
import { useFact } from '@/hooks/useSituation';

import { countDays } from '../wording';

export function StreakChip() {
  const days = countDays(useFact((situation) => shownStreak(situation).current));
  return (
    <Chip accessible role="img" aria-label={`Streak: ${days}`} icon="flame" text={days} color={colors.gold} />
  );
}
