import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/createAppStore';

import { FakeLifecycle } from '../FakeLifecycle';
import { forEachPermission } from '../FakePermissions';
import type { FakePhone } from '../FakePhone';
import { Signal } from './Signal';
import { Timers } from './Timers';

/** All but the two cameras, which need React. */
export type HeadlessServices = Omit<Services, 'poseDetector' | 'skyClassifier'>;

export type CallKind = 'storageWrite' | 'schedulerCall';

export interface Trap {
  kind: CallKind;
  /** Calls of that kind still to come, the fatal one included. */
  left: number;
  when: 'before' | 'after';
}

const never = () => new Promise<never>(() => {});

/** One life of the app. Once it is killed, nothing that it calls happens and nothing that it awaits returns. */
export class AppProcess {
  alive = true;
  /** Set by whoever starts the app's code. */
  store: AppStore | null = null;
  readonly services: HeadlessServices;
  readonly lifecycle: FakeLifecycle;
  /** React Native runs no JavaScript timer in the background, on either platform. */
  readonly timers: Timers;
  /** How often the system has called into the app. */
  hints = 0;
  readonly died = new Signal();

  constructor(
    private readonly phone: FakePhone,
    link: string | null,
  ) {
    const { clock, device } = phone;
    this.lifecycle = new FakeLifecycle(link);
    this.timers = new Timers(clock.monotonic);
    this.services = {
      appLock: this.connect(() => phone.appLock),
      billing: this.connect(() => phone.billing),
      clock: {
        now: clock.now,
        monotonic: clock.monotonic,
        offsetAt: clock.offsetAt,
        after: this.timers.after,
      },
      device: { ...device, onSettingsChange: (listener) => this.listen(device.onSettingsChange, listener) },
      feedback: {
        cue: (cue) => this.alive && phone.feedback.cue(cue),
        announce: (text) => this.alive && phone.feedback.announce(text),
        preview: (sound) => (this.alive ? phone.feedback.preview(sound) : () => {}),
      },
      lifecycle: this.lifecycle,
      permissions: forEachPermission((name) => this.connect(() => phone.permissions.of(name))),
      scheduler: this.connect(
        () => phone.scheduler,
        () => 'schedulerCall',
      ),
      sleepReader: this.connect(() => phone.sleepReader),
      storage: this.connect(
        () => phone.storage,
        (method) => (method.startsWith('get') ? null : 'storageWrite'),
      ),
      widgets: this.connect(() => phone.widgets),
    };
  }

  get inFront(): boolean {
    return this.alive && this.lifecycle.isForeground();
  }

  kill(): void {
    this.alive = false;
    this.timers.clear();
    this.died.emit();
  }

  private listen(subscribe: (listener: () => void) => () => void, listener: () => void): () => void {
    if (!this.alive) return () => {};
    const unsubscribe = subscribe(() => {
      this.hints++;
      listener();
    });
    this.died.subscribe(unsubscribe);
    return unsubscribe;
  }

  /** For a service whose methods all return promises, `subscribe` aside. */
  private connect<Service extends object>(
    reach: () => Service,
    kindOf: (method: string) => CallKind | null = () => null,
  ): Service {
    return new Proxy({} as Service, {
      get: (_, name) => {
        const service = reach();
        const member: unknown = Reflect.get(service, name);
        if (typeof member !== 'function') return member;
        if (name === 'subscribe')
          return (listener: () => void) => this.listen(member.bind(service), listener);
        return (...args: unknown[]) => this.call(kindOf(String(name)), () => member.apply(service, args));
      },
    });
  }

  private call(kind: CallKind | null, run: () => Promise<unknown>): Promise<unknown> {
    if (!this.alive) return never();
    const { trap } = this.phone;
    const death = trap?.kind === kind && --trap.left === 0 ? trap.when : null;
    const result = death === 'before' ? never() : run();
    if (death) this.phone.endApp('killed');
    return Promise.resolve(result).then(
      (value) => (this.alive ? value : never()),
      (error: unknown) => (this.alive ? Promise.reject(error) : never()),
    );
  }
}
