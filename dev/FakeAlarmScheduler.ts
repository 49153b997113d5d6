import { toWallClock } from '@/domain/time/wallClock';
import type {
  AlarmScheduler,
  Obstacle,
  RingReport,
  RingResult,
  SystemAlarm,
} from '@/services/scheduler/AlarmScheduler';

import { reportOf, testStatus } from './ring/core/ring';
import type { RingEvent, RingState } from './ring/core/state';
import { sampleAlarm } from './ring/sampleAlarm';
import { type AndroidHeld, FakeAndroid, NOTHING_ON_ANDROID } from './ring/system/FakeAndroid';
import { FakeIos, type IosHeld, NOTHING_ON_IOS } from './ring/system/FakeIos';
import { type Handset, newHandset, TICK } from './ring/system/FakeSystem';
import type { AppStatus, RingPlatform, RingSettings, RingWorld } from './ring/system/world';

type Method = keyof AlarmScheduler;

interface Saved {
  handset: Handset;
  ios?: IosHeld;
  android?: AndroidHeld;
}

interface Failure {
  times: number;
  /** Whether the call takes effect before it rejects. */
  when: 'before' | 'after';
}

const CALLS_KEPT = 1000;

/** The ring's real core, on a fake iOS or Android. Besides the app's calls it takes the user's and the world's. */
export class FakeAlarmScheduler implements AlarmScheduler {
  /** Oldest first. Old ones are dropped. */
  readonly calls: { method: Method; args: unknown[] }[] = [];

  private readonly system: FakeIos | FakeAndroid;
  private readonly failures = new Map<Method, Failure>();
  private readonly appListeners = new Set<() => void>();
  private readonly changeListeners = new Set<() => void>();

  constructor(
    readonly platform: RingPlatform,
    private readonly world: RingWorld,
    saved?: string,
  ) {
    const { handset, ios, android }: Saved = saved ? JSON.parse(saved) : { handset: newHandset() };
    this.system =
      platform === 'ios'
        ? new FakeIos(world, handset, ios ?? { ...NOTHING_ON_IOS, firedTo: world.now() })
        : new FakeAndroid(world, handset, android ?? { ...NOTHING_ON_ANDROID });
  }

  schedule = (alarm: SystemAlarm) =>
    this.call('schedule', [alarm], () => {
      this.system.dispatch({ kind: 'schedule', alarm });
      return alarm.id;
    });

  cancel = (alarmId: string) => this.send('cancel', [alarmId], { kind: 'cancel', alarmId });

  cancelAll = () => this.send('cancelAll', [], { kind: 'cancelAll' });

  refire = (morningId: string) => this.send('refire', [morningId], { kind: 'refire', morningId });

  hold = (level: 'quiet' | 'silent') =>
    this.send('hold', [level], this.system.handset.app === 'foreground' ? { kind: 'hold', level } : TICK);

  recordResult = (morningId: string, result: RingResult) =>
    this.send('recordResult', [morningId, result], { kind: 'result', morningId, result });

  report = (): Promise<RingReport> =>
    this.call('report', [], () => {
      this.system.dispatch(TICK);
      if (!this.state) throw new Error('The ring’s state file can’t be read.');
      return { ...reportOf(this.state), readiness: this.system.readiness };
    });

  acknowledge = (sequence: number) => this.send('acknowledge', [sequence], { kind: 'acknowledge', sequence });

  subscribe = (listener: () => void) => listen(this.appListeners, listener);

  startTest = (alarm: SystemAlarm) => this.send('startTest', [alarm], { kind: 'startTest', alarm });

  stopTest = () => this.send('stopTest', [], { kind: 'stopTest' });

  openFix = (obstacle: Obstacle) => this.call('openFix', [obstacle], () => this.onOpenFix?.(obstacle));

  /** Stands in for the system's settings. */
  onOpenFix?: (obstacle: Obstacle) => void;

  get sounding() {
    return this.system.sounding;
  }

  get alert() {
    return this.system.alert;
  }

  /** The system's earliest armed alarm, re-fires aside. */
  get nextRingAt() {
    return this.system.nextRingAt;
  }

  get settings(): RingSettings {
    return this.system.handset.settings;
  }

  save(): string {
    return JSON.stringify({ handset: this.system.handset, [this.platform]: this.system.held });
  }

  /** Fires after anything about the system may have changed. */
  onChange(listener: () => void) {
    return listen(this.changeListeners, listener);
  }

  msUntilDue() {
    return this.system.msUntilDue();
  }

  runDue() {
    if (this.msUntilDue() === 0) this.whileOn(() => this.system.runDue());
  }

  /** Call it after the world's clock or zone changed. */
  timeChanged() {
    this.whileOn(() => this.system.timeChanged());
    this.hint();
  }

