import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 360;

interface ScreenLayout {
  isLandscape: boolean;
  isShort: boolean;
  isNarrow: boolean;
}

/** A large system font makes a window count as smaller. */
export function useScreenLayout(): ScreenLayout {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isLandscape: width > height,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  };
}
