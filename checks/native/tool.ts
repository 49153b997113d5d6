import { spawnSync } from 'node:child_process';

import { ROOT } from '../sources';

/** Runs a program from PATH and returns what it printed. A failure throws with the same text. */
export function tool(program: string, args: string[], env: Record<string, string> = {}): string {
  const run = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (run.error) throw new Error(`Could not run ${program} (${run.error.message}). See docs/building.md.`);
  const output = run.stdout + run.stderr;
  if (run.status !== 0) throw new Error(output);
  return output;
}
