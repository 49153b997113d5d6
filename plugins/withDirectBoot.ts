import { type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const START_REACT = `    loadReactNative(this)
    ApplicationLifecycleDispatcher.onApplicationCreate(this)
`;
const TELL_EXPO = 'ApplicationLifecycleDispatcher.onConfigurationChanged(this, newConfig)';
const EXPO_IMPORT = 'import expo.modules.ApplicationLifecycleDispatcher';

const EDITS = [
  [EXPO_IMPORT, `import app.daywon.ring.FirstUnlock\n${EXPO_IMPORT}`],
  [START_REACT, `    FirstUnlock.startApp(this) {\n${START_REACT.replaceAll('    ', '      ')}    }\n`],
  [TELL_EXPO, `if (FirstUnlock.appStarted) ${TELL_EXPO}`],
] as const;

/**
 * An alarm after a restart runs Application.onCreate before the first unlock, where a library that opens its
 * preferences would crash the ring. So React Native and Expo start only once the phone has been unlocked.
 */
const withDirectBoot: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    for (const [before, after] of EDITS) {
      const { contents } = mod.modResults;
      if (contents.includes(after)) continue;
      if (!contents.includes(before)) {
        throw new Error(
          `MainApplication.kt no longer has this, so withDirectBoot needs updating:\n${before}`,
        );
      }
      mod.modResults.contents = contents.replace(before, after);
    }
    return mod;
  });

export default withDirectBoot;
