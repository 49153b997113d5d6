import { type ComponentType, useEffect, useState } from 'react';

/**
 * A component whose code loads on first use, or earlier through `preload`. `React.lazy` would hold its fallback
 * for 300 ms, even for code that has already arrived. A failure to load goes to the nearest error boundary.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | null = null;
  const fetch = async () => (loaded ??= await load());

  function Deferred(props: Props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      if (Loaded) return;
      fetch().then(
        (component) => setLoaded(() => component),
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, [Loaded]);
    return Loaded && <Loaded {...props} />;
  }

  return Object.assign(Deferred, { preload: () => Promise.allSettled([fetch()]) });
}
