import { startTransition, useEffect, useState } from 'react';

type Resolve = () => void;

const waiting = new Set<Resolve>();
let probe = () => {};

/** React commits a transition only after all its urgent work, so an empty one tells when that is done. */
export function IdleProbe() {
  const [served, setServed] = useState<Resolve[]>([]);
  useEffect(() => {
    // A phone draws on a thread of its own, where a timer that is due can't hold back a finished first frame.
    void nextFrame().then(() => {
      probe = () => startTransition(() => setServed([...waiting]));
      probe();
    });
  }, []);
  useEffect(() => {
    for (const resolve of served) if (waiting.delete(resolve)) resolve();
  }, [served]);
  return null;
}

/** Resolves once promises have run their course and React has drawn the result. */
export const reactIdle = (): Promise<void> =>
  new Promise((resolve) => {
    waiting.add(resolve);
    probe();
  });

/** A hidden tab draws no frames. */
const nextFrame = () =>
  new Promise((resolve) => (document.hidden ? setTimeout(resolve) : requestAnimationFrame(resolve)));

/** Metro's loader takes a lazy bundle's script out of the head again when it has run. */
export const isLoading = () =>
  document.fonts.status === 'loading' ||
  document.head.querySelector('script[src*="/_expo/"]') ||
  [...document.querySelectorAll<HTMLLinkElement>('link[rel="stylesheet"]')].some(({ sheet }) => !sheet);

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
