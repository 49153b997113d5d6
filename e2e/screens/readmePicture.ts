import sharp from 'sharp';

import { openDevPhone } from '../harness/devPhone';
import { addAlarm, call, history, inOrder, pro, START, startMission, tap, wait } from './steps';

const FILE = 'docs/pictures/screens.webp';
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, CORNER] = [390 * SCALE, 844 * SCALE, 20 * SCALE, 52 * SCALE];

/** One evening and its morning. Each goes on from the one before. */
const SCENES = [
  inOrder(
    call('reset', START),
    history(30),
    pro,
    addAlarm({ time: '06:30', label: 'Gym', difficulty: 'normal', repeatDays: [1, 2, 3, 4, 5] }),
    addAlarm({ time: '08:00', label: '', missionType: 'sky', repeatDays: [0, 6] }),
    addAlarm({ time: '09:15', label: 'Late shift', missionType: 'math', repeatDays: [3], enabled: false }),
  ),
  tap(/^6:30 AM,/),
  inOrder(tap('Close'), call('advanceToNextRing'), wait(19)),
  inOrder(startMission, call('doReps', 13)),
  // With motion, for the confetti.
  inOrder(call('setDevice', { reduceMotion: false }), call('doReps', 7), ({ page }) =>
    page.waitForTimeout(2000),
  ),
];

const outline = (paint: string) =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1.5" y="1.5" width="${WIDTH - 3}" height="${HEIGHT - 3}" rx="${CORNER}" ${paint}/></svg>`,
  );

export async function writeReadmePicture(): Promise<void> {
  // Wide enough for the drawn phone, which has a status bar.
  const devPhone = await openDevPhone({
    viewport: { width: 1400, height: 940 },
    deviceScaleFactor: SCALE,
    reducedMotion: 'reduce',
    chromiumArgs: ['--disable-lcd-text'],
  });
  const screens = [];
  try {
    for (const scene of SCENES) {
      await scene(devPhone);
      const { x, y, ...size } = (await devPhone.page.locator('.screen').boundingBox())!;
      screens.push(await devPhone.page.screenshot({ clip: { x: Math.round(x), y: Math.round(y), ...size } }));
    }
  } finally {
    await devPhone.close();
  }

  const rounded = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .composite([
        { input: outline(''), blend: 'dest-in' },
        { input: outline('fill="none" stroke="#48484F" stroke-width="3"') },
      ])
      .toBuffer(),
    left: index * (WIDTH + GAP),
    top: 0,
  }));
  const width = screens.length * (WIDTH + GAP) - GAP;
  const { size } = await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
    .composite(await Promise.all(rounded))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(FILE);
  console.log(`Wrote ${FILE}, ${Math.round(size / 1000)} kB.`);
}
