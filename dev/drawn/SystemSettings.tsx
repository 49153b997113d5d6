import { PERMISSION_NAMES } from '@/services/permissions/Permissions';

import type { BrowserProps } from '../browser/Desk';
import { Icon } from './Icon';
import { PERMISSION_WORDS } from './permissionWords';
import { Toggle } from './Toggle';

const RING_SWITCHES = {
  silent: 'Silent',
  doNotDisturb: 'Do Not Disturb',
  fullScreen: 'Full-screen alerts',
  batteryLimits: 'Battery limits',
  inCall: 'On a call',
  olderIos: 'iOS before 26.1',
};

interface RingSwitchesProps extends BrowserProps {
  names: (keyof typeof RING_SWITCHES)[];
}

export function RingSwitches({ browser, names }: RingSwitchesProps) {
  return names.map((name) => (
    <Toggle
      key={name}
      label={RING_SWITCHES[name]}
      on={browser.phone.scheduler.settings[name]}
      onChange={(on) => window.phone.setRingSettings({ [name]: on })}
    />
  ));
}

export function PermissionSwitches({ browser }: BrowserProps) {
  const { permissions, platform } = browser.phone;
  return (
    <>
      {PERMISSION_NAMES.map((name) => (
        <Toggle
          key={name}
          label={PERMISSION_WORDS[name].name}
          on={permissions.granted(name)}
          onChange={(on) => browser.run((phone) => phone.setPermissions([name], on))}
        />
      ))}
      {platform === 'android' && <RingSwitches browser={browser} names={['fullScreen', 'batteryLimits']} />}
    </>
  );
}

/** Where each of the app's links to the system's settings leads. */
export function SystemSettings({ browser }: BrowserProps) {
  const { billing } = browser.phone;
  const subscription = billing.held().find(({ plan }) => plan !== 'lifetime');
  return (
    <section className="page settings" aria-label="System settings">
      <div className="scrolls">
        <button className="link" onClick={() => window.phone.openApp()}>
          <Icon name="chevron-back" size={22} />
          Daywon
        </button>
        <h2>System settings</h2>
        <h3>Daywon’s permissions</h3>
        <div className="rows">
          <PermissionSwitches browser={browser} />
        </div>
        <h3>Sound</h3>
        <div className="rows">
          <RingSwitches browser={browser} names={['silent', 'doNotDisturb']} />
        </div>
        {subscription && (
          <>
            <h3>Subscriptions</h3>
            <div className="rows">
              <Toggle
                label={`Renew Daywon Pro ${subscription.plan}`}
                on={subscription.renews}
                onChange={(on) =>
                  browser.run(() => (on ? billing.own(subscription.plan) : billing.cancelRenewal()))
                }
              />
            </div>
          </>
        )}
      </div>
    </section>
  );
}
