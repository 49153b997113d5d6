import { Banner, type BannerProps } from '@/components/Banner';
import type { Fallback } from '@/domain/missions/missionRun';
import { MISSIONS } from '@/domain/missions/missions';
import { useAppState } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

/** Says why math stands in for the planned mission, unless the sleeper chose it. */
export function FallbackBanner() {
  const { permissions } = useServices();
  const { attempt, refusal } = useAttempt();
  const run = useAppState((state) => state.run);
  const allowed = useAppState(({ permissions }) => permissions.camera === 'granted');
  if (!run?.fallback || run.fallback === 'wayOut') return null;
  if (run.fallback === 'cameraDenied' && allowed) {
    return (
      <Banner
        tone="info"
        icon="videocam"
        title="The camera is on for next time"
        message="Today it’s still math."
      />
    );
  }

  const { name, unit } = MISSIONS[run.planned.missionType];
  const banners: Record<Exclude<Fallback, 'wayOut'>, BannerProps> = {
    cameraDenied: {
      icon: 'videocam-off',
      title: 'The camera is off, so it’s math today',
      message: refusal
        ? 'Settings didn’t open. Allow the camera there after this mission.'
        : `Allow it in Settings to ${unit === 'reps' ? 'count' : 'take a'} ${name.toLowerCase()}.`,
      onPress: () => attempt(() => permissions.camera.openSettings()),
    },
    cameraFailed: {
      icon: 'videocam-off',
      title: 'The camera isn’t working, so it’s math today',
      message: 'It counts just the same.',
    },
    crashed: { title: 'Something went wrong, so it’s easy math today', message: 'It counts just the same.' },
  };
  return <Banner {...banners[run.fallback]} />;
}
