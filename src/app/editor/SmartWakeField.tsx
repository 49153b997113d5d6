import type { ReactNode } from 'react';

import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { useAppState } from '@/hooks/useAppState';
import type { PermissionStatus } from '@/services/permissions/Permissions';

import { RowNotes } from './RowNotes';
import type { FieldProps } from './useDraft';

const NO_SLEEP_DATA: Partial<Record<PermissionStatus, string>> = {
  denied: 'Daywon isn’t allowed to read sleep data, so this alarm rings at its set time.',
  unavailable: 'This phone has no health store, so this alarm rings at its set time.',
};

interface SmartWakeFieldProps extends Pick<FieldProps, 'draft'> {
  onPress: () => void;
  children: ReactNode;
}

export function SmartWakeField({ draft: { smartWakeMinutes }, onPress, children }: SmartWakeFieldProps) {
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const health = useAppState(({ permissions }) => permissions.health);
  const warning = isPro ? NO_SLEEP_DATA[health] : 'Off until you renew Pro.';
  return (
    <>
      <Row
        title="Smart Wake"
        pro={!isPro}
        value={smartWakeMinutes ? `${smartWakeMinutes} min` : 'Off'}
        onPress={onPress}
      />
      <RowNotes>
        {smartWakeMinutes !== null && (
          <Note tone={warning ? 'warning' : 'info'}>
            {warning ?? 'Rings early only if sleep data arrives in time, which it often doesn’t.'}
          </Note>
        )}
        {children}
      </RowNotes>
    </>
  );
}
