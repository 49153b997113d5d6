import type { BrowserProps } from '../browser/Desk';
import { RingSwitches } from '../drawn/SystemSettings';
import { Toggle } from '../drawn/Toggle';
import { ActionRow, Drawer } from './parts';

const VOLUMES = [
  ['alarmVolume', 'Alarm volume'],
  ['mediaVolume', 'Media volume'],
] as const;

const LEVELS = { full: 'Sounding', quiet: 'Turned down' };

export function SoundDrawer({ browser }: BrowserProps) {
  const { platform, on, scheduler } = browser.phone;
  const { alert, settings, sounding } = scheduler;
  const { forceStop, powerOff, setRingSettings, swipeAway } = window.phone;
  const atRest = settings.silent ? 'Silent on' : 'Silent off';
  return (
    <Drawer
      icon="volume-high"
      color="#E5352B"
      title="Speaker and escapes"
      status={sounding ? LEVELS[sounding.level] : atRest}
    >
      <Toggle label="Mute this page" on={browser.muted} onChange={(muted) => browser.adjust({ muted })} />
      <RingSwitches
        browser={browser}
        names={['silent', 'doNotDisturb', platform === 'ios' ? 'olderIos' : 'inCall']}
      />
      {VOLUMES.map(([name, label]) => (
        <label key={name} className="row">
          {label}
          <input
            type="range"
            max={1}
            step={0.1}
            value={settings[name]}
            onChange={({ target }) => setRingSettings({ [name]: target.valueAsNumber })}
          />
        </label>
      ))}
      <ActionRow
        label="Swipe away, unreported"
        disabled={!alert}
        onPress={() => swipeAway({ reported: false })}
      />
      {platform === 'android' && <ActionRow label="Force stop" onPress={forceStop} />}
      <ActionRow label="Power off" disabled={!on} onPress={powerOff} />
    </Drawer>
  );
}
