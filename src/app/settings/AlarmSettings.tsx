import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { colors } from '@/constants/theme';
import { TEST_ALARM_DELAY } from '@/domain/mornings/timing';
import { SECOND } from '@/domain/time/units';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';

const DELAY = `${TEST_ALARM_DELAY / SECOND} seconds`;

export function AlarmSettings() {
  const { leaveRehearsal, setLiveActivities, testAlarm } = useActions();
  const { attempt, refusal } = useAttempt();
  const testing = useAppState(({ test }) => test !== 'none');
  const liveActivities = useAppState(({ preferences }) => preferences.liveActivities);
  return (
    <Section title="Alarms">
      <RowGroup>
        <Row
          icon={testing ? 'stop-circle' : 'play-circle'}
          iconColor={colors.morning}
          title={testing ? 'Cancel test' : 'Test alarm'}
          detail={
            testing
              ? `It rings within ${DELAY}. Lock your phone to hear it as you will in the morning.`
              : `Rings in ${DELAY}, and doesn’t count`
          }
          onPress={() => attempt(testing ? leaveRehearsal : testAlarm)}
        />
        <Row
          icon="timer"
          iconColor={colors.morning}
          title="Live activities"
          detail="Next alarm on the lock screen"
          checked={liveActivities}
          onPress={() => attempt(() => setLiveActivities(!liveActivities))}
        />
      </RowGroup>
      {refusal && <Note tone="error">{refusal.message}</Note>}
    </Section>
  );
}
