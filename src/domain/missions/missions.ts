export const DIFFICULTIES = ['easy', 'normal', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

interface MissionRules {
  name: string;
  /** A MaterialCommunityIcons name. */
  icon: string;
  proOnly: boolean;
  usesCamera: boolean;
  /** What the target counts. */
  unit: 'reps' | 'photo' | 'problems' | 'seconds';
  /** One number where difficulty doesn't apply. */
  target: number | Record<Difficulty, number>;
  describe: (target: number) => string;
}

// prettier-ignore
export const MISSIONS = {
  pushups:    { name: 'Push-ups',   icon: 'arm-flex',              proOnly: false, usesCamera: true,  unit: 'reps',     target: { easy: 10, normal: 20, hard: 30 }, describe: (n) => `${n} push-ups` },
  squats:     { name: 'Squats',     icon: 'weight-lifter',         proOnly: false, usesCamera: true,  unit: 'reps',     target: { easy: 15, normal: 25, hard: 40 }, describe: (n) => `${n} squats` },
  sky:        { name: 'Sky photo',  icon: 'weather-partly-cloudy', proOnly: true,  usesCamera: true,  unit: 'photo',    target: 1,                                  describe: () => 'Sky photo' },
  math:       { name: 'Math',       icon: 'calculator-variant',    proOnly: true,  usesCamera: false, unit: 'problems', target: { easy: 3, normal: 5, hard: 8 },    describe: (n) => `${n} problems` },
  meditation: { name: 'Meditation', icon: 'meditation',            proOnly: true,  usesCamera: false, unit: 'seconds',  target: 60,                                 describe: (n) => `${n} s meditation` },
} as const satisfies Record<string, MissionRules>;

export type MissionType = keyof typeof MISSIONS;
export const MISSION_TYPES = Object.keys(MISSIONS) as [MissionType, ...MissionType[]];

export interface Mission {
  missionType: MissionType;
  difficulty: Difficulty;
}

export const hasDifficulty = (missionType: MissionType): boolean =>
  typeof MISSIONS[missionType].target !== 'number';

export function missionTarget({ missionType, difficulty }: Mission): number {
  const { target } = MISSIONS[missionType];
  return typeof target === 'number' ? target : target[difficulty];
}

export const describeMission = (mission: Mission): string =>
  MISSIONS[mission.missionType].describe(missionTarget(mission));
