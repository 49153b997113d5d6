import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { SOUNDS } from '@/domain/alarms/sounds';

import { loudnessOf } from './loudness';
import { SAMPLE_RATE, silence, TAU } from './track';

function shipped(name) {
  const wave = new WaveFile(readFileSync(path.join(__dirname, '../../assets/sounds', `${name}.wav`)));
  const samples = new Int16Array(new Uint8Array(wave.data.samples).buffer);
  return { format: wave.fmt, track: new Float64Array(samples).map((sample) => sample / 0x8000) };
}

function levelAt(track, frequency) {
  const along = (wave) => track.reduce((sum, x, i) => sum + x * wave((TAU * frequency * i) / SAMPLE_RATE), 0);
  return Math.hypot(along(Math.sin), along(Math.cos));
}

test('the meter reads the standard’s reference tone as −3.01 LUFS', () => {
  const tone = silence(2).map((_, i) => Math.sin((TAU * 997 * i) / SAMPLE_RATE));
  expect(loudnessOf(tone)).toBeCloseTo(-3.01, 1);
});

const RING_IDS = SOUNDS.map(({ id }) => id);

test.each([...RING_IDS.map((id) => [id, -11]), ['rep', -15], ['won', -15]])(
  '%s is PCM at %d LUFS, unclipped, with no click at its ends',
  (name, lufs) => {
    const { format, track } = shipped(name);
    expect(format).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: SAMPLE_RATE,
    });
    expect(Math.abs(loudnessOf(track) - lufs)).toBeLessThan(0.2);
    expect(track.some((sample) => sample > 0.9 || sample < -0.9)).toBe(false);
    for (const sample of [...track.subarray(-3), ...track.subarray(0, 3)]) {
      expect(Math.abs(sample)).toBeLessThan(0.005);
    }
  },
);

test.each(RING_IDS)('%s nearly fills the 30 s that iOS allows, and never rests for long', (name) => {
  const { track } = shipped(name);
  expect(track.length / SAMPLE_RATE).toBeGreaterThan(29.5);
  expect(track.length / SAMPLE_RATE).toBeLessThan(30);
  for (let start = 0; start < 28 * SAMPLE_RATE; start += SAMPLE_RATE / 4) {
    expect(track.subarray(start, start + 1.5 * SAMPLE_RATE).some((sample) => sample > 0.1)).toBe(true);
  }
});

test('Heavy Sleeper is a 520 Hz square wave', () => {
  const beep = shipped('heavy_sleeper').track.subarray(0.1 * SAMPLE_RATE, 0.5 * SAMPLE_RATE);
  const harmonic = (n) => levelAt(beep, 520 * n) / levelAt(beep, 520);
  expect(harmonic(2)).toBeCloseTo(0);
  expect(harmonic(3)).toBeCloseTo(1 / 3);
  expect(harmonic(5)).toBeCloseTo(1 / 5);
});
