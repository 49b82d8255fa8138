import {type Colord, colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import oklchPlugin from 'colord/plugins/oklch';

extend([a11yPlugin, mixPlugin, oklchPlugin]);

/** Narrows a 0-1 range to less than 0.01. */
const BISECTION_STEP_COUNT = 7;

/** OKLCH channels: `lightness` is 0-1, and `chroma` is 0 for gray and about 0.3 at most. */
export interface Shade {
  lightness: number;
  chroma: number;
}

export function getContrastRatio(foreground: string, background: string): number {
  return colord(foreground).contrast(background);
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** `ratio` is the share of `overlay`, 0-1. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  return colord(base).mix(overlay, ratio, 'rgb').toHex();
}

/** Returns the hue of `color` at the given lightness and chroma. */
export function setShade(color: string, {lightness, chroma}: Shade): string {
  return colord({...colord(color).toOklch(), l: lightness, c: chroma}).toHex();
}

/** Adds `offset` to the lightness and chroma of `color`. */
export function shiftShade(color: string, offset: Shade): string {
  const {l, c} = colord(color).toOklch();
  return setShade(color, {lightness: l + offset.lightness, chroma: c + offset.chroma});
}

/** Moves the lightness of `color` away from `background` until their contrast reaches `minRatio`. */
export function ensureContrast(color: string, background: string, minRatio: number): string {
  const foreground = colord(color);
  const surface = colord(background);
  if (foreground.contrast(surface) >= minRatio) return color;

  const direction = surface.isDark() ? 1 : -1;
  const adjustLightness = (amount: number): Colord => colord(foreground.lighten(direction * amount).toRgb());
  const {above} = findThreshold(amount => adjustLightness(amount).contrast(surface) >= minRatio);
  return adjustLightness(above).toHex();
}

/** Blends as much `overlay` into `background` as keeps the result's contrast with `background` below `maxRatio`. */
export function mixUpToContrast(background: string, overlay: string, maxRatio: number): string {
  const surface = colord(background);
  const tint = colord(overlay);
  const blendTint = (ratio: number): Colord => colord(surface.mix(tint, ratio, 'rgb').toRgb());
  const {below} = findThreshold(ratio => blendTint(ratio).contrast(surface) >= maxRatio);
  return blendTint(below).toHex();
}

/** Bisects 0-1 for the value at which `predicate` turns from false to true, and returns a bound on each side. */
function findThreshold(predicate: (value: number) => boolean): {below: number; above: number} {
  let below = 0;
  let above = 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = (below + above) / 2;
    if (predicate(midpoint)) above = midpoint;
    else below = midpoint;
  }
  return {below, above};
}
