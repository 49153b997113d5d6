import { DAY, MINUTE, SECOND } from '@/domain/time/units';

import type { BrowserProps } from '../browser/Desk';
import { computerZone } from '../browser/thisComputer';
import { Icon } from '../drawn/Icon';
import { timeShown } from '../drawn/timeShown';
import { Choice, Key } from './parts';

const JUMPS = { '+30 s': 30 * SECOND, '+30 min': 30 * MINUTE, '+1 day': DAY };

/** West to east, with both hemispheres' daylight saving and the odd offsets. */
const ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'America/St_Johns',
  'America/Sao_Paulo',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Africa/Cairo',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

const HOME_ZONE = computerZone();

const cityOf = (zone: string) => zone.replace(/.*\//, '').replaceAll('_', ' ');

export function TimeCard({ browser: { phone, running } }: BrowserProps) {
  const { clock, scheduler } = phone;
  const { nextRingAt } = scheduler;
  const { digits, period, longDate } = timeShown(phone);
  const seconds = String(Math.floor(clock.now() / SECOND) % 60).padStart(2, '0');

  return (
    <section className="card" aria-label="The phone’s clock">
      <div className="readout">
        <div role="timer" aria-label={`${digits}:${seconds} ${period ?? ''}, ${longDate}`}>
          <strong data-shown={digits} />
          <span data-shown={`:${seconds} ${period ?? ''}`} />
          <small data-shown={longDate} />
        </div>
        <button
          className="filled glass"
          aria-label={running ? 'Pause the clock' : 'Run the clock'}
          onClick={() => window.phone.setRunning(!running)}
        >
          <Icon name={running ? 'pause' : 'play'} size={16} />
        </button>
      </div>
      <div className="keys">
        <button
          className="filled morning"
          disabled={nextRingAt === null}
          onClick={window.phone.advanceToNextRing}
        >
          <Icon name="alarm" />
          Jump to the next alarm
        </button>
      </div>
      <div className="keys">
        {Object.entries(JUMPS).map(([label, ms]) => (
          <Key key={label} label={label} onPress={() => window.phone.advanceBy(ms)} />
        ))}
      </div>
      <Choice
        label="Zone"
        value={clock.zone}
        options={Object.fromEntries([...ZONES, HOME_ZONE, clock.zone].map((zone) => [zone, cityOf(zone)]))}
        onChange={window.phone.setZone}
      />
    </section>
  );
}
