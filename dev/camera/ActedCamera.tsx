import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { deferred } from '@/components/deferred';
import type { Clock } from '@/services/clock/Clock';
import type { PoseCameraProps } from '@/services/pose/PoseDetector';

import { actedBody, film, STAGE } from './actedBody';
import type { ActedFrame, Actor } from './Actor';

const ActedScene = deferred(async () => (await import('./ActedScene')).ActedScene);

/** A figure at rest is filmed on the phone's clock, so that no jump in time looks like a dead camera. */
const AT_REST_EVERY_MS = 5000;

interface ActedCameraProps extends PoseCameraProps {
  actor: Actor;
  clock: Pick<Clock, 'after'>;
  inView: boolean;
}

export function ActedCamera({ actor, clock, inView, exercise, onSighting }: ActedCameraProps) {
  const [phase, setPhase] = useState(0);

  const show = useEffectEvent((frame: ActedFrame) => {
    setPhase(frame.phase);
    const pose = inView ? film(actedBody(exercise, frame.phase)) : null;
    onSighting({ at: frame.at, pose, aspect: STAGE.aspect, brightness: 0.4 }, 0);
  });

  useLayoutEffect(() => {
    const leave = actor.enter((frame) => show(frame));
    let cancel: () => void;
    const rest = () => {
      cancel = clock.after(AT_REST_EVERY_MS, rest);
      actor.showAfter(AT_REST_EVERY_MS);
    };
    rest();
    return () => {
      cancel();
      leave();
    };
  }, [actor, clock, inView]);

  return <ActedScene body={inView ? actedBody(exercise, phase) : null} />;
}
