import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** AsyncStorage's Android database stops at 6 MB by default, which many years of mornings would fill. */
const withRoomForHistory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });

export default withRoomForHistory;
