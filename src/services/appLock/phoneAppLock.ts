import { appLockModule } from '../../../modules/app-lock';
import type { Permission } from '../permissions/Permissions';
import type { AppLock } from './AppLock';
import { lockFile } from './lockFile';

export const phoneAppLock: AppLock = {
  available: appLockModule.isAvailable(),
  chooseApps: (currentToken) => appLockModule.chooseApps(currentToken),
  setLocks: (locks) => appLockModule.setLocks(lockFile(locks)),
};

export const screenTimePermission: Permission = {
  status: () => appLockModule.getAccess(),
  request: () => appLockModule.requestAccess(),
  openSettings: () => appLockModule.openSettings(),
};
