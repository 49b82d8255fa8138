import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import type {ColorName} from '../theme/createColors';
import {type TextVariant, textVariants} from '../theme/typography';
import {useAppTheme} from '../theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
});
