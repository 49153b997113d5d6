import type { Elsewhere } from '../browser/BrowserPhone';
import type { BrowserProps } from '../browser/Desk';
import { DISTRACTING_APPS } from '../FakeAppLock';
import { HomeWidgets } from '../widgets/HomeWidgets';
import { DaywonIcon, Icon } from './Icon';
import { widgetSurface } from './widgetSurface';

export function HomeScreen({ browser }: BrowserProps) {
  const { phone } = browser;
  const open = (app: Elsewhere) => () => browser.run(() => browser.visit(app));
  return (
    <section className="page wallpaper home" aria-label="Home screen">
      <div className="scrolls">
        <HomeWidgets {...widgetSurface(phone)} />
        <div className="apps">
          {DISTRACTING_APPS.map(({ id, name, icon, color }) => {
            const shielded = phone.appLock.isShielded(id);
            return (
              <button key={id} className="app" onClick={open(id)}>
                <span className={shielded ? 'tile shielded' : 'tile'} style={{ backgroundColor: color }}>
                  <Icon name={shielded ? 'hourglass' : icon} size={30} />
                </span>
                {name}
              </button>
            );
          })}
        </div>
      </div>
      <div className="dock">
        <button className="app" onClick={() => window.phone.openApp()}>
          <span className="tile">
            <DaywonIcon size={58} />
          </span>
          Daywon
        </button>
        <button className="app" onClick={open('settings')}>
          <span className="tile">
            <Icon name="cog" size={44} />
          </span>
          System
        </button>
      </div>
    </section>
  );
}
