import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createTheme } from '@/theme/createTheme';

interface AppThemeProviderProps {
  themePreference: 'light' | 'dark' | 'system';
  textScale: number;
  children: ReactNode;
}

export function AppThemeProvider({
  themePreference,
  textScale,
  children,
}: AppThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
