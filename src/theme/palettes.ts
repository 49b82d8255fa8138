export interface Palette {
  id: number;
  name: string;
  /** The accent of the dark variant. The light variant darkens it. */
  accent: string;
  /** Hue (0-360) and saturation (0-100) of backgrounds, cards and text. */
  neutral: {hue: number; saturation: number};
}

export const DEFAULT_PALETTE: Palette = {
  id: 1,
  name: 'Volt',
  accent: '#c8f531',
  neutral: {hue: 210, saturation: 19},
};

export const PALETTES: readonly Palette[] = [DEFAULT_PALETTE];

export function getPalette(themeId: number): Palette {
  return PALETTES.find(palette => palette.id === themeId) ?? DEFAULT_PALETTE;
}
