import { readOptions } from '../options';
import { simulate } from '../simulate';
import { FAULTS } from './faults';
import { plant } from './plant';

async function main() {
  const options = { ...readOptions(2000), mostFailures: 1 };
  const planted = FAULTS.map((fault) => ({ ...fault, plugins: [plant(fault)] }));
  const cleanSeeds = new Set<number>();
  let caught = 0;

  for (const { name, caughtAs, plugins } of planted) {
    const life = (await simulate({ ...options, plugins })).find(({ failure }) => failure);
    if (!life?.failure) {
      console.error(`MISSED  ${name}\n        ${options.weeks} weeks passed`);
      continue;
    }
    // The same life has to pass without the fault, or it proves nothing.
    const { seed, weeks, failure } = life;
    const [control] = cleanSeeds.has(seed) ? [] : await simulate({ ...options, seed, weeks, jobs: 1 });
    if (control?.failure)
      throw new Error(`Seed ${seed} fails with no fault planted: ${control.failure.message}`);
    cleanSeeds.add(seed);

    const isCaught = failure.isViolation && caughtAs.test(failure.message);
    if (isCaught) caught++;
    console.log(
      `${isCaught ? 'caught' : 'MISSED'}  ${name}\n        seed ${seed}, ${life.platform}: ${failure.message}`,
    );
  }
  console.log(`\n${caught} of ${FAULTS.length} planted faults caught.`);
  if (caught < FAULTS.length) process.exitCode = 1;
}

void main();
