import type { BrowserProps } from '../browser/Desk';
import type { FakePhone } from '../FakePhone';
import { DaywonIcon, Icon } from './Icon';
import { timeShown } from './timeShown';
import { useSwipe } from './useSwipe';

export const alertFillsScreen = ({ locked, scheduler: { alert } }: FakePhone): boolean =>
  locked && alert !== null && alert.style !== 'notification';

/** The system's own alert. It fills a locked screen, and is a banner on a phone in use. Only AlarmKit's has Stop. */
export function AlarmAlert({ browser }: BrowserProps) {
  const { phone } = browser;
  const { scheduler } = phone;
  const swipe = useSwipe(window.phone.swipeAway);
  if (!scheduler.alert || (scheduler.alert.spent && !phone.locked)) return null;

  const { style, title, body } = scheduler.alert;
  const fills = alertFillsScreen(phone);
  return (
    <section
      role="alertdialog"
      aria-label={title}
      className={fills ? 'alert fills' : 'alert banner'}
      {...swipe}
    >
      <header>
        <DaywonIcon size={fills ? 56 : 38} />
        {fills && <div className="clock">{timeShown(phone).digits}</div>}
        <div>
          <h2 dir="auto">{title}</h2>
          <p dir="auto">{body}</p>
        </div>
      </header>
      <footer>
        <button
          className="filled morning"
          onClick={() => browser.run(() => browser.openApp(scheduler.pressStartMission()))}
        >
          Start mission
        </button>
        {style === 'alarm' && (
          <button className="filled glass" onClick={() => browser.run(() => scheduler.pressStop())}>
            Stop
          </button>
        )}
      </footer>
      {fills && (
        <small>
          <Icon name="chevron-up" size={16} />
          Swipe to dismiss
        </small>
      )}
    </section>
  );
}
