import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {ToneColor} from '../../../theme/createColors';
import {fontFamilies} from '../../../theme/typography';

interface Props {
  title: string;
  titleColor?: ToneColor;
  hint: string;
}

/** Exactly two lines, so that the field above never changes its size between taps. */
export function StatusText({title, titleColor, hint}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();
  return (
    <View aria-live="polite" style={layoutStyles.fill}>
      <AppText variant="bodyStrong" color={titleColor} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && styles.narrowHint}
      >
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {fontSize: 15, lineHeight: 20},
  narrowHint: {fontFamily: fontFamilies.condensedSemiBold},
});
