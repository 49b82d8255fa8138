import {type ReactElement, type ReactNode, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';

const DELETE_THRESHOLD = 96;

interface Props {
  onDelete: () => void;
  /** The corner radius of the row. */
  borderRadius?: number;
  children: ReactNode;
}

/** Calls `onDelete` after a swipe to the left. The screen must also offer a visible way to delete. */
export function SwipeToDelete({onDelete, borderRadius, children}: Props): ReactElement {
  const {colors} = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The row stays mounted when the delete fails or the list recycles it.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableWillOpen={handleOpen}
      containerStyle={{borderRadius}}
      renderRightActions={() => (
        <View style={[styles.action, {borderRadius, backgroundColor: colors.error}]}>
          <Icon name="trash-can-outline" color="onFill" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the fill from showing along the row's antialiased edge.
  action: {
    flex: 1,
    margin: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.section,
  },
});
