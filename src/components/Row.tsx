import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing} from '../theme/layout';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = spacing.small,
  align = 'center',
  justify,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View {...viewProps} style={[styles.row, {gap, alignItems: align, justifyContent: justify}, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
