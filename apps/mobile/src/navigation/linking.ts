import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { APP_ROUTES } from './appRoutes';

export const TAB_PATHS = { Home: 'home', Reminders: 'reminders', Settings: 'settings' };

const routePaths = Object.entries(APP_ROUTES).map(([name, { path }]) => [name, path]);

let deferredUrl: string | null = null;
let isLaunchUrlConsumed = false;

/** Keeps the latest link that arrives before sign-in. Returns a function that stops listening. */
export function deferIncomingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    deferredUrl = url;
  });
  return () => subscription.remove();
}

/** Returns each link once, so that it does not open again for the next user who signs in. */
async function consumeInitialUrl(): Promise<string | null | undefined> {
  const url = deferredUrl ?? (isLaunchUrlConsumed ? null : await Linking.getInitialURL());
  deferredUrl = null;
  isLaunchUrlConsumed = true;
  return url;
}

/** Android can start a new activity, with a new link, in a process that is still running. */
export function resetLaunchUrl(): void {
  isLaunchUrlConsumed = false;
}

export const LINKING: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['kinrelay://'],
  getInitialURL: consumeInitialUrl,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(routePaths),
    },
  },
};
