import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_SOUND, SOUNDS } from '@/domain/alarms/sounds';
import { linkFor } from '@/domain/widgets/links';

import { VOLUME_FLOOR } from '../../dev/ring/core/androidPlan';
import { filesUnder, moduleNames, textOf } from '../sources';
import { definedResources, unresolvedResources } from './androidResources';
import { prebuild } from './prebuild';

const MAIN = 'android/app/src/main';
const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.daywon'] };
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';

const scratch = mkdtempSync(path.join(tmpdir(), 'daywon-prebuild-'));
let app, withScreenTime, android, apple, gradleProjects, podspecs;

beforeAll(async () => {
  [app, withScreenTime] = await Promise.all([
    prebuild(path.join(scratch, 'app'), 'all', { DAYWON_SCREEN_TIME: '' }),
    prebuild(path.join(scratch, 'screen-time'), 'ios', { DAYWON_SCREEN_TIME: '1' }),
  ]);
  const community = async (system) =>
    Object.values((await app.autolinking('react-native-config', system)).dependencies).flatMap(
      ({ platforms }) => platforms[system] ?? [],
    );
  const linked = await Promise.all([
    app.autolinking('resolve', 'android'),
    app.autolinking('resolve', 'apple'),
    community('android'),
    community('ios'),
  ]);
  [android, apple] = linked;
  gradleProjects = [...android.modules.flatMap(({ projects }) => projects), ...linked[2]].map(
    ({ sourceDir }) => sourceDir,
  );
  podspecs = [
    ...apple.modules.flatMap(({ pods }) => pods.map((pod) => `${pod.podspecDir}/${pod.podName}.podspec`)),
    ...linked[3].map(({ podspecPath }) => podspecPath),
  ];
}, 240_000);

afterAll(() => rmSync(scratch, { recursive: true }));

const nameOf = (element) => element.$['android:name'];
const manifestOf = async (file) => (await app.xml(file)).manifest;
const mainOf = (module) => path.join(app.root, 'modules', module, 'android/src/main');
const distinct = (values) => [...new Set(values)].sort();

async function componentsOf(module) {
  const [application = {}] = (await manifestOf(`${mainOf(module)}/AndroidManifest.xml`)).application ?? [];
  return ['activity', 'service', 'receiver'].flatMap((kind) => application[kind] ?? []);
}

