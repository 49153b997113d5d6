import { toIso } from '@/domain/time/wallClock';

import { sleepModule } from '../../../modules/sleep';
import type { Permission } from '../permissions/Permissions';
import type { SleepReader } from './SleepReader';

export const phoneSleepReader: SleepReader = {
  async recentSamples() {
    const samples = await sleepModule.recentSamples();
    return samples.map(({ start, end, stage }) => ({ start: toIso(start), end: toIso(end), stage }));
  },
};

export const healthPermission: Permission = {
  status: () => sleepModule.getAccess(),
  request: () => sleepModule.requestAccess(),
  openSettings: () => sleepModule.openSettings(),
};
