import type { Coaching } from '@/domain/missions/reps/counter';
import type { Exercise } from '@/domain/missions/reps/pose';

interface Hint {
  /** Short enough to read from the floor. */
  title: string;
  advice?: string;
}

const shared = {
  stillNobody: {
    title: 'Can’t see you',
    advice: 'Step back until your whole body is in view, and turn on a light.',
  },
  goDown: { title: 'Go down' },
  lower: { title: 'A little lower' },
};

export const HINTS: Record<Exercise, Record<Coaching | 'stillNobody', Hint>> = {
  pushups: {
    ...shared,
    nobody: { title: 'Prop up your phone', advice: 'On the floor, two steps to your side.' },
    outOfView: { title: 'Show your arms', advice: 'Your hands are hidden. Move the phone back.' },
    wrongPosture: { title: 'Get into a plank', advice: 'Hands on the floor. Knees down is fine.' },
    startAtTop: { title: 'Start at the top', advice: 'Straighten your arms.' },
    comeUp: { title: 'Push up' },
  },
  squats: {
    ...shared,
    nobody: { title: 'Prop up your phone', advice: 'Facing you, three steps away.' },
    outOfView: { title: 'Show your legs', advice: 'Your knees are hidden. Move further away.' },
    wrongPosture: { title: 'On your feet', advice: 'Chest up, feet side by side.' },
    startAtTop: { title: 'Start at the top', advice: 'Stand up straight.' },
    comeUp: { title: 'Stand up' },
  },
};
