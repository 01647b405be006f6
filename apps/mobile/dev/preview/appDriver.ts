import { getPathFromState } from '@react-navigation/native';
import { APP_ROUTES } from '@/navigation/appRoutes';
import { LINKING, TAB_PATHS } from '@/navigation/linking';
import { queryClient } from '@/store/queryClient';
import { usePreferencesStore } from '@/store/usePreferencesStore';

/** Lets the acceptance tests move through the running app without reloading it. */
export const appDriver = {
  routeNames: Object.keys({ ...TAB_PATHS, ...APP_ROUTES }),

  /** Replaces the navigation stack with the route `name`. */
  openRoute(name: string, params?: object): void {
    const state = { routes: [{ name, params }] };
    const rootState = name in TAB_PATHS ? { routes: [{ name: 'Tabs', state }] } : state;
    history.pushState(null, '', getPathFromState(rootState, LINKING.config));
    window.dispatchEvent(new PopStateEvent('popstate'));
  },

  /** A browser has no system text size, so `textScale` also stands in for that. */
  setPreferences: usePreferencesStore.setState,

  isIdle: (): boolean => queryClient.isFetching() + queryClient.isMutating() === 0,
};
