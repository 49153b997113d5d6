import { Violation } from './exceptions';
import type { Store } from './Observation';
import { type Clock, DAY } from './time';
import type { World } from './World';

const GRACE = 7 * DAY;

/** The app may ask the store whenever it likes, so its belief is held within bounds and then taken as a fact. */
export class Account {
  /** What has just happened that obliges the app to ask. */
  occasion: 'launch' | 'foreground' | 'purchase' | null = null;
  /** A pending purchase has gone through, and the app has yet to complete it. */
  approved = false;
  private lastPaidAt: Clock = -Infinity;

  constructor(private readonly world: World) {}

  check(pro: boolean, { paid, answers }: Store): void {
    const { world, occasion } = this;
    this.occasion = null;
    if (paid) this.lastPaidAt = Math.max(this.lastPaidAt, world.now);

    if (world.pro && !pro && paid) throw new Violation('Pro lost by someone who has paid');
    if (world.pro && !pro && answers === 'never')
      throw new Violation('Pro lost with no answer from the store');
    if (!world.pro && pro && !paid) throw new Violation('Pro given to someone who hasn’t paid');
    world.pro = pro;

    if (pro || !paid) this.approved = false;
    if (!occasion || answers !== 'now') return;
    if (paid && !pro && (occasion !== 'foreground' || this.approved)) {
      throw new Violation('Pro withheld from someone who has paid');
    }
    if (pro && occasion !== 'purchase' && world.now - this.lastPaidAt >= GRACE) {
      throw new Violation('Pro kept after the seven days of grace');
    }
  }
}
