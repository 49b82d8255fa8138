import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {ToneColor} from '../../../theme/createColors';
import {useAppTheme} from '../../../theme/useAppTheme';
import type {PositionedBadge} from './badges';

const MIN_FILLED_WEIGHT = 0.5;
const CAPTION_WIDTH = 84;

interface Props {
  badge: PositionedBadge;
  radius: number;
  color: ToneColor;
}

export function BadgeView({badge: {center, text, caption, weight}, radius, color}: Props): ReactElement {
  const {colors, fieldColors} = useAppTheme();
  const isFilled = weight >= MIN_FILLED_WEIGHT;
  const contentColor = isFilled ? 'onFill' : color;
  const circleStyle = {
    left: center.x - radius,
    top: center.y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    borderColor: colors[color],
    backgroundColor: isFilled ? colors[color] : fieldColors.markerOutline,
  };
  const captionStyle = {left: center.x - CAPTION_WIDTH / 2, top: center.y + radius};
  return (
    <>
      <View style={[styles.badge, circleStyle]}>
        {text === null ? (
          <Icon name="run" size={1.3 * radius} color={contentColor} />
        ) : (
          <AppText
            variant="numberSmall"
            color={contentColor}
            allowFontScaling={false}
            style={getFontStyle(text, radius)}
          >
            {text}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <View style={[styles.caption, captionStyle]}>
          <AppText
            variant="label"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.captionText, {backgroundColor: fieldColors.turf}]}
          >
            {caption}
          </AppText>
        </View>
      )}
    </>
  );
}

/** Shrinks with the length of `text`, so that "100%" fits in the circle. */
function getFontStyle(text: string, radius: number): {fontSize: number; lineHeight: number} {
  const fontSize = radius * Math.min(1, 2.8 / text.length);
  return {fontSize, lineHeight: 1.2 * fontSize};
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', alignItems: 'center', justifyContent: 'center', borderWidth: 1.5},
  caption: {position: 'absolute', width: CAPTION_WIDTH, alignItems: 'center', paddingTop: 2},
  captionText: {paddingHorizontal: 4, borderRadius: 4, overflow: 'hidden'},
});
