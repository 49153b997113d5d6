import { mkdir, rm, writeFile } from 'node:fs/promises';

import { openDevPhone } from '../harness/devPhone';
import { type Shot, writeContactSheets } from './contactSheets';
import { axeFaults, measure, prepare, shoot } from './examine';
import { writeReadmePicture } from './readmePicture';
import { type State, STATES } from './states';
import { type DevPhone, inOrder, START } from './steps';

const FOLDER = 'dist/screens';
const SMALLEST_TARGET = 44;
/** At the default text size. Twice the text size has to double it. */
const SMALLEST_TEXT = 11;

const STANDARD = { name: '390x844', viewport: { width: 390, height: 844 }, fontScale: 1 };
const SIZES = [
  STANDARD,
  { name: '430x932', viewport: { width: 430, height: 932 }, fontScale: 1 },
  { name: '320x568', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: '320x568-large-text', viewport: { width: 320, height: 568 }, fontScale: 2 },
].map((size) => ({ ...size, shots: [] as Shot[] }));

/** Shoots a state at every size, and yields what is wrong with it. */
async function* visit(devPhone: DevPhone, [name, proof, ...steps]: State): AsyncGenerator<string> {
  const { page, phone, problems } = devPhone;
  try {
    await phone.reset(START);
    await page.setViewportSize(STANDARD.viewport);
    await inOrder(...steps)(devPhone);
    await page.getByText(proof).filter({ visible: true }).first().waitFor();

    for (const size of SIZES) {
      await page.setViewportSize(size.viewport);
      await phone.setDevice({ fontScale: size.fontScale });
      await phone.settle();
      for (const [index, picture] of (await shoot(page)).entries()) {
        const caption = index === 0 ? name : `${name}-${index + 1}`;
        size.shots.push({ caption, picture });
        await writeFile(`${FOLDER}/${size.name}/${caption}.jpg`, picture);
      }
      const limits = { smallestTarget: SMALLEST_TARGET, smallestText: SMALLEST_TEXT * size.fontScale };
      const faults = [...(await axeFaults(page)), ...(await measure(page, limits))];
      for (const fault of faults) yield `${size.name}: ${fault}`;
    }
  } catch (error) {
    yield `Not reached: ${String(error).split('\n', 3).join(' ')}`;
  }
  yield* problems.splice(0);
}

async function shootStates(filter: RegExp): Promise<void> {
  const states = Object.entries(STATES)
    .flatMap(([screen, rows]) => rows.map(([name, ...rest]): State => [`${screen}-${name}`, ...rest]))
    .filter(([name]) => filter.test(name));
  if (states.length === 0)
    throw new Error(`No state matches ${filter}. Try readme, ${Object.keys(STATES).join(', ')}.`);

  await rm(FOLDER, { recursive: true, force: true });
  for (const { name } of SIZES) await mkdir(`${FOLDER}/${name}`, { recursive: true });

  let findings = 0;
  const devPhone = await openDevPhone({ reducedMotion: 'reduce' });
  try {
    devPhone.page.setDefaultTimeout(15_000);
    await prepare(devPhone.page);
    for (const state of states) {
      console.log(state[0]);
      for await (const finding of visit(devPhone, state)) {
        findings++;
        console.log(`  ✗ ${finding}`);
      }
    }
  } finally {
    await devPhone.close();
  }

  for (const { name, viewport, shots } of SIZES)
    await writeContactSheets(shots, viewport, `${FOLDER}/${name}`);
  console.log(`${states.length} states, ${findings} findings. The pictures are in ${FOLDER}.`);
  if (findings > 0) process.exitCode = 1;
}

const filter = process.argv.slice(2).join('|');
void (filter === 'readme' ? writeReadmePicture() : shootStates(new RegExp(filter)));
