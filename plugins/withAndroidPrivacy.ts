import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const EVERYTHING = ['root', 'file', 'database', 'sharedpref']
  .flatMap((domain) => [domain, `device_${domain}`])
  .concat('external')
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const FILES = {
  // Only the release loses the network, since a debug build needs it to reach Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
  // From Android 12, allowBackup="false" no longer stops a copy to another phone.
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
${EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`,
};

/** Closes both ways by which data could leave an Android phone: the network and the system's backups. */
const withAndroidPrivacy: ConfigPlugin = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [file, text] of Object.entries(FILES)) {
        const target = join(mod.modRequest.platformProjectRoot, 'app/src', file);
        await mkdir(dirname(target), { recursive: true });
        await writeFile(target, text);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

export default withAndroidPrivacy;
