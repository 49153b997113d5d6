// Expo compiles a plugin's own TypeScript, but not what it imports.
import 'tsx/cjs';

import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withInfoPlist, withPlugins } from 'expo/config-plugins';

import { androidArt } from './widgets/androidArt';
import { iosArt } from './widgets/iosArt';

function writeFiles(folder: string, files: Record<string, string>): void {
  for (const [name, text] of Object.entries(files)) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
}

const withLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = true;
    return mod;
  });

/** The extension can't link the module's pod, which brings React Native with it, so it compiles its own copy. */
const withExtensionSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { projectRoot } = mod.modRequest;
      const generated = path.join(projectRoot, 'targets/widgets/generated');
      rmSync(generated, { recursive: true, force: true });
      for (const folder of ['core', 'shared']) {
        cpSync(path.join(projectRoot, 'modules/widgets/ios', folder), generated, { recursive: true });
      }
      writeFiles(generated, iosArt());
      return mod;
    },
  ]);

const withAndroidArt: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeFiles(path.join(mod.modRequest.projectRoot, 'modules/widgets/android/src/main/res'), androidArt());
      return mod;
    },
  ]);

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [withLiveActivities, withExtensionSources, withAndroidArt]);

export default withWidgets;
