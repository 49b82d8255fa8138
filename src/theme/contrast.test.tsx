import {createBackdropColors, createClockColor} from './backdropColors';
import {getContrastRatio} from './colorMath';
import {TONE_COLORS} from './createColors';
import {createTheme} from './createTheme';
import {PALETTES} from './palettes';

const VARIANTS = PALETTES.flatMap(palette => [
  [`${palette.name}, dark`, createTheme(palette, true)],
  [`${palette.name}, light`, createTheme(palette, false)],
]);

function getMinContrast(foregrounds, backgrounds) {
  return Math.min(
    ...foregrounds.flatMap(foreground =>
      backgrounds.map(background => getContrastRatio(foreground, background)),
    ),
  );
}

describe.each(VARIANTS)('%s', (_, theme) => {
  const {colors} = theme;
  const tones = TONE_COLORS.map(tone => colors[tone]);
  const backdrops = TONE_COLORS.map(tone => createBackdropColors(theme, tone));
  const glows = backdrops.map(backdrop => backdrop.glow);

  it('has 4.5:1 for every tone on every surface', () => {
    expect(getMinContrast(tones, [colors.background, colors.card, colors.control])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it('has 4.5:1 for every tone on every glow', () => {
    expect(getMinContrast(tones, glows)).toBeGreaterThanOrEqual(4.5);
  });

  it('has 4.5:1 for header text on every pattern', () => {
    const patterns = backdrops.map(backdrop => backdrop.pattern);

    expect(getMinContrast([colors.text, colors.secondaryText], patterns)).toBeGreaterThanOrEqual(4.5);
  });

  it('has 4.5:1 for onFill on every fill', () => {
    expect(getMinContrast([colors.onFill], [...tones, colors.accentControl])).toBeGreaterThanOrEqual(4.5);
  });

  it('has 4.5:1 for text on the Material containers', () => {
    expect(
      getMinContrast([colors.text], [colors.primaryContainer, colors.errorContainer]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has 1.2:1 between accentControl and the fills behind it', () => {
    expect(getMinContrast([colors.accentControl], [colors.accent, colors.board])).toBeGreaterThanOrEqual(1.2);
  });

  it('has 3:1 for a player marker on the turf', () => {
    const {turf, turfStripe} = theme.fieldColors;

    expect(getMinContrast([colors.accent], [turf, turfStripe])).toBeGreaterThanOrEqual(3);
  });

  it('has 7:1 for the clock in every tone on the background and every glow', () => {
    const clockColors = TONE_COLORS.map(tone => createClockColor(theme, tone));

    expect(getMinContrast(clockColors, [colors.background, ...glows])).toBeGreaterThanOrEqual(7);
  });

  it('has 7:1 for the digit on the countdown board', () => {
    expect(getContrastRatio(colors.onFill, colors.board)).toBeGreaterThanOrEqual(7);
  });
});
