import {ensureContrast, mixUpToContrast} from './colorMath';
import {getBackdropContrast, MIN_CLOCK_CONTRAST} from './contrast';
import {SIGNAL_COLORS, type ToneColor} from './createColors';
import type {AppTheme} from './createTheme';

/** Both are opaque, so overlapping layers never exceed the contrast of `getBackdropContrast`. */
export interface BackdropColors {
  glow: string;
  pattern: string;
}

/** `accent` and `live` select the palette's paint, so that a running clock shows the theme. */
export function createBackdropColors({colors, dark, palette}: AppTheme, tone: ToneColor): BackdropColors {
  const contrast = getBackdropContrast(dark);
  const {paint} = dark ? palette.dark : palette.light;
  // Light variants use the bright colors too, because a thin layer of a dark color looks gray.
  const brightColor = {...colors, ...SIGNAL_COLORS.dark, accent: paint, live: paint}[tone];
  const tint = ensureContrast(brightColor, colors.background, contrast.pattern);
  return {
    glow: mixUpToContrast(colors.background, tint, contrast.glow),
    pattern: mixUpToContrast(colors.background, tint, contrast.pattern),
  };
}

/** Returns `tone`, adjusted to keep the contrast of a clock over the backdrop's glow. */
export function createClockColor({colors, dark}: AppTheme, tone: ToneColor): string {
  return ensureContrast(colors[tone], colors.background, MIN_CLOCK_CONTRAST * getBackdropContrast(dark).glow);
}
