import path from 'node:path';

import { ROOT, textOf } from '../sources';

/** One language's half of a module: the files that make its decisions, and their tests. */
export interface Core {
  sources: string[];
  tests: string[];
}

export interface Language {
  name: 'swift' | 'kotlin';
  coreOf(module: string): Core;
  allowedImport: RegExp;
  /** Compiles the core in `folder`, runs its tests and returns how many passed. */
  test(core: Core, folder: string, env: Record<string, string>): number;
  extension: RegExp;
  lint(files: string[], fix: boolean): void;
}

export function checkImports({ sources }: Core, allowed: RegExp): void {
  for (const file of sources) {
    for (const [, name = ''] of textOf(file).matchAll(/^\s*(?:\S+ )?import ([\w.]+)/gm)) {
      if (!allowed.test(name))
        throw new Error(`${path.relative(ROOT, file)}: a core may not import ${name}.`);
    }
  }
}
