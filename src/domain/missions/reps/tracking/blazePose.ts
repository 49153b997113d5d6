import type { Landmark, Point, Pose, Side } from '../pose';
import { placeIn, type Region, turn } from './picture';

export const DETECTOR_SIZE = 224;
export const LANDMARKER_SIZE = 256;

export type ModelName = 'detector' | 'landmarker';
/** A model's output tensors, in its own order. */
export type Outputs = readonly Float32Array[];

export interface Person {
  /** Where the landmarker should look. */
  region: Region;
  face: Point;
}

export interface Detection extends Person {
  faceSize: number;
  score: number;
}

function sigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/** The landmarker was trained on squares centred between the hips, with the head up. */
function regionAround(hips: Point, overHead: Point): Region {
  'worklet';
  const right = overHead.x - hips.x;
  const up = hips.y - overHead.y;
  return { centre: hips, side: 2.5 * Math.hypot(right, up), angle: Math.atan2(right, up) };
}

/** The detector's anchors are the cell centres of three grids: 28×28×2, 14×14×2 and 7×7×6. */
function anchorAt(index: number): Point {
  'worklet';
  const grid =
    index < 1568
      ? { first: 0, cells: 28, each: 2 }
      : index < 1960
        ? { first: 1568, cells: 14, each: 2 }
        : { first: 1960, cells: 7, each: 6 };
  const cell = Math.floor((index - grid.first) / grid.each);
  return {
    x: ((cell % grid.cells) + 0.5) / grid.cells,
    y: (Math.floor(cell / grid.cells) + 0.5) / grid.cells,
  };
}

/** Every anchor that is more likely a person than not, best first. */
export function readDetections(outputs: Outputs, searched: Region): Detection[] {
  'worklet';
  const boxes = outputs[0]!;
  const logits = outputs[1]!;
  const pointOf = (index: number, offset: number): Point => {
    const anchor = anchorAt(index);
    const at = index * 12 + offset;
    return placeIn(
      searched,
      anchor.x + boxes[at]! / DETECTOR_SIZE,
      anchor.y + boxes[at + 1]! / DETECTOR_SIZE,
    );
  };
  const detections: Detection[] = [];
  for (let index = 0; index < logits.length; index++) {
    if (logits[index]! <= 0) continue;
    detections.push({
      region: regionAround(pointOf(index, 4), pointOf(index, 6)),
      face: pointOf(index, 0),
      faceSize: (boxes[index * 12 + 2]! / DETECTOR_SIZE) * searched.side,
      score: sigmoid(logits[index]!),
    });
  }
  return detections.sort((a, b) => b.score - a.score);
}

/** The body in a region, and where to look for it in the next frame. */
export function readLandmarks(outputs: Outputs, region: Region): (Person & { pose: Pose }) | null {
  'worklet';
  const points = outputs[0]!;
  const presence = outputs[1]![0]!;
  const metres = outputs[4]!;
  if (presence < 0.5) return null;

  const pointOf = (index: number): Point =>
    placeIn(region, points[index * 5]! / LANDMARKER_SIZE, points[index * 5 + 1]! / LANDMARKER_SIZE);
  const landmarkOf = (index: number): Landmark => {
    const seen = pointOf(index);
    // The model's axes are the crop's, in which a plank stands upright.
    const world = turn({ x: metres[index * 3]!, y: metres[index * 3 + 1]! }, region.angle);
    return {
      x: seen.x,
      y: seen.y,
      visibility: sigmoid(points[index * 5 + 3]!),
      world: { x: world.x, y: world.y, z: metres[index * 3 + 2]! },
    };
  };
  const sideOf = (offset: number): Side => ({
    shoulder: landmarkOf(11 + offset),
    elbow: landmarkOf(13 + offset),
    wrist: landmarkOf(15 + offset),
    hip: landmarkOf(23 + offset),
    knee: landmarkOf(25 + offset),
    ankle: landmarkOf(27 + offset),
  });
  return {
    pose: { left: sideOf(0), right: sideOf(1) },
    face: pointOf(0),
    region: regionAround(pointOf(33), pointOf(34)),
  };
}
