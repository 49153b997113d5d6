import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBackButton } from '@/components/useBackButton';
import { colors } from '@/constants/theme';
import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { missionTarget } from '@/domain/missions/missions';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';

import { MathMission } from './missions/math/MathMission';
import { useProgress } from './missions/useProgress';

/** Stands in for any screen that threw. A pending morning can still be won here, with nothing more to load. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { leaveRehearsal } = useActions();
  const run = useAppState((state) => state.run);
  if (run?.purpose === 'morning') return run.fallback && <Rescue run={run} />;
  return (
    <Screen
      contentStyle={styles.middle}
      footer={<Button title="Back to Alarms" onPress={() => leaveRehearsal().finally(resetErrorBoundary)} />}
    >
      <Icon name="cloudy-night" size={80} color={colors.softText} />
      <Heading>
        <Text preset="title" centered>
          Something went wrong
        </Text>
      </Heading>
      <Text color={colors.secondaryText} centered>
        This screen couldn’t be shown. The alarms that you saved are still set.
      </Text>
    </Screen>
  );
}

interface RescueProps {
  run: MissionRun;
}

function Rescue({ run }: RescueProps) {
  const mission = performedMission(run);
  const target = missionTarget(mission);
  const { onProgress } = useProgress(target);
  useBackButton(() => {});
  return <MathMission {...mission} done={run.done} target={target} onProgress={onProgress} />;
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
