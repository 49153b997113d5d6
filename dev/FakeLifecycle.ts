import type { Lifecycle } from '@/services/lifecycle/Lifecycle';

import { Signal } from './system/Signal';

/** One launch of the app, which starts in front. */
export class FakeLifecycle implements Lifecycle {
  private foreground = true;
  private readonly moved = new Signal<boolean>();
  private readonly linked = new Signal<string>();

  constructor(private readonly link: string | null = null) {}

  isForeground = (): boolean => this.foreground;
  onForegroundChange = this.moved.subscribe;
  launchLink = async (): Promise<string | null> => this.link;
  onLink = this.linked.subscribe;
  openLink = this.linked.emit;

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    this.moved.emit(foreground);
  }
}
