import type { SleepSample, SleepStage } from '@/domain/pro/sleep';
import { HOUR, MINUTE } from '@/domain/time/units';
import { type Instant, toIso } from '@/domain/time/wallClock';

import type { BrowserProps } from '../browser/Desk';
import { Toggle } from '../drawn/Toggle';
import type { SavedSleep } from '../FakeSleepReader';
import { ActionRow, Drawer } from './parts';

/** A night whose last sample ends 20 minutes before the alarm. */
function nightBefore(ringAt: Instant, lastStage: SleepStage): SleepSample[] {
  const sample = (stage: SleepStage, from: number, to: number) => ({
    stage,
    start: toIso(ringAt - from * MINUTE),
    end: toIso(ringAt - to * MINUTE),
  });
  return [
    sample('core', 450, 330),
    sample('deep', 330, 150),
    sample('rem', 150, 50),
    sample(lastStage, 50, 20),
  ];
}

export function SleepDrawer({ browser }: BrowserProps) {
  const { platform, sleepReader, scheduler } = browser.phone;
  const { nextRingAt } = scheduler;
  const hasSamples = sleepReader.samples.length > 0;
  const change = (sleep: Partial<SavedSleep>) => browser.run(() => Object.assign(sleepReader, sleep));
  const night = (stage: SleepStage) => ({
    disabled: nextRingAt === null,
    onPress: () => nextRingAt && change({ samples: nightBefore(nextRingAt, stage) }),
  });
  return (
    <Drawer icon="bed" color="#5E5CE6" title="Sleep data" status={hasSamples ? 'One night' : 'None'}>
      <ActionRow label="Awake 20 min before the next alarm" {...night('awake')} />
      <ActionRow label="In deep sleep before the next alarm" {...night('deep')} />
      <ActionRow label="No data" disabled={!hasSamples} onPress={() => change({ samples: [] })} />
      <Toggle
        label="The health store is locked"
        on={sleepReader.locked}
        onChange={(locked) => change({ locked })}
      />
      <Toggle
        label="The tracker syncs an hour late"
        on={sleepReader.lateByMs > 0}
        onChange={(late) => change({ lateByMs: late ? HOUR : 0 })}
      />
      {platform === 'ios' && <p>iOS gives out no sleep data while the phone is locked.</p>}
    </Drawer>
  );
}
