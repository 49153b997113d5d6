import { HOUR, MINUTE } from '@/domain/time/units';
import { type Instant, type OffsetAt, toInstant, toWallClock } from '@/domain/time/wallClock';

import { type Local, nextWeekly, type Trigger } from '../core/ios/alert';

const REMEMBERED_MINUTES = 2000;

/** When iOS fires a trigger, in one zone. */
export class TriggerClock {
  private readonly instants = new Map<number, Instant>();

  constructor(private readonly offsetAt: OffsetAt) {}

  /** Gives each trigger's first firing strictly after an instant, or Infinity. */
  after(instant: Instant): (trigger: Trigger) => Instant {
    // Early, because daylight saving can move a time that the clock has passed into the future.
    const from = instant + this.offsetAt(instant) * MINUTE - 2 * HOUR;
    return (trigger) => {
      if (trigger.kind !== 'weekly') {
        const at = trigger.kind === 'instant' ? trigger.at : this.instantOf(trigger.local);
        return at > instant ? at : Infinity;
      }
      for (let local = from; ;) {
        local = nextWeekly(trigger.timeOfDay, trigger.days, local);
        const at = this.instantOf(local);
        if (at > instant) return at;
      }
    };
  }

  private instantOf(local: Local): Instant {
    const minute = Math.floor(local / MINUTE);
    let instant = this.instants.get(minute);
    if (instant === undefined) {
      if (this.instants.size > REMEMBERED_MINUTES) this.instants.clear();
      instant = toInstant(
        toWallClock(local, () => 0),
        this.offsetAt,
      );
      this.instants.set(minute, instant);
    }
    return instant + local - minute * MINUTE;
  }
}
