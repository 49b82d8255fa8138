import {StyleSheet} from 'react-native';

import {MAX_CONTENT_WIDTH} from '../theme/layout';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  pressed: {opacity: 0.65},
  /** One of two equal columns. With `flex: 1`, Yoga would add a minimum width to the column's share. */
  halfColumn: {flexGrow: 1, flexShrink: 1, flexBasis: '50%'},
  contentColumn: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  /** Covers the parent and passes all touches through. */
  overlay: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
