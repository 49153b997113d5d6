import { useRef, useState } from 'react';

import { newProblem, speakProblem, typeDigit } from '@/domain/missions/math/problem';
import { useServices } from '@/hooks/useServices';

import type { MissionProps } from '../MissionProps';

export type MathProps = Pick<MissionProps, 'difficulty' | 'done' | 'target' | 'onProgress'>;

export function useProblems({ difficulty, done, target, onProgress }: MathProps) {
  const { feedback } = useServices();
  const [board, setBoard] = useState(() => ({
    problem: newProblem(difficulty, Math.random),
    typed: '',
    missed: false,
  }));
  // Two taps can land before one render.
  const latest = useRef(board);

  function update(change: Partial<typeof board>) {
    latest.current = { ...latest.current, ...change };
    setBoard(latest.current);
  }

  function type(typed: string) {
    if (typed === latest.current.typed) return;
    feedback.cue('tick');
    update({ typed, missed: false });
  }

  function onSubmit() {
    const { problem, typed } = latest.current;
    if (!typed) return;
    const right = Number(typed) === problem.answer;
    if (right) onProgress(done + 1);
    if (right && done + 1 === target) return;

    const next = newProblem(difficulty, Math.random, problem);
    update({ problem: next, typed: '', missed: !right });
    feedback.cue(right ? 'right' : 'wrong');
    feedback.announce(`${right ? 'Right' : 'Not quite'}. Next: ${speakProblem(next)}`);
  }

  return {
    ...board,
    onDigit: (digit: number) => type(typeDigit(latest.current.typed, digit)),
    onBackspace: () => type(latest.current.typed.slice(0, -1)),
    onSubmit,
  };
}
