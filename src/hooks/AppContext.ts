import { createContext, use } from 'react';

import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/createAppStore';

export const AppContext = createContext<{ services: Services; store: AppStore } | null>(null);

export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error('This component has to be inside <App>.');
  return app;
}
