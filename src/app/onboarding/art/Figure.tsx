import { Circle, G, Polyline } from 'react-native-svg';

import { colors } from '@/constants/theme';

type Point = [x: number, y: number];

export interface FigureProps {
  head: Point;
  /** From the shoulder to the hip. */
  torso: Point[];
  limbs: Point[][];
  /** Draws it as the camera sees it, with its joints marked. */
  tracked?: boolean;
}

export function Figure({ head: [cx, cy], torso, limbs, tracked }: FigureProps) {
  const body = tracked ? colors.twilight : colors.text;
  const parts = [torso, ...limbs];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={cx} cy={cy} r={16} fill={body} />
      {parts.map((part) => (
        <Polyline
          key={part.join()}
          points={part.join(' ')}
          stroke={body}
          strokeWidth={part === torso ? 26 : 17}
        />
      ))}
      {tracked &&
        parts.map((part) => (
          <G key={part.join()}>
            <Polyline points={part.join(' ')} stroke={colors.good} strokeWidth={3.5} />
            {part.map(([x, y]) => (
              <Circle key={`${x} ${y}`} cx={x} cy={y} r={4.5} fill={colors.text} />
            ))}
          </G>
        ))}
    </G>
  );
}
