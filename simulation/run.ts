import type { Biography } from './life/biography';
import { readOptions } from './options';
import { EXCEPTIONS } from './oracle/exceptions';
import { simulate } from './simulate';

const FAILURES_TOLD = 10;

function printTable(
  lives: Biography[],
  part: 'totals' | 'deeds' | 'exceptions',
  notes: Record<string, string> = {},
) {
  const platforms = [...new Set(lives.map(({ platform }) => platform))].sort();
  const row = (name: string, cells: string[], note = '') =>
    console.log(`${name.padEnd(30)}${cells.map((cell) => cell.padStart(12)).join('')}  ${note}`.trimEnd());

  console.log();
  row(part.toUpperCase(), ['all', ...platforms]);
  for (const name of new Set([notes, ...lives.map((life) => life[part])].flatMap(Object.keys))) {
    const sum = (some: Biography[]) => some.reduce((count, life) => count + (life[part][name] ?? 0), 0);
    const groups = [lives, ...platforms.map((each) => lives.filter(({ platform }) => platform === each))];
    row(
      name,
      groups.map((group) => sum(group).toLocaleString('en')),
      notes[name],
    );
  }
}

function printFailure({ seed, weeks, platform, failure }: Biography) {
  if (!failure) return;
  console.error(`\nSeed ${seed}, on ${platform}. Round brackets are the oracle’s, square ones the phone’s.`);
  console.error(`${failure.story.join('\n')}\nFAILED  ${failure.message}`);
  console.error(`Again:  npm run simulate -- --weeks ${weeks} --seed ${seed}`);
  process.exitCode = 1;
}

async function main() {
  const options = readOptions(200);
  const lives = await simulate({ ...options, mostFailures: FAILURES_TOLD, onLived: printFailure });
  printTable(lives, 'deeds');
  printTable(lives, 'exceptions', EXCEPTIONS);
  printTable(lives, 'totals');
  if (process.exitCode) return;
  const { user, system } = process.cpuUsage();
  const took = `${process.uptime().toFixed(0)} s (${((user + system) / 1e6).toFixed(0)} s of processor time)`;
  console.log(
    `\nNo violation in ${options.weeks.toLocaleString('en')} weeks from seed ${options.seed}, in ${took}.`,
  );
}

void main();