  permissionsChanged() {
    this.change({});
  }

  change(settings: Partial<RingSettings>) {
    this.system.handset.settings = { ...this.settings, ...settings };
    this.whileOn(() => this.system.conditionsChanged());
    this.hint();
  }

  setApp(status: AppStatus) {
    if (status !== 'foreground' && status !== 'background') this.appListeners.clear();
    const { handset } = this.system;
    const wasOpen = handset.app === 'foreground' || handset.app === 'background';
    // Only opening the app undoes a force-stop, and there is nothing to swipe away after a kill.
    if ((status === 'closed' && !wasOpen) || (status === 'killed' && handset.app === 'forceStopped')) return;
    this.whileOn(() => {
      handset.app = status;
      this.system.appChanged();
    });
  }

  powerOff() {
    this.appListeners.clear();
    this.whileOn(() => {
      const { handset } = this.system;
      this.system.powerOff();
      handset.on = false;
      if (handset.app !== 'forceStopped') handset.app = 'closed';
    });
  }

  powerOn() {
    const { handset } = this.system;
    if (handset.on) return;
    handset.on = true;
    handset.boots += 1;
    this.whileOn(() => this.system.powerOn());
  }

  reboot() {
    this.powerOff();
    this.powerOn();
  }

  swipeAway(reported = true) {
    const runsStopIntent = reported && this.alert?.style === 'alarm';
    this.whileOn(() => this.system.swipeAway(reported));
    if (runsStopIntent) this.world.afterStopIntent?.();
  }

  pressStop() {
    this.swipeAway();
  }

  /** Returns the link with which the system then opens the app. */
  pressStartMission(): string {
    this.whileOn(() => this.system.pressStartMission());
    return 'daywon://mission';
  }

  redeliver() {
    this.whileOn(() => this.system.redeliver());
  }

  /** From now on iOS fires each alert this long after its time, so the app's own timer comes first. */
  delayAlerts(ms: number) {
    if (this.system instanceof FakeIos) this.system.lag = ms;
  }

  failNext(method: Method, { times = 1, when = 'before' }: Partial<Failure> = {}) {
    this.failures.set(method, { times, when });
  }

  /** Arms a daily 07:00 alarm that the app never stored. */
  plantGhost(id = 'ghost') {
    this.whileOn(() => this.system.dispatch({ kind: 'schedule', alarm: sampleAlarm({ id }) }));
  }

  fireGhost(id = 'ghost') {
    this.plantGhost(id);
    this.whileOn(() => {
      const at = this.world.now();
      const armed = this.state?.alarms.find(({ alarm }) => alarm.id === id);
      if (armed) armed.next = { ...toWallClock(at, this.world.offsetAt), at };
      this.system.dispatch(TICK);
    });
  }

  /** The native state and all that the system holds are gone, as they can be after an update. */
  wipe() {
    this.observe(() => {
      this.system.forget();
      this.system.handset.file = 'missing';
    });
  }

  /** The state file can't be read. The system still holds its alarms. */
  corrupt() {
    this.observe(() => {
      this.system.handset.file = 'unreadable';
    });
  }

  /** A new object after each step of the core. */
  get state(): RingState | null {
    const { file } = this.system.handset;
    return typeof file === 'string' ? null : file;
  }

  private send(method: Method, args: unknown[], event: RingEvent): Promise<void> {
    return this.call(method, args, () => this.system.dispatch(event));
  }

  private async call<Result>(method: Method, args: unknown[], run: () => Result): Promise<Result> {
    if (this.calls.push({ method, args }) > 2 * CALLS_KEPT) this.calls.splice(0, CALLS_KEPT);
    const failure = this.failures.get(method);
    if (!failure || failure.times <= 0) return this.observe(run);
    failure.times -= 1;
    if (failure.when === 'after') this.observe(run);
    throw new Error(`The system refused the call to ${method}.`);
  }

  private whileOn(run: () => void) {
    if (this.system.handset.on) this.observe(run);
  }

  private observe<Result>(run: () => Result): Result {
    const before = newsIn(this.state);
    const result = run();
    if (newsIn(this.state) !== before) this.hint();
    this.changeListeners.forEach((listener) => listener());
    return result;
  }

  private hint() {
    // iOS suspends JavaScript in the background unless the app is playing.
    const { system } = this;
    const suspended = system instanceof FakeIos && system.handset.app === 'background' && !system.held.player;
    if (!suspended) this.appListeners.forEach((listener) => listener());
  }
}

const newsIn = (state: RingState | null) =>
  state ? `${state.sequence} ${testStatus(state)} ${state.recovering}` : '0 none false';

function listen(listeners: Set<() => void>, listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
