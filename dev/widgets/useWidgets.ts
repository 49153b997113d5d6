import { useSyncExternalStore } from 'react';

import type { Instant } from '@/domain/time/wallClock';

import type { FakeWidgets } from '../FakeWidgets';
import type { WidgetEntry } from './core/entry';

/** What the dev phone hands to each place where the system draws for Daywon. */
export interface SurfaceProps {
  widgets: FakeWidgets;
  now: Instant;
  onOpen: (url: string) => void;
}

export interface WidgetProps extends Omit<SurfaceProps, 'widgets'> {
  entry: WidgetEntry;
  platform: 'ios' | 'android';
}

export function useWidgets({ widgets, now, onOpen }: SurfaceProps): WidgetProps {
  useSyncExternalStore(widgets.subscribe, widgets.save);
  return { entry: widgets.entry(now), platform: widgets.host.platform(), now, onOpen };
}
