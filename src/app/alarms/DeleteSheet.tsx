import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { Alarm } from '@/domain/alarms/alarm';
import { nameAlarm } from '@/domain/alarms/words';
import { useActions } from '@/hooks/useActions';
import { useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';

interface DeleteSheetProps {
  alarm: Pick<Alarm, 'id' | 'time' | 'label'>;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSheet({ alarm, onDeleted, onCancel }: DeleteSheetProps) {
  const { deleteAlarm } = useActions();
  const { attempt, busy, refusal } = useAttempt();
  return (
    <ConfirmSheet
      title="Delete this alarm?"
      message={`Your ${nameAlarm(alarm, useLocale())} won’t ring again. Its past mornings stay in your history.`}
      confirmTitle="Delete"
      busy={busy}
      error={refusal?.message}
      onConfirm={() => attempt(() => deleteAlarm(alarm.id).then(onDeleted))}
      onCancel={onCancel}
    />
  );
}
