import { Banner } from '@/components/Banner';
import { nameAlarm } from '@/domain/alarms/words';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import type { Attempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import type { PermissionName } from '@/services/permissions/Permissions';
import type { Obstacle } from '@/services/scheduler/AlarmScheduler';

const OBSTACLES: Record<Obstacle, { title: string; message: string; permission?: PermissionName }> = {
  alarmPermission: {
    title: 'Alarms aren’t allowed',
    message: 'Allow them so Daywon can wake you.',
    permission: 'alarms',
  },
  notifications: {
    title: 'Notifications are off',
    message: 'Allow them so that a ring can reach your lock screen.',
    permission: 'notifications',
  },
  fullScreen: {
    title: 'Full-screen alarms are off',
    message: 'Allow them so that a ring opens over the lock screen.',
  },
  doNotDisturb: { title: 'Do Not Disturb can silence the ring', message: 'Let alarms through in Settings.' },
  batteryLimits: {
    title: 'Battery limits can stop the ring',
    message: 'Set Daywon’s battery use to Unrestricted.',
  },
};

const UNREAD = {
  failed: {
    title: 'Some of your data couldn’t be read',
    message: 'Nothing was deleted, and alarms that were set will still ring.',
  },
  newer: {
    title: 'Some data is from a newer Daywon',
    message: 'Update the app to see it. Nothing was deleted.',
  },
};

interface ObstaclesProps {
  attempt: Attempt;
}

/** Whatever is wrong right now, each with its fix. They go away by being fixed. */
export function Obstacles({ attempt }: ObstaclesProps) {
  const { scheduler } = useServices();
  const { refresh, requestPermission } = useActions();
  const { alarms, device, permissions, readiness, saveFailed, unarmedIds, unread } = useAppState(
    (state) => state,
  );
  const unarmed = alarms.filter(({ id }) => unarmedIds.includes(id));
  const retry = [{ title: 'Try again', onPress: () => attempt(refresh) }];

  function fix(obstacle: Obstacle) {
    // Settings has no switch for a permission that was never asked for.
    const { permission } = OBSTACLES[obstacle];
    const unasked = permission && permissions[permission] === 'undetermined';
    return attempt(() => (unasked ? requestPermission(permission) : scheduler.openFix(obstacle)));
  }

  return (
    <>
      {readiness.obstacles.map((obstacle, index) => (
        <Banner
          key={obstacle}
          tone={index === 0 && !readiness.canRing ? 'error' : 'warning'}
          title={OBSTACLES[obstacle].title}
          message={OBSTACLES[obstacle].message}
          onPress={() => fix(obstacle)}
        />
      ))}
      {unarmed.length > 0 && (
        <Banner
          tone="error"
          title={`Your phone refused to set ${unarmed.length === 1 ? 'an alarm' : `${unarmed.length} alarms`}`}
          message={`Your ${unarmed.map((alarm) => nameAlarm(alarm, device.locale)).join(' and ')} may not ring.`}
          actions={retry}
        />
      )}
      {unread && (
        <Banner tone="error" {...UNREAD[unread]} actions={unread === 'failed' ? retry : undefined} />
      )}
      {saveFailed && (
        <Banner
          tone="error"
          title="Your latest changes aren’t saved"
          message="Your phone may be out of space. Free some up, then try again."
          actions={retry}
        />
      )}
    </>
  );
}
