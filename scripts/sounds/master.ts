import { loudnessOf } from './loudness';
import { ease, envelope, SAMPLE_RATE, samplesIn, type Track } from './track';

/** −1.5 dB, which leaves room for the peaks that a phone's resampling adds between samples. */
const CEILING = 0.84;

/** Turns peaks down smoothly, starting just before each one, so that nothing is clipped. */
function limited(track: Track): Track {
  const step = samplesIn(0.008);
  const gains: number[] = [];
  for (let at = 0; at < track.length + step; at += step) {
    const around = track.subarray(Math.max(0, at - step), at + step);
    const peak = around.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), CEILING);
    gains.push(Math.min(CEILING / peak, (gains.at(-1) ?? 1) * 1.04));
  }
  return track.map((sample, i) => {
    const [from, to] = [gains[Math.floor(i / step)]!, gains[Math.floor(i / step) + 1]!];
    return sample * (from + (to - from) * ease((i % step) / step));
  });
}

/** Brings a track to a loudness, with both ends at zero so that neither a start nor a loop clicks. */
export function mastered(track: Track, lufs: number): Track {
  const seconds = (track.length - 1) / SAMPLE_RATE;
  const faded = track.map((sample, i) => sample * envelope(i / SAMPLE_RATE, seconds, 0.003, 0.015));
  let decibels = lufs - loudnessOf(faded);
  for (let attempt = 0; attempt < 30; attempt++) {
    const gain = 10 ** (decibels / 20);
    const result = limited(faded.map((sample) => sample * gain));
    const shortBy = lufs - loudnessOf(result);
    if (Math.abs(shortBy) < 0.05) return result;
    decibels += shortBy;
  }
  throw new Error(`The track's peaks are too high for it to reach ${lufs} LUFS.`);
}
