import type { BrowserProps } from '../browser/Desk';
import { Key } from './parts';

const PLATFORMS = [
  ['ios', 'iOS'],
  ['android', 'Android'],
] as const;

export function PhoneCard({ browser: { phone } }: BrowserProps) {
  const { forceQuit, goHome, lock, openApp, reboot, setPlatform, swipeAway } = window.phone;
  return (
    <section className="card" aria-label="The phone’s buttons">
      <div className="segments">
        {PLATFORMS.map(([platform, name]) => (
          <button
            key={platform}
            aria-pressed={platform === phone.platform}
            onClick={() => platform !== phone.platform && setPlatform(platform)}
          >
            {name}
          </button>
        ))}
      </div>
      <div className="keys">
        <Key icon="sunny" label="Open app" disabled={!phone.on || phone.app?.inFront} onPress={openApp} />
        <Key icon="apps" label="Home" disabled={!phone.on} onPress={goHome} />
        <Key icon="lock-closed" label="Lock" disabled={phone.locked} onPress={lock} />
      </div>
      <div className="keys">
        <Key icon="hand-left" label="Swipe away" disabled={!phone.scheduler.alert} onPress={swipeAway} />
        <Key icon="close-circle" label="Force-quit" disabled={!phone.app} onPress={forceQuit} />
        <Key icon="power" label="Reboot" onPress={reboot} />
      </div>
    </section>
  );
}
