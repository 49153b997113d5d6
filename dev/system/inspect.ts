import type { Alarm } from '@/domain/alarms/alarm';
import type { Morning } from '@/domain/mornings/morning';
import { shownStreak } from '@/domain/Situation';
import { toIso } from '@/domain/time/wallClock';
import type { Clock } from '@/services/clock/Clock';
import { parseJson } from '@/store/persistence/parseJson';
import { situationOf, skipsLeftOf } from '@/store/selectors';
import type { AppState } from '@/store/state';

import type { FakePhone } from '../FakePhone';
import type { Disk } from '../FakeStorage';
import type { Glance } from '../FakeWidgets';

export interface Inspection {
  now: string;
  /** Any ring can be heard, at any volume. */
  sounding: boolean;
  /** The system's earliest armed alarm, re-fires aside. */
  nextRingAt: string | null;
  widget: Glance;
  /** As stored. */
  alarms: Alarm[];
  /** As stored, oldest first. */
  mornings: Morning[];
  /** As shown. Null while the app is closed. */
  app: { streak: number; best: number; skipsLeft: number; isPro: boolean } | null;
}

function storedList<Item>(disk: Disk, key: string): Item[] {
  const envelope = parseJson(disk.get(key) ?? 'null') as { data?: unknown } | null | undefined;
  return Array.isArray(envelope?.data) ? envelope.data : [];
}

function shownBy(state: AppState, clock: Clock): Inspection['app'] {
  const { current, best } = shownStreak(situationOf(state, clock));
  return { streak: current, best, skipsLeft: skipsLeftOf(state, clock), isPro: state.entitlement.isPro };
}

export function inspect({ app, clock, scheduler, storage: { disk }, widgets }: FakePhone): Inspection {
  const months = [...disk.keys()].filter((key) => key.startsWith('mornings/')).sort();
  return {
    now: toIso(clock.now()),
    sounding: scheduler.sounding !== null,
    nextRingAt: scheduler.nextRingAt === null ? null : toIso(scheduler.nextRingAt),
    widget: widgets.glance(clock.now(), clock.offsetAt),
    alarms: storedList(disk, 'alarms'),
    mornings: months.flatMap((key) => storedList<Morning>(disk, key)),
    app: app?.store ? shownBy(app.store.getState(), clock) : null,
  };
}
