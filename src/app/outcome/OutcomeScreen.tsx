import { useEffect } from 'react';

import { useBackButton } from '@/components/useBackButton';
import { isOutdated } from '@/domain/mornings/verdict';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useFact } from '@/hooks/useSituation';

import { MorningOver } from './MorningOver';
import { MorningWon } from './MorningWon';
import { RehearsalDone } from './RehearsalDone';

interface OutcomeScreenProps {
  onShown: () => void;
}

export function OutcomeScreen({ onShown }: OutcomeScreenProps) {
  const { dismissVerdict, leaveRehearsal } = useActions();
  const { run, verdict } = useAppState(({ run, verdict }) => ({ run, verdict }));
  const onDone = run ? leaveRehearsal : dismissVerdict;
  useBackButton(onDone);
  useEffect(() => void onShown(), [onShown]);

  const outdated = useFact(({ now }) => verdict !== null && isOutdated(verdict, now));
  useEffect(() => {
    if (outdated) dismissVerdict();
  }, [dismissVerdict, outdated]);

  if (run) return <RehearsalDone run={run} onDone={onDone} />;
  if (!verdict || outdated) return null;
  const Outcome = verdict.morning.outcome === 'won' ? MorningWon : MorningOver;
  return <Outcome verdict={verdict} onDone={onDone} />;
}
