import { Account } from './Account';
import { checkLock, checkWidget } from './closedApp';
import { Ear } from './Ear';
import { tidyUp } from './edits';
import { Violation } from './exceptions';
import { forgetUnpermitted, settleDoubts } from './hindsight';
import type { AppRecord, Observation } from './Observation';
import { type Memory, type Outlook, outlookOf, remember } from './outlook';
import { faultIn } from './record';
import { checkSleep, msUntilRingChange, passTime, ringLate } from './rings';
import { Gap, type World } from './World';

export type Conditions = Partial<
  Pick<World, 'on' | 'app' | 'locked' | 'silent' | 'permitted' | 'health' | 'screenTime' | 'sleep'>
>;

const BASIS = ['zone', 'alarms', 'mornings', 'restDays', 'permitted', 'pro'] as const;

/** Is told what the sleeper does and what the phone shows, and throws a `Violation` where the two don't fit. */
export class Oracle {
  readonly account: Account;
  private readonly ear: Ear;
  private memory: Memory;
  private known: { basis: Memory; outlook: Outlook } | null = null;
  private onTheDot = false;

  constructor(readonly world: World) {
    this.account = new Account(world);
    this.ear = new Ear(world);
    this.memory = remember(world);
  }

  /** How much time may pass before the phone has to be looked at again. */
  get msUntilChange(): number {
    return Math.min(
      msUntilRingChange(this.world),
      this.ear.msUntilChange,
      this.outlook.until - this.world.now,
    );
  }

  /** If so, `judge` needs to be given what the app would show when the ring's code next runs. */
  get hasDoubts(): boolean {
    return this.world.gap.moves.length > 0;
  }

  pass(ms: number): void {
    const { world } = this;
    passTime(world, ms);
    this.onTheDot = ms > 0 && world.pending[0]?.began === world.elapsed;
  }

  change(conditions: Conditions): void {
    const { world } = this;
    const { gap, elapsed } = world;
    if (conditions.app === 'front' && world.app !== 'front') {
      this.account.occasion = world.app === 'behind' ? 'foreground' : 'launch';
    }
    if (conditions.app === 'behind') world.progressUntil = Math.min(world.progressUntil, elapsed);
    if (conditions.permitted !== undefined) world.surprises.add('widget-permission');
    if (conditions.permitted) gap.permittedAt = elapsed;
    if (conditions.on) gap.bootedAt = elapsed;
    Object.assign(world, conditions);
  }

  faultIn(record: AppRecord): string | null {
    return faultIn(record, this.world, this.outlook.streak);
  }

  judge(seen: Observation, ifOpened: AppRecord | null): void {
    const { world } = this;
    this.followRing(seen.ringRan, ifOpened);
    if (seen.app) this.followApp(seen.app);
    if (seen.ringRan) world.gap = new Gap(world);

    this.ear.hear(seen.sound, this.onTheDot);
    this.onTheDot = false;
    const { outlook, memory } = this;
    checkWidget(world, outlook, memory, seen.widget);
    checkLock(world, outlook, memory, seen.shielded);
  }

  private get outlook(): Outlook {
    const { known, world } = this;
    const current = known && world.now >= known.basis.now && world.now < known.outlook.until;
    if (current && BASIS.every((fact) => known.basis[fact] === world[fact])) return known.outlook;
    this.known = { basis: remember(world), outlook: outlookOf(world, world.coming) };
    return this.known.outlook;
  }

  private followRing(ringRan: boolean, ifOpened: AppRecord | null) {
    const { world } = this;
    if (ringRan && !world.permitted) forgetUnpermitted(world);
    if ((ringRan || world.attended) && world.permitted) ringLate(world);
    if (ifOpened && settleDoubts(world, ifOpened)) this.ear.startAfresh();
    const keepsPlaying = () =>
      (world.app === 'front' || (world.app === 'behind' && world.playing)) &&
      world.pending.some(({ loud }) => loud);
    world.playing = keepsPlaying();
    checkSleep(world);
    world.playing = keepsPlaying();
  }

  private followApp({ ran, record, store }: NonNullable<Observation['app']>) {
    const { world } = this;
    this.account.check(record.pro, store);
    this.followRing(false, null);
    if (ran) {
      tidyUp(world);
      this.memory = remember(world);
      world.surprises.clear();
    }
    const fault = this.faultIn(record);
    if (fault) throw new Violation(fault);
  }
}
