import type { Alarm } from '@/domain/alarms/alarm';
import { nextRing } from '@/domain/alarms/upcoming';
import type { Morning } from '@/domain/mornings/morning';
import { shownStreak } from '@/domain/Situation';
import { situationOf, skipsLeftOf } from '@/store/selectors';

import { FakePhone } from '../../dev/FakePhone';
import type { EarlyRing } from '../../dev/widgets/core/earlyRings';
import { entryAt } from '../../dev/widgets/core/entry';
import { readTimeline } from '../../dev/widgets/core/timeline';
import type * as facts from '../oracle/facts';
import type { AppRecord, Glance, Observation } from '../oracle/Observation';
import { DAY, MINUTE } from '../oracle/time';

const minuteOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const dayOf = (date: string | undefined) => (date ? Date.parse(date) / DAY : null);

const asAlarm = (alarm: Alarm): facts.Alarm => ({
  id: alarm.id,
  minute: minuteOf(alarm.time),
  weekdays: alarm.repeatDays,
  day: dayOf(alarm.date),
  skipDay: dayOf(alarm.skipDate),
  enabled: alarm.enabled,
  mission: alarm.missionType,
  loud: alarm.ringThroughSilent,
  window: alarm.smartWakeMinutes,
  lockMinute: alarm.bedtimeLockAt === null ? null : minuteOf(alarm.bedtimeLockAt),
});

const translated = new WeakMap<Morning, facts.Morning>();

export function asMorning(morning: Morning): facts.Morning {
  const { alarmId, date, setTime, rangAt, scheduledAt, settledAt, outcome } = morning;
  const fact = translated.get(morning) ?? {
    alarmId,
    reading: Date.parse(date) + minuteOf(setTime) * MINUTE,
    early: rangAt < scheduledAt,
    mission: morning.plannedMissionType,
    outcome,
    rangAt: Date.parse(rangAt),
    endedAt: settledAt === null ? null : Date.parse(settledAt),
  };
  translated.set(morning, fact);
  return fact;
}

/** Through the selectors that the screens use. */
export function recordOf({ store, clock }: FakePhone): AppRecord {
  const state = store.getState();
  const situation = situationOf(state, clock);
  const pending = state.mornings.filter(({ outcome }) => outcome === 'pending');
  return {
    alarms: state.alarms.map(asAlarm),
    mornings: state.mornings.map(asMorning),
    since: Date.parse(`${state.earlier.before}-01`),
    timeLeft: new Map(
      pending.map((each) => [asMorning(each), situation.deadlines[each.id]! - situation.now]),
    ),
    nextRingAt: nextRing(situation)?.at ?? null,
    streak: shownStreak(situation),
    skipsLeft: skipsLeftOf(state, clock),
    pro: state.entitlement.isPro,
  };
}

/** The same, with the closed months read back from the disk. */
export function wholeRecordOf(phone: FakePhone): AppRecord {
  const record = recordOf(phone);
  const closed = phone
    .inspect()
    .mornings.map(asMorning)
    .filter(({ reading }) => reading < record.since);
  return { ...record, mornings: [...closed, ...record.mornings], since: -Infinity };
}

/** Runs `work` again only when one of its inputs is another. */
function remembering<Inputs extends unknown[], Result>(work: (...inputs: Inputs) => Result) {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (...inputs: Inputs): Result => {
    if (!last?.inputs.every((input, index) => input === inputs[index]))
      last = { inputs, result: work(...inputs) };
    return last.result;
  };
}

/** Looks at a phone, and puts what it sees in the oracle's terms. */
export class Observer {
  private ringState: unknown = null;
  private entry = { timeline: undefined as unknown, from: 0, until: 0, glance: {} as Glance };
  private readonly timeline = remembering((json: string | null, earlyRings: EarlyRing[], _zone: string) =>
    readTimeline(json, this.phone.clock.offsetAt, earlyRings),
  );
  private readonly lockSpans = remembering((..._inputs: unknown[]) => this.phone.appLock.spans());

  constructor(private readonly phone: FakePhone) {}

  /** Until the sound, the widget or the lock may next change by itself. */
  get msUntilChange(): number {
    const now = this.phone.clock.now();
    let next = this.entry.until;
    for (const { start, end } of this.locks) if (end > now) next = Math.min(next, start > now ? start : end);
    return Math.min(next - now, this.phone.msUntilDue());
  }

  /** Opens the app on a copy of the phone. */
  async ifOpened(): Promise<AppRecord> {
    const { disk } = this.phone.storage;
    const copy = new FakePhone({
      ...this.phone.save(),
      disk: new Map([...disk.keys()].map((key) => [key, disk.get(key)!])),
      sleep: undefined,
    });
    await copy.openApp();
    return wholeRecordOf(copy);
  }

  look(atScreen: boolean): Observation {
    const { app, billing, clock, scheduler } = this.phone;
    const now = clock.now();
    const ringRan = scheduler.state !== this.ringState;
    this.ringState = scheduler.state;
    const appRan = scheduler.calls.splice(0).some(({ method }) => method === 'report');
    const answers = billing.mode === 'offline' ? 'never' : billing.mode === 'slow' ? 'slowly' : 'now';
    return {
      sound: scheduler.sounding?.level ?? null,
      widget: this.glance(now),
      shielded: this.locks.some(({ start, end }) => start <= now && now < end),
      ringRan,
      app:
        app && (appRan || (atScreen && app.inFront))
          ? { ran: appRan, record: recordOf(this.phone), store: { paid: billing.held().length > 0, answers } }
          : null,
    };
  }

  private get locks() {
    const { appLock, clock, permissions } = this.phone;
    return this.lockSpans(appLock.locks, clock.zone, permissions.choices.screenTime);
  }

  private glance(now: number): Glance {
    const { widgets, clock } = this.phone;
    const timeline = this.timeline(widgets.json, widgets.save().earlyRings, clock.zone);
    const { from, until, glance: last } = this.entry;
    if (timeline !== this.entry.timeline || now < from || now >= until || last.state === 'stale') {
      const { card, nextRingAt = null, streak, endsAt = Infinity } = entryAt(timeline, now);
      const glance = { state: card.state === 'silent' ? 'none' : card.state, nextRingAt, streak } as const;
      this.entry = { timeline, from: now, until: endsAt, glance };
    }
    return this.entry.glance;
  }
}
