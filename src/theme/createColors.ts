import {applyOpacity, createHslColor, ensureContrast, mixColors} from './colorMath';
import type {Palette} from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const WHITE = '#ffffff';
const BLACK = '#000000';

/** Each is legible as text on `background`, `card` and `control`, and as a fill under `onFill`. */
export type ToneColor =
  'text' | 'secondaryText' | 'accent' | 'teamA' | 'teamB' | 'live' | 'break' | 'halftime' | 'error';

export type ColorName =
  | ToneColor
  | 'background'
  | 'card'
  | 'control'
  | 'outline'
  /** Text and icons on a surface filled with a tone colour. */
  | 'onFill'
  /** A secondary control on a surface filled with the accent. */
  | 'accentControl'
  | 'backdrop';

export function createColors(palette: Palette, isDark: boolean): Record<ColorName, string> {
  const {hue, saturation} = palette.neutral;
  const createNeutral = (darkLightness: number, lightLightness: number): string =>
    createHslColor(hue, saturation, isDark ? darkLightness : lightLightness);
  // Of the three surfaces, `control` has the least contrast with text in both variants.
  const control = createNeutral(15, 89.5);
  const createTone = (color: string): string => ensureContrast(color, control, MIN_TEXT_CONTRAST);
  const background = createNeutral(5.5, 95.5);
  const accent = createTone(palette.accent);

  return {
    background,
    card: createNeutral(10.2, 100),
    control,
    outline: createNeutral(20.4, 82),
    text: createNeutral(96.3, 8),
    secondaryText: createTone(createNeutral(65.3, 34)),
    accent,
    teamA: createTone(isDark ? '#ff5a52' : '#c8261e'),
    teamB: createTone(isDark ? '#4da3ff' : '#1463c7'),
    live: createTone(isDark ? '#43d98b' : '#13774a'),
    break: createTone('#ffb52e'),
    halftime: createTone(isDark ? '#b79cff' : '#6a3fd1'),
    error: createTone(isDark ? '#ff6b63' : '#c8261e'),
    onFill: isDark ? background : WHITE,
    accentControl: mixColors(accent, BLACK, isDark ? 0.12 : 0.2),
    backdrop: applyOpacity(BLACK, isDark ? 0.7 : 0.45),
  };
}
