import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Tone, TONES } from '@/components/tones';
import { space } from '@/constants/theme';
import { TEST_ALARM_DELAY } from '@/domain/mornings/timing';
import { SECOND } from '@/domain/time/units';
import { useActions } from '@/hooks/useActions';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';
import { useAppState } from '@/hooks/useAppState';
import type { Attempt } from '@/hooks/useAttempt';
import type { AppState } from '@/store/state';

function statusOf({ alarms, readiness, test, unarmedIds }: AppState): { tone: Tone; text: string } {
  if (!readiness.canRing) return { tone: 'error', text: 'Can’t ring' };
  if (test === 'armed') return { tone: 'info', text: `A test rings within ${TEST_ALARM_DELAY / SECOND} s` };
  if (unarmedIds.length > 0) return { tone: 'error', text: 'Not set on this phone' };
  if (readiness.obstacles.length > 0) return { tone: 'warning', text: 'May not wake you' };
  if (!alarms.some(({ enabled }) => enabled)) return { tone: 'info', text: 'Nothing will ring' };
  return { tone: 'good', text: 'Ready to ring' };
}

interface ReadyLineProps {
  attempt: Attempt;
}

export function ReadyLine({ attempt }: ReadyLineProps) {
  const { leaveRehearsal, testAlarm } = useActions();
  const { tone, text } = useAppState(statusOf);
  const testing = useAppState(({ test }) => test !== 'none');
  useAnnounceChange(text);
  return (
    <View style={styles.line}>
      <View role="status" style={styles.status}>
        <Icon inline name={TONES[tone].icon} size={17} color={TONES[tone].color} />
        <Text size={14} style={styles.text}>
          {text}
        </Text>
      </View>
      <Button
        variant="link"
        title={testing ? 'Cancel test' : 'Test alarm'}
        onPress={() => attempt(testing ? leaveRehearsal : testAlarm)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.tight,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.tight,
  },
  text: { flexShrink: 1 },
});
