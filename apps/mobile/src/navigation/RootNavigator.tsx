import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { EnrolmentScreen } from '@/features/auth/screens/EnrolmentScreen';
import { SessionLoadingScreen } from '@/features/auth/screens/SessionLoadingScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useSessionStore } from '@/store/useSessionStore';
import { useAppTheme } from '@/theme/useAppTheme';
import { APP_ROUTES } from './appRoutes';
import { deferIncomingLinks, LINKING, resetLaunchUrl } from './linking';
import { SignedInRuntime } from './SignedInRuntime';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function useScreenOptions(): NativeStackNavigationOptions {
  const { isReducedMotion } = useAppTheme();
  return { headerShown: false, animation: isReducedMotion ? 'none' : 'default' };
}

function useNavigationTheme(): Theme {
  const { colors, dark } = useAppTheme();
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.secondary,
    },
  };
}

/** Handles no link, so that a link opens in `SignedInNavigator` after sign-in. */
function SignedOutNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const screenOptions = useScreenOptions();
  const status = useSessionStore((state) => state.status);
  useEffect(deferIncomingLinks, []);
  return (
    // Each status starts a new stack, so that its first screen has no back button.
    <NavigationContainer key={status} theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {status === 'loadingUser' && (
          <Stack.Screen name="Loading" component={SessionLoadingScreen} />
        )}
        {status === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {status === 'enrolling' && <Stack.Screen name="Enrolment" component={EnrolmentScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const screenOptions = useScreenOptions();
  return (
    <NavigationContainer linking={LINKING} theme={theme}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={({ route, children }) => (
          <ScreenBannerContext value={route.name !== 'SignIn' && <SyncBanner />}>
            {children}
          </ScreenBannerContext>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(APP_ROUTES).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <SignedInRuntime />
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  const hasAccountData = useSessionStore(
    ({ status }) => status === 'signedIn' || status === 'expired'
  );
  useEffect(() => resetLaunchUrl, []);
  return hasAccountData ? <SignedInNavigator /> : <SignedOutNavigator />;
}
