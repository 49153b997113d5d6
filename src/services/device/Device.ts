import type { Locale } from '@/domain/time/words';

export interface DeviceSettings {
  locale: Locale;
  /** 1 is the default text size. */
  fontScale: number;
  screenReader: boolean;
  reduceMotion: boolean;
}

/** The phone itself, and how its owner has set it up. */
export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  settings(): DeviceSettings;
  onSettingsChange(listener: () => void): () => void;
  newUuid(): string;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Turns the screen up to light a dark room, until the returned function is called. */
  brighten(): () => void;
}
