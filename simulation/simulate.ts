import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { build, type Plugin } from 'esbuild';

import type { Biography } from './life/biography';

/** Long enough for a subscription to lapse and for a month of history to be closed. */
export const WEEKS_A_LIFE = 10;

export interface Plan {
  weeks: number;
  /** Of the first life. The others count up from it. */
  seed: number;
  jobs: number;
  /** No further life is begun after this many have failed. */
  mostFailures: number;
  plugins?: Plugin[];
  onLived?: (life: Biography) => void;
}

/** One bundle runs faster than the modules would one by one, and lets a plugin change the source on its way in. */
async function bundleWorker(plugins: Plugin[]): Promise<string> {
  const entryPoints = [path.join(__dirname, 'worker.ts')];
  const { outputFiles } = await build({
    entryPoints,
    bundle: true,
    platform: 'node',
    format: 'iife',
    write: false,
    plugins,
  });
  return outputFiles[0]!.text;
}

export async function simulate({
  weeks,
  seed,
  jobs,
  mostFailures,
  plugins = [],
  onLived,
}: Plan): Promise<Biography[]> {
  const source = await bundleWorker(plugins);
  const waiting = Array.from({ length: Math.ceil(weeks / WEEKS_A_LIFE) }, (_, index) => ({
    seed: seed + index,
    weeks: Math.min(WEEKS_A_LIFE, weeks - index * WEEKS_A_LIFE),
  }));
  const lived: Biography[] = [];

  async function job() {
    const worker = new Worker(source, { eval: true, resourceLimits: { maxYoungGenerationSizeMb: 96 } });
    while (waiting.length > 0 && lived.filter(({ failure }) => failure).length < mostFailures) {
      worker.postMessage(waiting.shift());
      const [life] = (await once(worker, 'message')) as [Biography];
      lived.push(life);
      onLived?.(life);
    }
    await worker.terminate();
  }
  await Promise.all(Array.from({ length: jobs }, job));
  return lived.sort((a, b) => a.seed - b.seed);
}