describe.each(moduleNames())('the %s module', (module) => {
  test('is linked on both platforms', () => {
    for (const { modules } of [android, apple]) {
      expect(modules.map(({ packageName }) => packageName)).toContain(module);
    }
  });

  test('has well-formed XML, and every resource that it names', async () => {
    await Promise.all(filesUnder(mainOf(module), /\.xml$/).map(app.xml));
    expect(unresolvedResources(mainOf(module))).toEqual([]);
    // The resource compiler refuses a bare apostrophe.
    for (const file of filesUnder(mainOf(module), /strings\.xml$/)) {
      expect(textOf(file)).not.toMatch(/<string [^<]*[^\\<]'/);
    }
  });

  test('has a class for every component in its manifest', async () => {
    for (const name of (await componentsOf(module)).map(nameOf)) {
      const parts = name.split('.');
      const sources = filesUnder(path.join(mainOf(module), 'java', ...parts.slice(0, -1)), /^\/\w+\.kt$/);
      expect(sources.map(textOf).join('\n')).toMatch(new RegExp(`class ${parts.at(-1)}\\b`));
    }
  });
});

describe('Android', () => {
  test('the app’s own resources resolve, and a broken reference would be found', () => {
    const main = path.join(app.root, MAIN);
    writeFileSync(`${main}/Broken.kt`, 'val found = R.string.app_name + R.raw.gone + android.R.id.home');
    // The template's text field borrows from AppCompat, whose names begin with abc_.
    expect(unresolvedResources(main).filter((name) => !name.includes('/abc_'))).toEqual([
      'raw/gone in Broken.kt',
    ]);
  });

  test('no module’s resource overwrites another’s when they are merged', () => {
    const all = [path.join(app.root, MAIN), ...moduleNames().map(mainOf)]
      .flatMap((main) => [...definedResources(main)])
      .filter((name) => !name.startsWith('id/'));
    expect(all.sort()).toEqual(distinct(all));
  });

  test('needs Android 8, and has room for decades of history', () => {
    expect(app.text('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=64']),
    );
  });

  test('the ring runs before the first unlock, and no other app can reach it', async () => {
    const components = await componentsOf('ring');
    expect(components).toHaveLength(3);
    for (const { $ } of components) {
      expect($).toMatchObject({ 'android:directBootAware': 'true', 'android:exported': 'false' });
    }
  });

  test('the ring re-arms after a boot, an update, and a change of clock, zone or permission', async () => {
    const filters = (await componentsOf('ring')).flatMap((component) => component['intent-filter'] ?? []);
    expect(filters.flatMap(({ action }) => action.map(nameOf))).toEqual([
      'android.intent.action.LOCKED_BOOT_COMPLETED',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
  });

  test('React waits for the first unlock', () => {
    const source = (name) => app.text(`${MAIN}/java/app/daywon/${name}.kt`);
    expect(source('MainApplication')).toMatch(
      /runOrDefer\(this\) \{\s+loadReactNative[^}]+onApplicationCreate/,
    );
    expect(source('MainActivity')).toMatch(/runDeferred\(\)\s+return ReactActivityDelegateWrapper/);
  });

  test('a restored activity drops its old link before Expo reads it', () => {
    expect(app.text(`${MAIN}/java/app/daywon/MainActivity.kt`)).toMatch(
      /fun onCreate\([^}]+savedInstanceState != null[^}]+intent\.data = null[^}]+super\.onCreate/,
    );
  });

  test('the alert’s Start mission sends the link that the app knows', () => {
    expect(app.text('modules/ring/android/src/main/java/app/daywon/ring/OpenDaywon.kt')).toContain(
      `MISSION_LINK = "${linkFor('ringing')}"`,
    );
  });

  test('only the ring lets the app cover the lock screen', () => {
    expect(app.text(`${MAIN}/AndroidManifest.xml`)).not.toMatch(
      /showWhenLocked|turnScreenOn|directBootAware/,
    );
    const ring = android.modules.find(({ packageName }) => packageName === 'ring');
    expect(ring.projects[0].packages).toEqual(['app.daywon.ring.RingPackage']);
  });

  test('the ring packs every sound, with the app’s default and volume floor', () => {
    const project = path.join(app.root, 'modules/ring/android');
    const [, assets] = /assets\.srcDir '(.+)'/.exec(textOf(`${project}/build.gradle`));
    const packed = filesUnder(path.join(project, assets), /\.wav$/).map((file) =>
      path.basename(file, '.wav'),
    );
    expect(packed).toEqual(expect.arrayContaining(SOUNDS.map(({ id }) => id)));
    const kotlin = filesUnder(project, /\.kt$/).map(textOf).join('\n');
    expect(kotlin).toContain(`DEFAULT_SOUND = "${DEFAULT_SOUND.id}"`);
    expect(kotlin).toContain(`VOLUME_FLOOR = ${VOLUME_FLOOR}\n`);
  });
});

