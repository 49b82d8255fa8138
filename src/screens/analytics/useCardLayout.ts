import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useScreenLayout} from '../../components/useScreenLayout';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/layout';

const CARD_BORDER_WIDTH = 1;
const MIN_TWO_COLUMN_WIDTH = 480;
const WIDE_DIAGRAM_WIDTH_FRACTION = 0.44;
const MAX_DIAGRAM_HEIGHT = 420;
/** Of the window's height, so that a whole diagram fits below the header and the filters. */
const MAX_DIAGRAM_HEIGHT_FRACTION = 0.55;

interface CardLayout {
  /** Whether text goes beside the diagram: in landscape, if it fits at the system font scale. */
  isWide: boolean;
  diagramLimits: {maxWidth: number; maxHeight: number};
}

/** Sizes the diagram of a full-width Card in a Screen. It needs no layout pass, so the first frame is complete. */
export function useCardLayout(): CardLayout {
  const {width, height} = useWindowDimensions();
  const {isLandscape, hasColumns, fontScale} = useScreenLayout();
  const {left, right} = useSafeAreaInsets();
  const cardWidth =
    Math.min(width - left - right, hasColumns ? Infinity : MAX_CONTENT_WIDTH) - 2 * spacing.margin;
  const contentWidth = cardWidth - 2 * (spacing.margin + CARD_BORDER_WIDTH);
  const isWide = isLandscape && contentWidth / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return {
    isWide,
    diagramLimits: {
      maxWidth: isWide ? contentWidth * WIDE_DIAGRAM_WIDTH_FRACTION : contentWidth,
      maxHeight: Math.min(MAX_DIAGRAM_HEIGHT, height * MAX_DIAGRAM_HEIGHT_FRACTION),
    },
  };
}
