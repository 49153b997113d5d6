import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import type { FieldProps } from './useDraft';

export interface PickerProps extends FieldProps {
  onClose: () => void;
}

interface PickerSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Its choices go straight into the draft, so closing it in any way keeps them. */
export function PickerSheet(props: PickerSheetProps) {
  return <Sheet {...props} footer={<Button title="Done" onPress={props.onClose} />} />;
}
