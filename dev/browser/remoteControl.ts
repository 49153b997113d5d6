import { type Alarm, SMART_WAKE_MINUTES } from '@/domain/alarms/alarm';
import { type Plan, PLANS } from '@/domain/pro/entitlement';
import type { SleepSample } from '@/domain/pro/sleep';
import { MINUTE } from '@/domain/time/units';
import type { Device, DeviceSettings } from '@/services/device/Device';
import { PRODUCT_IDS } from '@/services/billing/productIds';
import { PERMISSION_NAMES, type PermissionName } from '@/services/permissions/Permissions';
import type { Actions } from '@/store/createAppStore';

import type { CameraChoice } from '../camera/DevCamera';
import { STORE_MODES, type StoreMode } from '../FakeBillingService';
import { choicesAtInstall } from '../FakePermissions';
import type { FakeSkyClassifier } from '../FakeSkyClassifier';
import type { FakeStorage } from '../FakeStorage';
import type { RingSettings } from '../ring/system/world';
import { firstDayToCome, sampleDisk } from '../system/sampleHistory';
import { instantOf, offsetsOf } from '../system/zones';
import type { BrowserPhone } from './BrowserPhone';

export type Phone = ReturnType<typeof remoteControl>;

declare global {
  interface Window {
    phone: Phone;
  }
}

export interface Start {
  now: string;
  zone: string;
  platform?: Device['platform'];
}

const NOT_BOUGHT = {
  pending: 'Your purchase is waiting for approval.',
  cancelled: 'The purchase was cancelled.',
  refused: 'The store refused the purchase.',
};

function oneOf<Name extends string>(names: readonly Name[], name: Name): Name {
  if (!names.includes(name)) throw new Error(`“${name}” is not one of ${names.join(', ')}.`);
  return name;
}

