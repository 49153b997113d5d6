/** From gentle to brutal. An id is also the sound's file name, so it has to be a valid Android resource name. */
export const SOUNDS = [
  { id: 'first_light', name: 'First Light', character: 'Soft rising chimes' },
  { id: 'birdsong', name: 'Birdsong', character: 'A busy dawn chorus' },
  { id: 'marimba_run', name: 'Marimba Run', character: 'Bright and quick' },
  { id: 'twin_bell', name: 'Twin Bell', character: 'A wind-up clock' },
  { id: 'heavy_sleeper', name: 'Heavy Sleeper', character: 'A low 520 Hz square wave' },
  { id: 'klaxon', name: 'Klaxon', character: 'No mercy' },
] as const;

export type Sound = (typeof SOUNDS)[number];
export type SoundId = Sound['id'];

export const DEFAULT_SOUND: Sound = SOUNDS[0];

/** A stored alarm may name a sound that is no longer shipped. */
export const soundFor = (id: string): Sound => SOUNDS.find((sound) => sound.id === id) ?? DEFAULT_SOUND;
