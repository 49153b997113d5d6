import type { ComponentType } from 'react';

import type { PermissionName } from '@/services/permissions/Permissions';

import { AlertArt } from './art/AlertArt';
import { CameraArt } from './art/CameraArt';
import { ClockArt } from './art/ClockArt';
import { MissionArt } from './art/MissionArt';
import { StreakArt } from './art/StreakArt';

export interface Step {
  title: string;
  text: string;
  /** SVG elements, on a canvas 300 wide and 280 high. */
  Art: ComponentType;
  /** What the system is asked for on leaving this step, in order. */
  asks?: PermissionName[];
}

export const STEPS: [Step, ...Step[]] = [
  {
    title: 'No snooze button',
    text: 'Swipe the alarm away and it comes back. Only a mission stops the ring.',
    Art: ClockArt,
  },
  {
    title: 'Move to turn it off',
    text: 'Pick push-ups or squats tonight. In the morning your phone counts every rep.',
    Art: MissionArt,
  },
  {
    title: 'Win every morning',
    text: 'Finish within 30 minutes of the ring to win the day and grow your streak.',
    Art: StreakArt,
  },
  {
    title: 'Let Daywon wake you',
    text: 'Allow alarms and notifications next, so it can ring on a locked phone.',
    Art: AlertArt,
    asks: ['alarms', 'notifications'],
  },
  {
    title: 'Let it count your reps',
    text: 'Allow the camera next, so it can see you move. Video never leaves this phone.',
    Art: CameraArt,
    asks: ['camera'],
  },
];

export const FIRST_REQUEST = STEPS.findIndex(({ asks }) => asks);
