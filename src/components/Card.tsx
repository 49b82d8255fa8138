import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, {backgroundColor: colors.card, borderColor: colors.outline}, style]}
    />
  );
}

export function TouchableCard({style, ...touchableProps}: TouchableProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable fill="card" {...touchableProps} style={[styles.card, {borderColor: colors.outline}, style]} />
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.margin, borderWidth: 1, borderRadius: radius.card},
});
