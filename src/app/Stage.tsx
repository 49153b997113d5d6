import type { NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { deferred } from '@/components/deferred';
import { DisplayContext } from '@/components/display';
import type { MissionRun } from '@/domain/missions/missionRun';
import { isNews } from '@/domain/mornings/verdict';
import type { LinkTarget } from '@/domain/widgets/links';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';
import type { AppState } from '@/store/state';

import { CrashScreen } from './CrashScreen';
import { useWayOut } from './missions/useWayOut';
import { holdsDraft } from './navigation/routes';
import { useLinks } from './navigation/useLinks';
import { RingingScreen } from './ringing/RingingScreen';
import { useClearOnClose } from './useClearOnClose';

const MissionScreen = deferred(async () => (await import('./missions/MissionScreen')).MissionScreen);
const OutcomeScreen = deferred(async () => (await import('./outcome/OutcomeScreen')).OutcomeScreen);
const Navigator = deferred(async () => (await import('./navigation/Navigator')).Navigator);

const preloadMission = () => void MissionScreen.preload().then(OutcomeScreen.preload);

/** Changes with each new ring or rehearsal, and not with its progress or with an alarm that joins it. */
function sceneOf({ run, rehearsalFinished, verdict }: AppState): string {
  if (run && !rehearsalFinished) return `${run.purpose} ${run.morningIds[0]}`;
  return run || verdict ? 'outcome' : 'evening';
}

interface StageProps {
  /** Start mission was tapped for this morning before the store was ready. */
  startedMorningId: string | null;
}

/**
 * State decides what exists. While a morning is pending the navigator isn't even mounted, so no gesture, link or
 * back button has anywhere to go. A morning leads to Alarms, unless it interrupted an unsaved alarm.
 */
export function Stage({ startedMorningId }: StageProps) {
  const { device, skyClassifier } = useServices();
  const { fallBack, dismissVerdict } = useActions();
  const scene = useAppState(sceneOf);
  const run = useAppState((state) => state.run);
  const display = useAppState(({ device: { fontScale, reduceMotion } }) => ({ fontScale, reduceMotion }));
  const [routes, setRoutes] = useState<NavigationState>();
  const [link, setLink] = useState<LinkTarget | null>(null);
  const [started, setStarted] = useState(
    run?.morningIds.some((id) => id === startedMorningId) ? scene : null,
  );
  const isMorning = useAppState(({ run, verdict }) => run?.purpose === 'morning' || verdict !== null);
  if (started !== null && started !== scene) setStarted(null);
  if (isMorning && routes && !holdsDraft(routes)) setRoutes(undefined);

  useClearOnClose();
  useLinks((target, state) => {
    if (state.verdict && !isNews(state.verdict)) dismissVerdict();
    if (!state.run) setLink(target);
    else if (target === 'mission') setStarted(sceneOf(state));
  });

  const inMission = run !== null && scene !== 'outcome';
  useEffect(() => (inMission ? device.keepAwake() : undefined), [device, inMission]);

  useEffect(() => {
    // If this fails, the next launch tries again.
    void Promise.allSettled([skyClassifier.clearLeftovers()]);
  }, [skyClassifier]);

  function draw() {
    if (scene === 'outcome') return <OutcomeScreen onShown={Navigator.preload} />;
    if (!run)
      return (
        <Navigator
          routes={routes}
          onRoutesChange={setRoutes}
          link={link}
          onLinkFollowed={() => setLink(null)}
        />
      );
    return (
      <RunScreens
        run={run}
        started={started !== null || run.purpose === 'try'}
        onStart={() => setStarted(scene)}
        onBack={() => setStarted(null)}
      />
    );
  }

  return (
    <DisplayContext value={display}>
      <ErrorBoundary
        key={scene}
        FallbackComponent={CrashScreen}
        onError={() => void fallBack('crashed')}
        onReset={() => {
          setRoutes(undefined);
          dismissVerdict();
        }}
      >
        {draw()}
      </ErrorBoundary>
    </DisplayContext>
  );
}

interface RunScreensProps {
  run: MissionRun;
  started: boolean;
  onStart: () => void;
  onBack: () => void;
}

function RunScreens({ run, started, onStart, onBack }: RunScreensProps) {
  const wayOut = useWayOut(run, started);
  if (started) return <MissionScreen run={run} wayOut={wayOut} onBack={onBack} />;
  return <RingingScreen run={run} onShown={preloadMission} onStart={onStart} />;
}
