import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {mixColors} from './colorMath';
import {type ColorName, createColors} from './createColors';
import {createFieldColors, type FieldColors} from './fieldColors';
import type {Palette} from './palettes';
import {fontFamilies} from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorName, string>;
  fieldColors: FieldColors;
}

const PAPER_FONTS = configureFonts({config: {fontFamily: fontFamilies.medium, fontWeight: 'normal'}});

/** Generates a Paper theme. The Material roles are mapped too, so that Paper's own components match. */
export function createTheme(palette: Palette, isDark: boolean): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = createColors(palette, isDark);
  const {accent, card, control, onFill, text} = colors;
  const accentContainer = mixColors(card, accent, 0.2);

  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    fieldColors: createFieldColors(isDark),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primary: accent,
      onPrimary: onFill,
      primaryContainer: accentContainer,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onFill,
      secondaryContainer: accentContainer,
      onSecondaryContainer: text,
      surface: card,
      onSurface: text,
      surfaceVariant: control,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.outline,
      onBackground: text,
      onError: onFill,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: control,
        level5: control,
      },
    },
  };
}
