import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive slices look like one card with dividers. */
export function CardSlice({isFirst, isLast, children}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.card, borderColor: colors.outline},
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden'},
  first: {marginTop: spacing.small, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
