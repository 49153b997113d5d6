import { type Launch, launch } from '@/app/launch';
import { HOUR, MINUTE, SECOND } from '@/domain/time/units';
import type { PermissionName } from '@/services/permissions/Permissions';
import type { Services } from '@/services/Services';

import { DevCamera } from '../camera/DevCamera';
import type { AppPicker, DistractingAppId } from '../FakeAppLock';
import { choicesAtInstall } from '../FakePermissions';
import { FakePhone, type PhoneStart } from '../FakePhone';
import { FakePoseDetector } from '../FakePoseDetector';
import { FakeSkyClassifier } from '../FakeSkyClassifier';
import { liveSkyCamera } from '../sky/liveSkyCamera';
import type { AppProcess } from '../system/AppProcess';
import { once } from '../system/once';
import { Signal } from '../system/Signal';
import { offsetsAround, offsetsOf } from '../system/zones';
import { loadSystem, localDisk, packDisk, saveSystem } from './localDisk';
import { isLoading, pageIdle, reactIdle } from './settling';
import { computerZone, deviceLikeComputer } from './thisComputer';

/** What the system draws over the app. */
export type Sheet =
  | { kind: 'prompt'; permission: PermissionName; answer: (granted: boolean) => void }
  | { kind: 'picker'; picker: AppPicker };

/** What an unlocked phone shows while Daywon isn't in front. */
export type Elsewhere = 'home' | 'settings' | DistractingAppId;

export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  standard: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
} as const;

const TICK_MS = 100;

/** A `FakePhone` in a web page: kept across reloads, drawn by React, and able to follow the real time. */
export class BrowserPhone {
  readonly cameras = once(() => {
    const camera = new DevCamera();
    camera.subscribe(this.redraw);
    const poseDetector = new FakePoseDetector({
      camera,
      clock: { after: (ms, run) => this.phone.app?.timers.after(ms, run) ?? (() => {}) },
    });
    return { camera, poseDetector, skyClassifier: new FakeSkyClassifier(liveSkyCamera(camera)) };
  });

  phone!: FakePhone;
  launch: (Launch & { key: number }) | null = null;
  sheet: Sheet | null = null;
  elsewhere: Elsewhere = 'home';
  screenSize: keyof typeof SCREEN_SIZES = 'standard';
  muted = false;
  autoplay = false;
  /** The app has been drawn once, so the rest of the page may load. */
  started = false;
  /** Two tabs share one storage, so only the last to be used runs the phone. */
  inOtherTab = false;

  private version = 0;
  private realTime: number | null = null;
  private ticker: ReturnType<typeof setInterval> | undefined;
  private queue: Promise<unknown> = Promise.resolve();
  private queued = 0;
  private readonly changed = new Signal();
  private tabs: BroadcastChannel | undefined;

  constructor() {
    addEventListener('resize', this.redraw);
    addEventListener('pagehide', () => this.save());
    const resumed = this.resume();
    void this.run(() => resumed);
  }

  subscribe = this.changed.subscribe;
  snapshot = (): number => this.version;

  get running(): boolean {
    return this.realTime !== null;
  }

