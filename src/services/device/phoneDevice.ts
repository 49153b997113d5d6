import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Dimensions, PixelRatio, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Weekday } from '@/domain/time/calendar';

import type { Device } from './Device';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

// These two can only be read asynchronously, so their latest values are kept.
const access = createStore(() => ({ screenReader: false, reduceMotion: false }));
const setScreenReader = (screenReader: boolean) => access.setState({ screenReader });
const setReduceMotion = (reduceMotion: boolean) => access.setState({ reduceMotion });
void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);

const AWAKE_TAG = 'mission';
let awakeHolds = 0;

export const phoneDevice: Device = {
  platform,
  appVersion: Constants.expoConfig?.version ?? '',
  newUuid: randomUUID,

  settings() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      ...access.getState(),
      fontScale: PixelRatio.getFontScale(),
      locale: {
        tag: getLocales()[0].languageTag,
        hour12: !uses24hourClock,
        // expo-localization counts Sunday as 1.
        firstWeekday: ((firstWeekday ?? 1) - 1) as Weekday,
      },
    };
  },

  // The locale changes only in the system's settings, and the store reads it again on the way back.
  onSettingsChange(listener) {
    const unsubscribe = access.subscribe(listener);
    const textSize = Dimensions.addEventListener('change', listener);
    return () => {
      unsubscribe();
      textSize.remove();
    };
  },

  keepAwake() {
    awakeHolds += 1;
    // Android can't drop a tag once its activity has gone, and while it has one it keeps no new window awake.
    void Promise.allSettled([deactivateKeepAwake(AWAKE_TAG), activateKeepAwakeAsync(AWAKE_TAG)]);
    return () => {
      awakeHolds -= 1;
      if (awakeHolds === 0) void Promise.allSettled([deactivateKeepAwake(AWAKE_TAG)]);
    };
  },

  brighten() {
    const raised = getBrightnessAsync().then(async (before) => {
      await setBrightnessAsync(1);
      return before;
    });
    // Android's is an override on our window, which is dropped. iOS has only the one setting, which is put back.
    return () =>
      void raised.then((before) =>
        platform === 'ios' ? setBrightnessAsync(before) : restoreSystemBrightnessAsync(),
      );
  },
};
