export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_CLOCK_CONTRAST = 7;

/**
 * Returns the highest contrast that the backdrop's glow and pattern have with the background.
 * Contrast ratios multiply, so text at 4.5 × `glow` on the background keeps 4.5 over the glow.
 */
export function getBackdropContrast(isDark: boolean): {glow: number; pattern: number} {
  return isDark ? {glow: 1.3, pattern: 1.74} : {glow: 1.13, pattern: 1.45};
}
