import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import type {ToneColor} from '../../../theme/createColors';

interface Props {
  title: string;
  titleColor?: ToneColor;
  hint: string;
}

/** Exactly two lines, so that the field above never changes its size between taps. */
export function StatusText({title, titleColor, hint}: Props): ReactElement {
  return (
    <View aria-live="polite" style={layoutStyles.fill}>
      <AppText variant="bodyStrong" color={titleColor} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {fontSize: 15, lineHeight: 20},
});
