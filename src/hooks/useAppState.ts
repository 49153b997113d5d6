import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '@/store/state';

import { useApp } from './AppContext';

/** The selection is compared shallowly, so a selector may gather several fields into one object. */
export const useAppState = <Selection>(select: (state: AppState) => Selection): Selection =>
  useStore(useApp().store, useShallow(select));

export const useLocale = () => useAppState((state) => state.device.locale);
