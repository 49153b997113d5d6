import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { ROOT, textOf } from '../sources';

const INPUTS = 'app.config.ts package.json tsconfig.json assets modules plugins src targets'.split(' ');

/** Generates the native projects in a copy of the app, since a prebuild also writes into modules/ and targets/. */
export async function prebuild(root: string, platform: 'all' | 'ios', env: Record<string, string>) {
  mkdirSync(root);
  for (const input of INPUTS) cpSync(path.join(ROOT, input), path.join(root, input), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'), 'junction');

  const npm = async (...args: string[]) =>
    (await promisify(execFile)('npm', args, { cwd: root, env: { ...process.env, ...env }, shell: true }))
      .stdout;
  await npm('run', 'expo', '--', 'prebuild', '--no-install', '--platform', platform);

  const text = (file: string) => textOf(path.resolve(root, file));
  return {
    root,
    text,
    plist: (file: string): unknown => plist.parse(text(file)),
    xml: (file: string) => XML.parseXMLAsync(text(file)),
    autolinking: async (command: string, system: 'apple' | 'ios' | 'android'): Promise<unknown> =>
      JSON.parse(
        await npm('exec', '--no', '--', 'expo-modules-autolinking', command, '-p', system, '--json'),
      ),
  };
}
