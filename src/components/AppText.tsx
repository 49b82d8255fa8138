import type {ReactElement} from 'react';
import {PixelRatio, StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {getMaxFontScale, type TextVariant, textVariants} from '../theme/typography';
import {useAppTheme} from '../theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  const {lineHeight, ...textStyle} = StyleSheet.flatten<TextStyle>([textVariants[variant], style]);
  const maxFontScale = getMaxFontScale(textStyle.fontSize ?? textVariants[variant].fontSize);
  const isScaleCapped = textProps.allowFontScaling !== false && PixelRatio.getFontScale() > maxFontScale;
  // Android does not cap a line height. iOS does not shrink one, and fits the text at 4 pt if it exceeds the view.
  const usesNaturalLineHeight = isScaleCapped || textProps.adjustsFontSizeToFit;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles.text,
        {color: colors[color]},
        isCentered && styles.centered,
        textStyle,
        !usesNaturalLineHeight && {lineHeight},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
});
