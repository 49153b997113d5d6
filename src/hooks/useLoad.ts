import { useEffect, useState } from 'react';

interface Answer<Value> {
  load: () => Promise<Value>;
  round: number;
  status: 'loaded' | 'failed';
  value?: Value;
}

/** Runs a stable `load` on mount, when it changes and on `retry`. The last value stays while the next is on its way. */
export function useLoad<Value>(load: () => Promise<Value>) {
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<Answer<Value> | null>(null);

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setAnswer({ load, round, status: 'loaded', value }),
      () => wanted && setAnswer({ load, round, status: 'failed' }),
    );
    return () => {
      wanted = false;
    };
  }, [load, round]);

  return {
    status: answer?.load === load && answer.round === round ? answer.status : ('loading' as const),
    value: answer?.value,
    retry: () => setRound(round + 1),
  };
}
