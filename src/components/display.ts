import { createContext, use } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

interface Display {
  fontScale: number;
  reduceMotion: boolean;
}

export const DisplayContext = createContext<Display>({ fontScale: 1, reduceMotion: false });

export const useDisplay = (): Display => use(DisplayContext);

/** The app follows the phone's text size up to 200%. */
export const useTextScale = (): number => Math.min(useDisplay().fontScale, 2);

/** The screen is so short for its text that only what matters most can stay in view. */
export const useCramped = (): boolean => useSafeAreaFrame().height / useTextScale() < 400;

/** From this size on, things that sit side by side are stacked instead. A narrow phone gets there sooner. */
export const useLargeText = (): boolean => useTextScale() > Math.min(1.3, useSafeAreaFrame().width / 290);

/** What goes between short facts. With large text each gets a line, or it would break in the middle. */
export const useSeparator = (): string => (useLargeText() ? '\n' : ' · ');
