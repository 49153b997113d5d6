import { type Alarm, NEW_ALARM } from '@/domain/alarms/alarm';
import type { Instant } from '@/domain/time/wallClock';
import type { Device } from '@/services/device/Device';
import type { PermissionName } from '@/services/permissions/Permissions';
import { type Actions, type AppStore, createAppStore } from '@/store/createAppStore';
import { encode } from '@/store/persistence/format';
import { FRESH_RECORDS } from '@/store/persistence/records';

import { FakeAlarmScheduler } from './FakeAlarmScheduler';
import { FakeAppLock, type SavedAppLock } from './FakeAppLock';
import { FakeBillingService, type SavedBilling } from './FakeBillingService';
import { FakeClock } from './FakeClock';
import { FakeDevice, type SavedDevice } from './FakeDevice';
import { FakeFeedback } from './FakeFeedback';
import { type Choices, FakePermissions } from './FakePermissions';
import { FakeSleepReader, type SavedSleep } from './FakeSleepReader';
import { type Disk, FakeStorage } from './FakeStorage';
import { FakeWidgets, type SavedWidgets } from './FakeWidgets';
import { AppProcess, type CallKind, type Trap } from './system/AppProcess';
import { inspect, type Inspection } from './system/inspect';
import { once } from './system/once';
import { instantOf } from './system/zones';

/** All of a phone but its disk. */
export interface SavedPhone {
  now: string | Instant;
  zone: string;
  platform?: Device['platform'];
  uptime?: number;
  on?: boolean;
  /** Those left out are granted. */
  permissions?: Partial<Choices>;
  appLock?: SavedAppLock;
  billing?: SavedBilling;
  device?: SavedDevice;
  scheduler?: string;
  sleep?: SavedSleep;
  widgets?: SavedWidgets;
}

export interface PhoneStart extends SavedPhone {
  disk?: Disk;
  /** Unless this is false, an app with no preferences yet starts past onboarding. */
  onboarded?: boolean;
}

/** What runs the app's code. */
interface AppHost {
  launch(app: AppProcess): void;
  /** Resolves once the app has done all that it can without time passing. */
  settle(): Promise<void>;
}

/** The store with no screens. The fakes wait on nothing real, so one turn of the event loop settles it. */
const STORE_ALONE: AppHost = {
  launch: (app) => void (app.store = createAppStore(app.services)),
  settle: () => new Promise((resolve) => setImmediate(resolve)),
};

/** A phone with Daywon installed and closed. Whatever returns a promise resolves once its effects have settled. */
export class FakePhone {
  readonly platform: Device['platform'];
  readonly appLock: FakeAppLock;
  readonly clock: FakeClock;
  readonly device: FakeDevice;
  readonly permissions: FakePermissions;
  readonly scheduler: FakeAlarmScheduler;

  /** Null while the app is closed. */
  app: AppProcess | null = null;
  on: boolean;
  locked = false;
  trap: Trap | null = null;

  /** The fakes that the app's first frame doesn't touch. */
  private readonly afterLaunch;

  constructor(
    start: PhoneStart,
    private readonly host = STORE_ALONE,
  ) {
    const platform = (this.platform = start.platform ?? 'ios');
    const clock = (this.clock = new FakeClock(start.now, start.zone, start.uptime));
    const { now, monotonic, offsetAt } = clock;
    this.on = start.on ?? true;
    this.permissions = new FakePermissions(platform, start.permissions, () =>
      this.scheduler.permissionsChanged(),
    );
    const { granted } = this.permissions;

    this.appLock = new FakeAppLock(clock, () => granted('screenTime'), start.appLock);
    this.device = new FakeDevice(platform, start.device);
    this.scheduler = new FakeAlarmScheduler(
      platform,
      {
        now,
        monotonic,
        zone: () => this.clock.zone,
        offsetAt,
        granted,
        readSleep: () => this.sleepReader.read(),
        endLocksBy: (deadlines) => this.appLock.endBy(deadlines),
        showEarlyRings: (rings) => this.widgets.showEarlyRings(rings),
        afterStopIntent: () => this.widgets.syncActivities(true),
      },
      start.scheduler,
    );
    this.afterLaunch = once(() => ({
      billing: new FakeBillingService(clock, start.billing),
      feedback: new FakeFeedback(),
      sleepReader: new FakeSleepReader(
        clock,
        () => granted('health') && !(platform === 'ios' && this.locked),
        start.sleep,
      ),
      storage: new FakeStorage(clock, platform, start.disk),
      widgets: new FakeWidgets(
        { now, offsetAt, platform: () => platform, inForeground: () => this.app?.inFront ?? false },
        start.widgets,
      ),
    }));

    if (start.onboarded !== false && this.storage.disk.get('preferences') === undefined) {
      this.storage.disk.set('preferences', encode({ ...FRESH_RECORDS.preferences, onboarded: true }));
    }
  }

