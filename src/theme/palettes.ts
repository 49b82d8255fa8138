export type PatternName =
  | 'streams'
  | 'splatter'
  | 'drips'
  | 'hopper'
  | 'netting'
  | 'doritos'
  | 'snake'
  | 'lanes'
  | 'horn'
  | 'chevrons'
  | 'tiger';

interface PaletteVariant {
  /** Cards, controls, outlines and text take their hue from it. */
  background: string;
  accent: string;
  /** The color of the backdrop's pattern and glow. */
  paint: string;
}

export interface Palette {
  /** Stored as `Settings.themeId`, so it never changes. */
  id: number;
  name: string;
  pattern: PatternName;
  dark: PaletteVariant;
  light: PaletteVariant;
}

// prettier-ignore
export const PALETTES: readonly [Palette, ...Palette[]] = [
  {id: 1,  name: 'Volt',        pattern: 'streams',  dark: {background: '#0b0e11', accent: '#c8f531', paint: '#c8f531'}, light: {background: '#f2f5f7', accent: '#1f8400', paint: '#c8f531'}},
  {id: 2,  name: 'Hot Pink',    pattern: 'splatter', dark: {background: '#170a12', accent: '#ff6ab8', paint: '#ff4fae'}, light: {background: '#fdf0f6', accent: '#d1006f', paint: '#ff4fae'}},
  {id: 3,  name: 'Glacier',     pattern: 'horn',     dark: {background: '#06141c', accent: '#6fdcff', paint: '#4fd2ff'}, light: {background: '#e6f5fc', accent: '#006c9e', paint: '#4fd2ff'}},
  {id: 4,  name: 'Blaze',       pattern: 'doritos',  dark: {background: '#150d07', accent: '#ff8c3a', paint: '#ff7a29'}, light: {background: '#f5f3ee', accent: '#c93c00', paint: '#ff7a29'}},
  {id: 5,  name: 'Netting',     pattern: 'netting',  dark: {background: '#050607', accent: '#eef1f5', paint: '#aab2bd'}, light: {background: '#f4f5f6', accent: '#1b1f26', paint: '#aab2bd'}},
  {id: 6,  name: 'Ultraviolet', pattern: 'lanes',    dark: {background: '#110a22', accent: '#b99cff', paint: '#9a6bff'}, light: {background: '#f3efff', accent: '#6d1fff', paint: '#9a6bff'}},
  {id: 7,  name: 'Yellow Fill', pattern: 'drips',    dark: {background: '#121004', accent: '#ffdc2e', paint: '#ffc400'}, light: {background: '#fff6c2', accent: '#302a12', paint: '#ffd60a'}},
  {id: 8,  name: 'Woodland',    pattern: 'tiger',    dark: {background: '#0d170a', accent: '#9fd672', paint: '#6fbf3f'}, light: {background: '#ebf2dd', accent: '#2c5a1c', paint: '#6fbf3f'}},
  {id: 9,  name: 'Crimson',     pattern: 'snake',    dark: {background: '#1e070a', accent: '#ff6b72', paint: '#ff2f45'}, light: {background: '#fff1f0', accent: '#cc0a2b', paint: '#ff2f45'}},
  {id: 10, name: 'Lagoon',      pattern: 'hopper',   dark: {background: '#031a19', accent: '#2ee8c8', paint: '#14e0c0'}, light: {background: '#dff8f2', accent: '#00756b', paint: '#45dcc8'}},
  {id: 11, name: 'Cobalt',      pattern: 'chevrons', dark: {background: '#070f33', accent: '#7ca8ff', paint: '#3d74ff'}, light: {background: '#eaf0ff', accent: '#1447f5', paint: '#3d74ff'}},
  {id: 12, name: 'Desert',      pattern: 'snake',    dark: {background: '#1d160d', accent: '#e8c58f', paint: '#e0a85c'}, light: {background: '#f7ecd8', accent: '#7d4318', paint: '#e0a85c'}},
  {id: 13, name: 'Miami',       pattern: 'drips',    dark: {background: '#190930', accent: '#2fe6f2', paint: '#ff45b5'}, light: {background: '#ffecf6', accent: '#00708a', paint: '#ff45b5'}},
  {id: 14, name: 'Toxic',       pattern: 'splatter', dark: {background: '#040a05', accent: '#45f556', paint: '#39f246'}, light: {background: '#e6fcd9', accent: '#6b16b8', paint: '#7ae85c'}},
  {id: 15, name: 'Gold Cup',    pattern: 'hopper',   dark: {background: '#0a1426', accent: '#f7c548', paint: '#4d8dff'}, light: {background: '#fbf4df', accent: '#14306e', paint: '#ffbe1f'}},
  {id: 16, name: 'Sunset',      pattern: 'horn',     dark: {background: '#260c22', accent: '#ffa585', paint: '#ff8a3d'}, light: {background: '#ffeee0', accent: '#b80f5a', paint: '#ff8a3d'}},
  {id: 17, name: 'Midnight',    pattern: 'streams',  dark: {background: '#04050f', accent: '#c3ccff', paint: '#6a7bff'}, light: {background: '#e9ebf7', accent: '#33259c', paint: '#6a7bff'}},
  {id: 18, name: 'Melon',       pattern: 'tiger',    dark: {background: '#051c11', accent: '#ff8aa1', paint: '#2fd672'}, light: {background: '#e6f9e8', accent: '#c9124a', paint: '#2fd672'}},
  {id: 19, name: 'Tiger',       pattern: 'tiger',    dark: {background: '#080605', accent: '#ffab1a', paint: '#ff7300'}, light: {background: '#ffe9cf', accent: '#3b1d08', paint: '#ff9500'}},
  {id: 20, name: 'Mint',        pattern: 'doritos',  dark: {background: '#131b1c', accent: '#a6f5d0', paint: '#4fe6a8'}, light: {background: '#f0faf5', accent: '#007a4a', paint: '#4fe6a8'}},
  {id: 21, name: 'Grape',       pattern: 'hopper',   dark: {background: '#1f0a2e', accent: '#e58aff', paint: '#c04bff'}, light: {background: '#f8eafd', accent: '#9a12c4', paint: '#c04bff'}},
  {id: 22, name: 'Referee',     pattern: 'chevrons', dark: {background: '#16181b', accent: '#fff27a', paint: '#b9c0ca'}, light: {background: '#eef0f3', accent: '#a80f14', paint: '#b9c0ca'}},
  {id: 23, name: 'Deep Sea',    pattern: 'netting',  dark: {background: '#021b2b', accent: '#ff9470', paint: '#14b4e6'}, light: {background: '#dcf2f6', accent: '#b8340f', paint: '#14b4e6'}},
  {id: 24, name: 'Laser',       pattern: 'chevrons', dark: {background: '#070409', accent: '#ff66f0', paint: '#ff2bd9'}, light: {background: '#f6f4f8', accent: '#b5009e', paint: '#ff2bd9'}},
  {id: 25, name: 'Storm',       pattern: 'doritos',  dark: {background: '#141c27', accent: '#a9c7e8', paint: '#6f9fd1'}, light: {background: '#e6ecf2', accent: '#2f5378', paint: '#6f9fd1'}},
  {id: 26, name: 'Gumball',     pattern: 'snake',    dark: {background: '#0c1a2e', accent: '#ffb3de', paint: '#45c8ff'}, light: {background: '#e3f3ff', accent: '#b3128a', paint: '#45c8ff'}},
  {id: 27, name: 'Copper',      pattern: 'lanes',    dark: {background: '#1b100c', accent: '#f0a878', paint: '#ff7a3d'}, light: {background: '#f6eeea', accent: '#0a4f4f', paint: '#e8854a'}},
  {id: 28, name: 'Slime',       pattern: 'drips',    dark: {background: '#1b0f3a', accent: '#a3f73b', paint: '#8b45ff'}, light: {background: '#f0fad2', accent: '#00702e', paint: '#a3e619'}},
  {id: 29, name: 'Sky Ball',    pattern: 'splatter', dark: {background: '#0f1114', accent: '#38b6ff', paint: '#ff5e14'}, light: {background: '#fff6ea', accent: '#0062d1', paint: '#ffa31a'}},
  {id: 30, name: 'Merlot',      pattern: 'streams',  dark: {background: '#290a16', accent: '#ffd9cf', paint: '#ff5c8a'}, light: {background: '#f9e8e8', accent: '#7a1238', paint: '#ff5c8a'}},
];

export const DEFAULT_PALETTE = PALETTES[0];

export function getPalette(themeId: number): Palette {
  return PALETTES.find(palette => palette.id === themeId) ?? DEFAULT_PALETTE;
}
