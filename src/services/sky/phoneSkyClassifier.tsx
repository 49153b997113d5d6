import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { SkyCameraProps, SkyClassifier } from './SkyClassifier';

// Imported on first use, so launch pays for neither the camera nor the model.
const SkyCamera = lazy(async () => ({ default: (await import('./phone/SkyCamera')).SkyCamera }));

function Camera(props: SkyCameraProps) {
  return (
    <ErrorBoundary fallback={null} onError={props.onError}>
      <Suspense>
        <SkyCamera {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}

export const phoneSkyClassifier: SkyClassifier = {
  Camera,
  clearLeftovers: async () => (await import('./phone/deletePhotos')).deletePhotos(),
};
