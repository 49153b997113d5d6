import type { SoundId } from '@/domain/alarms/sounds';

import { inRoom } from './room';
import { play, silence, type Track } from './track';
import { chime, gong, horn, marimba, pad, square, whistle } from './voices';

/** An iOS notification plays its sound once, comes every 30 s, and refuses a sound of 30 s or more. */
const RING_SECONDS = 29.6;

/** Evenly spread values from 0 to 1 that never repeat and are the same at every run. */
const scatter = (n: number): number => (n * n * Math.SQRT2 + n * 0.618034) % 1;

/** Cuts a ring into equal bars and lets `fill` play each. */
function inBars(
  count: number,
  fill: (track: Track, start: number, length: number, bar: number) => void,
): Track {
  const track = silence(RING_SECONDS);
  const length = RING_SECONDS / count;
  for (let bar = 0; bar < count; bar++) fill(track, bar * length, length, bar);
  return track;
}

/** D, G, B minor and A, each with its ninth, as MIDI notes. */
const DAWN_CHORDS = [
  [74, 78, 81, 86, 88, 90],
  [71, 74, 79, 83, 86, 93],
  [71, 78, 83, 85, 86, 90],
  [73, 76, 81, 83, 88, 93],
];

function firstLight(): Track {
  const dry = inBars(8, (track, start, length, bar) => {
    const chord = DAWN_CHORDS[bar % DAWN_CHORDS.length]!;
    const step = length / 8;
    const swell = 0.7 + 0.045 * bar;
    for (const [i, note] of chord.entries()) {
      play(track, start + i * step, chime(note), swell * (1 - 0.06 * i));
      if (bar >= 4 && i > 0) play(track, start + (i + 1.5) * step, chime(note + 12, 0.5), 0.25 * swell);
    }
    for (const note of chord.slice(0, 3)) play(track, start, pad(note - 12, length * 1.3), 0.17 * swell);
  });
  return inRoom(dry, 2.6, 0.7);
}

type Call = [after: number, seconds: number, from: number, to: number, arch?: number];

const repeated = (count: number, call: (i: number) => Call): Call[] =>
  Array.from({ length: count }, (_, i) => call(i));

const BIRDS: { songs: number; gain: number; calls: Call[] }[] = [
  {
    songs: 9,
    gain: 1,
    calls: [
      [0, 0.2, 1900, 2500, 300],
      [0.26, 0.14, 2900, 2200],
      [0.46, 0.24, 2100, 2700, -350],
      [0.84, 0.1, 3100, 2500, 400],
      [0.98, 0.1, 3100, 2500, 400],
      [1.16, 0.32, 2000, 3000, 250],
    ],
  },
  {
    songs: 7,
    gain: 0.6,
    calls: repeated(8, (i) => (i % 2 ? [i * 0.17, 0.13, 3250, 3050] : [i * 0.17, 0.08, 4300, 4600, 250])),
  },
  { songs: 8, gain: 0.6, calls: repeated(18, (i) => [i * 0.062, 0.045, 5000 - 70 * i, 3500 - 55 * i]) },
  { songs: 11, gain: 0.55, calls: repeated(4, (i) => [i * 0.24, 0.17, 3600, 1900, -350]) },
  { songs: 23, gain: 0.25, calls: repeated(3, (i) => [i * 0.11, 0.05, 3900, 4400, 900]) },
  {
    songs: 5,
    gain: 0.4,
    calls: [
      [0, 0.2, 720, 740, 30],
      [0.38, 0.34, 600, 580],
    ],
  },
];

function birdsong(): Track {
  const track = silence(RING_SECONDS);
  for (const [bird, { songs, gain, calls }] of BIRDS.entries()) {
    for (let song = 0; song < songs; song++) {
      const start = ((song + 0.37 * bird + 0.3 * scatter(song + 31 * bird)) * RING_SECONDS) / songs;
      const pitch = 0.9 + 0.2 * scatter(song + 17 * bird + 5);
      for (const [after, seconds, from, to, arch] of calls) {
        play(track, start + after / pitch, whistle(seconds / pitch, from * pitch, to * pitch, arch), gain);
      }
    }
  }
  return inRoom(track, 1.2, 0.7);
}

