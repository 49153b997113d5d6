import { type ReactNode, useMemo } from 'react';

import { DisplayContext, useDisplay } from './display';

const PINNED_SCALE = 1.6;

interface PinnedProps {
  children: ReactNode;
}

/** What has to stay in view can't scroll to make room, so its text grows less than the rest. */
export function Pinned({ children }: PinnedProps) {
  const display = useDisplay();
  const pinned = useMemo(
    () => ({ ...display, fontScale: Math.min(display.fontScale, PINNED_SCALE) }),
    [display],
  );
  return <DisplayContext value={pinned}>{children}</DisplayContext>;
}
