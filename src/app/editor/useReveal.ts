import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { useDisplay } from '@/components/display';

/** Scrolls a part of the form into view, with some room above it. */
export type Reveal = (part: View | null, headroom: number) => void;

export function useReveal() {
  const { reduceMotion } = useDisplay();
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const reveal = useCallback<Reveal>(
    (part, headroom) => {
      if (!formRef.current) return;
      part?.measureLayout(formRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - headroom), animated: !reduceMotion }),
      );
    },
    [reduceMotion],
  );
  return { scrollRef, formRef, reveal };
}
