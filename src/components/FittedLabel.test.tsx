import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {FittedLabel} from './FittedLabel';

beforeEach(() => Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 2}}));

it.each([
  ['Elimination', 1],
  ['Reset Point', 2],
  ['Go to 10 seconds', 2],
])(
  'gives "%s" at most %i lines at font scale 2, so that no word can break',
  async (label, expectedLineCount) => {
    await render(<FittedLabel>{label}</FittedLabel>);

    expect(screen.getByText(label)).toHaveProp('numberOfLines', expectedLineCount);
  },
);