  get billing() {
    return this.afterLaunch().billing;
  }

  get feedback() {
    return this.afterLaunch().feedback;
  }

  get sleepReader() {
    return this.afterLaunch().sleepReader;
  }

  get storage() {
    return this.afterLaunch().storage;
  }

  get widgets() {
    return this.afterLaunch().widgets;
  }

  get store(): AppStore {
    if (!this.app?.store) throw new Error('The app is closed.');
    return this.app.store;
  }

  settle(): Promise<void> {
    return this.advanceBy(0);
  }

  /**
   * Time passes, and all that falls due happens in order. After `appTimersFor`, the app's own timers wait for
   * the end, which spares a screen from redrawing its clock for every minute of a month.
   */
  async advanceBy(ms: number, appTimersFor = Infinity): Promise<void> {
    if (!(ms >= 0)) throw new Error('Time only passes forwards. To go back, set the clock.');
    const { clock, scheduler } = this;
    await this.host.settle();
    for (let left = ms; ;) {
      const { app } = this;
      const withAppTimers = ms - left < appTimersFor || left === 0;
      const due = this.msUntilDue(withAppTimers);
      if (left === 0 && due > 0) return;

      const step = Math.min(due, left);
      clock.pass(step);
      left -= step;
      if (step < due) continue;

      const hints = app?.hints;
      scheduler.runDue();
      const stirred =
        app?.hints !== hints ||
        clock.timers.runNext() ||
        (withAppTimers && app?.inFront && app.timers.runNext());
      if (stirred) await this.host.settle();
    }
  }

  msUntilDue(withAppTimers = true): number {
    return Math.min(
      this.scheduler.msUntilDue() ?? Infinity,
      this.clock.timers.msUntilDue(),
      withAppTimers && this.app?.inFront ? this.app.timers.msUntilDue() : Infinity,
    );
  }

  async advanceTo(instant: string | Instant, appTimersFor?: number): Promise<void> {
    await this.advanceBy(instantOf(instant) - this.clock.now(), appTimersFor);
  }

  async setClock(instant: string | Instant): Promise<void> {
    this.clock.set(instant);
    await this.timeChanged();
  }

  async setZone(zone: string): Promise<void> {
    this.clock.setZone(zone);
    await this.timeChanged();
  }

  /** Unlocks the phone, and launches the app or brings it to the front. */
  async openApp(url?: string): Promise<void> {
    if (!this.on) throw new Error('The phone is off.');
    this.locked = false;
    if (!this.app?.inFront) this.scheduler.setApp('foreground');
    if (this.app) {
      this.app.lifecycle.setForeground(true);
      if (url) this.app.lifecycle.openLink(url);
    } else {
      this.app = new AppProcess(this, url ?? null);
      this.host.launch(this.app);
    }
    await this.settle();
  }

  async leaveApp(): Promise<void> {
    if (this.app?.inFront) {
      this.scheduler.setApp('background');
      this.app.lifecycle.setForeground(false);
    }
    await this.settle();
  }

  async lock(): Promise<void> {
    this.locked = true;
    await this.leaveApp();
  }

  /** To the home screen. */
  async unlock(): Promise<void> {
    this.locked = !this.on;
    await this.settle();
  }

