import { envelope, frequencyOf, SAMPLE_RATE, TAU, type Voice } from './track';

/** Anything nearer to half the sample rate would fold back as a sour tone. */
const HIGHEST = SAMPLE_RATE * 0.45;

type Mode = [ratio: number, level: number, decaySeconds: number];

/** A struck object: each of its modes is a sine that dies away at its own rate. */
function struck(frequency: number, modes: Mode[], attack: number): Voice {
  const heard = modes.filter(([ratio]) => ratio * frequency < HIGHEST);
  const seconds = 6 * Math.max(...heard.map(([, , decay]) => decay));
  return {
    seconds,
    at: (time) =>
      envelope(time, seconds, attack, 0.02) *
      heard.reduce(
        (sum, [ratio, level, decay]) =>
          sum + level * Math.exp(-time / decay) * Math.sin(TAU * ratio * frequency * time),
        0,
      ),
  };
}

/** A held tone that follows a pitch curve over its length, 0 to 1. */
function held(seconds: number, pitch: (along: number) => number, harmonics: number[], edge: number): Voice {
  let phase = 0;
  return {
    seconds,
    at(time) {
      const frequency = pitch(time / seconds);
      phase += (TAU * frequency) / SAMPLE_RATE;
      const wave = harmonics.reduce((sum, level, i) => {
        const room = Math.min(1, Math.max(0, (HIGHEST - (i + 1) * frequency) / 1000));
        return sum + level * room * Math.sin((i + 1) * phase);
      }, 0);
      return envelope(time, seconds, edge, edge) * wave;
    },
  };
}

/** The second mode sits a hair above the first, and their slow beat is the shimmer. */
export const chime = (note: number, decay = 0.9): Voice =>
  struck(
    frequencyOf(note),
    [
      [1, 1, decay],
      [1.003, 0.3, decay * 1.2],
      [2, 0.3, decay * 0.5],
      [3.01, 0.1, decay * 0.25],
      [4.17, 0.06, decay * 0.12],
    ],
    0.006,
  );

/** A marimba's bars are cut so that their overtones lie near 4 and 10 times the note. */
export const marimba = (note: number): Voice =>
  struck(
    frequencyOf(note),
    [
      [1, 1, 0.24],
      [3.98, 0.4, 0.05],
      [9.9, 0.2, 0.014],
    ],
    0.0015,
  );

export const gong = (frequency: number): Voice =>
  struck(
    frequency,
    [
      [1, 1, 0.16],
      [1.007, 0.6, 0.16],
      [1.58, 0.3, 0.07],
      [2.32, 0.6, 0.09],
      [3.11, 0.25, 0.04],
      [4.25, 0.25, 0.03],
      [0.37, 0.7, 0.005],
    ],
    0.0005,
  );

export const pad = (note: number, seconds: number): Voice =>
  held(seconds, () => frequencyOf(note), [1, 0.35, 0.12], seconds / 2.5);

/** One note of a bird: a glide, bowed by `arch` hertz, with the flutter of a throat. */
export const whistle = (seconds: number, from: number, to: number, arch = 0): Voice =>
  held(
    seconds,
    (along) =>
      from +
      (to - from) * along +
      arch * Math.sin(Math.PI * along) +
      35 * Math.sin(TAU * 47 * along * seconds),
    [1, 0.07, 0.02],
    seconds / 3,
  );

const SQUARE = Array.from({ length: 19 }, (_, i) => (i % 2 === 0 ? 1 / (i + 1) : 0));
export const square = (seconds: number, frequency: number): Voice =>
  held(seconds, () => frequency, SQUARE, 0.005);

/** Harmonics 4 to 7 are lifted, which puts a horn's energy at 2 to 4 kHz, where hearing is sharpest. */
const BRASS = Array.from({ length: 16 }, (_, i) => (i >= 3 && i <= 6 ? 2.4 : 1) / (i + 1));
export const horn = (seconds: number, from: number, to: number): Voice =>
  held(seconds, (along) => from + (to - from) * Math.sqrt(along), BRASS, 0.008);
