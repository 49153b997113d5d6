import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { MISSIONS } from '@/domain/missions/missions';
import { useServices } from '@/hooks/useServices';

import { MissionFrame } from '../MissionFrame';
import type { MissionProps } from '../MissionProps';
import { Coach } from './Coach';
import { Lamp } from './Lamp';
import { RepCount } from './RepCount';
import { createRepSession } from './repSession';
import { Shades } from './Shades';
import { Skeleton } from './Skeleton';

export function RepsMission({
  missionType,
  done,
  target,
  onProgress,
  onCameraFrame,
  onCameraFailure,
}: MissionProps) {
  const { feedback, poseDetector } = useServices();
  const exercise = missionType === 'squats' ? 'squats' : 'pushups';
  const [session] = useState(() => createRepSession(exercise, done));
  const see = useStore(session, (state) => state.see);
  const lamp = useStore(session, (state) => state.lamp);
  const turns = useStore(session, (state) => state.turns);

  useEffect(
    () =>
      session.subscribe(({ counter: { count } }, before) => {
        onCameraFrame();
        if (count === before.counter.count || count > target) return;
        feedback.cue('rep');
        feedback.announce(`${count} of ${target}`);
        onProgress(count);
      }),
    [session, target, feedback, onCameraFrame, onProgress],
  );

  // Neither changes with the count, and both are mostly SVG, which is slow to render.
  const overlay = useMemo(
    () => (
      <>
        {lamp && <Lamp />}
        <Shades />
        <Skeleton session={session} />
      </>
    ),
    [lamp, session],
  );
  const coach = useMemo(() => <Coach exercise={exercise} session={session} />, [exercise, session]);

  return (
    <MissionFrame
      title={MISSIONS[exercise].name}
      backdrop={
        <>
          <poseDetector.Camera exercise={exercise} onSighting={see} onFailure={onCameraFailure} />
          {overlay}
        </>
      }
      footer={coach}
    >
      <RepCount done={done} target={target} turns={turns} />
    </MissionFrame>
  );
}
