import {render, screen} from '@testing-library/react-native';
import {PixelRatio, StyleSheet} from 'react-native';

import {AppText} from './AppText';

it('omits the line height of text that shrinks to fit', async () => {
  await render(
    <AppText adjustsFontSizeToFit style={styles.label}>
      Undo
    </AppText>,
  );

  expect(StyleSheet.flatten(screen.getByText('Undo').props.style)).not.toHaveProperty('lineHeight');
});

it('omits the line height of text whose scale is capped', async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.5);

  await render(<AppText variant="display">Match</AppText>);

  expect(StyleSheet.flatten(screen.getByText('Match').props.style)).not.toHaveProperty('lineHeight');
});

it.each([
  ['label', 2],
  ['body', 2],
  ['button', 1.65],
  ['display', 1],
])('lets variant "%s" grow by a factor of %d at most', async (variant, expectedScale) => {
  await render(<AppText variant={variant}>Match</AppText>);

  expect(screen.getByText('Match')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

const styles = StyleSheet.create({label: {lineHeight: 16}});
