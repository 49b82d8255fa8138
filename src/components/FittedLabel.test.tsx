import {render, screen} from '@testing-library/react-native';

import {FittedLabel} from './FittedLabel';

it.each([
  ['Elimination', 1],
  ['Reset Point', 2],
  ['Go to 10 seconds', 2],
])('gives "%s" at most %i lines, so that no word can break', async (label, expectedLineCount) => {
  await render(<FittedLabel>{label}</FittedLabel>);

  expect(screen.getByText(label)).toHaveProp('numberOfLines', expectedLineCount);
});
