import type { LinkingOptions } from '@react-navigation/native';
import { APP_ROUTES } from './appRoutes';
import { ENROLMENT_ROUTES, SIGN_IN_ROUTES } from './routes/signInRoutes';

const routePaths = Object.entries({ ...APP_ROUTES, ...SIGN_IN_ROUTES, ...ENROLMENT_ROUTES }).map(
  ([name, { path }]) => [name, path]
);

export const LINKING: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['kinrelay://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: 'home', Reminders: 'reminders', Settings: 'settings' } },
      ...Object.fromEntries(routePaths),
    },
  },
};
