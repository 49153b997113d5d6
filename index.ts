import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { launch } from '@/app/launch';
import { phoneAppLock } from '@/services/appLock/phoneAppLock';
import { phoneBilling } from '@/services/billing/phoneBilling';
import { phoneClock } from '@/services/clock/phoneClock';
import { phoneDevice } from '@/services/device/phoneDevice';
import { phoneFeedback } from '@/services/feedback/phoneFeedback';
import { phoneLifecycle } from '@/services/lifecycle/phoneLifecycle';
import { phonePermissions } from '@/services/permissions/phonePermissions';
import { phonePoseDetector } from '@/services/pose/phonePoseDetector';
import { phoneScheduler } from '@/services/scheduler/phoneScheduler';
import type { Services } from '@/services/Services';
import { phoneSkyClassifier } from '@/services/sky/phoneSkyClassifier';
import { phoneSleepReader } from '@/services/sleep/phoneSleepReader';
import { phoneWidgets } from '@/services/widgets/phoneWidgets';

const services: Services = {
  appLock: phoneAppLock,
  billing: phoneBilling,
  clock: phoneClock,
  device: phoneDevice,
  feedback: phoneFeedback,
  lifecycle: phoneLifecycle,
  permissions: phonePermissions,
  poseDetector: phonePoseDetector,
  scheduler: phoneScheduler,
  skyClassifier: phoneSkyClassifier,
  sleepReader: phoneSleepReader,
  storage: AsyncStorage,
  widgets: phoneWidgets,
};

// It asks what is ringing while React starts, and outlives an Android activity.
const launched = launch(services);

registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, launched)),
);
