import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.dirname(__dirname);

/** Absolute paths of the files under a folder whose path below that folder matches. A missing folder has none. */
export function filesUnder(folder: string, pattern: RegExp): string[] {
  const base = path.resolve(ROOT, folder);
  if (!existsSync(base)) return [];
  return readdirSync(base, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(`/${file.replaceAll(path.sep, '/')}`))
    .sort()
    .map((file) => path.join(base, file));
}

export const textOf = (file: string): string => readFileSync(path.resolve(ROOT, file), 'utf8');

/** The local Expo modules, by folder name. */
export const moduleNames = (): string[] =>
  readdirSync(path.join(ROOT, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
