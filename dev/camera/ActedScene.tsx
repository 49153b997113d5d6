import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Polyline, Rect } from 'react-native-svg';

import { type Body, type Place, reach, STAGE } from './actedBody';

const ROOM = { wall: '#25242F', floor: '#19181F', furniture: '#2E2D3A', linen: '#383747', mat: '#33265C' };
const FIGURE = { skin: '#A88672', hair: '#2A2024', shirt: '#5E6A9E', trousers: '#4A4860', shoe: '#C9C8D6' };

interface LimbProps {
  through: Place[];
  width: number;
  color: string;
}

function Limb({ through, width, color }: LimbProps) {
  return (
    <Polyline
      points={through.join(' ')}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const along = (from: Place, to: Place, share: number): Place => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

function Figure({ wrist, elbow, shoulder, hip, knee, ankle }: Body) {
  const face = along(hip, shoulder, 1.44);
  const hair = reach(along(hip, shoulder, 1.48), 0.025, 45);
  const standing = hip[1] > 0.5 && Math.abs(shoulder[0] - ankle[0]) < 0.5;
  return (
    <G>
      <Limb through={[ankle, [ankle[0] - (standing ? 0.15 : 0.04), 0.04]]} width={0.09} color={FIGURE.shoe} />
      <Limb through={[knee, along(knee, ankle, 0.92)]} width={0.13} color={FIGURE.trousers} />
      <Limb through={[hip, knee]} width={0.18} color={FIGURE.trousers} />
      <Limb through={[shoulder, face]} width={0.09} color={FIGURE.skin} />
      <Circle cx={hair[0]} cy={hair[1]} r={0.11} fill={FIGURE.hair} />
      <Circle cx={face[0]} cy={face[1]} r={0.1} fill={FIGURE.skin} />
      <Limb through={[along(hip, shoulder, 0.08), shoulder]} width={0.22} color={FIGURE.shirt} />
      <Limb through={[shoulder, elbow, wrist]} width={0.1} color={FIGURE.skin} />
      <Limb through={[shoulder, along(shoulder, elbow, 0.35)]} width={0.13} color={FIGURE.shirt} />
    </G>
  );
}

interface ActedSceneProps {
  body: Body | null;
}

/** A bedroom, drawn in metres from the floor up. */
export function ActedScene({ body }: ActedSceneProps) {
  const { aspect, floor, metre } = STAGE;
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={`0 0 ${aspect} 1`} aria-hidden>
      <G transform={`translate(${aspect / 2 - 0.45 * metre} ${floor}) scale(${metre} ${-metre})`}>
        <Rect x={-9} y={0} width={18} height={9} fill={ROOM.wall} />
        <Rect x={-9} y={-9} width={18} height={9.16} fill={ROOM.floor} />
        <Rect x={1.44} y={0.16} width={0.07} height={0.2} fill={ROOM.furniture} />
        <Rect x={1.38} y={0.3} width={2} height={0.2} rx={0.03} fill={ROOM.furniture} />
        <Rect x={1.41} y={0.48} width={2} height={0.22} rx={0.09} fill={ROOM.linen} />
        <Line x1={-0.55} y1={0.16} x2={-0.55} y2={1.4} stroke={ROOM.furniture} strokeWidth={0.03} />
        <Path d="M-0.72 1.36h0.34l-0.07 0.28h-0.2z" fill={ROOM.linen} />
        <Rect x={-0.5} y={-0.045} width={1.95} height={0.045} rx={0.02} fill={ROOM.mat} />
        {body && <Figure {...body} />}
      </G>
    </Svg>
  );
}