const [C, F, G, A_MINOR] = [
  [72, 76, 79, 84, 88],
  [65, 72, 77, 81, 84],
  [67, 74, 79, 83, 86],
  [69, 76, 81, 84, 88],
];
const MARIMBA_CHORDS = [C, G, A_MINOR, F, C, G, F, G];
/** Sixteenth notes: a digit picks a note of the chord, and a dot rests. */
const MARIMBA_RUNS = ['01234.32.3.21.2.', '0.12.3.43.2.321.', '01234.34.3.21.2.', '4.32.1.0123.44..'];

function marimbaRun(): Track {
  const dry = inBars(16, (track, start, length, bar) => {
    const chord = MARIMBA_CHORDS[bar % MARIMBA_CHORDS.length]!;
    for (const [i, pick] of [...MARIMBA_RUNS[bar % MARIMBA_RUNS.length]!].entries()) {
      const time = start + (i * length) / 16;
      if (pick !== '.') play(track, time, marimba(chord[Number(pick)]!), i % 4 === 0 ? 1 : 0.8);
      if (i % 6 === 0) play(track, time, marimba(chord[i === 6 ? 1 : 0]! - 12), 0.5);
    }
  });
  return inRoom(dry, 1, 0.55);
}

const HAMMER_SECONDS = 1 / 22;

function twinBell(): Track {
  const dry = inBars(8, (track, start, length, bar) => {
    for (let hit = 0; hit * HAMMER_SECONDS < length - 0.8; hit++) {
      // The spring runs down a little within each burst, and no two blows land alike.
      const time = start + hit * HAMMER_SECONDS * (1 + hit / 1200) + 0.002 * scatter(hit + 7 * bar);
      play(track, time, gong(hit % 2 ? 2210 : 1865), 0.75 + 0.25 * scatter(hit + 100 * bar));
    }
  });
  return inRoom(dry, 0.5, 0.4);
}

/** Three beeps and a rest, as a smoke alarm for the hard of hearing gives them. */
const heavySleeper = (): Track =>
  inBars(8, (track, start, length) => {
    for (let beep = 0; beep < 3; beep++)
      play(track, start + beep * length * 0.27, square(length * 0.17, 520));
  });

/** Whoops, then two horns a tritone apart, then stabs: it changes before the ear can settle. */
const klaxon = (): Track =>
  inBars(12, (track, start, length, bar) => {
    const pattern = bar % 3;
    const blasts = [3, 8, 14][pattern]!;
    const step = length / blasts;
    for (let i = 0; i < blasts; i++) {
      const note = pattern === 1 && i % 2 ? 466 : 659;
      const [from, to] = pattern === 0 ? [300, 880] : [note * 0.97, note];
      const seconds = step * (pattern === 2 ? 0.65 : 0.93);
      play(track, start + i * step, horn(seconds, from, to));
      play(track, start + i * step, horn(seconds, from * 1.06, to * 1.06), 0.6);
    }
  });

export const RINGS: Record<SoundId, () => Track> = {
  first_light: firstLight,
  birdsong,
  marimba_run: marimbaRun,
  twin_bell: twinBell,
  heavy_sleeper: heavySleeper,
  klaxon,
};

function flourish(seconds: number, notes: number[], step: number, decay: number): Track {
  const track = silence(seconds);
  for (const [i, note] of notes.entries()) play(track, i * step, chime(note, decay));
  return track;
}

export const CUES = {
  rep: () => flourish(0.42, [83, 88], 0.05, 0.05),
  won: () => flourish(2.6, [74, 78, 81, 86, 90, 93], 0.085, 0.3),
};
