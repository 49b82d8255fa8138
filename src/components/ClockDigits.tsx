import {type ReactElement, useMemo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Size} from '../domain/field/geometry';
import {createClockColor} from '../theme/backdropColors';
import {type ColorName, isToneColor} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';
import {AppText} from './AppText';
import {useMeasuredSize} from './useMeasuredSize';

// Metrics of Barlow Condensed Bold with tabular figures, in em.
const DIGIT_WIDTH = 0.5;
const COLON_WIDTH = 0.28;
const DIGIT_HEIGHT = 0.8;
const LINE_HEIGHT = 1.2;
const DIGIT_CENTER_FROM_TOP = 0.65;

interface Props {
  text: string;
  /** The longest text that the clock shows, so that the digits keep their size from 10:00 to 9:59. */
  longestText?: string;
  /** Announced before the text, for example "Game clock". */
  accessibilityLabel: string;
  /** Pass "none" for a number that is not a time. */
  role?: 'timer' | 'none';
  /** A timer in a tone color is adjusted to a contrast of 7:1. */
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Centers the glyphs rather than the line box, which keeps its full height because phones clip a shorter one. */
function computeTextLayout(text: string, {width, height}: Size) {
  const textWidthEm = [...text].reduce(
    (sum, character) => sum + (character === ':' ? COLON_WIDTH : DIGIT_WIDTH),
    0,
  );
  const fontSize = Math.max(1, Math.floor(Math.min(width / textWidthEm, height / DIGIT_HEIGHT)));
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT);
  return {
    font: {fontSize, lineHeight},
    // The frame is wider than the view, so that rounding never truncates the text.
    frame: {
      top: height / 2 - fontSize * DIGIT_CENTER_FROM_TOP,
      left: -fontSize / 4,
      width: width + fontSize / 2,
      height: lineHeight,
    },
  };
}

/** Digits at the largest size that fits the view, which fills its parent unless `style` sizes it. */
export function ClockDigits({
  text,
  longestText = '',
  accessibilityLabel,
  role = 'timer',
  color = 'text',
  style = styles.fill,
}: Props): ReactElement {
  const theme = useAppTheme();
  const digitColor = useMemo(
    () => (role === 'timer' && isToneColor(color) ? createClockColor(theme, color) : theme.colors[color]),
    [theme, role, color],
  );
  const [size, handleLayout] = useMeasuredSize();
  const layout = size && computeTextLayout(longestText.length > text.length ? longestText : text, size);
  return (
    <View
      accessible
      role={role}
      aria-label={`${accessibilityLabel}, ${text}`}
      onLayout={handleLayout}
      style={[styles.digits, style]}
    >
      {layout && (
        <View style={[styles.frame, layout.frame]}>
          <AppText
            variant="number"
            isCentered
            allowFontScaling={false}
            numberOfLines={1}
            style={[layout.font, {color: digitColor}]}
          >
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {alignSelf: 'stretch', overflow: 'hidden'},
  fill: {flex: 1, minHeight: 48},
  frame: {position: 'absolute'},
});
