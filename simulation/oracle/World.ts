import { Excuses, type Exception } from './exceptions';
import { type Alarm, type Facts, isFree, isPending, type LiveMorning, type Outcome } from './facts';
import { comingSetTimes, type SetTime } from './setTimes';
import { type Clock, dayOf, type Elapsed, type Reading, type Zone } from './time';

export interface Handset {
  android: boolean;
  /** What an iPhone has and allows, for as long as permission isn't revoked. */
  alarmKit: boolean;
  notifications: boolean;
}

export interface SleepSample {
  end: Clock;
  stage: 'inBed' | 'asleep' | 'core' | 'deep' | 'rem' | 'awake';
}

export interface Met extends SetTime {
  when: Elapsed;
}

/** The time since the ring's native code last ran, and what has happened behind its back. */
export class Gap {
  readonly start: { now: Clock; zone: Zone; elapsed: Elapsed; permitted: boolean };
  /** As they stood at the start. */
  readonly mornings: readonly LiveMorning[];
  readonly pending: readonly LiveMorning[];
  /** Every armed set time that has come round or been jumped over. */
  readonly met: Met[] = [];
  /** Those of them that came while nothing could ring. */
  unrung: Met[] = [];
  /** Those that were jumped over, or that only came because the time went back. */
  readonly displaced: Met[] = [];
  readonly moves: { when: Elapsed; what: 'clock' | 'zone'; from: Reading; by: number; astray: boolean }[] =
    [];
  /** How much ringing has been called for, or jumped over. */
  ringingFor = 0;
  permittedAt: Elapsed = -Infinity;
  bootedAt: Elapsed = -Infinity;
  /** The system is sounding, with an excuse, though no morning is pending. */
  astray = false;

  constructor({ now, zone, elapsed, permitted, mornings, pending }: World) {
    this.start = { now, zone, elapsed, permitted };
    this.mornings = mornings;
    this.pending = pending;
  }
}

/** What is true of one sleeper and one phone. */
export class World implements Facts {
  elapsed: Elapsed = 0;
  alarms: readonly Alarm[] = [];
  mornings: readonly LiveMorning[] = [];
  pending: readonly LiveMorning[] = [];
  restDays: Facts['restDays'] = [];
  readonly skipsUsed = new Map<number, number>();
  pro = false;
  appsChosen = false;
  progressUntil: Elapsed = -Infinity;
  sleep: readonly SleepSample[] = [];
  sleepCheckedMinute: number | null = null;
  unreportedSwipeAt: Elapsed = -Infinity;

  on = true;
  app: 'front' | 'behind' | 'closed' | 'stopped' = 'closed';
  /** On iOS, an app that was left while it played a ring that passes Silent goes on running. */
  playing = false;
  locked = false;
  silent = false;
  permitted = true;
  health = true;
  screenTime = true;

  gap: Gap;
  /** What the app could not have foreseen when it last ran. */
  readonly surprises = new Set<Extract<Exception, `widget-${string}`>>();
  readonly excuses = new Excuses();
  readonly totals = { mornings: 0, early: 0, won: 0, lost: 0, skipped: 0 };

  private known: (Pick<Facts, 'now' | 'zone' | 'alarms' | 'mornings'> & { coming: SetTime[] }) | null = null;

  constructor(
    readonly handset: Handset,
    public now: Clock,
    public zone: Zone,
    readonly tell: (line: () => string) => void,
  ) {
    this.gap = new Gap(this);
  }

  get reading(): Reading {
    return this.zone.reading(this.now);
  }

  get today() {
    return dayOf(this.reading);
  }

  /** Whether the ring's code learns of a change as it happens. */
  get attended(): boolean {
    return this.handset.android ? this.on && this.app !== 'stopped' : this.app === 'front' || this.playing;
  }

  get coming(): readonly SetTime[] {
    const { known, now, zone, alarms, mornings } = this;
    const unchanged = known?.zone === zone && known.alarms === alarms && known.mornings === mornings;
    if (unchanged && now >= known.now && now < (known.coming[0]?.at ?? Infinity)) return known.coming;
    this.known = { now, zone, alarms, mornings, coming: comingSetTimes(this) };
    return this.known.coming;
  }

  setMornings(mornings: readonly LiveMorning[]): void {
    this.mornings = mornings;
    this.pending = mornings.filter(isPending);
    if (this.pending.length === 0) this.progressUntil = -Infinity;
  }

  begin({ alarm, alarmId, reading }: SetTime, early: boolean): void {
    const mission = this.pro || isFree(alarm.mission) ? alarm.mission : 'pushups';
    const rung = {
      alarmId,
      reading,
      early,
      mission,
      loud: alarm.loud,
      began: this.elapsed,
      rangAt: this.now,
    };
    this.setMornings([...this.mornings, { ...rung, outcome: 'pending', endedAt: null }]);
    this.totals.mornings++;
    if (early) this.totals.early++;
    this.tell(() => `(${alarmId} is due${early ? ' early' : ''})`);
  }

  end(ending: readonly LiveMorning[], outcome: Exclude<Outcome, 'pending'>): void {
    if (ending.length === 0) return;
    this.setMornings(
      this.mornings.map((each) => (ending.includes(each) ? { ...each, outcome, endedAt: this.now } : each)),
    );
    this.totals[outcome] += ending.length;
    this.tell(() => `(${ending.map(({ alarmId }) => alarmId).join(', ')} ${outcome})`);
  }
}
