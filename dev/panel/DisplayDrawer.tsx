import { SCREEN_SIZES } from '../browser/BrowserPhone';
import type { BrowserProps } from '../browser/Desk';
import { localeOf } from '../browser/thisComputer';
import { Toggle } from '../drawn/Toggle';
import { GalleryRow } from './GalleryRow';
import { Choice, Drawer } from './parts';

const TEXT_SIZES = { '1.00': 'Default', '1.35': 'Large, 135%', '2.00': 'Largest, 200%' };
const REGIONS = { 'en-US': 'United States', 'en-GB': 'United Kingdom', 'de-DE': 'Germany', 'ja-JP': 'Japan' };
const SCREENS = Object.fromEntries(
  Object.entries(SCREEN_SIZES).map(([size, { width, height }]) => [size, `${width} × ${height}`]),
);

export function DisplayDrawer({ browser }: BrowserProps) {
  const { fontScale, locale, reduceMotion, screenReader } = browser.phone.device.settings();
  const { setDevice } = window.phone;
  return (
    <Drawer icon="text" color="#1C8FA8" title="Display and region" status={locale.tag}>
      <Choice<string>
        label="Text size"
        value={fontScale.toFixed(2)}
        options={TEXT_SIZES}
        onChange={(scale) => setDevice({ fontScale: Number(scale) })}
      />
      <Choice
        label="Screen"
        value={browser.screenSize}
        options={SCREENS}
        onChange={(screenSize) => browser.adjust({ screenSize })}
      />
      <Choice<string>
        label="Region"
        value={locale.tag}
        options={{ [locale.tag]: locale.tag, ...REGIONS }}
        onChange={(tag) => setDevice({ locale: localeOf(tag) })}
      />
      <Toggle
        label="24-hour time"
        on={!locale.hour12}
        onChange={(on) => setDevice({ locale: { ...locale, hour12: !on } })}
      />
      <Toggle label="Screen reader" on={screenReader} onChange={(on) => setDevice({ screenReader: on })} />
      <Toggle label="Reduce motion" on={reduceMotion} onChange={(on) => setDevice({ reduceMotion: on })} />
      <GalleryRow />
    </Drawer>
  );
}
