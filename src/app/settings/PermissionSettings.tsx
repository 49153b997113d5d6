import type { IconName } from '@/components/Icon';
import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { colors } from '@/constants/theme';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions/Permissions';

import { useSleepArrival } from './useSleepArrival';

interface PermissionWords {
  title: string;
  icon: IconName;
  ifDenied: string;
  /** The Pro feature that it serves. */
  feature?: string;
}

const PERMISSIONS: Record<PermissionName, PermissionWords> = {
  alarms: { title: 'Alarms', icon: 'alarm', ifDenied: 'Daywon may not wake you' },
  notifications: { title: 'Notifications', icon: 'notifications', ifDenied: 'A ring may not show' },
  camera: { title: 'Camera', icon: 'camera', ifDenied: 'You get math instead' },
  health: {
    title: 'Health access',
    icon: 'heart',
    ifDenied: 'Smart Wake can’t ring early',
    feature: 'Smart Wake',
  },
  screenTime: {
    title: 'Screen time',
    icon: 'hourglass',
    ifDenied: 'The bedtime lock is off',
    feature: 'the bedtime lock',
  },
};

const STATUSES: Record<PermissionStatus, string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Not allowed',
  requested: 'Requested',
  unavailable: 'Unavailable',
};

interface PermissionSettingsProps {
  onUpgrade: () => void;
}

export function PermissionSettings({ onUpgrade }: PermissionSettingsProps) {
  const { appLock, permissions } = useServices();
  const { requestPermission } = useActions();
  const { attempt, refusal } = useAttempt();
  const statuses = useAppState((state) => state.permissions);
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const sleepArrival = useSleepArrival();

  function open(name: PermissionName) {
    // The system's settings have no switch for a permission that was never asked for.
    if (statuses[name] !== 'undetermined') return attempt(() => permissions[name].openSettings());
    return PERMISSIONS[name].feature && !isPro ? onUpgrade() : attempt(() => requestPermission(name));
  }

  function detailOf(name: PermissionName) {
    const { ifDenied, feature } = PERMISSIONS[name];
    if (statuses[name] === 'denied') return ifDenied;
    if (name === 'health' && sleepArrival) return sleepArrival;
    return feature && `For ${feature}`;
  }

  return (
    <Section title="Permissions">
      <RowGroup>
        {PERMISSION_NAMES.filter((name) => name !== 'screenTime' || appLock.available).map((name) => {
          const { title, icon } = PERMISSIONS[name];
          const status = statuses[name];
          return (
            <Row
              key={name}
              icon={status === 'denied' ? 'warning' : icon}
              iconColor={status === 'denied' ? colors.morning : colors.link}
              title={title}
              value={STATUSES[status]}
              detail={detailOf(name)}
              onPress={status === 'unavailable' ? undefined : () => open(name)}
            />
          );
        })}
      </RowGroup>
      {refusal && <Note tone="error">{refusal.message}</Note>}
    </Section>
  );
}
