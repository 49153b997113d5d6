import { type CSSProperties, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { type BrowserPhone, SCREEN_SIZES } from './BrowserPhone';
import { IdleProbe } from './settling';

const FRAMED_FROM_WIDTH = 600;
const ROOM_FOR_FRAME = 56;
const INSETS = {
  ios: { top: 56, bottom: 28, left: 0, right: 0 },
  android: { top: 40, bottom: 20, left: 0, right: 0 },
  bare: { top: 20, bottom: 0, left: 0, right: 0 },
};

// Metro links every imported stylesheet from the page, where it holds up the app's start. These are in `public`.
const loadStyles = (name: string) =>
  new Promise((onload, onerror) => {
    const link = { rel: 'stylesheet', href: `/styles/${name}.css`, onload, onerror };
    document.head.append(Object.assign(document.createElement('link'), link));
  });

async function loadSurroundings() {
  const [code] = await Promise.all([
    import('./surroundings'),
    ...['controls', 'system', 'panel'].map(loadStyles),
  ]);
  return code;
}

export interface BrowserProps {
  browser: BrowserPhone;
}

/** The page: the app on the phone's screen, and once that is drawn, the system over it and the panel beside it. */
export function Desk({ browser }: BrowserProps) {
  useSyncExternalStore(browser.subscribe, browser.snapshot);
  const { launch, phone, sheet, started } = browser;

  // Suspense would hold these back for another 300 ms after they have loaded.
  const [loaded, setLoaded] = useState<typeof import('./surroundings')>();
  useEffect(() => {
    if (started) void loadSurroundings().then(setLoaded);
  }, [started]);

  const app = useMemo(
    () => launch && <App key={launch.key} services={launch.services} progress={launch.progress} />,
    [launch],
  );

  const page = { width: innerWidth, height: innerHeight };
  const framed = page.width >= FRAMED_FROM_WIDTH;
  const wanted = SCREEN_SIZES[browser.screenSize];
  const tallest = Math.max(SCREEN_SIZES.small.height, page.height - ROOM_FOR_FRAME);
  const { width, height } = framed ? { ...wanted, height: Math.min(wanted.height, tallest) } : page;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = INSETS[framed ? phone.platform : 'bare'];
  const screen = { width, height, '--top': `${insets.top}px` } as CSSProperties;
  const inFront = phone.app?.inFront ?? false;

  return (
    <div className={framed ? 'desk framed' : 'desk'}>
      <main className={`handset ${phone.platform}`}>
        <div className="screen" style={screen}>
          <div id="app" className={inFront ? '' : 'behind'} inert={!inFront || sheet !== null}>
            <SafeAreaFrameContext value={frame}>
              <SafeAreaInsetsContext value={insets}>{app}</SafeAreaInsetsContext>
            </SafeAreaFrameContext>
          </div>
          {loaded && <loaded.SystemScreens browser={browser} framed={framed} />}
        </div>
      </main>
      {loaded && framed && <loaded.Panel browser={browser} />}
      <IdleProbe />
    </div>
  );
}
