import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDevPhone } from '../harness/devPhone';
import { fakeWebcam } from './fakeWebcam';

/** A whole morning through the screens, with the real models counting push-ups in the footage. */
async function winMorning(footage: string) {
  const { page, phone, problems, close } = await openDevPhone({ chromiumArgs: fakeWebcam(footage) });
  const tap = async (role: 'button' | 'radio', name: RegExp) => {
    await page.getByRole(role, { name }).click();
    await phone.settle();
  };
  const sounding = async () => (await phone.inspect()).sounding;

  try {
    await phone.reset({ now: '2027-01-11T05:00:00Z', zone: 'UTC', platform: 'ios' });
    await phone.setCamera('webcam');
    await tap('button', /^Add alarm/);
    await tap('radio', /^Push-ups/);
    await tap('radio', /^Easy/);
    await tap('button', /^Save/);

    await phone.leaveApp();
    await phone.advanceToNextRing();
    assert(await sounding(), 'The alarm did not ring.');
    await phone.swipeAway();
    assert(!(await sounding()), 'The swipe did not dismiss the alert.');
    await phone.advanceBy(30_000);
    assert(await sounding(), 'The ring did not come back.');

    await phone.openApp();
    await tap('button', /^Start mission/);
    for (let rep = 1; rep <= 10; rep++) {
      const reached = page.getByText(new RegExp(rep < 10 ? `\\b([${rep}-9]|10)\\s/ 10` : '10 / 10')).first();
      await reached
        .waitFor({ timeout: 90_000 })
        .catch(() => assert.fail(`Push-up ${rep} was never counted.`));
      console.log(`${rep} / 10`);
    }
    await page.getByRole('heading', { name: 'Morning won' }).waitFor();
    await phone.settle();

    const { mornings, app } = await phone.inspect();
    assert(!(await sounding()), 'The ring did not stop.');
    assert.deepEqual(
      mornings.map(({ outcome, repsCounted }) => ({ outcome, repsCounted })),
      [{ outcome: 'won', repsCounted: 10 }],
    );
    assert.equal(app?.streak, 1);
    assert.deepEqual(problems, []);
    console.log('Morning won: the ring has stopped and the streak is 1.');
  } finally {
    await close();
  }
}

async function main([clip]: string[]) {
  if (!clip) throw new Error('Usage: npm run e2e:camera -- CLIP');
  if (!existsSync(clip)) throw new Error(`There is no clip at ${clip}.`);
  const folder = mkdtempSync(path.join(tmpdir(), 'daywon-camera-'));
  try {
    const footage = path.join(folder, 'clip.y4m');
    const fit = 'fps=30,scale=640:640:force_original_aspect_ratio=decrease:force_divisible_by=2';
    execFileSync('ffmpeg', ['-v', 'error', '-i', clip, '-vf', fit, '-pix_fmt', 'yuv420p', footage]);
    await winMorning(footage);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
