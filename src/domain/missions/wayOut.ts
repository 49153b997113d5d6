import { MINUTE, SECOND } from '../time/units';
import { MISSIONS, type MissionType } from './missions';

/** A camera that delivers no frame for this long has failed. */
export const CAMERA_PATIENCE = 20 * SECOND;
export const STUCK_AFTER = 2 * MINUTE;
export const FAILED_PHOTOS = 3;

interface Struggle {
  /** `STUCK_AFTER` has passed in the mission without progress. */
  stuck: boolean;
  failedPhotos: number;
  screenReader: boolean;
}

/** Whether to offer hard math in place of a mission whose camera works. */
export function offersWayOut(
  missionType: MissionType,
  { stuck, failedPhotos, screenReader }: Struggle,
): boolean {
  const { usesCamera, unit } = MISSIONS[missionType];
  return usesCamera && (screenReader || (stuck && (unit !== 'photo' || failedPhotos >= FAILED_PHOTOS)));
}
