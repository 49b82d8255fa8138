import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {spacing} from '../theme/layout';
import {layoutStyles} from './layoutStyles';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** Makes both groups share the spare height while they are stacked. */
  fillsHeight?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Two groups, side by side when the layout `hasColumns` and stacked otherwise. A rotation remounts neither. */
export function AdaptiveColumns({first, second, fillsHeight, style}: Props): ReactElement {
  const {hasColumns} = useScreenLayout();
  const groupStyle = [styles.stack, fillsHeight && styles.grow, hasColumns && layoutStyles.halfColumn];
  return (
    <View style={[styles.stack, styles.grow, hasColumns && styles.columns, style]}>
      <View style={groupStyle}>{first}</View>
      <View style={groupStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.gap},
  grow: {flexGrow: 1},
  columns: {flexDirection: 'row'},
});
