import equal from 'fast-deep-equal';

import { type Instant, type OffsetAt, toIso } from '@/domain/time/wallClock';
import type { WidgetState } from '@/domain/widgets/format';
import type { Widgets } from '@/services/widgets/Widgets';

import { Signal } from './system/Signal';
import {
  ACTIVE_LIMIT,
  VISIBLE_LIMIT,
  wantedActivities,
  wantedNotifications,
} from './widgets/core/activities';
import {
  type ActivityStep,
  planActivities,
  rememberStep,
  type ShownActivity,
} from './widgets/core/activityPlan';
import { afterTelling, type EarlyRing } from './widgets/core/earlyRings';
import { entryAt, type WidgetEntry } from './widgets/core/entry';
import { readTimeline } from './widgets/core/timeline';

export interface WidgetHost {
  now: () => Instant;
  offsetAt: OffsetAt;
  platform: () => 'ios' | 'android';
  inForeground: () => boolean;
}

export interface SavedWidgets {
  json: string | null;
  writes: number;
  /** Since the app last published. */
  earlyRings: EarlyRing[];
  activitiesStarted: number;
  activities: Omit<ShownActivity, 'ended'>[];
  /** What each platform's module remembers in order to leave a dismissed activity dismissed. */
  startedKeys: string[];
  dismissedKeys: string[];
}

export interface Glance {
  state: Exclude<WidgetState, 'silent'>;
  nextRingAt: string | null;
  streak: number;
}

const FRESH: SavedWidgets = {
  json: null,
  writes: 0,
  earlyRings: [],
  activitiesStarted: 0,
  activities: [],
  startedKeys: [],
  dismissedKeys: [],
};

/** The system's side of widgets and live activities. It knows only the shared file, the clock and Android's early rings. */
export class FakeWidgets implements Widgets {
  private readonly changed = new Signal();

  constructor(
    readonly host: WidgetHost,
    private state = FRESH,
  ) {}

  get json(): string | null {
    return this.state.json;
  }

  /** The native modules ask for one reload with each write, and at no other time. */
  get writes(): number {
    return this.state.writes;
  }

  async publish(json: string): Promise<void> {
    if (json !== this.json) this.change({ json, writes: this.writes + 1 });
    this.keep([]);
    this.syncActivities(this.host.inForeground());
  }

  showEarlyRings(told: readonly EarlyRing[]): void {
    this.keep(afterTelling(this.state.earlyRings, told));
  }

  /** AlarmKit's Stop runs this too, with the app closed, and may start one. */
  syncActivities(canStart: boolean): void {
    if (this.host.platform() === 'android') return;
    const now = this.host.now();
    const shown = this.activities();
    const wanted = wantedActivities(this.timeline(), now);
    const scene = { now, wanted, shown, started: this.state.startedKeys, canStart };
    for (const step of planActivities(scene)) {
      this.change({
        ...this.afterStep(step),
        startedKeys: rememberStep(this.state.startedKeys, step, shown),
      });
    }
  }

  entry(now = this.host.now()): WidgetEntry {
    return entryAt(this.timeline(), now);
  }

  glance(now: Instant, offsetAt: OffsetAt): Glance {
    const { card, nextRingAt, streak } = entryAt(
      readTimeline(this.json, offsetAt, this.state.earlyRings),
      now,
    );
    return {
      state: card.state === 'silent' ? 'none' : card.state,
      nextRingAt: nextRingAt === undefined ? null : toIso(nextRingAt),
      streak,
    };
  }

  /** What the lock screen shows. Android refreshes its own from the file; iOS's change only when the app runs. */
  activities(now = this.host.now()): ShownActivity[] {
    if (this.host.platform() === 'android') {
      const wanted = wantedNotifications(this.timeline(), now, this.state.dismissedKeys);
      return wanted.map((content) => ({ id: content.key, startedAt: now, ended: false, content }));
    }
    return this.state.activities
      .filter(
        ({ startedAt, content }) =>
          now < (content.kind === 'result' ? content.until : startedAt + VISIBLE_LIMIT),
      )
      .map((activity) => ({
        ...activity,
        ended: activity.content.kind === 'result' || now >= activity.startedAt + ACTIVE_LIMIT,
      }));
  }

  /** The user swipes one away. Android tells the module; iOS tells nobody. */
  dismiss(id: string): void {
    if (this.host.platform() === 'android') this.change({ dismissedKeys: [...this.state.dismissedKeys, id] });
    else this.change(this.afterStep({ action: 'remove', id }));
  }

  /** The same object until something changes. */
  save = (): SavedWidgets => this.state;

  subscribe = this.changed.subscribe;

  private timeline() {
    return readTimeline(this.json, (instant) => this.host.offsetAt(instant), this.state.earlyRings);
  }

  private keep(earlyRings: EarlyRing[]): void {
    if (!equal(earlyRings, this.state.earlyRings)) this.change({ earlyRings });
  }

  private afterStep(step: ActivityStep): Partial<SavedWidgets> {
    const shown = this.activities();
    if (step.action === 'remove') return { activities: shown.filter(({ id }) => id !== step.id) };
    const { content } = step;
    if (step.action !== 'start') {
      return {
        activities: shown.map((activity) => (activity.id === step.id ? { ...activity, content } : activity)),
      };
    }
    const activitiesStarted = this.state.activitiesStarted + 1;
    const started = { id: String(activitiesStarted), startedAt: this.host.now(), content };
    return { activitiesStarted, activities: [...shown, started] };
  }

  private change(changes: Partial<SavedWidgets>): void {
    this.state = { ...this.state, ...changes };
    this.changed.emit();
  }
}
