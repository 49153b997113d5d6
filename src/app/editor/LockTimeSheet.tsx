import { type PickerProps, PickerSheet } from './PickerSheet';
import { TimeWheel } from './TimeWheel';

export const DEFAULT_BEDTIME = '22:30';

export function LockTimeSheet({ draft, onChange, onClose }: PickerProps) {
  return (
    <PickerSheet title="Lock apps from" onClose={onClose}>
      <TimeWheel
        time={draft.bedtimeLockAt ?? DEFAULT_BEDTIME}
        onChange={(bedtimeLockAt) => onChange({ bedtimeLockAt })}
      />
    </PickerSheet>
  );
}
