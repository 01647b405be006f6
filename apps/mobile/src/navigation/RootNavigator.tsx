import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useSessionStore } from '@/store/useSessionStore';
import { useAppTheme } from '@/theme/useAppTheme';
import { APP_ROUTES } from './appRoutes';
import { LINKING } from './linking';
import { ENROLMENT_ROUTES, SIGN_IN_ROUTES } from './routes/signInRoutes';
import { SignedInRuntime } from './SignedInRuntime';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function renderScreens(routes: Record<string, { component: unknown }>): ReactNode {
  return Object.entries(routes).map(([name, { component }]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}

export function RootNavigator(): ReactNode {
  const { colors, dark } = useAppTheme();
  const status = useSessionStore((state) => state.status);
  const hasAccountData = status === 'signedIn' || status === 'expired';
  const navigationColors = {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.secondary,
  };

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{ ...DefaultTheme, dark, colors: navigationColors }}
    >
      <ScreenBannerContext value={hasAccountData && <SyncBanner />}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasAccountData && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {hasAccountData && renderScreens(APP_ROUTES)}
          {(status === 'signedOut' || status === 'expired') && renderScreens(SIGN_IN_ROUTES)}
          {status === 'enrolling' && renderScreens(ENROLMENT_ROUTES)}
        </Stack.Navigator>
      </ScreenBannerContext>
      {hasAccountData && <SignedInRuntime />}
    </NavigationContainer>
  );
}
