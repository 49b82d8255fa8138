/** The three flat tones that shade an inflatable. */
export interface BunkerColors {
  dark: string;
  medium: string;
  light: string;
}

export interface FieldColors {
  turf: string;
  turfStripe: string;
  /** The ground outside the boundary, where a view is larger than the field. */
  surround: string;
  grid: string;
  /** The center line, start stations and gaps. */
  line: string;
  bunker: BunkerColors;
  farBunker: BunkerColors;
  bunkerShadow: string;
  label: string;
  /** Translucent turf, which fades the lines that cross a label. */
  labelBackground: string;
  /** Zones take these in turn. */
  zones: readonly string[];
  /** A selection ring, or the target under a drag. */
  highlight: string;
  laneKill: string;
  laneNoEffect: string;
  secondary: string;
  /** An eliminated player, or an item with an error. */
  danger: string;
  /** The border that separates a marker from the turf, and the fill of a hollow marker. */
  markerOutline: string;
}

const DARK_FIELD_COLORS: FieldColors = {
  turf: '#152a1e',
  turfStripe: '#183123',
  surround: '#101d16',
  grid: '#223b2c',
  line: '#82988b',
  bunker: {dark: '#74828f', medium: '#a3b0bc', light: '#ccd6de'},
  farBunker: {dark: '#495a5c', medium: '#637475', light: '#7d8d8c'},
  bunkerShadow: '#0c1a12',
  label: '#f3f6f8',
  labelBackground: '#162d20cc',
  zones: ['#4da3ff', '#b79cff', '#ffb52e', '#43d9c8'],
  highlight: '#ffffff',
  laneKill: '#ffb52e',
  laneNoEffect: '#b9c4c0',
  secondary: '#4da3ff',
  danger: '#ff6b63',
  markerOutline: '#0b0e11',
};

const LIGHT_FIELD_COLORS: FieldColors = {
  turf: '#d0e4c4',
  turfStripe: '#d9ead0',
  surround: '#bfd5b3',
  grid: '#c2d7b7',
  line: '#5d7060',
  bunker: {dark: '#47525e', medium: '#667380', light: '#8d99a6'},
  farBunker: {dark: '#82928c', medium: '#96a5a0', light: '#adbab5'},
  bunkerShadow: '#afc5a5',
  label: '#11161a',
  labelBackground: '#d4e7cacc',
  zones: ['#1463c7', '#6a3fd1', '#8a5700', '#0b7068'],
  highlight: '#11161a',
  laneKill: '#8a5700',
  laneNoEffect: '#4d5a52',
  secondary: '#125bb8',
  danger: '#b9211a',
  markerOutline: '#ffffff',
};

/** The field looks the same in every theme. Player markers use the theme's accent. */
export function createFieldColors(isDark: boolean): FieldColors {
  return isDark ? DARK_FIELD_COLORS : LIGHT_FIELD_COLORS;
}