/** `window.phone`, as docs/dev-phone.md describes it. */
export function remoteControl(browser: BrowserPhone) {
  const { cameras } = browser;

  const run = async (task: Parameters<BrowserPhone['run']>[0]): Promise<void> =>
    void (await browser.run(task));

  const inApp: BrowserPhone['run'] = (task) =>
    browser.run(async (phone) => {
      if (!phone.app?.inFront) await browser.openApp();
      return task(phone);
    });

  const act = (action: (actions: Actions) => Promise<void>) => inApp((phone) => phone.act(action));

  function checked({ now, zone, platform = 'ios' }: Start) {
    offsetsOf(zone);
    return { now: instantOf(now), zone, platform: oneOf(['ios', 'android'], platform) };
  }

  const install = (start: Start, onboarded: boolean) =>
    run(() => {
      const phone = checked(start);
      browser.setRunning(false);
      browser.setAutoplay(false);
      cameras().camera.select({ kind: 'acted' });
      cameras().poseDetector.crashes = false;
      cameras().skyClassifier.reset();
      const permissions = onboarded ? {} : choicesAtInstall(phone.platform);
      return browser.replace({ ...phone, onboarded, permissions }, 'wiped');
    });

  return {
    reset: (start: Start) => install(start, true),
    freshInstall: (start: Start) => install(start, false),
    /** The app's data, purchases and settings move to a phone of the other kind, which holds no alarms yet. */
    setPlatform: (platform: Device['platform']) =>
      run((phone) => {
        const permissions = { ...phone.permissions.choices };
        if (permissions.alarms === 'undetermined') permissions.alarms = choicesAtInstall(platform).alarms;
        return browser.replace(
          {
            ...phone.save(),
            platform,
            permissions,
            onboarded: false,
            scheduler: undefined,
            widgets: undefined,
          },
          'kept',
        );
      }),

    advanceTo: (instant: string) => run(({ clock }) => browser.pass(instantOf(instant) - clock.now())),
    advanceBy: (ms: number) => run(() => browser.pass(ms)),
    advanceToNextRing: () =>
      run(async ({ clock, scheduler, sleepReader }) => {
        const { nextRingAt } = scheduler;
        if (nextRingAt === null) throw new Error('No alarm is armed.');
        // With sleep data, Smart Wake may ring at any minute of its window.
        for (let early = sleepReader.samples.length > 0 ? SMART_WAKE_MINUTES.max : 0; early >= 0; early--) {
          const wasQuiet = !scheduler.sounding;
          await browser.pass(Math.max(0, nextRingAt - early * MINUTE - clock.now()));
          if (wasQuiet && scheduler.sounding) return;
        }
      }),
    setClock: (instant: string) => run((phone) => phone.setClock(instant)),
    setZone: (zone: string) => run((phone) => phone.setZone(zone)),
    setRunning: (running: boolean) => run(() => browser.setRunning(running)),

    swipeAway: (options?: { reported: boolean }) => run((phone) => phone.swipeAway(options?.reported)),
    redeliver: () => run(({ scheduler }) => scheduler.redeliver()),
    leaveApp: () => run((phone) => phone.leaveApp()),
    lock: () => run((phone) => phone.lock()),
    goHome: () => run(() => browser.visit('home')),
    forceQuit: () => run((phone) => phone.forceQuit()),
    forceStop: () => run((phone) => phone.forceStop()),
    reboot: () => run((phone) => phone.reboot()),
    powerOff: () => run((phone) => phone.powerOff()),
    powerOn: () => run((phone) => phone.powerOn()),
    openApp: (url?: string) => run(() => browser.openApp(url)),

    setPermission: (name: PermissionName, granted: boolean) =>
      run((phone) => phone.setPermission(oneOf(PERMISSION_NAMES, name), granted)),
    setRingSettings: (settings: Partial<RingSettings>) => run(({ scheduler }) => scheduler.change(settings)),
    /** From now on the system refuses to set any alarm. */
    refuseArming: () => run(({ scheduler }) => scheduler.failNext('schedule', { times: Infinity })),
    setDevice: (settings: Partial<DeviceSettings>) => run(({ device }) => device.change(settings)),
    setStorage: (faults: Partial<Pick<FakeStorage, 'delayMs' | 'failReads' | 'full'>>) =>
      run(({ storage }) => Object.assign(storage, faults)),
    setOffline: (offline: boolean) => run(({ billing }) => (billing.mode = offline ? 'offline' : 'succeed')),
    setStoreMode: (mode: StoreMode) => run(({ billing }) => (billing.mode = oneOf(STORE_MODES, mode))),
    ownAlready: (plan: Plan) => run(({ billing }) => billing.own(oneOf(PLANS, plan))),
    refund: () => run(({ billing }) => billing.refund()),
    setSleep: (samples: SleepSample[]) => run(({ sleepReader }) => (sleepReader.samples = samples)),

    setCamera: (kind: CameraChoice) => run(() => cameras().camera.select({ kind })),
    crashCameraView: () => run(() => (cameras().poseDetector.crashes = true)),
    showSkyScene: (...scene: Parameters<FakeSkyClassifier['showScene']>) =>
      run(() => cameras().skyClassifier.showScene(...scene)),
    scriptSky: (...results: Parameters<FakeSkyClassifier['script']>) =>
      run(() => cameras().skyClassifier.script(...results)),
    setSkyCamera: (...state: Parameters<FakeSkyClassifier['setCamera']>) =>
      run(() => cameras().skyClassifier.setCamera(...state)),

    /** Replaces the history. The sample's alarm is added only where there is none. */
    loadSampleHistory: (days: number) =>
      run(async (phone) => {
        const { clock, storage } = phone;
        await phone.forceQuit();
        const sample = sampleDisk({ today: firstDayToCome(clock), days, offsetAt: clock.offsetAt });
        if (phone.inspect().alarms.length > 0) sample.delete('alarms');
        for (const key of storage.disk.keys()) {
          if (/^(mornings\/|earlier|achievements)/.test(key)) storage.disk.delete(key);
        }
        sample.forEach((text, key) => storage.disk.set(key, text));
        await browser.openApp();
      }),

    addAlarm: (fields: Partial<Alarm>) => inApp((phone) => phone.addAlarm(fields)),
    setEnabled: (id: string, enabled: boolean) => act((actions) => actions.setEnabled(id, enabled)),
    deleteAlarm: (id: string) => act((actions) => actions.deleteAlarm(id)),
    buy: (plan: Plan) =>
      act(async (actions) => {
        const status = await actions.purchase(PRODUCT_IDS[oneOf(PLANS, plan)]);
        if (status !== 'purchased') throw new Error(NOT_BOUGHT[status]);
      }),
    emergencySkip: () => act((actions) => actions.emergencySkip()),
    eraseAll: () => act((actions) => actions.eraseAll()),
    doReps: (count: number) => inApp(() => cameras().poseDetector.doReps(count, (ms) => browser.pass(ms))),

    settle: () => run(() => {}),
    inspect: () => browser.read((phone) => phone.inspect()),
    /** How many timers the app has set that are still to run. */
    appTimers: () => browser.read(({ app }) => app?.timers.waiting ?? 0),
    /** What the app has said through the screen reader. */
    announcements: () => browser.read(({ feedback }) => feedback.announcements),
  };
}