describe('iOS', () => {
  const project = (build) => build.text('ios/Daywon.xcodeproj/project.pbxproj');
  const entitlements = (build) => build.plist('ios/Daywon/Daywon.entitlements');
  const ofTarget = (build, name) => build.plist(`ios/.targets/${name}/generated.entitlements`);

  test('asks for these permissions and no others', () => {
    const info = app.plist('ios/Daywon/Info.plist');
    expect(distinct(Object.keys(info).filter((key) => key.endsWith('UsageDescription')))).toEqual([
      'NSAlarmKitUsageDescription',
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // The development client's, which its own build phase takes out of a release.
      'NSLocalNetworkUsageDescription',
    ]);
    expect(project(app)).toContain('Strip Local Network Keys for Release');
    expect(info).toMatchObject({ NSSupportsLiveActivities: true, UIUserInterfaceStyle: 'Dark' });
  });

  test('has these entitlements, and shares its group with the widgets', () => {
    expect(entitlements(app)).toEqual({
      ...APP_GROUP,
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(ofTarget(app, 'WidgetExtension')).toEqual(APP_GROUP);
  });

  test('compiles the alarm’s intents in the app target, and bundles every sound', () => {
    expect(project(app)).toContain('AlarmIntents.swift in Sources');
    expect(app.text('ios/Daywon/AppDelegate.swift')).toContain('registerAlarmIntents()');
    for (const { id } of [...SOUNDS, { id: 'silence' }])
      expect(project(app)).toContain(`${id}.wav in Resources`);
  });

  test('uses scenes, which iOS 27 requires, so a launch for Stop starts no JavaScript', () => {
    expect(app.plist('ios/Daywon/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
    expect(app.text('ios/Daywon/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('has the bedtime lock’s entitlement and monitor only when asked', () => {
    expect(project(app)).not.toContain('LockMonitor');
    expect(project(withScreenTime)).toContain('LockMonitor.appex');
    expect(entitlements(withScreenTime)[FAMILY_CONTROLS]).toBe(true);
    expect(ofTarget(withScreenTime, 'LockMonitor')).toEqual({ ...APP_GROUP, [FAMILY_CONTROLS]: true });
  });
});

describe('privacy', () => {
  test('the Android release has these permissions, counting every dependency’s manifest', async () => {
    const files = [path.join(app.root, 'android/app'), ...gradleProjects].flatMap((project) =>
      filesUnder(`${project}/src`, /^\/(main|release)\/AndroidManifest\w*\.xml$/),
    );
    expect(files.length).toBeGreaterThan(30);
    const entries = (await Promise.all(files.map(manifestOf))).flatMap((all) => all['uses-permission'] ?? []);
    const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const kept = entries.map(nameOf).filter((name) => !removed.includes(name));
    expect(distinct(kept.map((name) => name.replace('android.permission.', '')))).toEqual([
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'MODIFY_AUDIO_SETTINGS',
      'PACKAGE_USAGE_STATS',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
      'com.android.vending.BILLING',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_SLEEP',
    ]);
  });

  test('Android copies nothing to a backup or to another phone', async () => {
    expect((await manifestOf(`${MAIN}/AndroidManifest.xml`)).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await app.xml(`${MAIN}/res/xml/data_extraction_rules.xml`))['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules[route][0].exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['file', 'database', 'sharedpref', 'device_file', 'device_sharedpref']),
      );
    }
  });

  test('the only library known to report usage in a release is Play Billing', () => {
    const reporting =
      /firebase|mlkit|play-services|mediapipe|datatransport|billingclient|analytics|crashlytics|sentry|bugsnag/i;
    const buildFiles = [...podspecs, ...gradleProjects.flatMap((dir) => filesUnder(dir, /^\/build\.gradle/))];
    const lines = buildFiles.flatMap((file) => textOf(file).split('\n')).map((line) => line.trim());
    const inRelease = lines.filter((line) => !/^(debugOnly|add\(barcodeDependencyConfiguration)/.test(line));
    expect(inRelease.filter((line) => reporting.test(line))).toEqual([
      expect.stringContaining('billingclient'),
    ]);

    // The scanner's switch is read only when expo-camera is built from source.
    expect(app.text('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(android.configuration.buildFromSource).toContain('expo-camera');
  });

  test('nothing fetches updates', () => {
    const linked = [...android.modules, ...apple.modules].map(({ packageName }) => packageName);
    expect(linked.filter((name) => /^expo-(updates|insights|observe|eas-client)$/.test(name))).toEqual([]);
  });

  test('the iOS privacy manifest declares no tracking and no collected data', () => {
    expect(app.plist('ios/Daywon/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('widgets', () => {
  test('the iOS app embeds an extension that runs on every iOS that the app does', () => {
    const project = app.text('ios/Daywon.xcodeproj/project.pbxproj');
    expect(project).toContain('WidgetExtension.appex in Embed Foundation Extensions');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = app.daywon.widgets;');
    expect(distinct(project.match(/IPHONEOS_DEPLOYMENT_TARGET = [\d.]+/g))).toHaveLength(1);
    expect(app.plist('targets/widgets/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('the extension has the module’s core, and every colour and icon that it names', () => {
    const generated = (name) => app.text(`targets/widgets/generated/${name}`);
    for (const file of filesUnder('modules/widgets/ios', /^\/(core|shared)\/.*\.swift$/)) {
      expect(generated(path.basename(file))).toBe(textOf(file));
    }
    expect(generated('SharedFile.swift')).toContain(`"${Object.values(APP_GROUP)}"`);

    const views = filesUnder('targets/widgets', /^\/\w+\.swift$/).map(textOf);
    for (const name of distinct(views.join().match(/(?<=(Palette|Icons|Scenery)\.)\w+/g))) {
      expect(generated('Art.swift')).toMatch(new RegExp(`static let ${name}\\b`));
    }
    for (const icon of generated('Art.swift').match(/(?<= = ")[\w-]+/g)) {
      expect(generated(`Icons.xcassets/${icon}.imageset/${icon}.svg`)).toContain('<path d="M');
    }
  });

  test('Android offers two widgets that shrink to 2×1, and refreshes them when the time is changed', async () => {
    const receivers = await componentsOf('widgets');
    const actionsOf = (receiver) => receiver['intent-filter'][0].action.map(nameOf);
    const providers = receivers.filter((receiver) => receiver['meta-data']);
    expect(providers.map(actionsOf)).toEqual(Array(2).fill(['android.appwidget.action.APPWIDGET_UPDATE']));
    for (const provider of providers) {
      const resource = provider['meta-data'][0].$['android:resource'].slice(1);
      expect(
        (await app.xml(`${mainOf('widgets')}/res/${resource}.xml`))['appwidget-provider'].$,
      ).toMatchObject({
        'android:minResizeWidth': '109dp',
        'android:minResizeHeight': '40dp',
        'android:previewImage': expect.any(String),
        'android:updatePeriodMillis': '0',
      });
    }
    for (const action of ['BOOT_COMPLETED', 'TIME_SET', 'TIMEZONE_CHANGED', 'LOCALE_CHANGED']) {
      expect(receivers.flatMap(actionsOf)).toContain(`android.intent.action.${action}`);
    }
  });
});

describe('Pro', () => {
  const actionsOf = (components) =>
    components
      .flatMap((component) => component['intent-filter'] ?? [])
      .flatMap(({ action }) => action.map(nameOf));

  test('the lock’s pod is told whether it has Screen Time', () => {
    const [, key] = /properties\['(.+?)'\]/.exec(app.text('modules/app-lock/ios/DaywonAppLock.podspec'));
    const flag = (build) => JSON.parse(build.text('ios/Podfile.properties.json'))[key];
    expect([flag(app), flag(withScreenTime)]).toEqual([undefined, 'true']);
  });

  test('the lock’s monitor has the class that its plist names, and the app’s own shield', () => {
    const folder = path.join(withScreenTime.root, 'targets/lock-monitor');
    const sources = filesUnder(folder, /\.swift$/)
      .map(textOf)
      .join('\n');
    const { NSExtensionPrincipalClass } = withScreenTime.plist(`${folder}/Info.plist`).NSExtension;
    expect(sources).toContain(`class ${NSExtensionPrincipalClass.split('.').at(-1)}:`);
    for (const shared of ['enum Shield', 'struct LockFile', `"${Object.values(APP_GROUP)}"`]) {
      expect(sources).toContain(shared);
    }
  });

  test('the Android lock re-arms by itself, and no other app can reach it', async () => {
    const components = await componentsOf('app-lock');
    expect(distinct(components.map(({ $ }) => $['android:exported']))).toEqual(['false']);
    expect(actionsOf(components).map((name) => name.split('.').at(-1))).toEqual([
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
      'SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    ]);
    const service = components.find(({ $ }) => $['android:foregroundServiceType'] === 'specialUse');
    expect(service.property.map(nameOf)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
  });

  test('Health Connect finds the page on sleep data, before and after Android 14', async () => {
    const [application] = (await manifestOf(`${mainOf('sleep')}/AndroidManifest.xml`)).application;
    const [page] = application.activity;
    const [alias] = application['activity-alias'];
    expect(alias.$['android:targetActivity']).toBe(nameOf(page));
    expect(actionsOf([page, alias])).toEqual([
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
      'android.intent.action.VIEW_PERMISSION_USAGE',
    ]);
  });
});
