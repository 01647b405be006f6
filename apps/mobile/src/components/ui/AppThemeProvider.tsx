import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createTheme } from '@/theme/createTheme';

interface AppThemeProviderProps {
  themePreference: 'light' | 'dark' | 'system';
  textScale: number;
  children: ReactNode;
}

function useIsReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion
    );
    return () => subscription.remove();
  }, []);
  return isReducedMotion;
}

export function AppThemeProvider({
  themePreference,
  textScale,
  children,
}: AppThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const isReducedMotion = useIsReducedMotion();
  const theme = useMemo(
    () => createTheme({ isDark, textScale, isReducedMotion }),
    [isDark, textScale, isReducedMotion]
  );
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
