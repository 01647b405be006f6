import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '@/components/ui/AppThemeProvider';
import { queryClient } from '@/store/queryClient';

configure({ asyncUtilTimeout: 10_000 });

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the app's providers. The returned `navigation` records its calls. */
export function renderScreen(element) {
  const navigation = {
    navigate: jest.fn(),
    goBack: jest.fn(),
    dispatch: jest.fn(),
    canGoBack: () => true,
    isFocused: () => true,
    addListener: jest.fn(() => jest.fn()),
  };
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider themePreference="light" textScale={1}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </AppThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
  return { ...render(element, { wrapper }), navigation };
}
