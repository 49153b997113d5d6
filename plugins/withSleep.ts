import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const withHealthKit: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.healthkit'] = true;
    return mod;
  });

const withSleep: ConfigPlugin = (config) =>
  withInfoPlist(withHealthKit(config), (mod) => {
    mod.modResults.NSHealthShareUsageDescription =
      'Smart Wake reads your last eight hours of sleep so that it can ring while you are sleeping lightly. Nothing is saved, and nothing leaves this phone.';
    // App Store Connect refuses an upload without this, even from an app that only reads.
    mod.modResults.NSHealthUpdateUsageDescription =
      'Daywon only reads sleep, for Smart Wake. It never writes to Health.';
    return mod;
  });

export default withSleep;
