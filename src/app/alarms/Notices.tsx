import { Banner, type BannerProps } from '@/components/Banner';
import type { Notice } from '@/domain/notice';
import { usesPro } from '@/domain/pro/entitlement';
import { formatDate, formatTime } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import type { Attempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

const CAUSES = {
  permission: { why: 'alarms weren’t allowed', obstacle: 'alarmPermission' },
  stopped: { why: 'your phone had stopped Daywon', obstacle: 'batteryLimits' },
  phoneOff: { why: 'your phone was off', obstacle: null },
  clockChange: { why: 'the clock jumped past it', obstacle: null },
} as const;

interface NoticesProps {
  attempt: Attempt;
  onRenew: () => void;
}

/** What happened out of the user's sight. */
export function Notices({ attempt, onRenew }: NoticesProps) {
  const { permissions, scheduler } = useServices();
  const { dismissNotice } = useActions();
  const locale = useLocale();
  const { notices, lapsed } = useAppState(({ notices, alarms, entitlement }) => ({
    notices,
    lapsed: !entitlement.isPro && alarms.some((alarm) => alarm.enabled && usesPro(alarm)),
  }));

  const settings = (open: () => Promise<void>) => [
    { title: 'Fix in Settings', onPress: () => attempt(open) },
  ];

  function word(notice: Notice): BannerProps {
    switch (notice.kind) {
      case 'couldNotRing': {
        const { why, obstacle } = CAUSES[notice.cause];
        return {
          title: `Your ${formatTime(notice.time, locale)} alarm could not ring`,
          message: `On ${formatDate(notice.date, 'short', locale)}, ${why}. No morning was recorded.`,
          actions: obstacle ? settings(() => scheduler.openFix(obstacle)) : [],
        };
      }
      case 'dataSetAside':
        return {
          title: 'Some damaged data was set aside',
          message: 'Everything else loaded. Check that your alarms are all here.',
        };
      case 'lockRevoked':
        return {
          title: 'The bedtime lock was turned off',
          message: 'Daywon no longer has screen-time access. Allow it, then switch the lock back on.',
          actions: settings(() => permissions.screenTime.openSettings()),
        };
    }
  }

  return (
    <>
      {notices.map((notice) => {
        const { actions = [], ...words } = word(notice);
        const dismiss = { title: 'Dismiss', onPress: () => attempt(() => dismissNotice(notice.kind)) };
        return <Banner key={notice.kind} {...words} actions={[...actions, dismiss]} />;
      })}
      {lapsed && (
        <Banner
          title="Daywon Pro has ended"
          message="Pro missions now ring as easy push-ups. Smart Wake and the bedtime lock are off until you renew."
          onPress={onRenew}
        />
      )}
    </>
  );
}
