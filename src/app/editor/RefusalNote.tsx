import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Note } from '@/components/Note';
import type { Refusal } from '@/domain/Refusal';

import type { Reveal } from './useReveal';

/** Enough to show the field above its refusal. */
const HEADROOM = 190;

interface RefusalNoteProps {
  refusal: Refusal;
  reveal: Reveal;
}

export function RefusalNote({ refusal, reveal }: RefusalNoteProps) {
  const note = useRef<View>(null);
  useEffect(() => reveal(note.current, HEADROOM), [refusal, reveal]);
  return (
    <View ref={note} collapsable={false}>
      <Note tone="error">{refusal.message}</Note>
    </View>
  );
}
