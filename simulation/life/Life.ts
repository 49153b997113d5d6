import { Refusal } from '@/domain/Refusal';
import type { AlarmScheduler } from '@/services/scheduler/AlarmScheduler';
import type { Actions } from '@/store/createAppStore';

import { FakePhone } from '../../dev/FakePhone';
import { Violation } from '../oracle/exceptions';
import { type Conditions, Oracle } from '../oracle/Oracle';
import type { Elapsed } from '../oracle/time';
import { World } from '../oracle/World';
import { type Character, characterOf } from './character';
import { Dice } from './Dice';
import { asMorning, Observer, recordOf } from './Observer';
import { say, Story, type Words } from './Story';

type Call = keyof AlarmScheduler;

/** One sleeper's phone and its oracle, kept in step. The phone is judged after everything that happens to it. */
export class Life {
  readonly dice: Dice;
  readonly character: Character;
  readonly phone: FakePhone;
  readonly world: World;
  readonly oracle: Oracle;
  readonly story = new Story();
  /** How often each thing was done. */
  readonly deeds: Record<string, number> = {};
  steps = 0;
  alarmsMade = 0;

  private readonly observer: Observer;
  private doomed: Call | null = null;

  constructor(
    seed: number,
    private readonly length: Elapsed,
  ) {
    this.dice = new Dice(seed);
    const { handset, start, zone, platform } = (this.character = characterOf(seed, this.dice));
    this.phone = new FakePhone({
      now: start,
      zone: zone.name,
      platform: handset.android ? 'android' : 'ios',
      permissions: { notifications: handset.notifications ? 'granted' : 'denied' },
    });
    this.phone.scheduler.change({ olderIos: platform === 'older iOS' });
    // Live activities aren't judged, and only iOS spends time on them at each write.
    this.phone.widgets.host.platform = () => 'android';
    this.world = new World(handset, start, zone, (words) => this.story.add(this.world, words));
    this.oracle = new Oracle(this.world);
    this.observer = new Observer(this.phone);
  }

  get isOver(): boolean {
    return this.world.elapsed >= this.length;
  }

  note(deed: string, detail: Words = ''): void {
    this.deeds[deed] = (this.deeds[deed] ?? 0) + 1;
    this.story.add(this.world, () => `${deed} ${say(detail)}`);
  }

  /** One call to the system fails, if the app's next piece of work makes it. */
  loseNext(method: Call, when: 'before' | 'after'): void {
    this.doomed = method;
    this.phone.scheduler.failNext(method, { when });
  }

  /** Something that happens to the phone. */
  async happen(
    deed: string,
    onPhone: (phone: FakePhone) => unknown,
    conditions: Conditions = {},
    detail?: Words,
  ) {
    this.note(deed, detail);
    await (onPhone(this.phone) ?? this.phone.settle());
    this.oracle.change(conditions);
    await this.check(false);
  }

  async open(): Promise<void> {
    if (!this.world.on) await this.happen('power on', (phone) => phone.powerOn(), { on: true });
    if (this.world.app === 'front') return;
    const open = async (phone: FakePhone) => {
      await phone.openApp();
      await this.recover();
    };
    await this.happen('open the app', open, { app: 'front', locked: false });
  }

  /** Something asked of the open app. `inTruth` does it to the world, and says whether it is allowed. */
  async ask(
    deed: string,
    detail: Words,
    ofApp: (actions: Actions) => Promise<unknown>,
    inTruth: (world: World) => boolean,
  ): Promise<void> {
    const { phone, oracle, world } = this;
    this.note(deed, detail);
    let answer: PromiseSettledResult<unknown> | undefined;
    void Promise.allSettled([ofApp(phone.store.actions)]).then(([result]) => (answer = result));
    await phone.settle();

    if (await this.recover()) {
      // What an app died doing must have been done in full, or not at all.
      if (oracle.faultIn(recordOf(phone))) inTruth(world);
    } else if (!answer) throw new Violation('The app never answered');
    else if (answer.status === 'rejected') {
      if (!(answer.reason instanceof Refusal)) throw answer.reason;
      this.note('refusal', answer.reason.message);
      if (inTruth(world)) throw new Violation('The app refused what it should allow');
    } else if (!inTruth(world)) throw new Violation('The app allowed what it should refuse');
    await this.check(false);
  }

  /** Stops wherever the phone or the oracle expects a change, so that no instant goes unjudged. */
  async wait(ms: number, until: () => boolean = () => false): Promise<void> {
    const { phone, oracle, observer, world } = this;
    for (let left = Math.min(ms, this.length - world.elapsed); left > 0;) {
      const step = Math.min(left, observer.msUntilChange, oracle.msUntilChange);
      const { pending } = world;
      await phone.advanceBy(step);
      oracle.pass(step);
      left -= step;
      if (world.zone.nextChange(world.now - step) === world.now) this.note('daylight saving');
      await this.check(pending !== world.pending);
      if (until()) return;
    }
  }

  /** Reads the whole history back from the disk. */
  async audit(): Promise<void> {
    await this.open();
    const mornings = this.phone.inspect().mornings.map(asMorning);
    const fault = this.oracle.faultIn({ ...recordOf(this.phone), mornings, since: -Infinity });
    if (fault) throw new Violation(fault);
  }

  /** Gives the app one more turn after a lost call or a crash. Resolves with whether it had crashed. */
  private async recover(): Promise<boolean> {
    const { phone, doomed } = this;
    phone.trap = this.doomed = null;
    if (doomed) phone.scheduler.failNext(doomed, { times: 0 });
    if (phone.scheduler.calls.some(({ method }) => method === doomed)) {
      this.note('lose a call', `to ${doomed}`);
      // A journal that wasn't acknowledged is left to be read twice, and a ring has to stop at once.
      if (doomed !== 'acknowledge' && doomed !== 'recordResult') await phone.store.actions.refresh();
    }
    if (phone.app) return false;
    this.note('die in mid-call, and reopen');
    this.oracle.account.occasion = 'launch';
    await phone.openApp();
    return true;
  }

  private async check(atScreen: boolean) {
    const { observer, oracle, world } = this;
    const seen = observer.look(atScreen);
    this.steps++;
    this.story.hear(world, seen.sound);
    oracle.judge(seen, seen.ringRan && oracle.hasDoubts ? await observer.ifOpened() : null);
  }
}
