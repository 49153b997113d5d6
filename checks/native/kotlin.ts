import path from 'node:path';

import { filesUnder, textOf } from '../sources';
import type { Language } from './core';
import { tool } from './tool';

/** Gson, JUnit 4 and Hamcrest. The default is where Debian puts them. */
const LIBRARIES =
  process.env.CLASSPATH ??
  ['gson', 'junit4', 'hamcrest'].map((name) => `/usr/share/java/${name}.jar`).join(path.delimiter);

function className(file: string): string {
  const inPackage = /^package ([\w.]+)/m.exec(textOf(file))?.[1];
  return [inPackage, path.basename(file, '.kt')].filter(Boolean).join('.');
}

export const kotlin: Language = {
  name: 'kotlin',
  extension: /\.kt$/,
  allowedImport: /^(java|kotlin|com\.google\.gson|app\.daywon\.\w+\.core)\./,

  coreOf: (module) => ({
    sources: filesUnder(`modules/${module}/android/src/main`, /\/core\/.*\.kt$/),
    tests: filesUnder(`modules/${module}/tests`, /\.kt$/),
  }),

  test({ sources, tests }, folder, env) {
    const jar = path.join(folder, 'core.jar');
    // Android 8 has Java 8's library, so a newer method would compile for the phone and crash on it.
    const options = ['-Werror', '-Xjdk-release=1.8', '-include-runtime', '-J-XX:TieredStopAtLevel=1'];
    // React Native builds the app with this Kotlin, which is older than the compiler here.
    const level = ['-language-version', '2.1', '-api-version', '2.1'];
    tool('kotlinc', [...options, ...level, '-classpath', LIBRARIES, '-d', jar, ...sources, ...tests]);
    const classes = tests.filter((file) => file.endsWith('Test.kt')).map(className);
    const classpath = [jar, LIBRARIES].join(path.delimiter);
    const output = tool('java', ['-classpath', classpath, 'org.junit.runner.JUnitCore', ...classes], env);
    return Number(/^OK \((\d+) tests?\)/m.exec(output)?.[1] ?? 0);
  },

  // ktlint reads each file with the Kotlin compiler's own parser, and fails on a syntax error.
  lint: (files, fix) => void tool('ktlint', ['--relative', ...(fix ? ['--format'] : []), ...files]),
};
