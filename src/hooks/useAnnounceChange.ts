import { useEffect, useRef } from 'react';

import { useServices } from './useServices';

/** Speaks a text that changes away from the screen reader's focus. iOS has no live regions to do that. */
export function useAnnounceChange(text: string): void {
  const { feedback } = useServices();
  const known = useRef(text);
  useEffect(() => {
    if (text !== known.current) feedback.announce(text);
    known.current = text;
  }, [feedback, text]);
}
