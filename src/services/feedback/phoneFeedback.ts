import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Cue, Feedback } from './Feedback';

const HAPTICS: Record<Cue, () => Promise<void>> = {
  tick: () => selectionAsync(),
  rep: () => impactAsync(ImpactFeedbackStyle.Heavy),
  right: () => impactAsync(ImpactFeedbackStyle.Medium),
  wrong: () => notificationAsync(NotificationFeedbackType.Error),
  won: () => notificationAsync(NotificationFeedbackType.Success),
};

// The ring's native code needs the sounds in the app itself, so requiring them would ship each twice.
const uriOf = (name: string) =>
  Platform.OS === 'android' ? `asset:///${name}.wav` : new File(Paths.bundle, `${name}.wav`).uri;

// By default a player that finishes deactivates iOS's audio session, which would silence the ring too.
const playerFor = (name: string) => createAudioPlayer({ uri: uriOf(name) }, { keepAudioSessionActive: true });

// On iOS `play` throws while a call or a system alarm has the audio session.
const goUnheard = () => undefined;

const cuePlayers: Partial<Record<Cue, AudioPlayer>> = {};

export const phoneFeedback: Feedback = {
  cue(cue) {
    void HAPTICS[cue]();
    if (cue !== 'rep' && cue !== 'won') return;
    const player = (cuePlayers[cue] ??= playerFor(cue));
    player
      .seekTo(0)
      .then(() => player.play())
      .catch(goUnheard);
  },

  announce: (text) => AccessibilityInfo.announceForAccessibility(text),

  preview(sound) {
    const player = playerFor(sound);
    let stopped = false;
    setAudioModeAsync({ playsInSilentMode: true })
      .then(() => {
        if (!stopped) player.play();
      })
      .catch(goUnheard);
    return () => {
      stopped = true;
      player.pause();
      player.release();
    };
  },
};
