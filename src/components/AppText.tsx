import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';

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
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize ?? textVariants[variant].fontSize)}
      {...textProps}
      style={[
        styles.text,
        {color: colors[color]},
        isCentered && styles.centered,
        textStyle,
        // A line height does not shrink. If rounding makes it exceed the view, iOS fits the text at 4 pt.
        !textProps.adjustsFontSizeToFit && {lineHeight},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
});
