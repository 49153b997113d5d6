import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { mastered } from './master';
import { CUES, RINGS } from './scores';
import { SAMPLE_RATE, silence, type Track } from './track';

const RING_LUFS = -11;
const CUE_LUFS = -15;

function save(name: string, track: Track): void {
  const samples = Int16Array.from(track, (sample) => Math.round(sample * 0x7fff));
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(path.join(__dirname, '../../assets/sounds', `${name}.wav`), wave.toBuffer());
}

for (const [name, score] of Object.entries(RINGS)) save(name, mastered(score(), RING_LUFS));
for (const [name, score] of Object.entries(CUES)) save(name, mastered(score(), CUE_LUFS));

// An iOS alarm can't be made without a sound, and the alert that ends a ring at its deadline must have none.
save('silence', silence(1));
