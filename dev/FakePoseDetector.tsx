import { useEffect } from 'react';

import type { Clock } from '@/services/clock/Clock';
import type { PoseCameraProps, PoseDetector } from '@/services/pose/PoseDetector';

import { ActedCamera } from './camera/ActedCamera';
import { Actor } from './camera/Actor';
import { type DevCamera, isFootage, useCameraSource } from './camera/DevCamera';
import { FootageCamera } from './camera/FootageCamera';

const loadTracker = async () => (await import('./camera/browserPoseModels')).newTracker();

interface Surroundings {
  clock: Pick<Clock, 'after'>;
  camera: DevCamera;
}

interface ChosenCameraProps extends PoseCameraProps, Surroundings {
  actor: Actor;
}

function ChosenCamera({ actor, clock, camera, ...props }: ChosenCameraProps) {
  const source = useCameraSource(camera);
  const { onFailure } = props;

  useEffect(() => {
    if (source.kind === 'throws') onFailure();
  }, [source, onFailure]);

  if (isFootage(source)) {
    const key = 'url' in source ? source.url : source.kind;
    return <FootageCamera key={key} source={source} loadTracker={loadTracker} {...props} />;
  }
  if (source.kind === 'noFrames' || source.kind === 'throws') return null;
  return <ActedCamera actor={actor} clock={clock} inView={source.kind === 'acted'} {...props} />;
}

export class FakePoseDetector implements PoseDetector {
  crashes = false;
  private readonly actor = new Actor();

  constructor(private readonly surroundings: Surroundings) {}

  Camera = (props: PoseCameraProps) => {
    if (this.crashes) throw new Error('The camera view was told to crash.');
    return <ChosenCamera actor={this.actor} {...this.surroundings} {...props} />;
  };

  warmUp(): void {
    if (isFootage(this.surroundings.camera.source)) loadTracker().catch(() => {});
  }

  /** Whether a mission has the acted camera open. Reps done otherwise take their time and count for nothing. */
  get filming(): boolean {
    return this.actor.filmed;
  }

  /** `advance` moves the phone's clock on, by two seconds for each rep. */
  doReps(count: number, advance: (ms: number) => Promise<void> | void): Promise<void> {
    return this.actor.doReps(count, advance);
  }

  /** Whether the acted figure exercises by itself, in real time. */
  setAutoplay(on: boolean): void {
    this.actor.setAutoplay(on);
  }
}
