import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  type ConfigPlugin,
  withDangerousMod,
  withEntitlementsPlist,
  withPodfileProperties,
} from 'expo/config-plugins';

const SHARED_WITH_MONITOR = ['core/LockFile.swift', 'screenTime/Shield.swift'];

/** The monitor can't link the module's pod, which would bring React Native into its 6 MB of memory. */
const withMonitorSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      for (const file of SHARED_WITH_MONITOR) {
        await cp(
          path.join(projectRoot, 'modules/app-lock/ios', file),
          path.join(projectRoot, 'targets/lock-monitor/generated', path.basename(file)),
        );
      }
      return mod;
    },
  ]);

const withFamilyControls: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.family-controls'] = true;
    return mod;
  });

/** The module's podspec reads this. */
const withScreenTimePod: ConfigPlugin = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['daywon.screenTime'] = 'true';
    return mod;
  });

const withAppLock: ConfigPlugin<{ screenTime: boolean }> = (config, { screenTime }) =>
  screenTime ? withMonitorSources(withFamilyControls(withScreenTimePod(config))) : config;

export default withAppLock;
