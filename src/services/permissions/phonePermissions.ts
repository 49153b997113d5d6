import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';

import { screenTimePermission } from '../appLock/phoneAppLock';
import { alarmPermission, notificationPermission } from '../scheduler/phoneScheduler';
import { healthPermission } from '../sleep/phoneSleepReader';
import type { Permissions, PermissionStatus } from './Permissions';

const statusOf = ({ status }: PermissionResponse): PermissionStatus => status;

export const phonePermissions: Permissions = {
  alarms: alarmPermission,
  notifications: notificationPermission,
  camera: {
    status: () => Camera.getCameraPermissionsAsync().then(statusOf),
    request: () => Camera.requestCameraPermissionsAsync().then(statusOf),
    openSettings,
  },
  health: healthPermission,
  screenTime: screenTimePermission,
};
