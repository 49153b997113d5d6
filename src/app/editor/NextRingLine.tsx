import { Text } from '@/components/Text';
import type { AlarmDraft } from '@/domain/alarms/alarm';
import { draftRing } from '@/domain/alarms/draftRing';
import { useFact } from '@/hooks/useSituation';

import { describeWait } from '../wording';

interface NextRingLineProps {
  draft: AlarmDraft;
}

export function NextRingLine({ draft }: NextRingLineProps) {
  const line = useFact((situation) => {
    const ring = draftRing(draft, situation);
    return ring ? `Rings ${describeWait(ring.at, situation.now)}` : 'That time has passed';
  });
  return (
    <Text preset="secondary" centered>
      {line}
    </Text>
  );
}
