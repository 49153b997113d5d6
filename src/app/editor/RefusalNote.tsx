import { type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { useDisplay } from '@/components/display';
import { Note } from '@/components/Note';
import type { Refusal } from '@/domain/Refusal';

/** Enough to show the field above its refusal. */
const HEADROOM = 180;

interface RefusalNoteProps {
  refusal: Refusal;
  formRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
}

/** Scrolls itself into view. */
export function RefusalNote({ refusal, formRef, scrollRef }: RefusalNoteProps) {
  const note = useRef<View>(null);
  const { reduceMotion } = useDisplay();
  useEffect(() => {
    if (!formRef.current) return;
    note.current?.measureLayout(formRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - HEADROOM), animated: !reduceMotion }),
    );
  }, [formRef, reduceMotion, refusal, scrollRef]);

  return (
    <View ref={note} collapsable={false}>
      <Note tone="error">{refusal.message}</Note>
    </View>
  );
}
