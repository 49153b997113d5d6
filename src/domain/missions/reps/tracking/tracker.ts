import type { Pose, Sighting } from '../pose';
import {
  type Detection,
  DETECTOR_SIZE,
  LANDMARKER_SIZE,
  type ModelName,
  type Outputs,
  type Person,
  readDetections,
  readLandmarks,
} from './blazePose';
import { createCrop, type Crop, fillCrop } from './crop';
import { type Exposure, meter } from './gain';
import type { Picture, Region } from './picture';

/** The landmarker will follow furniture for ever, so the detector checks on it this many frames apart. */
const CHECK_EVERY = { sure: 30, unsure: 8 };
/** Furniture scores up to about 0.66, and people mostly over 0.85. */
const SURE_SCORE = 0.75;
/** The checks that a known person may fail, as they do with their face to the floor, before a bystander takes over. */
const FULL_TRUST = 3;
/** The detector needs a face, so a body that was lost is also looked for where it was, for this many frames. */
const LINGER = 8;

export interface Tracker {
  crops: Record<ModelName, Crop>;
  person: Person | null;
  trust: number;
  framesLost: number;
  framesToCheck: number;
  emptySearches: number;
}

interface Frame {
  picture: Picture;
  aspect: number;
  at: number;
  exposure: Exposure;
}

/** A model that the tracker needs run. */
export interface ModelRun {
  model: ModelName;
  input: Float32Array<ArrayBuffer>;
  region: Region;
  frame: Frame;
}

/**
 * A frame is a short chain of model runs that ends in a sighting. The caller runs the models, because a
 * phone's frame processor can't wait for a promise and a browser's runtime only gives promises.
 */
export type Step = ModelRun | Sighting;

export function createTracker(): Tracker {
  'worklet';
  return {
    crops: { detector: createCrop(DETECTOR_SIZE, -1), landmarker: createCrop(LANDMARKER_SIZE, 0) },
    person: null,
    trust: 0,
    framesLost: 0,
    framesToCheck: 0,
    emptySearches: 0,
  };
}

function ask(tracker: Tracker, frame: Frame, model: ModelName, region: Region): ModelRun {
  'worklet';
  const crop = tracker.crops[model];
  fillCrop(crop, frame.picture, region, frame.exposure);
  return { model, input: crop.values, region, frame };
}

function sighting({ at, aspect, exposure }: Frame, pose: Pose | null): Sighting {
  'worklet';
  return { at, pose, aspect, brightness: exposure.brightness };
}

/** The whole picture; failing that, its middle for someone far away, and each side up for someone lying. */
function searchRegion(aspect: number, attempt: number): Region {
  'worklet';
  const view = attempt % 4;
  return {
    centre: { x: aspect / 2, y: 0.5 },
    side: view === 1 ? Math.min(aspect, 1) : Math.max(aspect, 1),
    angle: view === 2 ? Math.PI / 2 : view === 3 ? -Math.PI / 2 : 0,
  };
}

/** Stays with whoever is being followed, unless the detector doesn't see them and is sure of someone else. */
function choosePerson(tracker: Tracker, detections: Detection[]): void {
  'worklet';
  const followed = tracker.framesLost === 0 ? tracker.person : null;
  const match = detections.find(
    ({ face, faceSize }) =>
      followed !== null && Math.hypot(face.x - followed.face.x, face.y - followed.face.y) < faceSize,
  );
  const best = detections[0];
  const sure = best !== undefined && best.score >= SURE_SCORE;
  const confirmed = match !== undefined && (match === best || match.score >= SURE_SCORE);

  if (confirmed) {
    tracker.trust = sure ? FULL_TRUST : tracker.trust;
  } else if (followed && sure && tracker.trust > 0) {
    tracker.trust -= 1;
  } else if (best && (sure || !followed)) {
    tracker.person = best;
    tracker.trust = sure ? 1 : 0;
  }
  tracker.framesToCheck = confirmed && tracker.trust > 0 ? CHECK_EVERY.sure : CHECK_EVERY.unsure;
  tracker.emptySearches = sure ? 0 : tracker.emptySearches + 1;
}

export function beginFrame(tracker: Tracker, picture: Picture, at: number): Step {
  'worklet';
  const frame = { picture, aspect: picture.columns / picture.rows, at, exposure: meter(picture) };
  tracker.framesToCheck -= 1;
  return tracker.person && tracker.framesLost === 0 && tracker.framesToCheck > 0
    ? ask(tracker, frame, 'landmarker', tracker.person.region)
    : ask(tracker, frame, 'detector', searchRegion(frame.aspect, tracker.emptySearches));
}

export function continueFrame(tracker: Tracker, { model, region, frame }: ModelRun, outputs: Outputs): Step {
  'worklet';
  if (model === 'detector') {
    choosePerson(tracker, readDetections(outputs, region));
    return tracker.person ? ask(tracker, frame, 'landmarker', tracker.person.region) : sighting(frame, null);
  }
  const found = readLandmarks(outputs, region);
  tracker.framesLost = found ? 0 : tracker.framesLost + 1;
  if (found || tracker.framesLost > LINGER) tracker.person = found;
  return sighting(frame, found ? found.pose : null);
}
