import { useEffect, useState } from 'react';

import type { BrowserProps } from '../browser/Desk';

/** Points the camera at a file dropped anywhere on the page, which the file would otherwise replace. */
export function FileDrop({ browser }: BrowserProps) {
  const { camera } = browser.cameras();
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    function onDrop(event: DragEvent) {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      setProblem(null);
      try {
        if (file) camera.drop(file);
      } catch (error) {
        setProblem((error as Error).message);
      }
    }
    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener('drop', onDrop, { signal });
    return () => listening.abort();
  }, [camera]);

  return (
    problem && (
      <p role="alert" className="caption" onAnimationEnd={() => setProblem(null)}>
        {problem}
      </p>
    )
  );
}
