import {fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {getContrastRatio} from '../theme/colorMath';
import {createTheme} from '../theme/createTheme';
import {DEFAULT_PALETTE} from '../theme/palettes';
import {ClockDigits} from './ClockDigits';

const LIGHT_THEME = createTheme(DEFAULT_PALETTE, false);

async function getDigitColor(props) {
  await render(
    <ThemeProvider theme={LIGHT_THEME}>
      <ClockDigits text="7" accessibilityLabel="Clock" {...props} />
    </ThemeProvider>,
  );
  await fireEvent(screen.getByLabelText('Clock, 7'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 120}},
  });
  return StyleSheet.flatten(screen.getByText('7').props.style).color;
}

it('draws a timer in a phase color at 7:1 on the background', async () => {
  const color = await getDigitColor({color: 'break'});

  expect(getContrastRatio(color, LIGHT_THEME.colors.background)).toBeGreaterThanOrEqual(7);
});

it('leaves onFill unchanged', async () => {
  expect(await getDigitColor({color: 'onFill'})).toBe('#ffffff');
});

it('draws a score in the exact team color', async () => {
  expect(await getDigitColor({color: 'teamA', role: 'none'})).toBe(LIGHT_THEME.colors.teamA);
});
