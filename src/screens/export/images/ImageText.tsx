import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText, type AppTextProps} from '../../../components/AppText';
import {estimateWidthEm} from '../../../domain/text/estimateWidthEm';

const LINE_HEIGHT_EM = 1.25;
/** Room for the overhang of a last italic glyph. */
const OVERHANG_WIDTH = 4;

/** Text in an exported image, which ignores the system font scale. */
export function ImageText({style, ...textProps}: AppTextProps): ReactElement {
  return <AppText {...textProps} allowFontScaling={false} style={[styles.text, style]} />;
}

interface FittedTextProps extends Pick<AppTextProps, 'color' | 'isCentered'> {
  text: string;
  /** Selects the typeface. `estimateWidthEm` knows the condensed ones only. */
  variant: 'title' | 'overline';
  width: number;
  maxFontSize: number;
}

/** One line of the user's own text, in the letter case that was typed, and small enough to show whole. */
export function FittedText({text, width, maxFontSize, ...textProps}: FittedTextProps): ReactElement {
  const fontSize = Math.min(maxFontSize, (width - OVERHANG_WIDTH) / estimateWidthEm(text));
  const lineHeight = Math.round(maxFontSize * LINE_HEIGHT_EM);
  return (
    <ImageText {...textProps} numberOfLines={1} style={[styles.fitted, {width, fontSize, lineHeight}]}>
      {text}
    </ImageText>
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['proportional-nums']},
  fitted: {textTransform: 'none', letterSpacing: 0},
});
