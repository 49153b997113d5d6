import {
  DarkTheme,
  NavigationContainer,
  type NavigationState,
  StackActions,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDisplay } from '@/components/display';
import { colors } from '@/constants/theme';
import { NEW_ALARM } from '@/domain/alarms/alarm';
import type { LinkTarget } from '@/domain/widgets/links';
import { useAppState } from '@/hooks/useAppState';
import { ScreenFocusContext } from '@/hooks/useNow';

import { AlarmsScreen } from '../alarms/AlarmsScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { LegalScreen } from '../legal/LegalScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { RecentWeeks } from '../stats/RecentWeeks';
import { StatsScreen } from '../stats/StatsScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

interface NavigatorProps {
  /** The routes as they were when a ring took the screen. */
  routes: NavigationState | undefined;
  onRoutesChange: (routes: NavigationState | undefined) => void;
  link: LinkTarget | null;
  onLinkFollowed: () => void;
}

export function Navigator({ routes, onRoutesChange, link, onLinkFollowed }: NavigatorProps) {
  const navigation = useNavigationContainerRef<Routes>();
  const { reduceMotion } = useDisplay();
  const [ready, setReady] = useState(false);
  const onboarding = useAppState(({ preferences, unread }) => !preferences.onboarded && !unread);
  const fromBelow = { animation: reduceMotion ? 'fade' : 'slide_from_bottom' } as const;

  useEffect(() => {
    if (!ready || !link) return;
    onLinkFollowed();
    const open = navigation.getRootState()?.routes.map(({ name }) => name) ?? [];
    if (!open.includes('Alarms')) return;
    if (link !== 'new') navigation.dispatch(StackActions.popTo('Alarms'));
    else if (!open.includes('Editor')) navigation.navigate('Editor', { alarm: NEW_ALARM });
  }, [link, navigation, onLinkFollowed, ready]);

  return (
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={{ enabled: false }}
        initialState={routes}
        onStateChange={onRoutesChange}
        onReady={() => setReady(true)}
      >
        <RecentWeeks>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: reduceMotion ? 'fade' : 'default' }}
            screenLayout={({ children }) => <Focus>{children}</Focus>}
          >
            {onboarding ? (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            ) : (
              <>
                <Stack.Screen name="Alarms" component={AlarmsScreen} />
                <Stack.Screen name="Editor" component={EditorScreen} options={fromBelow} />
                <Stack.Screen name="Stats" component={StatsScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Paywall" component={PaywallScreen} options={fromBelow} />
                <Stack.Screen name="Legal" component={LegalScreen} />
              </>
            )}
          </Stack.Navigator>
        </RecentWeeks>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

interface FocusProps {
  children: ReactNode;
}

function Focus({ children }: FocusProps) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
