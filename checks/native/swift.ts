import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesUnder } from '../sources';
import type { Language } from './core';
import { tool } from './tool';

const PACKAGE = `// swift-tools-version:5.9
import PackageDescription

let package = Package(
  name: "Core",
  platforms: [.macOS(.v13)],
  targets: [.target(name: "Core"), .testTarget(name: "CoreTests", dependencies: ["Core"])]
)
`;

function link(files: string[], folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const file of files) symlinkSync(file, path.join(folder, path.basename(file)));
}

export const swift: Language = {
  name: 'swift',
  extension: /\.swift$/,
  allowedImport: /^Foundation$/,

  coreOf: (module) => ({
    sources: [`modules/${module}/ios`, `targets/${module}`].flatMap((folder) =>
      filesUnder(folder, /\/core\/.*\.swift$/i),
    ),
    tests: filesUnder(`modules/${module}/tests`, /\.swift$/),
  }),

  test({ sources, tests }, folder, env) {
    link(sources, path.join(folder, 'Sources/Core'));
    link(tests, path.join(folder, 'Tests/CoreTests'));
    writeFileSync(path.join(folder, 'Package.swift'), PACKAGE);
    const output = tool('swift', ['test', '--package-path', folder, '--jobs', '2'], env);
    return Number([...output.matchAll(/Executed (\d+) tests?/g)].at(-1)?.[1] ?? 0);
  },

  lint(files, fix) {
    tool('swift', ['-frontend', '-parse', ...files]);
    if (fix) tool('swift', ['format', '--in-place', ...files]);
    tool('swift', ['format', 'lint', '--strict', ...files]);
  },
};
