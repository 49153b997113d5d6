import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { createStore, useStore } from 'zustand';

import { MASK_SIDE } from '@/domain/missions/sky/skyReading';
import type { SkyCameraProps, SkyClassifier, SkyPhoto, SkyShutter } from '@/services/sky/SkyClassifier';

import type { SkyScene } from './sky/scenes';

export interface SceneCameraProps extends SkyCameraProps {
  scene: SkyScene;
}

/** A fraction of sky, a dark photo, a photo that fails, or one that never comes back. */
export type ScriptedPhoto = number | 'dark' | 'error' | 'hang';

interface Settings {
  scene: SkyScene;
  camera: 'working' | 'noFrames' | 'failing';
}

const BLUE_PIXEL = 'data:image/gif;base64,R0lGODlhAQABAIAAAHqu6AAAACwAAAAAAQABAAACAkQBADs=';

async function scriptedPhoto(scripted: ScriptedPhoto): Promise<SkyPhoto> {
  if (scripted === 'error') throw new Error('The camera could not take a photo.');
  if (scripted === 'hang') return new Promise(() => {});
  const fraction = scripted === 'dark' ? 0 : scripted;
  const mask = Array.from({ length: MASK_SIDE ** 2 }, (_, cell) => cell < fraction * MASK_SIDE ** 2);
  return { fraction, mask, isDark: scripted === 'dark', previewUri: BLUE_PIXEL };
}

/** Outside a browser there is nothing to look at, so every photo that isn't scripted is dark. */
function CappedCamera({ onReady }: SceneCameraProps) {
  const ready = useEffectEvent(onReady);
  useEffect(() => ready({ takePhoto: () => scriptedPhoto('dark') }), []);
  return null;
}

interface SwitchedCameraProps extends SkyCameraProps {
  settings: FakeSkyClassifier['settings'];
  Live: ComponentType<SceneCameraProps>;
}

function SwitchedCamera({ settings, Live, onReady, onError }: SwitchedCameraProps) {
  const { scene, camera } = useStore(settings);
  useEffect(() => {
    if (camera === 'failing') onError();
  }, [camera, onError]);
  return camera === 'working' && <Live {...{ scene, onReady, onError }} />;
}

export class FakeSkyClassifier implements SkyClassifier {
  readonly settings = createStore<Settings>(() => ({ scene: 'sky', camera: 'working' }));
  private scripted: ScriptedPhoto[] = [];

  constructor(private readonly Live: ComponentType<SceneCameraProps> = CappedCamera) {}

  Camera = ({ onReady, onError }: SkyCameraProps) => (
    <SwitchedCamera
      settings={this.settings}
      Live={this.Live}
      onReady={(live) => onReady({ takePhoto: () => this.takePhoto(live) })}
      onError={onError}
    />
  );

  /** It writes no files. */
  async clearLeftovers(): Promise<void> {}

  get scene(): SkyScene {
    return this.settings.getState().scene;
  }

  showScene(scene: SkyScene): void {
    this.settings.setState({ scene });
  }

  setCamera(camera: Settings['camera']): void {
    this.settings.setState({ camera });
  }

  /** Sets the results of the next photos, in place of the classifier's. */
  script(...photos: ScriptedPhoto[]): void {
    this.scripted = photos;
  }

  reset(): void {
    this.script();
    this.settings.setState(this.settings.getInitialState());
  }

  private takePhoto(live: SkyShutter): Promise<SkyPhoto> {
    const next = this.scripted.shift();
    return next === undefined ? live.takePhoto() : scriptedPhoto(next);
  }
}
