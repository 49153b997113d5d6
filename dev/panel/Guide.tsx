import type { BrowserProps } from '../browser/Desk';
import { DaywonIcon, Icon } from '../drawn/Icon';
import type { FakePhone } from '../FakePhone';

const STEPS = [
  ['Set an alarm', 'Any time will do: you can move this phone’s clock.'],
  ['Go to sleep', 'Press Lock, then Jump to the next alarm. It really sounds.'],
  ['Try to get rid of it', 'Swipe the alert away, force-quit or reboot. Press +30 s and it’s back.'],
  [
    'Earn the silence',
    'An acted figure does the reps. To do them yourself, point the camera at your webcam.',
  ],
];

function stepReached({ app, clock, scheduler, widgets }: FakePhone): number {
  const { state } = widgets.glance(clock.now(), clock.offsetAt);
  if (state === 'won') return STEPS.length;
  if (state === 'ringing') return app?.inFront ? 3 : 2;
  return scheduler.nextRingAt === null ? 0 : 1;
}

/** Says what this page is, and follows a visitor through a first morning. */
export function Guide({ browser }: BrowserProps) {
  const reached = stepReached(browser.phone);
  return (
    <aside className="guide" aria-label="About the dev phone">
      <header>
        <DaywonIcon size={48} />
        <div>
          <strong>Daywon</strong>
          <small>Dev phone</small>
        </div>
      </header>
      <p>
        This is the real app, on a pretend phone whose time you control. Everything stays in this browser.
      </p>
      <ol>
        {STEPS.map(([title, how], step) => (
          <li key={title} aria-current={step === reached ? 'step' : undefined}>
            <span className="number" data-number={step < reached ? '' : step + 1}>
              {step < reached && <Icon name="checkmark" size={15} />}
            </span>
            <strong>{title}</strong>
            <p>{how}</p>
          </li>
        ))}
      </ol>
    </aside>
  );
}
