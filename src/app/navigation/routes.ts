import type { NavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AlarmDraft } from '@/domain/alarms/alarm';
import type { MissionType } from '@/domain/missions/missions';

export type ProChoice = MissionType | 'smartWake' | 'bedtimeLock';

export type Routes = {
  Onboarding: undefined;
  Alarms: undefined;
  Editor: {
    /** The alarm as it was opened. Without an `id` it is a new one. */
    alarm: AlarmDraft;
    /** Unsaved changes. They are kept on the route, which outlives an interrupting ring. */
    draft?: AlarmDraft;
    /** The choice that opened the Paywall. */
    wanted?: ProChoice;
  };
  Stats: undefined;
  Settings: undefined;
  /** It only has to go back after a purchase: the screen that opened it sees the entitlement change. */
  Paywall: undefined;
  Legal: { page: 'privacy' | 'terms' | 'licences' };
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function holdsDraft({ routes }: NavigationState): boolean {
  const editor = routes.find(({ name }) => name === 'Editor')?.params as Routes['Editor'] | undefined;
  return editor?.draft !== undefined && editor.draft !== editor.alarm;
}
