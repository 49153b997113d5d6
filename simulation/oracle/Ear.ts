import { type Exception, Violation } from './exceptions';
import { whyIosIsSilent, whyIosSounds } from './iosLimits';
import type { Observation } from './Observation';
import { type Elapsed, SECOND } from './time';
import type { World } from './World';

const LONGEST_SILENCE = 30 * SECOND;

function whySilent(world: World, onTheDot: boolean): Exception | null {
  const { android, alarmKit } = world.handset;
  if (!world.on) return 'phone-off';
  if (!world.permitted) return 'no-permission';
  if (world.app === 'stopped') return 'android-force-stop';
  const passesSilent = (android || alarmKit) && world.pending.some(({ loud }) => loud);
  if (world.silent && !passesSilent) return 'silent-switch';
  return android ? null : whyIosIsSilent(world, onTheDot);
}

/** Holds the sound to the mornings. It must be told of every change in either. */
export class Ear {
  private silentSince: Elapsed | null = null;
  /** Since when the silence has had no excuse. */
  private owedSince: Elapsed = 0;
  private excuse: Exception | null = null;

  constructor(private readonly world: World) {}

  /** `onTheDot` says that a set time has just come round, with no morning pending before it. */
  hear(sound: Observation['sound'], onTheDot: boolean): void {
    const { world } = this;
    if (sound || world.pending.length === 0) this.silentSince = null;
    world.gap.astray = sound !== null && world.pending.length === 0;
    if (world.pending.length === 0) {
      if (sound) this.accountForSound();
    } else if (!sound) this.accountForSilence(onTheDot);
    else if (sound === 'quiet' && world.elapsed >= world.progressUntil) {
      throw new Violation('Silence: the sound is turned down with no progress');
    }
  }

  /** The pending morning has only now begun, as far as the ring's code could tell. */
  startAfresh(): void {
    this.silentSince = null;
  }

  /** Until a silence would be a millisecond too long. */
  get msUntilChange(): number {
    return this.silentSince === null ? Infinity : this.limitFrom(this.owedSince) + 1 - this.world.elapsed;
  }

  private limitFrom(since: Elapsed): Elapsed {
    return Math.max(since, this.world.progressUntil) + LONGEST_SILENCE;
  }

  private accountForSound() {
    const { world } = this;
    const excuse = world.handset.android || world.attended ? null : whyIosSounds(world);
    if (!excuse) throw new Violation('Sound with no morning pending');
    world.excuses.use(excuse, world.mornings.at(-1) ?? world.gap);
  }

  private accountForSilence(onTheDot: boolean) {
    const { world } = this;
    const { elapsed } = world;
    const excuse = whySilent(world, onTheDot);
    if (this.silentSince === null || this.excuse || excuse) this.owedSince = elapsed;
    this.silentSince ??= elapsed;
    this.excuse = excuse;

    if (excuse) {
      if (onTheDot || elapsed > this.limitFrom(this.silentSince))
        world.excuses.use(excuse, world.pending.at(-1));
    } else if (onTheDot) throw new Violation('Ring missed: no sound at the set time');
    else if (elapsed > this.limitFrom(this.owedSince))
      throw new Violation('Silence of over 30 s while pending');
  }
}
