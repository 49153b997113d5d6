import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

const NOTCH = 40;

/** Steps once for each notch of a mouse wheel over the view. React's own `onWheel` can't hold the page still. */
export function useMouseWheel(onStep: (direction: number) => void) {
  const view = useRef<View & Partial<Pick<HTMLElement, 'addEventListener' | 'removeEventListener'>>>(null);
  const step = useEffectEvent(onStep);

  useEffect(() => {
    const target = view.current;
    let travel = 0;
    function onWheel(event: WheelEvent) {
      event.preventDefault();
      travel += event.deltaY;
      if (Math.abs(travel) < NOTCH) return;
      step(Math.sign(travel));
      travel = 0;
    }
    target?.addEventListener?.('wheel', onWheel, { passive: false });
    return () => target?.removeEventListener?.('wheel', onWheel);
  }, []);

  return view;
}
