/** Half of the 48 kHz that phones mix at, and above all that their speakers give an alarm. */
export const SAMPLE_RATE = 24_000;
export const TAU = 2 * Math.PI;

/** Mono samples, treated as a circle: what rings past the end comes back at the start, as it does in a loop. */
export type Track = Float64Array;

/** A sound that lasts `seconds`. `at` is called once per sample, in order, so it may keep a phase. */
export interface Voice {
  seconds: number;
  at(time: number): number;
}

export const samplesIn = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);

export const silence = (seconds: number): Track => new Float64Array(samplesIn(seconds));

export function play(track: Track, start: number, voice: Voice, gain = 1): void {
  const first = samplesIn(start);
  for (let i = 0; i < samplesIn(voice.seconds); i++) {
    track[(first + i) % track.length]! += gain * voice.at(i / SAMPLE_RATE);
  }
}

/** 0 to 1 along half a cosine, so that an edge makes no click. */
export const ease = (fraction: number): number =>
  0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, fraction)));

export const envelope = (time: number, seconds: number, attack: number, release: number): number =>
  ease(time / attack) * ease((seconds - time) / release);

export const frequencyOf = (midiNote: number): number => 440 * 2 ** ((midiNote - 69) / 12);
