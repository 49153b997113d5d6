import { useState } from 'react';

import type { Tone } from '@/components/tones';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { STORE_REPLIES } from './planWords';

type Request = 'purchase' | 'restore';
type Reply = keyof typeof STORE_REPLIES;

/** Buys or restores, one at a time, and words the store's answer. */
export function useCheckout() {
  const { feedback } = useServices();
  const { purchase, restorePurchases } = useActions();
  const { attempt, busy, refusal } = useAttempt();
  const [request, setRequest] = useState<Request | null>(null);
  const [reply, setReply] = useState<Reply | null>(null);

  const ask = (what: Request, send: () => Promise<Reply | 'purchased'>) =>
    attempt(async () => {
      setRequest(what);
      setReply(null);
      const answer = await send();
      if (answer === 'purchased') return feedback.announce('You have Daywon Pro');
      setReply(answer);
      feedback.announce(STORE_REPLIES[answer].text);
    });

  const message: { tone: Tone; text: string } | null = refusal
    ? { tone: 'error', text: refusal.message }
    : reply && STORE_REPLIES[reply];

  return {
    waitingFor: busy ? request : null,
    message,
    buy: (productId: string) => ask('purchase', () => purchase(productId)),
    restore: () => ask('restore', async () => ((await restorePurchases()) ? 'restored' : 'nothingToRestore')),
  };
}
