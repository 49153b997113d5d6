import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { filesUnder, ROOT, textOf } from './sources';

interface Exported {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const FOLDER = path.join(ROOT, process.argv[2] ?? 'dist/phone');
const SHIPPED = /^\/?(index\.ts$|(src|modules|assets|node_modules)\/|\0|__prelude__)/;
const BROWSER_ONLY = /node_modules\/(react-native-web|react-dom|@litertjs)\//;

const megabytes = (files: string[]) =>
  (files.reduce((sum, file) => sum + statSync(path.resolve(FOLDER, file)).size, 0) / 1e6).toFixed(2);

const { fileMetadata } = JSON.parse(textOf(`${FOLDER}/metadata.json`)) as {
  fileMetadata: Record<'ios' | 'android', Exported>;
};

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(textOf(`${FOLDER}/${bundle}.map`)) as { sources: string[] };
  assert(
    sources.some((source) => source.endsWith('src/app/App.tsx')),
    `The ${platform} source map doesn't list the app.`,
  );
  const strays = sources.filter((source) => !SHIPPED.test(source) || BROWSER_ONLY.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds development code:\n${strays.join('\n')}`);

  console.log(
    `${platform}: ${megabytes([bundle])} MB of bytecode from ${sources.length} files, none from dev/`,
  );
  for (const kind of new Set(assets.map(({ ext }) => ext))) {
    const files = assets.filter(({ ext }) => ext === kind).map((asset) => asset.path);
    console.log(`  ${kind}: ${megabytes(files)} MB in ${files.length}`);
  }
}

console.log(`Sounds, which the native projects pack: ${megabytes(filesUnder('assets/sounds', /\.wav$/))} MB`);
