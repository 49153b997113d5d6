import { SAMPLE_RATE, type Track } from './track';

/** Lengths in samples with no common factor, so that the echoes never line up into a pitch. */
const DELAYS = [557, 709, 863, 1031, 1237, 1429, 1657, 1901];

/** Reverberation from a feedback delay network. It goes round twice, so the end's tail lies under the start. */
export function inRoom(track: Track, decaySeconds: number, wet: number): Track {
  const lines = DELAYS.map((length) => ({
    buffer: new Float64Array(length),
    gain: 10 ** ((-3 * length) / SAMPLE_RATE / decaySeconds),
    echo: 0,
  }));
  const heard = track.slice();
  for (let i = 0; i < 2 * track.length; i++) {
    const dry = track[i % track.length]!;
    let sum = 0;
    for (const line of lines) {
      line.echo += 0.8 * (line.buffer[i % line.buffer.length]! * line.gain - line.echo);
      sum += line.echo;
    }
    for (const [n, line] of lines.entries()) {
      line.buffer[i % line.buffer.length] = (n % 2 ? dry : -dry) + line.echo - (2 * sum) / lines.length;
    }
    heard[i % track.length] = dry + (wet * sum) / lines.length;
  }
  return heard;
}
