import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesUnder, ROOT, textOf } from '../../checks/sources';
import { dependencies } from '../../package.json';

interface Credit {
  name: string;
  licence: string;
  text: string;
}

/** Licences are wrapped for a terminal. On a phone each paragraph has to flow. */
const reflow = (text: string) =>
  text
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

function excerpt(file: string, pattern: RegExp): string {
  const found = pattern.exec(textOf(`node_modules/${file}`));
  if (!found) throw new Error(`${file} no longer holds the licence that it did.`);
  return found[0];
}

const APACHE = excerpt('sharp/LICENSE', /Apache License.*END OF TERMS AND CONDITIONS/s);
const MIT = excerpt('react/LICENSE', /Permission is hereby granted.*/s);

const apache = (name: string): Credit => ({ name, licence: 'Apache-2.0', text: APACHE });
const mit = (name: string, holder: string): Credit => ({
  name,
  licence: 'MIT',
  text: `Copyright (c) ${holder}\n\n${MIT}`,
});

const META = 'Meta Platforms, Inc. and affiliates.';

function creditOf(folder: string): Credit {
  const manifest = textOf(`${folder}/package.json`);
  const { name, license, author } = JSON.parse(manifest) as {
    name: string;
    license: string;
    author?: unknown;
  };
  const file = readdirSync(path.join(ROOT, folder)).find((entry) => /^licen[cs]e(\.|-mit|$)/i.test(entry));
  if (file) return { name, licence: license, text: textOf(`${folder}/${file}`) };

  // Some packages are published without their repository's licence file.
  if (license === 'Apache-2.0') return apache(name);
  if (license === 'MIT' && /^(@react-native\/|metro-)/.test(name)) return mit(name, META);
  if (license === 'MIT' && typeof author === 'string') return mit(name, author.replace(/ *[<(].*/, ''));
  throw new Error(`${name} has no licence file. Add its text to scripts/licences/make.ts.`);
}

/** The tree of dependencies is mostly build tools, so what ships is read from the phone bundles' source maps. */
function shippedFolders(): string[] {
  const maps = filesUnder('dist/phone', /\.map$/);
  if (maps.length === 0)
    throw new Error('There are no phone bundles to read. Run `npm run check:bundles` first.');
  const bundled = maps
    .flatMap((map) => (JSON.parse(textOf(map)) as { sources: string[] }).sources)
    .flatMap((source) => /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []);
  return [...new Set([...bundled, ...Object.keys(dependencies).map((name) => `node_modules/${name}`)])];
}

const packages = new Map(
  shippedFolders()
    .map(creditOf)
    .map((credit) => [credit.name, credit]),
);

const groups: Record<string, Credit[]> = {
  'Models, type and icons': [
    apache('BlazePose models'),
    { name: 'Inter', licence: 'OFL-1.1', text: textOf('node_modules/@expo-google-fonts/inter/LICENSE_FONT') },
    mit('Ionicons', 'Ionic'),
    apache('Material Design Icons'),
  ],
  'Native libraries': [
    apache('AndroidX'),
    apache('Folly'),
    apache('Gson'),
    mit('Hermes and Yoga', META),
    apache('Kotlin'),
    apache('LiteRT and TensorFlow Lite'),
  ],
  Packages: [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
};

const texts = [
  ...new Set(
    Object.values(groups)
      .flat()
      .map(({ text }) => reflow(text)),
  ),
];
const sections = Object.entries(groups).map(([title, credits]) => ({
  title,
  credits: credits.map(({ text, ...credit }) => ({ ...credit, textIndex: texts.indexOf(reflow(text)) })),
}));

writeFileSync(
  path.join(ROOT, 'src/app/legal/licences.json'),
  `${JSON.stringify({ sections, texts }, null, 2)}\n`,
);
console.log(`${packages.size} packages, ${texts.length} licence texts`);
