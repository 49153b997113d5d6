import type { Observation } from '../oracle/Observation';
import { type Clock, print, SECOND, type Zone } from '../oracle/time';

const LINES_TOLD = 50;
const SOUND_OFF = '[sound off]';

export type Words = string | (() => string);

export const say = (words: Words): string => (typeof words === 'string' ? words : words());

interface When {
  now: Clock;
  zone: Zone;
}

/** The last things that happened in a life. They are put into words only if it fails. */
export class Story {
  private readonly lines: (When & { words: Words })[] = [];
  private sound: Observation['sound'] = null;

  add({ now, zone }: When, words: Words): void {
    if (this.lines.push({ now, zone, words }) > 2 * LINES_TOLD) this.lines.splice(0, LINES_TOLD);
  }

  hear(when: When, sound: Observation['sound']): void {
    if (sound === this.sound) return;
    this.sound = sound;
    const last = this.lines.at(-1);
    // The breath between two notifications isn't worth telling.
    if (last?.words === SOUND_OFF && when.now - last.now < SECOND) this.lines.pop();
    else this.add(when, sound ? `[sound ${sound}]` : SOUND_OFF);
  }

  tell(end: When): string[] {
    this.add(end, 'and then:');
    return this.lines.slice(-LINES_TOLD).map(({ now, zone, words }) => {
      const reading = zone.reading(now);
      return `${new Date(reading).toUTCString().slice(0, 3)} ${print(reading)}  ${say(words)}`.trimEnd();
    });
  }
}
