import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Plugin } from 'esbuild';

import type { Fault } from './faults';

/** Changes a file's text on its way into the bundle, so the source holds no hook and is never touched. */
export function plant({ name, file, right, wrong }: Fault): Plugin {
  const target = path.join(__dirname, '../..', file);
  const parts = readFileSync(target, 'utf8').split(right);
  if (parts.length !== 2) {
    throw new Error(`“${name}” no longer applies: ${file} has “${right}” ${parts.length - 1} times.`);
  }
  return {
    name: 'plant',
    setup: (build) =>
      build.onLoad({ filter: /\.ts$/ }, (loaded) =>
        loaded.path === target ? { contents: parts.join(wrong), loader: 'ts' } : null,
      ),
  };
}
