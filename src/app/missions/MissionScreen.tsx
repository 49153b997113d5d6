import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Banner } from '@/components/Banner';
import { useBackButton } from '@/components/useBackButton';
import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { MISSIONS, missionTarget, type MissionType } from '@/domain/missions/missions';
import { useActions } from '@/hooks/useActions';

import { MathMission } from './math/MathMission';
import { MeditationMission } from './meditation/MeditationMission';
import { MissionFrame, type Surroundings, SurroundingsContext } from './MissionFrame';
import type { MissionProps } from './MissionProps';
import { RepsMission } from './reps/RepsMission';
import { SkyMission } from './sky/SkyMission';
import { useCamera } from './useCamera';
import { useProgress } from './useProgress';
import type { WayOut } from './useWayOut';

const MISSION_SCREENS: Record<MissionType, ComponentType<MissionProps>> = {
  pushups: RepsMission,
  squats: RepsMission,
  sky: SkyMission,
  math: MathMission,
  meditation: MeditationMission,
};

interface MissionScreenProps {
  run: MissionRun;
  wayOut: WayOut;
  /** Back to Ringing. */
  onBack: () => void;
}

export function MissionScreen({ run, wayOut: { offered, onFailedPhoto }, onBack }: MissionScreenProps) {
  const { fallBack, leaveRehearsal } = useActions();
  const mission = performedMission(run);
  const target = missionTarget(mission);
  const { onProgress, ring } = useProgress(target);
  const { waiting, ...camera } = useCamera(mission.missionType);

  const rings = run.purpose !== 'try';
  function backToRinging() {
    if (ring === 'silent') onProgress(run.done, 'full');
    onBack();
  }
  const sound = MISSIONS[mission.missionType].unit === 'photo' ? 'untilPhoto' : ring;
  const surroundings = {
    sound: rings ? sound : null,
    onBack: rings ? backToRinging : leaveRehearsal,
    onWayOut: offered ? () => fallBack('wayOut') : null,
  } satisfies Surroundings;
  useBackButton(surroundings.onBack);

  const Mission = MISSION_SCREENS[mission.missionType];
  const screen = (
    <Mission {...mission} {...camera} {...{ target, onProgress, onFailedPhoto }} done={run.done} />
  );

  function draw() {
    if (waiting) {
      return (
        <MissionFrame title={MISSIONS[mission.missionType].name}>
          <Banner
            tone="info"
            icon="camera"
            title="Waiting for the camera"
            message="What it sees never leaves this phone."
          />
        </MissionFrame>
      );
    }
    // There is nothing to fall back to from a fallback, so its crash is left to the app's own boundary.
    if (run.fallback) return screen;
    return (
      <ErrorBoundary fallback={null} onError={() => void fallBack('crashed')}>
        {screen}
      </ErrorBoundary>
    );
  }

  return <SurroundingsContext value={surroundings}>{draw()}</SurroundingsContext>;
}
