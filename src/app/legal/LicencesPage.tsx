import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
export function LicencesPage({ header }: { header: ReactNode }) {
  return <Screen header={header} />;
}
