import { type ConfigPlugin, withMainActivity, withMainApplication } from 'expo/config-plugins';

type Edit = [before: string, after: string];

const LOAD_REACT = 'loadReactNative(this)';
const START_EXPO = 'ApplicationLifecycleDispatcher.onApplicationCreate(this)';
const TELL_EXPO = 'ApplicationLifecycleDispatcher.onConfigurationChanged(this, newConfig)';
/** ReactActivity's constructor calls this, so it is the first of the activity's code to run. */
const MAKE_DELEGATE = 'override fun createReactActivityDelegate(): ReactActivityDelegate {';

const importAbove = (line: string): Edit => [line, `import app.daywon.ring.FirstUnlock\n${line}`];

function edited(source: string, ...edits: Edit[]): string {
  return edits.reduce((text, [before, after]) => {
    if (text.includes(after)) return text;
    if (text.includes(before)) return text.replace(before, after);
    throw new Error(`Expo's template no longer has this, so withDirectBoot needs updating:\n${before}`);
  }, source);
}

/**
 * An alarm after a restart runs Application.onCreate before the first unlock, where a library that opens its
 * preferences would crash the ring. In such a process React Native and Expo start with the main activity.
 */
const withDirectBoot: ConfigPlugin = (config) => {
  const deferring = withMainApplication(config, (mod) => {
    mod.modResults.contents = edited(
      mod.modResults.contents,
      importAbove('import expo.modules.ApplicationLifecycleDispatcher'),
      [
        `${LOAD_REACT}\n    ${START_EXPO}`,
        `FirstUnlock.runOrDefer(this) {\n      ${LOAD_REACT}\n      ${START_EXPO}\n    }`,
      ],
      [TELL_EXPO, `if (!FirstUnlock.isDeferring) ${TELL_EXPO}`],
    );
    return mod;
  });
  return withMainActivity(deferring, (mod) => {
    mod.modResults.contents = edited(
      mod.modResults.contents,
      importAbove('import expo.modules.ReactActivityDelegateWrapper'),
      [MAKE_DELEGATE, `${MAKE_DELEGATE}\n    FirstUnlock.runDeferred()`],
    );
    return mod;
  });
};

export default withDirectBoot;
