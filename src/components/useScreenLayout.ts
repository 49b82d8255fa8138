import {useWindowDimensions} from 'react-native';

import {clampToRange} from '../domain/range';
import {MAX_FONT_SCALE} from '../theme/typography';

const MIN_REGULAR_HEIGHT = 740;
const MIN_TALL_HEIGHT = 1000;
const MIN_REGULAR_WIDTH = 360;
const MIN_TWO_COLUMN_WIDTH = 640;

interface ScreenLayout {
  isLandscape: boolean;
  isShort: boolean;
  /** True for a tablet in portrait. */
  isTall: boolean;
  isNarrow: boolean;
  /** True for a phone in landscape that is as wide as two phones in portrait. */
  hasColumns: boolean;
  /** The factor by which text containers grow. It is at least 1, because controls do not shrink with a small font. */
  fontScale: number;
}

/** A large system font makes a window count as smaller. */
export function useScreenLayout(): ScreenLayout {
  const {width, height, fontScale: systemFontScale} = useWindowDimensions();
  const fontScale = clampToRange(systemFontScale, {min: 1, max: MAX_FONT_SCALE});
  const isLandscape = width > height;
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return {
    isLandscape,
    isShort,
    isTall: height / fontScale >= MIN_TALL_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    hasColumns: isShort && width / fontScale >= MIN_TWO_COLUMN_WIDTH,
    fontScale,
  };
}
