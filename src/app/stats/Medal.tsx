import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { colors } from '@/constants/theme';
import type { Standing } from '@/domain/stats/standings';

interface MedalProps {
  standing: Standing;
  size: number;
}

/** An achievement's icon in a ring, which closes and turns gold as it unlocks. */
export function Medal({ standing: { rules, reached, unlockedAt }, size }: MedalProps) {
  return (
    <ProgressRing
      size={size}
      thickness={size / 17}
      progress={reached / rules.goal}
      color={unlockedAt ? colors.gold : colors.morning}
      fill={unlockedAt ? `${colors.gold}24` : undefined}
    >
      <Icon
        name={`mdi:${rules.icon}`}
        size={size / 2}
        color={unlockedAt ? colors.gold : colors.secondaryText}
      />
    </ProgressRing>
  );
}
