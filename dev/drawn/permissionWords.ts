import type { PermissionName } from '@/services/permissions/Permissions';

import type { IconName } from './Icon';

interface PermissionWords {
  name: string;
  icon: IconName;
  /** Completes "Allow Daywon to". */
  to: string;
}

export const PERMISSION_WORDS: Record<PermissionName, PermissionWords> = {
  alarms: { name: 'Alarms', icon: 'alarm', to: 'schedule alarms' },
  notifications: { name: 'Notifications', icon: 'notifications', to: 'send you notifications' },
  camera: { name: 'Camera', icon: 'camera', to: 'use the camera' },
  health: { name: 'Health', icon: 'heart', to: 'read your sleep' },
  screenTime: { name: 'Screen time', icon: 'hourglass', to: 'shield other apps' },
};