  /** Swiped out of the app switcher. */
  async forceQuit(): Promise<void> {
    if (this.app) this.endApp('closed');
    await this.settle();
  }

  /** The process dies without warning, and on Android takes the ring's service with it. */
  async kill(): Promise<void> {
    this.endApp('killed');
    await this.settle();
  }

  /** Android's Force stop, which also clears the system's alarms. */
  async forceStop(): Promise<void> {
    this.endApp('forceStopped');
    await this.settle();
  }

  /** Kills the app at its nth such call from now, before or after that call takes effect. */
  killAt(kind: CallKind, nth: number, when: Trap['when'] = 'before'): void {
    this.trap = { kind, left: nth, when };
  }

  endApp(how: 'closed' | 'killed' | 'forceStopped'): void {
    if (this.app) {
      this.app.kill();
      this.app = null;
      this.storage.dropDelayed();
      this.device.releaseScreen();
      this.feedback.stopPreview();
    }
    if (this.on) this.scheduler.setApp(how);
  }

  async powerOff(): Promise<void> {
    if (!this.on) return;
    this.on = false;
    this.locked = true;
    this.endApp('killed');
    this.scheduler.powerOff();
    await this.settle();
  }

  async powerOn(): Promise<void> {
    if (this.on) return;
    this.on = true;
    this.clock.boot();
    this.scheduler.powerOn();
    await this.settle();
  }

  async reboot(): Promise<void> {
    await this.powerOff();
    await this.powerOn();
  }

  async swipeAway(reported = true): Promise<void> {
    this.scheduler.swipeAway(reported);
    await this.settle();
  }

  /** `alarms` takes notifications with it, so that nothing can ring. */
  setPermission(name: PermissionName, granted: boolean): Promise<void> {
    return this.setPermissions(name === 'alarms' ? ['alarms', 'notifications'] : [name], granted);
  }

  /** A trip to the system's settings and back. */
  async setPermissions(names: readonly PermissionName[], granted: boolean): Promise<void> {
    const wasInFront = this.app?.inFront;
    await this.leaveApp();
    this.permissions.choose(names, granted);
    await (wasInFront ? this.openApp() : this.settle());
  }

  /**
   * Runs one of the app's actions, opening the app first and passing the time that a slow disk or store takes.
   * Resolves with undefined if the app dies meanwhile.
   */
  async act<Result>(action: (actions: Actions) => Result | Promise<Result>): Promise<Result | undefined> {
    if (!this.app?.inFront) await this.openApp();
    const { app, clock } = this;
    if (!app) return undefined;

    let over = false;
    let stopWatching = () => {};
    const result = new Promise<Result | undefined>((resolve, reject) => {
      stopWatching = app.died.subscribe(() => resolve(undefined));
      Promise.resolve(action(this.store.actions)).then(resolve, reject);
    });
    void Promise.allSettled([result]).then(() => {
      over = true;
      stopWatching();
    });

    await this.settle();
    while (!over && clock.timers.waiting > 0) await this.advanceBy(clock.timers.msUntilDue());
    return result;
  }

  /** The editor's Save, with its defaults for the fields left out. */
  async addAlarm(fields: Partial<Alarm> = {}): Promise<string> {
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    const id = await this.act((actions) => actions.saveAlarm({ ...NEW_ALARM, ...Object.fromEntries(given) }));
    if (!id) throw new Error('The app died while saving.');
    return id;
  }

  inspect(): Inspection {
    return inspect(this);
  }

  save(): Required<SavedPhone> {
    return {
      now: this.clock.now(),
      zone: this.clock.zone,
      platform: this.platform,
      uptime: this.clock.monotonic(),
      on: this.on,
      permissions: this.permissions.choices,
      appLock: this.appLock.save(),
      billing: this.billing.save(),
      device: this.device.save(),
      scheduler: this.scheduler.save(),
      sleep: this.sleepReader.save(),
      widgets: this.widgets.save(),
    };
  }

  private async timeChanged(): Promise<void> {
    this.scheduler.timeChanged();
    await this.settle();
  }
}
