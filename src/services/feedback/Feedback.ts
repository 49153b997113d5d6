import type { SoundId } from '@/domain/alarms/sounds';

/** `rep` and `won` sound as well as tap, since the phone may be on the floor. */
export type Cue = 'tick' | 'rep' | 'right' | 'wrong' | 'won';

/** Everything heard or felt that isn't the ring. */
export interface Feedback {
  cue(cue: Cue): void;
  /** Speaks through the screen reader, when one is on. */
  announce(text: string): void;
  /** Plays an alarm sound once, until the returned function is called. */
  preview(sound: SoundId): () => void;
}
