import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { filesUnder, moduleNames, ROOT } from '../sources';
import { checkImports, type Core, type Language } from './core';
import { kotlin } from './kotlin';
import { swift } from './swift';

const LANGUAGES = [swift, kotlin];
const PARTS = ['swift', 'kotlin', 'lint'];

async function step(name: string, work: () => string | Promise<string>): Promise<void> {
  try {
    console.log(`ok    ${name}: ${await work()}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

async function writeVectors(module: string, file: string): Promise<void> {
  for (const source of filesUnder(`modules/${module}/tests`, /^\/vectors\.ts$/)) {
    const { vectors } = (await import(pathToFileURL(source).href)) as { vectors: () => unknown };
    writeFileSync(file, JSON.stringify(await vectors()));
  }
}

async function testCore(module: string, language: Language, core: Core): Promise<string> {
  checkImports(core, language.allowedImport);
  if (core.tests.length === 0) throw new Error(`This core has no tests in modules/${module}/tests.`);
  const folder = path.join(ROOT, '.cache/native', module, language.name);
  const env = {
    VECTORS: path.join(folder, 'vectors.json'),
    FIXTURES: path.join(ROOT, 'modules', module, 'tests/fixtures'),
  };
  mkdirSync(folder, { recursive: true });
  await writeVectors(module, env.VECTORS);
  const passed = language.test(core, folder, env);
  if (passed === 0) throw new Error('No test ran.');
  return `${passed} tests of ${core.sources.length} files`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string', multiple: true }, fix: { type: 'boolean', default: false } },
  });
  const parts = values.only ?? PARTS;
  const known = moduleNames();
  if (positionals.some((name) => !known.includes(name)) || parts.some((part) => !PARTS.includes(part))) {
    throw new Error(`Usage: test:native -- [${known.join('|')}] [--only ${PARTS.join('|')}] [--fix]`);
  }
  const modules = positionals.length > 0 ? positionals : known;

  for (const module of modules) {
    for (const language of LANGUAGES.filter(({ name }) => parts.includes(name))) {
      const core = language.coreOf(module);
      if (core.sources.length + core.tests.length === 0) continue;
      await step(`${module}, ${language.name} core`, () => testCore(module, language, core));
    }
  }

  if (!parts.includes('lint')) return;
  const folders = ['modules', 'targets', 'plugins'].flatMap((top) =>
    positionals.length > 0 ? positionals.map((module) => `${top}/${module}`) : [top],
  );
  for (const language of LANGUAGES) {
    const files = folders.flatMap((folder) => filesUnder(folder, language.extension));
    if (files.length === 0) continue;
    await step(`${language.name} syntax and style`, () => {
      language.lint(files, values.fix);
      return `${files.length} files`;
    });
  }
}

void main();
