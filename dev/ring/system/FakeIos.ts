import { soundFor } from '@/domain/alarms/sounds';
import { REFIRE_DELAY } from '@/domain/mornings/timing';
import { MINUTE } from '@/domain/time/units';
import type { Instant } from '@/domain/time/wallClock';
import type { Obstacle, Readiness } from '@/services/scheduler/AlarmScheduler';

import { offsetsOf } from '../../system/zones';
import { type Access, type Alert, keyOf } from '../core/ios/alert';
import {
  type AppRing,
  appRing,
  AUDIBLE_VOLUME,
  type IosPlan,
  NOTIFICATION_LIMIT,
  planIos,
} from '../core/ios/plan';
import { type IosState, nextRefire } from '../core/ios/refire';
import { type Trace, witnessedRing } from '../core/ios/witness';
import type { RingEvent } from '../core/state';
import { step } from '../core/step';

import { FakeSystem, TICK } from './FakeSystem';
import { TriggerClock } from './TriggerClock';
import type { RingAlert, Sounding } from './world';

// Apple documents neither of the first two. docs/ring.md lists what this fake assumes.
const ALARM_RINGS_FOR = 15 * MINUTE;
const LATEST_DELIVERY = 30 * MINUTE;
const SOUND_LENGTH = 29_600;

interface Delivered {
  alert: Alert;
  /** In monotonic time. Null once a notification's sound is over. */
  until: number | null;
  mute: boolean;
}

interface Queued {
  alert: Alert;
  via: keyof Access;
  at: Instant;
}

export interface IosHeld {
  /** Earliest first. */
  queue: Queued[];
  /** Everything up to here has fired, as of this offset. */
  firedTo: Instant;
  offset: number;
  alerting: Delivered | null;
  banner: Delivered | null;
  /** Notification Centre. A repeat replaces its own last delivery. */
  listed: (Trace & { key: string })[];
  player: AppRing | null;
  /** The app's code has been running since its last step. */
  attending: boolean;
}

export const NOTHING_ON_IOS: IosHeld = {
  queue: [],
  firedTo: 0,
  offset: 0,
  alerting: null,
  banner: null,
  listed: [],
  player: null,
  attending: false,
};

/** iOS fires what it was given and starts none of the app's code to do so. Only an intent or the user does. */
export class FakeIos extends FakeSystem<IosHeld> {
  /** How long after its time an alert fires. */
  lag = 0;

  private triggers = new TriggerClock(this.world.offsetAt);

  get sounding(): Sounding | null {
    const { alerting, banner, player } = this.held;
    const { alarmVolume, mediaVolume, silent } = this.handset.settings;
    const system = [alerting, silent ? null : banner].find(
      (each) => each && each.until !== null && !each.mute,
    );
    if (system && alarmVolume > 0) {
      return {
        sound: soundFor(system.alert.alarm.sound).id,
        level: 'full',
        volume: alarmVolume,
        source: 'system',
      };
    }
    if (!player || player.level === 'silent' || mediaVolume === 0 || (silent && !player.throughSilent))
      return null;
    return { sound: soundFor(player.sound).id, level: player.level, volume: mediaVolume, source: 'app' };
  }

  get alert(): RingAlert | null {
    const { alerting, banner } = this.held;
    const shown = (alerting ?? banner)?.alert;
    if (!shown) return null;
    const words = shown.role === 'close' ? { title: 'Time’s up', body: shown.alarm.title } : shown.alarm;
    return {
      style: alerting ? 'alarm' : 'notification',
      title: words.title,
      body: words.body,
      spent: !alerting && banner?.until === null,
    };
  }

  get nextRingAt() {
    const { access } = this;
    return this.held.queue.find(({ alert, via }) => alert.role === 'ring' && access[via])?.at ?? null;
  }

