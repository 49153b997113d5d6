import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';

interface EraseSheetProps {
  onErased: () => void;
  onCancel: () => void;
}

export function EraseSheet({ onErased, onCancel }: EraseSheetProps) {
  const { eraseAll } = useActions();
  const { attempt, busy, refusal } = useAttempt();
  return (
    <ConfirmSheet
      title="Erase all data?"
      message={
        'Your alarms, history, streak, achievements and settings are deleted for good. Nothing will ring.\n\n' +
        'Any Pro purchase and this month’s emergency skip count are kept.'
      }
      confirmTitle="Erase everything"
      busy={busy}
      error={refusal?.message}
      onConfirm={() => attempt(() => eraseAll().then(onErased))}
      onCancel={onCancel}
    />
  );
}
