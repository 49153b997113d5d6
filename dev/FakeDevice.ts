import type { Device, DeviceSettings } from '@/services/device/Device';

import { Signal } from './system/Signal';

export interface SavedDevice {
  settings: DeviceSettings;
  uuidsMade: number;
}

const AS_SOLD: SavedDevice = {
  settings: {
    locale: { tag: 'en-US', hour12: true, firstWeekday: 0 },
    fontScale: 1,
    screenReader: false,
    reduceMotion: false,
  },
  uuidsMade: 0,
};

function hold(holds: Set<symbol>): () => void {
  const token = Symbol();
  holds.add(token);
  return () => void holds.delete(token);
}

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  private readonly changed = new Signal();
  private readonly awakeHolds = new Set<symbol>();
  private readonly brightHolds = new Set<symbol>();

  constructor(
    readonly platform: Device['platform'] = 'ios',
    private state = AS_SOLD,
  ) {}

  settings = (): DeviceSettings => this.state.settings;
  onSettingsChange = this.changed.subscribe;
  keepAwake = () => hold(this.awakeHolds);
  brighten = () => hold(this.brightHolds);

  /** Counted, not random, so that a run can be repeated. */
  newUuid = (): string => {
    this.state = { ...this.state, uuidsMade: this.state.uuidsMade + 1 };
    return `${this.state.uuidsMade.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
  };

  get keptAwake(): boolean {
    return this.awakeHolds.size > 0;
  }

  get brightened(): boolean {
    return this.brightHolds.size > 0;
  }

  change(settings: Partial<DeviceSettings>): void {
    this.state = { ...this.state, settings: { ...this.state.settings, ...settings } };
    this.changed.emit();
  }

  releaseScreen(): void {
    this.awakeHolds.clear();
    this.brightHolds.clear();
  }

  save(): SavedDevice {
    return this.state;
  }
}