  get readiness(): Readiness {
    const { alarmKit, notifications } = this.access;
    const { olderIos, doNotDisturb } = this.handset.settings;
    const obstacles: Obstacle[] = [];
    if (!alarmKit && !olderIos) obstacles.push('alarmPermission');
    if (!notifications) obstacles.push('notifications');
    else if (doNotDisturb && !alarmKit) obstacles.push('doNotDisturb');
    return { canRing: alarmKit || notifications, passesSilent: alarmKit, obstacles };
  }

  protected get dueAt() {
    const { queue, alerting, banner } = this.held;
    const soundEnds =
      Math.min(alerting?.until ?? Infinity, banner?.until ?? Infinity) - this.world.monotonic();
    return Math.min((queue[0]?.at ?? Infinity) + this.lag, this.world.now() + soundEnds);
  }

  private get access(): Access {
    return {
      alarmKit: !this.handset.settings.olderIos && this.world.granted('alarms'),
      notifications: this.world.granted('notifications'),
    };
  }

  /** In the background only playing audio keeps the process awake. */
  private get running() {
    return this.handset.app === 'foreground' || this.held.player !== null;
  }

  private get traces(): Trace[] {
    const { alerting, listed } = this.held;
    if (!alerting || alerting.alert.role === 'close') return listed;
    return [...listed, { alarmId: alerting.alert.alarm.id, at: null }];
  }

  /** `answered` is what the system showed until the user's answer took it away. */
  dispatch(event: RingEvent, answered?: Trace[]) {
    const { handset, held, access, world } = this;
    if (this.dueAt <= world.now()) this.fire();
    if (handset.file === 'unreadable' && handset.app !== 'foreground') return;

    const moment = this.moment(access.alarmKit || access.notifications, !held.attending);
    const before = this.load(moment);
    const rang = witnessedRing(before, answered ?? this.traces, moment, offsetsOf);
    const state: IosState = step(rang ? step(before, TICK, rang) : before, event, moment);
    held.player = this.playable(appRing(state));
    const audible = held.player !== null && handset.settings.mediaVolume >= AUDIBLE_VOLUME;
    state.refire = nextRefire(state, event, { ...access, audible });
    handset.file = state;

    const plan = planIos(state, access, world.offsetAt);
    if (plan.notifications.length > NOTIFICATION_LIMIT) throw new Error('iOS holds 64 notifications at most');
    if (plan.hush) this.clearAlerts();
    this.arm(plan);
    held.attending = this.running;
    this.setTimer(this.running ? plan.tickInMs : null);
    if (plan.readSleep && this.running) this.readSleep();
  }

  appChanged() {
    const { app } = this.handset;
    if (app === 'foreground') this.dispatch(TICK);
    else if (app === 'background') this.dispatch({ kind: 'left' });
    // A force-quit may give no warning.
    else this.endProcess();
  }

  timeChanged() {
    const { held, world } = this;
    const now = world.now();
    const gained = (world.offsetAt(held.firedTo) - held.offset) * MINUTE;
    // What a change of clock or zone jumped over is delivered late, up to a point.
    const since = gained === 0 ? Math.min(held.firedTo, now) : now - Math.max(0, gained);
    this.triggers = new TriggerClock(world.offsetAt);
    const firing = this.triggers.after(Math.max(since, now - LATEST_DELIVERY));
    this.hold(held.queue.map((each) => ({ ...each, at: firing(each.alert.trigger) })));
    this.fire();
    this.conditionsChanged();
  }

  conditionsChanged() {
    if (!this.access.alarmKit) this.held.alerting = null;
    if (!this.access.notifications) {
      this.held.banner = null;
      this.held.listed = [];
    }
    if (this.running) this.dispatch(TICK);
  }

  swipeAway(reported: boolean) {
    const { held, handset, traces } = this;
    const swiped = (held.alerting ?? held.banner)?.alert;
    // At worst, a swipe that isn't reported leaves no trace.
    this.clearAlerts();
    if (!swiped || swiped.role === 'close' || !reported) return;
    handset.lastDelivery = 'dismissal';
    this.dispatch({ kind: 'dismissed' }, traces);
    if (handset.file === 'unreadable') {
      const via = this.access.alarmKit ? 'alarmKit' : 'notifications';
      const trigger = { kind: 'instant', at: this.world.now() + REFIRE_DELAY } as const;
      this.hold([...held.queue, ...this.queued([{ ...swiped, role: 'refire', trigger }], via)]);
    }
  }

