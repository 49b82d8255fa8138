import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const LIGHTNESS_STEP = 0.01;

export function getContrastRatio(foreground: string, background: string): number {
  return colord(foreground).contrast(background);
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** `ratio` is the share of `overlay`, 0-1. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  return colord(base).mix(overlay, ratio).toHex();
}

export function createHslColor(hue: number, saturation: number, lightness: number): string {
  return colord({h: hue, s: saturation, l: lightness}).toHex();
}

/** Moves the lightness of `color` away from `background` until their contrast reaches `minRatio`. */
export function ensureContrast(color: string, background: string, minRatio: number): string {
  const direction = colord(background).isDark() ? 1 : -1;
  let result = color;
  for (
    let amount = LIGHTNESS_STEP;
    amount <= 1 && getContrastRatio(result, background) < minRatio;
    amount += LIGHTNESS_STEP
  ) {
    result = colord(color)
      .lighten(direction * amount)
      .toHex();
  }
  return result;
}