  /** Runs one thing at a time, and resolves once the page shows its result. */
  run<Result>(task: (phone: FakePhone) => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.inOtherTab) await this.resume();
      // A tap just before this call may still be opening its screen.
      await reactIdle();
      if (isLoading()) await this.drawn();
      try {
        return await task(this.phone);
      } finally {
        this.redraw();
        await this.drawn();
        await this.phone.settle();
        if (this.started) packDisk();
        this.started = true;
      }
    });
  }

  /** Waits its turn, and changes nothing. */
  read<Result>(reader: (phone: FakePhone) => Result): Promise<Result> {
    return this.queue.then(() => reader(this.phone));
  }

  /** Swaps in another phone, with the app open. Its disk is the old one's unless that is wiped. */
  async replace(start: PhoneStart, disk: 'kept' | 'wiped'): Promise<void> {
    this.phone.endApp('killed');
    if (disk === 'wiped') for (const key of localDisk.keys()) localDisk.delete(key);
    this.build(start);
    this.drawSystem();
    await this.openApp();
  }

  async openApp(url?: string): Promise<void> {
    this.elsewhere = 'home';
    await this.phone.openApp(url);
    await this.drawn();
  }

  async visit(elsewhere: Elsewhere): Promise<void> {
    this.elsewhere = elsewhere;
    await this.phone.unlock();
    await this.phone.leaveApp();
  }

  closeSheet(answer: () => void): void {
    this.sheet = null;
    answer();
  }

  adjust(page: Partial<Pick<BrowserPhone, 'muted' | 'screenSize'>>): void {
    Object.assign(this, page);
    this.redraw();
  }

  /** Only a mission that is already open needs every one of the app's timers. Joined alarms can prolong it. */
  pass(ms: number): Promise<void> {
    return this.phone.advanceBy(ms, this.phone.app?.store?.getState().run ? 2 * HOUR : MINUTE);
  }

  setRunning(running: boolean): void {
    clearInterval(this.ticker);
    this.realTime = running ? Date.now() : null;
    if (running) this.ticker = setInterval(() => this.tick(), TICK_MS);
  }

  setAutoplay(on: boolean): void {
    this.autoplay = on;
    this.cameras().poseDetector.setAutoplay(on);
  }

  private async resume(): Promise<void> {
    this.inOtherTab = false;
    const now = Date.now();
    const { phone, offsets, realTime, autoplay } = loadSystem() ?? {
      phone: { now, zone: computerZone(), permissions: choicesAtInstall('ios') },
      offsets: [],
      realTime: now,
      autoplay: true,
    };
    offsetsOf(phone.zone, offsets);
    this.build({ ...phone, onboarded: false });
    this.setRunning(realTime !== null);
    this.autoplay = autoplay;
    // Closing the page closed the app, and the phone has lived on without it.
    this.phone.endApp('closed');
    await this.pass(Math.max(0, now - (realTime ?? now)));
    await this.phone.powerOn();
    await this.phone.openApp();
    this.setAutoplay(autoplay);
    this.drawSystem();
    this.takeFromOtherTabs();
  }

  private takeFromOtherTabs(): void {
    this.tabs ??= new BroadcastChannel('daywon');
    this.tabs.postMessage('taken');
    this.tabs.onmessage = () => {
      this.inOtherTab = true;
      this.setRunning(false);
      this.phone.endApp('killed');
      this.redraw();
    };
  }

  private build(start: PhoneStart): void {
    this.phone = new FakePhone(
      { ...start, device: start.device ?? deviceLikeComputer(), disk: localDisk },
      { launch: (app) => this.show(app), settle: () => this.appIdle() },
    );
    this.sheet = null;
  }

  /** From now on the page shows the system's prompts, settings and changes. */
  private drawSystem(): void {
    const { phone } = this;
    const showSheet = (sheet: Sheet) => {
      this.sheet = sheet;
      this.redraw();
    };
    phone.permissions.onPrompt = (permission) =>
      new Promise((answer) => showSheet({ kind: 'prompt', permission, answer }));
    phone.appLock.onPicker = (picker) => showSheet({ kind: 'picker', picker });

    const showSettings = () => void this.run(() => this.visit('settings'));
    phone.permissions.onOpenSettings = phone.scheduler.onOpenFix = phone.billing.onManage = showSettings;

    phone.scheduler.onChange(this.keep);
    phone.widgets.subscribe(this.keep);
    phone.feedback.changed.subscribe(this.keep);
  }

  private show(app: AppProcess): void {
    const { cameras } = this;
    const { clock } = app.services;
    const services: Services = {
      ...app.services,
      clock: {
        ...clock,
        after: (ms, run) => {
          // A timer for no time at all is due even on a clock that stands still.
          if (ms <= 0) void this.inTurn(() => this.phone.settle());
          return clock.after(ms, run);
        },
      },
      get poseDetector() {
        return cameras().poseDetector;
      },
      get skyClassifier() {
        return cameras().skyClassifier;
      },
    };
    const launched = launch(services, (store) => {
      app.store = store;
      store.subscribe(this.keep);
    });
    this.launch = { ...launched, key: this.version };
    app.died.subscribe(() => {
      this.launch = this.sheet = null;
      this.redraw();
    });
    this.redraw();
  }

  private async appIdle(): Promise<void> {
    if (this.launch) await reactIdle();
  }

  /** An app that waits for a slow disk may stay blank until time passes. */
  private drawn(): Promise<void> {
    const { phone } = this;
    return pageIdle(
      () => !phone.app || phone.storage.delayMs > 0 || Boolean(document.getElementById('app')?.textContent),
    );
  }

  private tick(): void {
    if (this.realTime === null || this.queued > 0) return;
    const { clock } = this.phone;
    const now = Date.now();
    const ms = Math.max(0, now - this.realTime);
    this.realTime = now;
    if (ms >= this.phone.msUntilDue()) return void this.inTurn(() => this.pass(ms));
    clock.pass(ms);
    if (clock.now() % SECOND < ms) this.redraw();
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    this.queued++;
    const result = this.queue.then(task).finally(() => {
      this.queued--;
      this.keep();
    });
    this.queue = result.catch(() => {});
    return result;
  }

  /** What happens during a call or the page's start is stored and drawn once, when it ends. */
  private keep = (): void => {
    if (this.queued > 0 || !this.started) return;
    this.save();
    this.redraw();
  };

  private save(): void {
    if (this.inOtherTab) return;
    const { phone, realTime, autoplay } = this;
    saveSystem({ phone: phone.save(), offsets: offsetsAround(phone.clock), realTime, autoplay });
  }

  private redraw = (): void => {
    this.version++;
    this.changed.emit();
  };
}
