import type { Services } from '@/services/Services';

import { useApp } from './AppContext';

export const useServices = (): Services => useApp().services;
