import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { SMART_WAKE_MINUTES } from '@/domain/alarms/alarm';
import { formatTime } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { type PickerProps, PickerSheet } from './PickerSheet';

export const DEFAULT_WINDOW = 30;
const STEP = 5;
const { min, max } = SMART_WAKE_MINUTES;

export function SmartWakeSheet({
  draft: { smartWakeMinutes: minutes, time },
  onChange,
  onClose,
}: PickerProps) {
  const { device, permissions } = useServices();
  const { requestPermission } = useActions();
  const { attempt, refusal } = useAttempt();
  const health = useAppState((state) => state.permissions.health);
  const setTime = formatTime(time, useLocale());
  const setWindow = (wanted: number) => onChange({ smartWakeMinutes: Math.min(max, Math.max(min, wanted)) });

  useAnnounceChange(minutes ? `${minutes} minutes` : 'Off');

  useEffect(() => {
    // Without an answer the alarm simply rings at its set time.
    if (health === 'undetermined') void Promise.allSettled([requestPermission('health')]);
  }, [health, requestPermission]);

  return (
    <PickerSheet title="Smart Wake" onClose={onClose}>
      <Row
        title="Ring early in light sleep"
        checked={minutes !== null}
        onPress={() => onChange({ smartWakeMinutes: minutes ? null : DEFAULT_WINDOW })}
      />
      {minutes !== null && (
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label="Shorter window"
            disabled={minutes <= min}
            onPress={() => setWindow(minutes - STEP)}
          />
          <View accessible role="status" style={styles.window}>
            <Text preset="time" tabular>
              {minutes} min
            </Text>
            <Text preset="secondary" centered>
              before {setTime} at most
            </Text>
          </View>
          <IconButton
            icon="add"
            label="Longer window"
            disabled={minutes >= max}
            onPress={() => setWindow(minutes + STEP)}
          />
        </View>
      )}
      {device.platform === 'ios' && (
        <Note tone="warning">An iPhone can ring early only while it is unlocked, with Daywon open.</Note>
      )}
      <Note>{`Phones often can’t supply sleep data in time. Then the alarm rings at ${setTime} as usual. Daywon only reads sleep data, and never keeps it.`}</Note>
      {health === 'denied' && (
        <Button
          variant="link"
          title="Allow sleep data in Settings"
          onPress={() => attempt(() => permissions.health.openSettings())}
        />
      )}
      {refusal && <Note tone="error">{refusal.message}</Note>}
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.tight,
  },
  window: { width: 196, alignItems: 'center' },
});
