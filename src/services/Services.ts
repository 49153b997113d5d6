import type { AppLock } from './appLock/AppLock';
import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock/Clock';
import type { Device } from './device/Device';
import type { Feedback } from './feedback/Feedback';
import type { Lifecycle } from './lifecycle/Lifecycle';
import type { Permissions } from './permissions/Permissions';
import type { PoseDetector } from './pose/PoseDetector';
import type { AlarmScheduler } from './scheduler/AlarmScheduler';
import type { SkyClassifier } from './sky/SkyClassifier';
import type { SleepReader } from './sleep/SleepReader';
import type { Storage } from './storage/Storage';
import type { Widgets } from './widgets/Widgets';

/** Everything outside the app. An entry point hands these to `<App>`. */
export interface Services {
  appLock: AppLock;
  billing: BillingService;
  clock: Clock;
  device: Device;
  feedback: Feedback;
  lifecycle: Lifecycle;
  permissions: Permissions;
  poseDetector: PoseDetector;
  scheduler: AlarmScheduler;
  skyClassifier: SkyClassifier;
  sleepReader: SleepReader;
  storage: Storage;
  widgets: Widgets;
}

/** The store's share: nothing that draws or sounds, so it runs without React. */
export type StoreServices = Omit<Services, 'feedback' | 'poseDetector' | 'skyClassifier' | 'sleepReader'>;
