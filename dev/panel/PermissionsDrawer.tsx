import { PERMISSION_NAMES } from '@/services/permissions/Permissions';

import type { BrowserProps } from '../browser/Desk';
import { PermissionSwitches } from '../drawn/SystemSettings';
import { Drawer } from './parts';

export function PermissionsDrawer({ browser }: BrowserProps) {
  const granted = PERMISSION_NAMES.filter(browser.phone.permissions.granted).length;
  const status = granted === PERMISSION_NAMES.length ? 'All granted' : `${granted || 'None'} granted`;
  return (
    <Drawer icon="shield-checkmark" color="#0A6FE0" title="Permissions" status={status}>
      <PermissionSwitches browser={browser} />
    </Drawer>
  );
}
