import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSeparator } from '@/components/display';
import { Note } from '@/components/Note';
import { Sheet } from '@/components/Sheet';
import type { Alarm } from '@/domain/alarms/alarm';
import { nameAlarm } from '@/domain/alarms/words';
import { shownStreak } from '@/domain/Situation';
import { formatDate } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useFact } from '@/hooks/useSituation';

import { DeleteSheet } from './DeleteSheet';
import { useSkipNext } from './useSkipNext';

export type AlarmQuestion = 'options' | 'skip' | 'delete';

interface AlarmSheetProps {
  alarm: Alarm;
  question: AlarmQuestion;
  /** Moves on to another question, or with null closes the sheet. */
  onAsk: (question: AlarmQuestion | null) => void;
}

export function AlarmSheet({ alarm, question, onAsk }: AlarmSheetProps) {
  const { skipNext } = useActions();
  const locale = useLocale();
  const separator = useSeparator();
  const streak = useFact((situation) => shownStreak(situation).current);
  const { attempt, busy, refusal } = useAttempt();
  const skip = useSkipNext(alarm, attempt, onAsk);
  const close = () => onAsk(null);

  if (question === 'delete') return <DeleteSheet alarm={alarm} onDeleted={close} onCancel={close} />;
  if (question === 'skip' && skip) {
    return (
      <ConfirmSheet
        title={`This would end your ${streak}-day streak`}
        message={`${formatDate(skip.date, 'long', locale)} would have no morning. Another alarm or a rest day keeps the streak.`}
        confirmTitle="Skip anyway"
        busy={busy}
        error={refusal?.message}
        onConfirm={() => attempt(() => skipNext(alarm.id).then(close))}
        onCancel={close}
      />
    );
  }
  return (
    <Sheet
      title={nameAlarm(alarm, locale)}
      onClose={close}
      footer={
        <>
          {skip && (
            <Button
              variant="secondary"
              title={`${skip.title}${separator}${formatDate(skip.date, 'short', locale)}`}
              busy={busy}
              onPress={skip.onPress}
            />
          )}
          <Button variant="destructive" title="Delete" onPress={() => onAsk('delete')} />
          <Button variant="quiet" title="Cancel" onPress={close} />
        </>
      }
    >
      {refusal && <Note tone="error">{refusal.message}</Note>}
    </Sheet>
  );
}
