import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/ui/AppThemeProvider';
import { PrivacyCover } from './features/sync/components/PrivacyCover';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { StartupGate } from './StartupGate';
import { queryClient } from './store/queryClient';
import { usePreferencesStore } from './store/usePreferencesStore';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const { theme, textScale } = usePreferencesStore();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider themePreference={theme} textScale={textScale}>
          <StartupGate services={services}>
            <RootNavigator />
            <PrivacyCover />
          </StartupGate>
        </AppThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
