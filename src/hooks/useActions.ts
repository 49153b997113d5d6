import type { Actions } from '@/store/createAppStore';

import { useApp } from './AppContext';

export const useActions = (): Actions => useApp().store.actions;