  pressStartMission() {
    this.swipeAway(true);
  }

  redeliver() {
    if (this.handset.lastDelivery === 'dismissal') this.dispatch({ kind: 'dismissed' });
    else if (this.running) this.dispatch(TICK);
  }

  powerOff() {
    this.endProcess();
    this.clearAlerts();
  }

  powerOn() {
    this.timeChanged();
  }

  forget() {
    this.powerOff();
    this.hold([]);
  }

  protected deliverDue() {
    this.fire();
    if (this.running) this.dispatch(TICK);
  }

  private fire() {
    const { held, access, world, handset } = this;
    const now = world.now();
    const monotonic = world.monotonic();
    if ((held.alerting?.until ?? Infinity) <= monotonic) held.alerting = null;
    if (held.banner && (held.banner.until ?? Infinity) <= monotonic) held.banner.until = null;

    const firing = this.triggers.after(now);
    for (const due of held.queue) {
      if (due.at + this.lag > now) break;
      const { alert, via } = due;
      due.at = firing(alert.trigger);
      if (!access[via]) continue;
      handset.lastDelivery = 'ring';
      const mute = alert.role === 'close';
      if (via === 'alarmKit') {
        // The worst that has been reported: an alarm that fires over another mutes both.
        held.alerting = { alert, until: monotonic + ALARM_RINGS_FOR, mute: mute || held.alerting !== null };
      } else if (!handset.settings.doNotDisturb) {
        held.banner = { alert, until: monotonic + SOUND_LENGTH, mute };
        if (!mute) this.list(alert);
      }
    }
    this.hold(held.queue);
  }

  private list(alert: Alert) {
    const { held, world } = this;
    const key = keyOf(alert);
    held.listed = [
      ...held.listed.filter((each) => each.key !== key),
      { key, alarmId: alert.alarm.id, at: world.now() },
    ];
  }

  private clearAlerts() {
    this.held.alerting = this.held.banner = null;
    this.held.listed = [];
  }

  /** An alert that is late is cancelled like any other, unless the plan still names it. */
  private arm({ alarms, notifications, due }: IosPlan) {
    const now = this.world.now();
    const isNamed = (key: string) =>
      [...alarms, ...notifications, ...due].some((alert) => keyOf(alert) === key);
    const late = this.held.queue.filter(({ alert, at }) => at <= now && isNamed(keyOf(alert)));
    const planned = [...this.queued(alarms, 'alarmKit'), ...this.queued(notifications, 'notifications')];
    this.hold([
      ...late,
      ...planned.filter(({ alert }) => !late.some((each) => keyOf(each.alert) === keyOf(alert))),
    ]);
  }

  private queued(alerts: Alert[], via: keyof Access): Queued[] {
    const firing = this.triggers.after(this.world.now());
    return alerts.map((alert) => ({ alert, via, at: firing(alert.trigger) }));
  }

  /** What has fired for the last time, or is given too late, is gone. */
  private hold(queue: Queued[]) {
    const { held, world } = this;
    held.firedTo = world.now();
    held.offset = world.offsetAt(held.firedTo);
    held.queue = queue.filter(({ at }) => at < Infinity).sort((a, b) => a.at - b.at);
  }

  /** Audio can go on in the background but not start there, and not at all if it obeys Silent. A call stops it. */
  private playable(ring: AppRing | null): AppRing | null {
    const { app, settings } = this.handset;
    const allowed = app === 'foreground' || (this.held.player !== null && ring?.throughSilent);
    return allowed && !settings.inCall ? ring : null;
  }

  private endProcess() {
    this.held.player = null;
    this.held.attending = false;
    this.setTimer(null);
  }
}
