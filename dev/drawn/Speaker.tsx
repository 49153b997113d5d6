/// <reference types="expo/types/metro-require" />
import { useEffect, useRef } from 'react';

import type { BrowserProps } from '../browser/Desk';

const files = require.context('../../assets/sounds', false, /\.wav$/);
const urlOf = (sound: string) => files<string>(`./${sound}.wav`);

/** A computer's speakers are nearer than a phone across the room. */
const LOUDNESS = { full: 0.6, quiet: 0.15 };

/** A browser refuses to play until the page has been touched. */
const tryToPlay = (audio: HTMLAudioElement) => void audio.play().catch(() => {});

/** Plays the ring, the sound picker's previews and the cues. */
export function Speaker({ browser: { phone, muted } }: BrowserProps) {
  const { feedback } = phone;
  const { sounding } = phone.scheduler;

  useEffect(
    () =>
      feedback.cued.subscribe((cue) => {
        if (!muted && files.keys().includes(`./${cue}.wav`)) tryToPlay(new Audio(urlOf(cue)));
      }),
    [feedback, muted],
  );

  if (muted) return null;
  if (sounding)
    return <Sound loop sound={sounding.sound} volume={sounding.volume * LOUDNESS[sounding.level]} />;
  return (
    feedback.previewing && <Sound loop={false} sound={feedback.previewing.sound} volume={LOUDNESS.full} />
  );
}

interface SoundProps {
  sound: string;
  volume: number;
  loop: boolean;
}

function Sound({ sound, volume, loop }: SoundProps) {
  const element = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    const audio = element.current!;
    const play = () => {
      if (!audio.ended) tryToPlay(audio);
    };
    audio.volume = volume;
    tryToPlay(audio);
    addEventListener('click', play, { capture: true });
    return () => removeEventListener('click', play, { capture: true });
  }, [sound, volume, loop]);

  return <audio ref={element} src={urlOf(sound)} loop={loop} />;
}
