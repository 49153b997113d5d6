import { type HTMLAttributes, useState } from 'react';

const FAR_ENOUGH = 70;

interface Drag {
  fromX: number;
  fromY: number;
  x: number;
  y: number;
}

/** Props for an element that follows a drag up or sideways, and is let go of when dragged far enough. */
export function useSwipe(onSwiped: () => void): HTMLAttributes<HTMLElement> {
  const [drag, setDrag] = useState<Drag | null>(null);
  const distance = drag ? Math.hypot(drag.x, drag.y) : 0;
  return {
    style: drag
      ? { translate: `${drag.x}px ${drag.y}px`, opacity: 1 - distance / 400, transition: 'none' }
      : {},
    onPointerDown(event) {
      if ((event.target as Element).closest('button')) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ fromX: event.clientX, fromY: event.clientY, x: 0, y: 0 });
    },
    onPointerMove({ clientX, clientY }) {
      if (!drag) return;
      const x = clientX - drag.fromX;
      const y = Math.min(0, clientY - drag.fromY);
      setDrag(Math.abs(x) > -y ? { ...drag, x, y: 0 } : { ...drag, x: 0, y });
    },
    onPointerUp({ clientX, clientY }) {
      if (drag && Math.max(Math.abs(clientX - drag.fromX), drag.fromY - clientY) > FAR_ENOUGH) onSwiped();
    },
    onLostPointerCapture: () => setDrag(null),
  };
}
