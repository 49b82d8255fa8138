import {
  applyOpacity,
  ensureContrast,
  getContrastRatio,
  mixUpToContrast,
  setShade,
  shiftShade,
} from './colorMath';
import {getBackdropContrast, MIN_CLOCK_CONTRAST, MIN_TEXT_CONTRAST} from './contrast';
import type {Palette} from './palettes';

const WHITE = '#ffffff';
const BLACK = '#000000';
const NEAR_BLACK_CONTRAST = 2;
const ACCENT_CONTROL_CONTRAST = 1.3;

/** Colors with the same meaning in every theme. */
export const SIGNAL_COLORS = {
  dark: {
    teamA: '#ff5a52',
    teamB: '#4da3ff',
    live: '#43d98b',
    break: '#ffb52e',
    halftime: '#b79cff',
    error: '#ff6b63',
  },
  light: {
    teamA: '#d0201a',
    teamB: '#0b62d6',
    live: '#067a45',
    break: '#a15400',
    halftime: '#6d35e0',
    error: '#d0201a',
  },
};

/** Each is legible as text on `background`, `card`, `control` and the backdrop's glow, and as a fill under `onFill`. */
export const TONE_COLORS = [
  'text',
  'secondaryText',
  'accent',
  'teamA',
  'teamB',
  'live',
  'break',
  'halftime',
  'error',
] as const;

export type ToneColor = (typeof TONE_COLORS)[number];

export type ColorName =
  | ToneColor
  | 'background'
  | 'card'
  | 'control'
  | 'outline'
  /** Text and icons on a surface filled with a tone color. */
  | 'onFill'
  /** The fill of the countdown board: the accent, adjusted until `onFill` has the contrast of a clock. */
  | 'board'
  /** A secondary control on a surface filled with `accent` or `board`. */
  | 'accentControl'
  /** The scrim behind dialogs and sheets. */
  | 'backdrop';

export type Colors = Record<ColorName, string>;

type Neutrals = Pick<Colors, 'card' | 'control' | 'outline' | 'text' | 'secondaryText' | 'onFill'>;

export function isToneColor(name: ColorName): name is ToneColor {
  return TONE_COLORS.some(tone => tone === name);
}

function createDarkNeutrals(background: string): Neutrals {
  return {
    card: shiftShade(background, {lightness: 0.053, chroma: 0.004}),
    control: shiftShade(background, {lightness: 0.103, chroma: 0.008}),
    outline: shiftShade(background, {lightness: 0.159, chroma: 0.012}),
    text: setShade(background, {lightness: 0.971, chroma: 0.004}),
    secondaryText: setShade(background, {lightness: 0.722, chroma: 0.023}),
    onFill: background,
  };
}

function createLightNeutrals(background: string): Neutrals {
  return {
    card: WHITE,
    control: shiftShade(background, {lightness: -0.042, chroma: 0.008}),
    outline: shiftShade(background, {lightness: -0.1, chroma: 0.012}),
    text: setShade(background, {lightness: 0.19, chroma: 0.015}),
    secondaryText: setShade(background, {lightness: 0.44, chroma: 0.023}),
    onFill: WHITE,
  };
}

/** Returns a darker shade of `board`, or a lighter one where `board` is too close to black for that. */
function createAccentControl(board: string): string {
  const overlay = getContrastRatio(board, BLACK) < NEAR_BLACK_CONTRAST ? WHITE : BLACK;
  return mixUpToContrast(board, overlay, ACCENT_CONTROL_CONTRAST);
}

export function createColors(palette: Palette, isDark: boolean): Colors {
  const variant = isDark ? 'dark' : 'light';
  const {background} = palette[variant];
  const signalColors = SIGNAL_COLORS[variant];
  const neutrals = isDark ? createDarkNeutrals(background) : createLightNeutrals(background);
  const {glow, pattern} = getBackdropContrast(isDark);

  function createTone(color: string): string {
    const colorOverGlow = ensureContrast(color, background, MIN_TEXT_CONTRAST * glow);
    // Of the three surfaces, `control` has the least contrast with text in both variants.
    return ensureContrast(colorOverGlow, neutrals.control, MIN_TEXT_CONTRAST);
  }

  const accent = createTone(palette[variant].accent);
  const board = ensureContrast(accent, neutrals.onFill, MIN_CLOCK_CONTRAST);
  return {
    ...neutrals,
    background,
    // Screen headers lie over the pattern.
    secondaryText: ensureContrast(neutrals.secondaryText, background, MIN_TEXT_CONTRAST * pattern),
    accent,
    teamA: createTone(signalColors.teamA),
    teamB: createTone(signalColors.teamB),
    live: createTone(signalColors.live),
    break: createTone(signalColors.break),
    halftime: createTone(signalColors.halftime),
    error: createTone(signalColors.error),
    board,
    accentControl: createAccentControl(board),
    backdrop: applyOpacity(BLACK, isDark ? 0.7 : 0.45),
  };
}
