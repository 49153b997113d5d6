import { around, between, chance, scaled } from './dice';

/** East, up and north. */
export type Vector = readonly [number, number, number];

const DEGREE = Math.PI / 180;

/** A hand-held camera tilted up by `tilt` degrees: the direction in which each point of its picture looks. */
export function anyLens(tilt: number, fieldOfView: number): (x: number, y: number) => Vector {
  const reach = 2 * Math.tan((fieldOfView * DEGREE) / 2);
  // The classifier stretches a tall photo to a square, and a phone may be held any way up.
  const stretch = chance(0.5) ? 1 : scaled(0.8, 1.4);
  const roll = chance(0.1) ? around(Math.PI) : around(0.12);
  const heading = between(0, 2 * Math.PI);
  const [rollCos, rollSin] = [Math.cos(roll), Math.sin(roll)];
  const [tiltCos, tiltSin] = [Math.cos(tilt * DEGREE), Math.sin(tilt * DEGREE)];
  const [headingCos, headingSin] = [Math.cos(heading), Math.sin(heading)];

  return (x, y) => {
    const right = reach * ((x / stretch) * rollCos - y * rollSin);
    const up = -reach * ((x / stretch) * rollSin + y * rollCos);
    const ahead = tiltCos - up * tiltSin;
    return [
      right * headingCos + ahead * headingSin,
      up * tiltCos + tiltSin,
      ahead * headingCos - right * headingSin,
    ];
  };
}
