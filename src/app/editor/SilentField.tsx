import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { useAppState } from '@/hooks/useAppState';
import type { Readiness } from '@/services/scheduler/AlarmScheduler';

import { RowNotes } from './RowNotes';
import type { FieldProps } from './useDraft';

function warningFor({ canRing, passesSilent }: Readiness, ringThroughSilent: boolean): string | null {
  if (!canRing)
    return 'Alarms aren’t allowed, so this one can’t ring. Save it, then allow them from the Alarms screen.';
  if (!ringThroughSilent) return 'You won’t hear this alarm while your phone is on Silent.';
  if (!passesSilent)
    return 'As your phone is set, Daywon can’t ring through Silent or Focus. Turn them off before bed.';
  return null;
}

export function SilentField({ draft: { ringThroughSilent }, onChange }: FieldProps) {
  const warning = useAppState(({ readiness }) => warningFor(readiness, ringThroughSilent));
  return (
    <>
      <Row
        title="Ring through Silent"
        checked={ringThroughSilent}
        onPress={() => onChange({ ringThroughSilent: !ringThroughSilent })}
      />
      <RowNotes>{warning ? <Note tone="warning">{warning}</Note> : null}</RowNotes>
    </>
  );
}
