import { colors } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Note } from './Note';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  variant?: ButtonProps['variant'];
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  variant = 'destructive',
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button title={confirmTitle} variant={variant} busy={busy} onPress={onConfirm} />
          <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      {error ? <Note tone="error">{error}</Note> : null}
      <Text size={16} color={colors.secondaryText} centered>
        {message}
      </Text>
    </Sheet>
  );
}
