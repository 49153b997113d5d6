import { type SkyReading, skyVerdict, type SkyVerdict } from '@/domain/missions/sky/skyReading';
import { FAILED_PHOTOS, STUCK_AFTER } from '@/domain/missions/wayOut';
import { MINUTE } from '@/domain/time/units';

interface Advice {
  title: string;
  message: string;
}

export const FIRST_ADVICE: Advice = {
  title: 'Photograph the sky',
  message: 'Go to a window or step outside, and fill the frame with it.',
};

const POINT_OUTSIDE = 'Point at the sky outside';

const ADVICE: Record<SkyVerdict | 'noPhoto', Advice> = {
  pass: { title: 'That’s the sky', message: 'This spot works, as long as there is daylight.' },
  noSky: {
    title: POINT_OUTSIDE,
    message: 'Already there? If it’s plain gray, get a roof or a treetop in the picture too.',
  },
  tooLittleSky: { title: POINT_OUTSIDE, message: 'Nearly. Get closer to the glass and tilt the phone up.' },
  dark: {
    title: 'Too dark to tell',
    message: `${POINT_OUTSIDE}. Still night? After ${FAILED_PHOTOS} photos and ${STUCK_AFTER / MINUTE} minutes you can do math.`,
  },
  noPhoto: { title: 'That photo didn’t take', message: 'Please try once more.' },
};

export const adviceAfter = (photo: SkyReading | null): Advice =>
  ADVICE[photo ? skyVerdict(photo) : 'noPhoto'];
