import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { launch } from '@/app/launch';
// Compiling this takes long on a cold cache, which must not count against the first test's time limit.
import '@/app/navigation/Navigator';
import type { Alarm } from '@/domain/alarms/alarm';
import { PRODUCT_IDS } from '@/services/billing/productIds';
import type { Services } from '@/services/Services';

import { DevCamera } from './camera/DevCamera';
import { FakePhone, type PhoneStart } from './FakePhone';
import { FakePoseDetector } from './FakePoseDetector';
import { FakeSkyClassifier } from './FakeSkyClassifier';
import { workOut } from './workOut';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const A_MONDAY = { now: '2027-01-11T06:00:00-05:00', zone: 'America/New_York' };

export const shownAnswer = (): number => workOut(screen.getByTestId('problem').children.join(''));

/** Opens the whole app on a fake phone, for Testing Library. */
export async function renderDaywon(start: Partial<PhoneStart> = {}, replaced: Partial<Services> = {}) {
  // The phone changes state between a test's awaits, as a real one would, and `settle` flushes what follows.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const camera = new DevCamera();
  const skyClassifier = new FakeSkyClassifier();
  let mount = () => {};
  const phone = new FakePhone(
    { ...A_MONDAY, ...start },
    {
      launch(app) {
        const poseDetector = new FakePoseDetector({ clock: app.services.clock, camera });
        const services = { ...app.services, poseDetector, skyClassifier, ...replaced };
        const launched = launch(services, (store) => (app.store = store));
        mount = () => {
          const { unmount } = render(
            <SafeAreaProvider initialMetrics={METRICS}>
              <App {...launched} />
            </SafeAreaProvider>,
          );
          app.died.subscribe(unmount);
        };
        mount();
      },
      settle: () => act(() => new Promise<void>((resolve) => setImmediate(resolve))),
    },
  );
  phone.device.change({ reduceMotion: true });
  await phone.openApp();

  async function press(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await phone.settle();
  }

  async function type(digits: string | number) {
    for (const digit of String(digits)) await press(digit);
  }

  return {
    phone,
    camera,
    skyClassifier,
    press,
    type,
    /** Android ends the activity, and often keeps the process. */
    async reopenActivity() {
      await phone.leaveApp();
      screen.unmount();
      await phone.settle();
      mount();
      await phone.openApp();
    },
    buyPro: () => phone.act((actions) => actions.purchase(PRODUCT_IDS.lifetime)),
    /** Sets an alarm, and waits for it to ring. */
    async ring(fields?: Partial<Alarm>) {
      await phone.addAlarm(fields);
      await phone.advanceTo(phone.scheduler.nextRingAt!, 0);
    },
    async solve(problems = 1) {
      for (let solved = 0; solved < problems; solved++) {
        await type(shownAnswer());
        await press('Submit');
      }
    },
  };
}
