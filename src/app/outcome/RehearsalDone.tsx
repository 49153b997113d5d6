import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { colors } from '@/constants/theme';
import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { describeMission } from '@/domain/missions/missions';
import { useServices } from '@/hooks/useServices';

import { OutcomeLayout } from './OutcomeLayout';

interface RehearsalDoneProps {
  run: MissionRun;
  onDone: () => void;
}

export function RehearsalDone({ run, onDone }: RehearsalDoneProps) {
  const { feedback } = useServices();
  const title = run.purpose === 'test' ? 'Test complete' : 'Practice done';
  useEffect(() => {
    feedback.cue('won');
    feedback.announce(title);
  }, [feedback, title]);

  return (
    <OutcomeLayout
      icon="checkmark-circle"
      iconColor={colors.link}
      glow={colors.button}
      title={title}
      summary={`${describeMission(performedMission(run))}: that’s all it takes in the morning. Nothing was added to your history.`}
      button={<Button title="Done" onPress={onDone} />}
    />
  );
}
