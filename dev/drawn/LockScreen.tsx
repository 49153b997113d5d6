import type { BrowserProps } from '../browser/Desk';
import { InlineWidget } from '../widgets/InlineWidget';
import { LiveActivities } from '../widgets/LiveActivities';
import { LockWidgets } from '../widgets/LockWidgets';
import { alertFillsScreen } from './AlarmAlert';
import { Icon } from './Icon';
import { timeShown } from './timeShown';
import { widgetSurface } from './widgetSurface';

export function LockScreen({ browser: { phone } }: BrowserProps) {
  const { digits, shortDate, longDate } = timeShown(phone);
  const surface = widgetSurface(phone);
  return (
    <section className="page wallpaper lock scrolls" aria-label="Lock screen" inert={alertFillsScreen(phone)}>
      <div className="date">
        <span>{phone.platform === 'ios' ? shortDate : longDate}</span>
        <InlineWidget {...surface} />
      </div>
      <div className="clock">{digits}</div>
      <LockWidgets {...surface} />
      <div className="activities">
        <LiveActivities {...surface} />
      </div>
      <button className="unlock" onClick={window.phone.goHome}>
        <Icon name="lock-closed" size={14} />
        Unlock
      </button>
    </section>
  );
}
