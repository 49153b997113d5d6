import { useState } from 'react';

import type { BrowserProps } from '../browser/Desk';
import { CAMERA_CHOICES, type CameraSource } from '../camera/DevCamera';
import { Icon } from '../drawn/Icon';
import { Toggle } from '../drawn/Toggle';
import { SKY_SCENES } from '../sky/scenes';
import { Choice, Drawer, Key } from './parts';

const SCENE_NAMES = Object.fromEntries(SKY_SCENES.map(({ id, name }) => [id, name]));

export function CameraDrawer({ browser }: BrowserProps) {
  const { camera, poseDetector, skyClassifier } = browser.cameras();
  const { source } = camera;
  const [problem, setProblem] = useState('');

  async function attempt(task: () => unknown) {
    setProblem('');
    try {
      await task();
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  const doReps = (count: number) =>
    poseDetector.filming
      ? attempt(() => window.phone.doReps(count))
      : setProblem('Open a push-up or squat mission with the acted camera first.');
  const film = (file?: File) => file && attempt(() => camera.drop(file));

  const name = 'name' in source ? source.name : CAMERA_CHOICES[source.kind];
  return (
    <Drawer icon="videocam" color="#34A853" title="Camera" status={name}>
      <Choice<CameraSource['kind']>
        label="Points at"
        value={source.kind}
        options={{ ...CAMERA_CHOICES, [source.kind]: name }}
        onChange={(kind) => kind !== 'video' && kind !== 'photo' && window.phone.setCamera(kind)}
      />
      <label className="drop-zone">
        <Icon name="film-outline" size={22} />
        Drop a video or photo, or choose one. The real models look at it.
        <input type="file" accept="video/*,image/*" onChange={({ target }) => film(target.files?.[0])} />
      </label>
      <Choice
        label="Drawn scene"
        value={skyClassifier.scene}
        options={SCENE_NAMES}
        onChange={window.phone.showSkyScene}
      />
      <Toggle
        label="The figure exercises by itself"
        on={browser.autoplay}
        onChange={(on) => browser.run(() => browser.setAutoplay(on))}
      />
      <div className="keys">
        <Key label="Do one rep" onPress={() => doReps(1)} />
        <Key label="Do five" onPress={() => doReps(5)} />
      </div>
      {problem && <p role="alert">{problem}</p>}
    </Drawer>
  );
}
