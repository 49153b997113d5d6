import { soundFor } from '@/domain/alarms/sounds';
import type { Instant } from '@/domain/time/wallClock';
import type { Obstacle, Readiness, SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { planAndroid, type ServiceRing, VOLUME_FLOOR } from '../core/androidPlan';
import { deadlineOf } from '../core/mornings';
import { earlyMark } from '../core/smartWake';
import { instantOf, type RingEvent, type RingState } from '../core/state';
import { step } from '../core/step';

import { FakeSystem, TICK } from './FakeSystem';
import type { RingAlert, Sounding } from './world';

export interface AndroidHeld {
  alarmAt: Instant | null;
  /** The earlier of the watchdog and the next sleep check. */
  wakeAt: Instant | null;
  /** A second file of the alarms alone, for when the state file can't be read. */
  spare: SystemAlarm[];
  service: ServiceRing | null;
  notificationShown: boolean;
  /** The user's own level when the ring started. */
  volumeToRestore: number | null;
}

export const NOTHING_ON_ANDROID: AndroidHeld = {
  alarmAt: null,
  wakeAt: null,
  spare: [],
  service: null,
  notificationShown: false,
  volumeToRestore: null,
};

/** Android starts the app's code for each alarm and broadcast, and forgets the alarms at the least excuse. */
export class FakeAndroid extends FakeSystem<AndroidHeld> {
  get sounding(): Sounding | null {
    const { service } = this.held;
    const { alarmVolume: volume, doNotDisturb } = this.handset.settings;
    if (!service || service.level === 'silent' || volume === 0 || doNotDisturb) return null;
    return { sound: soundFor(service.sound).id, level: service.level, volume, source: 'system' };
  }

  get alert(): RingAlert | null {
    const { service, notificationShown } = this.held;
    if (!service || !notificationShown || !this.world.granted('notifications')) return null;
    const style = this.handset.settings.fullScreen ? 'fullScreen' : 'notification';
    return { style, title: service.title, body: service.body };
  }

  get nextRingAt() {
    return this.held.alarmAt;
  }

  get readiness(): Readiness {
    const { doNotDisturb, fullScreen, batteryLimits } = this.handset.settings;
    const permitted = this.world.granted('alarms');
    const obstacles: Obstacle[] = [];
    if (!permitted) obstacles.push('alarmPermission');
    if (doNotDisturb) obstacles.push('doNotDisturb');
    if (!this.world.granted('notifications')) obstacles.push('notifications');
    if (!fullScreen) obstacles.push('fullScreen');
    if (batteryLimits) obstacles.push('batteryLimits');
    return { canRing: permitted, passesSilent: permitted && !doNotDisturb, obstacles };
  }

  protected get dueAt() {
    const { alarmAt, wakeAt } = this.held;
    return alarmAt === null ? wakeAt : Math.min(alarmAt, wakeAt ?? alarmAt);
  }

  dispatch(event: RingEvent) {
    const { handset, held } = this;
    const permitted = this.world.granted('alarms');
    const moment = this.moment(permitted, false);
    let state = this.load(moment);
    if (handset.file === 'unreadable') {
      for (const alarm of held.spare) state = step(state, { kind: 'schedule', alarm }, moment);
    }
    state = step(state, event, moment);
    handset.file = state;

    const plan = planAndroid(state, handset.settings);
    const wakeAt = Math.min(plan.watchdogAt ?? Infinity, plan.sleepCheckAt ?? Infinity);
    held.alarmAt = permitted ? plan.alarmAt : null;
    held.wakeAt = permitted && wakeAt < Infinity ? wakeAt : null;
    held.spare = state.alarms.map(({ alarm }) => alarm);
    held.service = plan.ring;
    held.notificationShown = plan.ring !== null;
    this.keepVolume();
    this.setTimer(plan.ring || handset.app === 'foreground' ? plan.tickInMs : null);
    this.world.endLocksBy?.(
      Object.fromEntries(
        state.pending.map((morning) => [morning.morningId, instantOf(state, deadlineOf(morning))]),
      ),
    );
    this.tellWidgets(state);
    if (plan.readSleep) this.readSleep();
  }

  appChanged() {
    const { app, settings } = this.handset;
    if (app === 'closed' && settings.batteryLimits) this.handset.app = 'forceStopped';
    if (this.handset.app === 'forceStopped') this.powerOff();
    else if (app === 'killed') this.endProcess();
    else this.dispatch(app === 'foreground' ? TICK : { kind: 'left' });
  }

  timeChanged() {
    this.broadcast();
  }

  conditionsChanged() {
    if (this.handset.app === 'foreground') this.dispatch(TICK);
    // Revoking exact alarms ends the process and cancels them. Granting them again is broadcast.
    else if (!this.world.granted('alarms')) this.powerOff();
    else if (this.dueAt === null) this.broadcast();
  }

  swipeAway(reported: boolean) {
    if (!this.held.service) return;
    this.held.notificationShown = false;
    if (!reported) return;
    this.handset.lastDelivery = 'dismissal';
    this.dispatch({ kind: 'dismissed' });
  }

  pressStartMission() {
    this.broadcast();
  }

  redeliver() {
    if (this.handset.lastDelivery === 'dismissal') this.swipeAway(true);
    else this.broadcast();
  }

  powerOff() {
    this.endProcess();
    Object.assign(this.held, { alarmAt: null, wakeAt: null });
  }

  powerOn() {
    this.broadcast();
  }

  forget() {
    this.powerOff();
    this.held.spare = [];
    this.keepVolume();
  }

  protected deliverDue() {
    this.handset.lastDelivery = 'ring';
    this.dispatch(TICK);
  }

  private broadcast() {
    if (this.handset.app !== 'forceStopped') this.dispatch(TICK);
  }

  private tellWidgets(state: RingState) {
    const early = state.pending
      .filter(({ morningId }) => state.spent.includes(earlyMark(morningId)))
      .map((morning) => ({
        setTime: morning.morningId.slice(morning.morningId.lastIndexOf('@') + 1),
        start: instantOf(state, morning.startedAt),
        deadline: instantOf(state, deadlineOf(morning)),
      }));
    if (early.length > 0) this.world.showEarlyRings?.(early);
  }

  private endProcess() {
    this.held.service = null;
    this.setTimer(null);
  }

  private keepVolume() {
    const { handset, held } = this;
    const { alarmVolume } = handset.settings;
    if (held.service) {
      held.volumeToRestore ??= alarmVolume;
      if (held.service.level === 'silent' || alarmVolume >= VOLUME_FLOOR) return;
      handset.settings = { ...handset.settings, alarmVolume: VOLUME_FLOOR };
    } else if (held.volumeToRestore !== null) {
      handset.settings = { ...handset.settings, alarmVolume: held.volumeToRestore };
      held.volumeToRestore = null;
    }
  }
}
