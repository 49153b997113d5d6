import { useEffect, useEffectEvent } from 'react';

import { type LinkTarget, linkTarget } from '@/domain/widgets/links';
import { useApp } from '@/hooks/AppContext';
import type { AppState } from '@/store/state';

/** Hands over each link once the store has caught up, since a link can arrive before news of its ring. */
export function useLinks(onLink: (target: LinkTarget, state: AppState) => void): void {
  const { services, store } = useApp();
  const follow = useEffectEvent(async (url: string | null) => {
    if (url === null) return;
    await store.settled();
    onLink(linkTarget(url), store.getState());
  });

  useEffect(() => {
    services.lifecycle.launchLink().then(
      (url) => follow(url),
      () => follow(null),
    );
    return services.lifecycle.onLink((url) => {
      void store.actions.refresh();
      void follow(url);
    });
  }, [services, store]);
}
