import { createContext, use } from 'react';

interface Display {
  fontScale: number;
  reduceMotion: boolean;
}

export const DisplayContext = createContext<Display>({ fontScale: 1, reduceMotion: false });

export const useDisplay = (): Display => use(DisplayContext);

/** From this size on, things that sit side by side are stacked instead. */
export const useLargeText = (): boolean => useDisplay().fontScale > 1.3;
