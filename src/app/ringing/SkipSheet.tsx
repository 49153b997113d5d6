import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';

interface SkipSheetProps {
  skipsLeft: number;
  onClose: () => void;
}

export function SkipSheet({ skipsLeft, onClose }: SkipSheetProps) {
  const { emergencySkip } = useActions();
  const { attempt, busy, refusal } = useAttempt();
  const cost =
    skipsLeft > 1 ? `You’ll have ${skipsLeft - 1} left this month.` : 'It’s your last one this month.';
  return (
    <ConfirmSheet
      title="Use an emergency skip?"
      message={`The ring stops and your streak is kept. ${cost}`}
      confirmTitle="Skip this morning"
      variant="morning"
      busy={busy}
      error={refusal?.message}
      onConfirm={() => attempt(emergencySkip)}
      onCancel={onClose}
    />
  );
}
