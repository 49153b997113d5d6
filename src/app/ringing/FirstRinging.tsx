import { useEffect, useState } from 'react';

import { DisplayContext } from '@/components/display';
import { useBackButton } from '@/components/useBackButton';
import type { RingWords } from '@/domain/alarms/alertWords';
import { toWallClock } from '@/domain/time/wallClock';
import type { Services } from '@/services/Services';

import { RingingLayout } from './RingingLayout';

interface FirstRingingProps {
  services: Services;
  words: RingWords;
  starting: boolean;
  onStart: () => void;
}

/** Ringing as it can be drawn before there is a store. `RingingScreen` takes its place, with nothing moved. */
export function FirstRinging({ services: { clock, device }, ...ring }: FirstRingingProps) {
  const [settings, setSettings] = useState(() => device.settings());
  useEffect(() => device.onSettingsChange(() => setSettings(device.settings())), [device]);
  useBackButton(() => {});
  return (
    <DisplayContext value={settings}>
      <RingingLayout
        time={toWallClock(clock.now(), clock.offsetAt).time}
        locale={settings.locale}
        {...ring}
        fleeting
      />
    </DisplayContext>
  );
}
