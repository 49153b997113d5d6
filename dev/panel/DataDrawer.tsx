import { toIso } from '@/domain/time/wallClock';

import type { BrowserProps } from '../browser/Desk';
import { computerZone } from '../browser/thisComputer';
import { Toggle } from '../drawn/Toggle';
import { TEN_YEARS } from '../system/sampleHistory';
import { ActionRow, Drawer } from './parts';

export function DataDrawer({ browser }: BrowserProps) {
  const { platform, storage } = browser.phone;
  const { freshInstall, loadSampleHistory, setStorage } = window.phone;

  async function startOver() {
    await freshInstall({ now: toIso(Date.now()), zone: computerZone(), platform });
    await browser.run(() => {
      browser.setRunning(true);
      browser.setAutoplay(true);
    });
  }

  return (
    <Drawer
      icon="server"
      color="#6C6C72"
      title="Storage"
      status={storage.full || storage.failReads ? 'Failing' : ''}
    >
      <ActionRow label="Sample history: a month" onPress={() => loadSampleHistory(31)} />
      <ActionRow label="Sample history: ten years" onPress={() => loadSampleHistory(TEN_YEARS)} />
      <Toggle label="The disk is full" on={storage.full} onChange={(full) => setStorage({ full })} />
      <Toggle
        label="Reads fail"
        on={storage.failReads !== false}
        onChange={(failReads) => setStorage({ failReads })}
      />
      <ActionRow label="Fresh install, with onboarding" onPress={startOver} />
    </Drawer>
  );
}
