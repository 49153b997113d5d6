import { parentPort } from 'node:worker_threads';

import { biographyOf } from './life/biography';

parentPort?.on('message', async ({ seed, weeks }: { seed: number; weeks: number }) =>
  parentPort?.postMessage(await biographyOf(seed, weeks)),
);
