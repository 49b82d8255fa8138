import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {useScreenLayout} from './useScreenLayout';

it.each([
  [667, 0.82, true],
  [844, 1, false],
  [844, 1.35, true],
])('at height %i and font scale %d, isShort is %s', async (height, fontScale, expectedIsShort) => {
  Dimensions.set({window: {width: 375, height, scale: 2, fontScale}});

  const {result} = await renderHook(useScreenLayout);

  expect(result.current.isShort).toBe(expectedIsShort);
});
