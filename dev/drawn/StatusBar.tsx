import type { BrowserProps } from '../browser/Desk';
import { Icon } from './Icon';
import { timeShown } from './timeShown';

export function StatusBar({ browser: { phone } }: BrowserProps) {
  const { silent, doNotDisturb } = phone.scheduler.settings;
  return (
    <div className="status-bar" aria-hidden>
      {/* Drawn by CSS, so that a test looking for a time finds only the app's. */}
      <span data-time={phone.locked ? '' : timeShown(phone).digits}>
        {silent && <Icon name="notifications-off" size={14} />}
        {doNotDisturb && <Icon name="moon" size={14} />}
      </span>
      <span>
        {phone.platform === 'android' && phone.scheduler.nextRingAt !== null && (
          <Icon name="alarm" size={15} />
        )}
        <Icon name={phone.billing.mode === 'offline' ? 'airplane' : 'wifi'} size={17} />
        <Icon name="battery-full" size={24} />
      </span>
    </div>
  );
}
