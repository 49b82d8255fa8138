import {useWindowDimensions} from 'react-native';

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
}

/** A large system font makes a window count as smaller. */
export function useScreenLayout(): ScreenLayout {
  const {width, height, fontScale} = useWindowDimensions();
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return {
    isLandscape: width > height,
    isShort,
    isTall: height / fontScale >= MIN_TALL_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    hasColumns: isShort && width / fontScale >= MIN_TWO_COLUMN_WIDTH,
  };
}
