import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {radius, spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {AppText} from './AppText';

/** A clock's phase, as a word on its color. */
export function PhasePill({label, color}: {label: string; color: ToneColor}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors[color]}]}>
      <AppText
        role="status"
        aria-live="polite"
        variant="button"
        color="onFill"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
  },
  label: {fontSize: 18, letterSpacing: 2},
});
