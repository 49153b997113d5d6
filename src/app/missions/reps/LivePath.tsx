import { useEffect, useRef } from 'react';
import { Path } from 'react-native-svg';

import type { RepSession, RepState } from './repSession';

const NOTHING = 'M-99 -99';

interface LivePathProps {
  session: RepSession;
  outline: (state: RepState) => string;
  color: string;
  width: number;
}

/** A line that is redrawn for every camera frame without a React render. */
export function LivePath({ session, outline, color, width }: LivePathProps) {
  const path = useRef<Path>(null);

  useEffect(() => {
    let drawn: string | undefined;
    const draw = (state: RepState) => {
      const d = outline(state) || NOTHING;
      if (d === drawn) return;
      drawn = d;
      // react-native-svg reads the props themselves on a phone, and their `style` in a browser.
      const props = { d, style: { d } };
      path.current?.setNativeProps(props);
    };
    draw(session.getState());
    return session.subscribe(draw);
  }, [session, outline]);

  return (
    <Path
      ref={path}
      d={NOTHING}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
