import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {applyOpacity, mixColors} from './colorMath';
import {type Colors, createColors} from './createColors';
import {createFieldColors, type FieldColors} from './fieldColors';
import type {Palette} from './palettes';
import {fontFamilies} from './typography';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  colors: MD3Theme['colors'] & Colors;
  fieldColors: FieldColors;
}

const PAPER_FONTS = configureFonts({config: {fontFamily: fontFamilies.medium, fontWeight: 'normal'}});

/** Maps every Material role, so that no component of Paper falls back to a default color. */
function createMaterialColors(colors: Colors): MD3Theme['colors'] {
  const {accent, backdrop, background, card, control, error, onFill, outline, secondaryText, text} = colors;
  const accentContainer = mixColors(card, accent, 0.2);
  return {
    primary: accent,
    onPrimary: onFill,
    primaryContainer: accentContainer,
    onPrimaryContainer: text,
    secondary: accent,
    onSecondary: onFill,
    secondaryContainer: accentContainer,
    onSecondaryContainer: text,
    tertiary: accent,
    onTertiary: onFill,
    tertiaryContainer: accentContainer,
    onTertiaryContainer: text,
    error,
    onError: onFill,
    errorContainer: mixColors(card, error, 0.2),
    onErrorContainer: text,
    background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: control,
    onSurfaceVariant: secondaryText,
    surfaceDisabled: applyOpacity(text, 0.12),
    onSurfaceDisabled: applyOpacity(text, 0.38),
    inverseSurface: text,
    inverseOnSurface: onFill,
    inversePrimary: onFill,
    outline,
    outlineVariant: outline,
    shadow: 'black',
    scrim: 'black',
    backdrop,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: control,
      level5: control,
    },
  };
}

export function createTheme(palette: Palette, isDark: boolean): AppTheme {
  const colors = createColors(palette, isDark);
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    palette,
    fonts: PAPER_FONTS,
    colors: {...createMaterialColors(colors), ...colors},
    fieldColors: createFieldColors(isDark),
  };
}
