import { startTransition, useEffect, useState } from 'react';

type Probe = (onCommit: () => void) => void;

let mounted: (probe: Probe) => void;
let probe = new Promise<Probe>((resolve) => (mounted = resolve));

/** React commits a transition only after all its urgent work, so an empty one tells when that is done. */
export function IdleProbe() {
  const [waiting, setWaiting] = useState<{ onCommit: () => void }>();
  useEffect(() => {
    const start: Probe = (onCommit) => startTransition(() => setWaiting({ onCommit }));
    mounted(start);
    probe = Promise.resolve(start);
  }, []);
  useEffect(() => waiting?.onCommit(), [waiting]);
  return null;
}

/** Resolves once promises have run their course and React has drawn the result. */
export async function reactIdle(): Promise<void> {
  const start = await probe;
  await new Promise<void>(start);
}

/** A hidden tab draws no frames. */
const nextFrame = () =>
  new Promise((resolve) => (document.hidden ? setTimeout(resolve) : requestAnimationFrame(resolve)));

/** Metro's loader takes a lazy bundle's script out of the head again when it has run. */
const isLoading = () =>
  document.fonts.status === 'loading' || document.head.querySelector('script[src*="/_expo/"]');

const GIVE_UP_AFTER_MS = 20_000;

/** Resolves once nothing is loading, `isDrawn` holds, and a whole frame has added or removed nothing. */
export async function pageIdle(isDrawn: () => boolean): Promise<void> {
  let changed = false;
  const observer = new MutationObserver(() => (changed = true));
  observer.observe(document.documentElement, { childList: true, subtree: true });
  const giveUpAt = performance.now() + GIVE_UP_AFTER_MS;
  do {
    changed = false;
    await nextFrame();
    await reactIdle();
  } while ((changed || isLoading() || !isDrawn()) && performance.now() < giveUpAt);
  observer.disconnect();
}
