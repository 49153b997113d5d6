import { parseArgs } from 'node:util';

/** Reads `--weeks`, `--seed` and `--jobs`. */
export function readOptions(defaultWeeks: number) {
  const { values } = parseArgs({
    options: {
      weeks: { type: 'string', default: String(defaultWeeks) },
      seed: { type: 'string', default: '1' },
      jobs: { type: 'string', default: '2' },
    },
  });
  const whole = (name: keyof typeof values) => {
    if (/^[1-9]\d{0,8}$/.test(values[name])) return Number(values[name]);
    console.error(`--${name} takes a whole number from 1 to 999999999, not “${values[name]}”.`);
    return process.exit(2);
  };
  return { weeks: whole('weeks'), seed: whole('seed'), jobs: whole('jobs') };
}
