import type { BrowserProps } from '../browser/Desk';
import { DISTRACTING_APPS, type DistractingAppId } from '../FakeAppLock';
import { Icon } from './Icon';
import { timeShown } from './timeShown';

interface OtherAppProps extends BrowserProps {
  id: DistractingAppId;
}

/** A distracting app, or the bedtime lock's shield over it. */
export function OtherApp({ browser: { phone }, id }: OtherAppProps) {
  const { name, icon, color } = DISTRACTING_APPS.find((app) => app.id === id)!;
  const until = phone.appLock.isShielded(id) ? phone.appLock.shieldedUntil() : null;
  const open = until === null;
  return (
    <section
      className="page message"
      aria-label={name}
      style={{ backgroundImage: `linear-gradient(${open ? color : '#2a1b54'}, #070b24 55%)` }}
    >
      <Icon name={open ? icon : 'moon'} size={64} />
      <h2>{open ? name : 'Locked for bedtime'}</h2>
      <p>
        {open
          ? 'This stands for any app that keeps you up. Daywon’s bedtime lock can shield it until morning.'
          : `${name} opens again when your morning is over, by ${timeShown(phone, until).time} at the latest.`}
      </p>
      <button className="filled glass" onClick={window.phone.goHome}>
        Close
      </button>
    </section>
  );
}
