import { useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { colors } from '@/constants/theme';
import { needlessSubscription, subscriptionOf } from '@/domain/pro/offers';
import { SKIP_LIMIT } from '@/domain/pro/skips';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useFact } from '@/hooks/useSituation';
import { skipsLeftOf } from '@/store/selectors';

import { useBedtimeLockSetup } from '../editor/useBedtimeLockSetup';
import { useCheckout } from '../paywall/useCheckout';
import { ProStatus } from './ProStatus';

interface ProSettingsProps {
  onUpgrade: () => void;
}

export function ProSettings({ onUpgrade }: ProSettingsProps) {
  const { appLock, clock } = useServices();
  const { checkSubscription, chooseLockedApps, manageSubscription } = useActions();
  const { attempt, refusal } = useAttempt();
  const { waitingFor, message, restore } = useCheckout();
  const setUpLock = useBedtimeLockSetup();
  const { entitlement, skips, hasApps, mayLock } = useAppState(
    ({ entitlement, skips, permissions, preferences }) => ({
      entitlement,
      skips,
      hasApps: preferences.appSelectionToken !== null,
      mayLock: permissions.screenTime === 'granted',
    }),
  );
  const foreground = useAppState((state) => state.foreground);
  const skipsLeft = useFact(() => skipsLeftOf({ skips }, clock));

  const { isPro, source } = entitlement;
  const subscription = subscriptionOf(entitlement);
  const manage = subscription ? () => attempt(() => manageSubscription(subscription)) : undefined;
  const locked = { pro: true, onPress: onUpgrade };

  useEffect(() => {
    // It may just have been cancelled in the store. Without an answer, what we hold stands.
    if (subscription && foreground) void Promise.allSettled([checkSubscription()]);
  }, [subscription, foreground, checkSubscription]);

  return (
    <>
      <ProStatus />
      {needlessSubscription(entitlement) && (
        <Banner
          title="Your subscription still renews"
          message="You own Pro for good. Cancel it so that you aren’t charged again."
          onPress={manage}
        />
      )}
      <RowGroup>
        {source !== 'lifetime' && (
          <Row
            icon="sunny"
            iconColor={colors.gold}
            title={isPro ? 'Change plan' : 'Get Daywon Pro'}
            onPress={onUpgrade}
          />
        )}
        <Row
          icon="play-skip-forward"
          iconColor={colors.gold}
          title="Emergency skips"
          {...(isPro ? { value: `${skipsLeft} left`, detail: `Back to ${SKIP_LIMIT} on the 1st` } : locked)}
        />
        {appLock.available && (
          <Row
            icon="moon"
            iconColor={colors.gold}
            title="Apps to lock"
            {...(isPro
              ? {
                  value: hasApps ? 'Chosen' : 'None yet',
                  onPress: () => attempt(hasApps && mayLock ? chooseLockedApps : setUpLock),
                }
              : locked)}
          />
        )}
        {manage && <Row icon="card" iconColor={colors.gold} title="Manage subscription" onPress={manage} />}
        <Row
          icon="refresh-circle"
          iconColor={colors.gold}
          title="Restore purchases"
          value={waitingFor ? 'Checking…' : undefined}
          disabled={waitingFor !== null}
          onPress={restore}
        />
      </RowGroup>
      {refusal && <Note tone="error">{refusal.message}</Note>}
      {message && <Note tone={message.tone}>{message.text}</Note>}
    </>
  );
}
