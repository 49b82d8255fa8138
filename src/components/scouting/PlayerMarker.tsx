import type {ReactElement} from 'react';
import {StyleSheet, Text, View, type ViewStyle} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';

import type {Marker} from '../../domain/scouting/markers';
import {radius as cornerRadius} from '../../theme/layout';
import {fontFamilies} from '../../theme/typography';
import {useAppTheme} from '../../theme/useAppTheme';

const ENTERING_ANIMATION = ZoomIn.duration(120);

function getBoxStyle({center, radius}: Marker): ViewStyle {
  return {left: center.x - radius, top: center.y - radius, width: 2 * radius, height: 2 * radius};
}

/** A child of a FieldDiagram. */
export function PlayerMarker(marker: Marker): ReactElement {
  return (
    <View aria-hidden style={[styles.box, getBoxStyle(marker)]}>
      <PlayerDisc {...marker} />
    </View>
  );
}

/** Grows into view when it is mounted. */
export function AnimatedPlayerMarker(marker: Marker): ReactElement {
  return (
    <Animated.View aria-hidden entering={ENTERING_ANIMATION} style={[styles.box, getBoxStyle(marker)]}>
      <PlayerDisc {...marker} />
    </Animated.View>
  );
}

/** An eliminated player's disc is hollow and has a badge. */
function PlayerDisc({player, radius}: Marker): ReactElement {
  const {colors, fieldColors} = useAppTheme();
  const discStyle = {
    borderWidth: radius / 8,
    borderColor: player.eliminated ? fieldColors.danger : fieldColors.markerOutline,
    backgroundColor: player.eliminated ? fieldColors.markerOutline : colors.accent,
  };
  const numberStyle = {
    fontSize: 1.35 * radius,
    lineHeight: 1.62 * radius,
    color: player.eliminated ? fieldColors.danger : colors.onFill,
  };
  return (
    <>
      <View style={[styles.circle, StyleSheet.absoluteFill, discStyle]}>
        <Text allowFontScaling={false} style={[styles.number, numberStyle]}>
          {player.slot}
        </Text>
      </View>
      {player.eliminated && (
        <View style={[styles.box, {top: -0.3 * radius, right: -0.35 * radius}]}>
          <EliminationBadge size={1.05 * radius} isOnBreak={player.elimPhase === 'break'} />
        </View>
      )}
    </>
  );
}

/** A cross in a circle: filled for an elimination on the break, outlined for a later one. */
export function EliminationBadge({size, isOnBreak}: {size: number; isOnBreak: boolean}): ReactElement {
  const {danger, markerOutline} = useAppTheme().fieldColors;
  const [fill, crossColor] = isOnBreak ? [danger, markerOutline] : [markerOutline, danger];
  const badgeStyle = {
    width: size,
    height: size,
    borderWidth: size / 12,
    borderColor: danger,
    backgroundColor: fill,
  };
  const barStyle = {width: 0.58 * size, height: 0.14 * size, backgroundColor: crossColor};
  return (
    <View style={[styles.circle, badgeStyle]}>
      <View style={[styles.box, barStyle, {transform: [{rotate: '45deg'}]}]} />
      <View style={[styles.box, barStyle, {transform: [{rotate: '-45deg'}]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', pointerEvents: 'none'},
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.pill},
  number: {fontFamily: fontFamilies.condensedBold, includeFontPadding: false},
});
