import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';

const INTENTS = 'modules/ring/intents/AlarmIntents.swift';
const SOUNDS = 'assets/sounds';

const withAlarmKit: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAlarmKitUsageDescription =
      'Daywon sets alarms that ring through Silent and Focus until your mission is done.';
    return mod;
  });

/** A ring that began with the app open plays on when the app is left. Nothing else plays in the background. */
const withBackgroundRing: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });

const withTimeSensitiveNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return mod;
  });

/** The system can't resolve an intent that is compiled into a pod. */
const withIntentsInAppTarget: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    IOSConfig.XcodeProjectFile.createBuildSourceFile({
      project: mod.modResults,
      nativeProjectRoot: platformProjectRoot,
      filePath: path.join(IOSConfig.XcodeUtils.getProjectName(projectRoot), path.basename(INTENTS)),
      fileContents: readFileSync(path.join(projectRoot, INTENTS), 'utf8'),
      overwrite: true,
    });
    return mod;
  });

const withIntentsRegistered: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    registerAlarmIntents()',
      tag: 'daywon-ring',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** AlarmKit and notifications look for a sound at the top of the main bundle. */
const withSoundsInMainBundle: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const folder = path.join(projectRoot, SOUNDS);
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    for (const file of readdirSync(folder).filter((name) => name.endsWith('.wav'))) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: mod.modResults,
        filepath: path.relative(platformProjectRoot, path.join(folder, file)),
        groupName: 'Resources',
        isBuildFile: true,
      });
    }
    return mod;
  });

const withIosRing: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAlarmKit,
    withBackgroundRing,
    withTimeSensitiveNotifications,
    withIntentsInAppTarget,
    withIntentsRegistered,
    withSoundsInMainBundle,
  ]);

export default withIosRing;
