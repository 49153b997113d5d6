import { useRef, useState } from 'react';

import { Refusal } from '@/domain/Refusal';

import { useServices } from './useServices';

/** Runs one of the user's actions at a time, and keeps the reason when it is refused. */
export function useAttempt() {
  const { feedback } = useServices();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [busy, setBusy] = useState(false);
  // A second tap can land before the render that disables the button.
  const running = useRef(false);

  /** Resolves with whether it went through. */
  async function attempt(action: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setRefusal(null);
    try {
      await action();
      return true;
    } catch (error) {
      const refused = error instanceof Refusal ? error : new Refusal('That didn’t work. Try again.');
      setRefusal(refused);
      feedback.announce(refused.message);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { attempt, busy, refusal, clearRefusal: () => setRefusal(null) };
}

export type Attempt = ReturnType<typeof useAttempt>['attempt'];
