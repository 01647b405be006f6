import type { ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from './colors';
import { RADIUS } from './metrics';
import { createTypography, type Typography } from './typography';

interface ThemeSettings {
  isDark: boolean;
  textScale: number;
  isReducedMotion: boolean;
}

export interface AppTheme extends MD3Theme, Omit<ThemeSettings, 'isDark'> {
  colors: MD3Theme['colors'] & Palette;
  typography: Typography;
  cardStyle: ViewStyle;
}

/** Fills every Material color role from the palette, so that none of Paper's defaults shows. */
function createColors(palette: Palette): AppTheme['colors'] {
  const { surface, onSurface, onPrimary } = palette;
  return {
    ...palette,
    onSecondary: onPrimary,
    onTertiary: onPrimary,
    onError: onPrimary,
    onBackground: onSurface,
    onPrimaryContainer: onSurface,
    onSecondaryContainer: onSurface,
    onTertiaryContainer: onSurface,
    onErrorContainer: onSurface,
    surfaceVariant: palette.outlineVariant,
    surfaceDisabled: palette.neutralContainer,
    onSurfaceDisabled: palette.neutral,
    inverseSurface: onSurface,
    inverseOnSurface: surface,
    inversePrimary: palette.primaryContainer,
    shadow: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function createTheme({ isDark, textScale, isReducedMotion }: ThemeSettings): AppTheme {
  const palette = isDark ? DARK_COLORS : LIGHT_COLORS;
  const typography = createTypography(textScale);
  const cardEdge = isDark
    ? { borderWidth: 1, borderColor: palette.outlineVariant }
    : { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.08), 0 4px 12px rgba(15, 23, 42, 0.04)' };
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: createColors(palette),
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, letterSpacing: 0 } }),
    typography,
    textScale,
    isReducedMotion,
    cardStyle: { backgroundColor: palette.surface, borderRadius: RADIUS.card, ...cardEdge },
  };
}
