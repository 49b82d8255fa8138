import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FittedLabel} from '../../../components/FittedLabel';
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
    <View aria-live="polite" style={styles.status}>
      <FittedLabel
        variant="bodyStrong"
        color={titleColor}
        isCentered={false}
        maxLineCount={1}
        style={styles.title}
      >
        {title}
      </FittedLabel>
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
  status: {flexGrow: 1, flexShrink: 1, flexBasis: '35%'},
  title: {fontSize: 15, lineHeight: 20},
  narrowHint: {fontFamily: fontFamilies.condensedSemiBold},
});
