import type { SoundId } from '@/domain/alarms/sounds';
import type { Cue, Feedback } from '@/services/feedback/Feedback';

import { Signal } from './system/Signal';

export class FakeFeedback implements Feedback {
  readonly cues: Cue[] = [];
  readonly announcements: string[] = [];
  previewing: { sound: SoundId } | null = null;

  readonly cued = new Signal<Cue>();
  readonly changed = new Signal();

  cue = (cue: Cue): void => {
    this.cues.push(cue);
    this.cued.emit(cue);
  };

  announce = (text: string): void => {
    this.announcements.push(text);
    this.changed.emit();
  };

  preview = (sound: SoundId): (() => void) => {
    const preview = (this.previewing = { sound });
    this.changed.emit();
    return () => {
      if (this.previewing === preview) this.stopPreview();
    };
  };

  stopPreview(): void {
    this.previewing = null;
    this.changed.emit();
  }
}
