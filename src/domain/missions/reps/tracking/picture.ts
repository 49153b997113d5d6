import type { Point } from '../pose';

export const BYTES_PER_PIXEL = 4;

/** An upright camera frame, read where the camera left it. */
export interface Picture {
  pixels: Uint8Array | Uint8ClampedArray;
  format: 'rgba' | 'bgra';
  columns: number;
  rows: number;
  /** Cameras pad their rows. */
  bytesPerRow: number;
  /** Each row is to be read from its end. */
  mirrored: boolean;
}

/** A square of the picture, turned clockwise by `angle` radians. */
export interface Region {
  centre: Point;
  side: number;
  angle: number;
}

export function turn({ x, y }: Point, angle: number): Point {
  'worklet';
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where a place in the region, given from 0 to 1 across and down it, lies in the picture. */
export function placeIn({ centre, side, angle }: Region, across: number, down: number): Point {
  'worklet';
  const offset = turn({ x: across - 0.5, y: down - 0.5 }, angle);
  return { x: centre.x + offset.x * side, y: centre.y + offset.y * side };
}
