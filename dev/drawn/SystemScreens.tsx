import type { BrowserProps } from '../browser/Desk';
import { DynamicIsland } from '../widgets/DynamicIsland';
import { AlarmAlert } from './AlarmAlert';
import { FileDrop } from './FileDrop';
import { HomeScreen } from './HomeScreen';
import { LockScreen } from './LockScreen';
import { OtherApp } from './OtherApp';
import { Sheets } from './Sheets';
import { Speaker } from './Speaker';
import { StatusBar } from './StatusBar';
import { SystemSettings } from './SystemSettings';
import { widgetSurface } from './widgetSurface';

interface SystemScreensProps extends BrowserProps {
  framed: boolean;
}

/** Everything on the phone's screen that isn't Daywon. */
export function SystemScreens({ browser, framed }: SystemScreensProps) {
  const { phone, inOtherTab } = browser;
  const inFront = phone.app?.inFront ?? false;

  if (inOtherTab || !phone.on) {
    return (
      <div className="system">
        <section className="page message">
          <p>{inOtherTab ? 'The phone is open in another tab.' : 'The phone is off.'}</p>
          <button className="filled" onClick={window.phone.powerOn}>
            {inOtherTab ? 'Use it here' : 'Turn it on'}
          </button>
        </section>
        <FileDrop browser={browser} />
      </div>
    );
  }

  const spoken = framed && phone.device.settings().screenReader && phone.feedback.announcements.at(-1);
  return (
    <div className="system">
      <Speaker browser={browser} />
      {!inFront && <InPlaceOfApp browser={browser} />}
      {/* An open app shows Ringing itself, and the alert must not cover its buttons. */}
      {!inFront && <AlarmAlert browser={browser} />}
      {(framed || !inFront) && (
        <>
          <StatusBar browser={browser} />
          <button className="home-bar" aria-label="Go to the home screen" onClick={window.phone.goHome} />
        </>
      )}
      {framed && (
        <div className="island">
          <DynamicIsland {...widgetSurface(phone)} />
        </div>
      )}
      {spoken && (
        <p key={phone.feedback.announcements.length} className="caption" aria-hidden>
          {spoken}
        </p>
      )}
      <Sheets browser={browser} />
      <FileDrop browser={browser} />
    </div>
  );
}

function InPlaceOfApp({ browser }: BrowserProps) {
  const { phone, elsewhere } = browser;
  if (phone.locked) return <LockScreen browser={browser} />;
  if (elsewhere === 'home') return <HomeScreen browser={browser} />;
  if (elsewhere === 'settings') return <SystemSettings browser={browser} />;
  return <OtherApp browser={browser} id={elsewhere} />;
}
