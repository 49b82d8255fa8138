import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../../theme/createColors';
import {radius} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {layoutStyles} from '../layoutStyles';

/** A decorative horizontal bar. `share` is 0-1. */
export function ShareBar({share, color = 'accent'}: {share: number; color?: ToneColor}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={[styles.track, {backgroundColor: colors.outline}]}>
      <View style={[layoutStyles.fill, {width: `${share * 100}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 7, borderRadius: radius.pill, overflow: 'hidden'},
});
