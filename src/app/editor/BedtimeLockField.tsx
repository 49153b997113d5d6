import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { formatTime } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { RowNotes } from './RowNotes';
import type { FieldProps } from './useDraft';
import type { Reveal } from './useReveal';

/** Enough to keep the switch in sight. */
const HEADROOM = 120;

interface BedtimeLockFieldProps extends FieldProps {
  onTurnOn: () => void;
  onPickTime: () => void;
  reveal: Reveal;
  /** Its refusal, if it has one. */
  children: ReactNode;
}

export function BedtimeLockField({
  draft: { bedtimeLockAt },
  onChange,
  onTurnOn,
  onPickTime,
  reveal,
  children,
}: BedtimeLockFieldProps) {
  const { screenTime } = useServices().permissions;
  const { chooseLockedApps } = useActions();
  const { attempt, refusal } = useAttempt();
  const locale = useLocale();
  const { isPro, hasApps, denied } = useAppState(({ entitlement, permissions, preferences }) => ({
    isPro: entitlement.isPro,
    hasApps: preferences.appSelectionToken !== null,
    denied: permissions.screenTime === 'denied',
  }));
  const on = bedtimeLockAt !== null;

  // The switch is the form's last row, so the time that it starts with would appear out of sight.
  const details = useRef<View>(null);
  const wasOn = useRef(on);
  useEffect(() => {
    if (on && !wasOn.current) reveal(details.current, HEADROOM);
    wasOn.current = on;
  }, [on, reveal]);

  return (
    <>
      <Row
        title="Bedtime lock"
        pro={!isPro}
        checked={on}
        onPress={on ? () => onChange({ bedtimeLockAt: null }) : onTurnOn}
      />
      {on && isPro && (
        <View ref={details} collapsable={false}>
          <Row title="Lock from" value={formatTime(bedtimeLockAt, locale)} onPress={onPickTime} />
          <Row
            title="Apps to lock"
            value={hasApps ? 'Chosen' : 'None yet'}
            onPress={() => attempt(chooseLockedApps)}
          />
        </View>
      )}
      <RowNotes>
        {on && isPro && (
          <Note>They unlock when this alarm’s morning ends. Calls and Settings always work.</Note>
        )}
        {on && !isPro && <Note tone="warning">Off until you renew Pro.</Note>}
        {refusal && <Note tone="error">{refusal.message}</Note>}
        {children}
        {children && denied ? (
          <Button
            variant="link"
            title="Allow it in Settings"
            onPress={() => attempt(() => screenTime.openSettings())}
          />
        ) : null}
      </RowNotes>
    </>
  );
}
