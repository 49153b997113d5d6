import { ringModule, type RingPermission } from '../../../modules/ring';
import type { Permission } from '../permissions/Permissions';
import type { AlarmScheduler, Obstacle } from './AlarmScheduler';
import { parseReport } from './parseReport';

export const phoneScheduler: AlarmScheduler = {
  schedule: (alarm) => ringModule.schedule(JSON.stringify(alarm)),
  cancel: (systemAlarmId) => ringModule.cancel(systemAlarmId),
  cancelAll: () => ringModule.cancelAll(),
  refire: (morningId) => ringModule.refire(morningId),
  hold: (level) => ringModule.hold(level),
  recordResult: (morningId, result) => ringModule.recordResult(morningId, result),
  report: () => ringModule.report().then(parseReport),
  acknowledge: (sequence) => ringModule.acknowledge(sequence),
  subscribe(listener) {
    const subscription = ringModule.addListener('onChange', listener);
    return () => subscription.remove();
  },
  startTest: (alarm) => ringModule.startTest(JSON.stringify(alarm)),
  stopTest: () => ringModule.stopTest(),
  openFix: (obstacle) => ringModule.openFix(obstacle),
};

const permission = (name: RingPermission, obstacle: Obstacle): Permission => ({
  status: () => ringModule.permissionStatus(name),
  request: () => ringModule.requestPermission(name),
  openSettings: () => ringModule.openFix(obstacle),
});

export const alarmPermission = permission('alarms', 'alarmPermission');
export const notificationPermission = permission('notifications', 'notifications');
