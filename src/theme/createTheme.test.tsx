import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {createTheme} from './createTheme';
import {DEFAULT_PALETTE} from './palettes';

it('generates the design tokens for Volt in dark', () => {
  expect(createTheme(DEFAULT_PALETTE, true).colors).toMatchObject({
    background: '#0b0e11',
    card: '#151a1f',
    control: '#1f262d',
    outline: '#2b343d',
    text: '#f3f6f8',
    secondaryText: '#9aa7b3',
    accent: '#c8f531',
    board: '#c8f531',
    teamA: '#ff5a52',
    teamB: '#4da3ff',
    live: '#43d98b',
    break: '#ffb52e',
  });
});

it.each([
  ['dark', MD3DarkTheme],
  ['light', MD3LightTheme],
])("replaces every default color of Paper's %s theme", (_, defaultTheme) => {
  const {colors} = createTheme(DEFAULT_PALETTE, defaultTheme.dark);

  const defaultRoles = Object.keys(defaultTheme.colors).filter(role =>
    [undefined, defaultTheme.colors[role]].includes(colors[role]),
  );

  expect(defaultRoles).toEqual([]);
});
