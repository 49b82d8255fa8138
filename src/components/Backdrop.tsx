import {memo, useContext, useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {createBackdropColors} from '../theme/backdropColors';
import type {ToneColor} from '../theme/createColors';
import {useAppTheme} from '../theme/useAppTheme';
import {BackdropMotionContext} from './backgrounds/BackdropMotionContext';
import {Glow} from './backgrounds/Glow';
import {Pattern} from './backgrounds/Pattern';
import {layoutStyles} from './layoutStyles';

const GLOW_RADIUS = 440;
/** The share of the window's height that lies above the digits of a clock screen. */
const PATTERN_HEIGHT_RATIO = 0.24;

interface Props {
  color: ToneColor;
  /** The height of the pattern and the radius of the glow, for a backdrop that is smaller than a screen. */
  size?: number;
  isStatic?: boolean;
}

/** The theme's pattern over a glow, in the top right corner of its parent. */
export const Backdrop = memo(function Backdrop({color, size, isStatic}: Props) {
  const theme = useAppTheme();
  const {height: windowHeight} = useWindowDimensions();
  const isMotionEnabled = useContext(BackdropMotionContext);
  const {glow, pattern} = useMemo(() => createBackdropColors(theme, color), [theme, color]);
  return (
    <View aria-hidden style={layoutStyles.overlay}>
      <Glow color={glow} radius={size ?? GLOW_RADIUS} />
      <Pattern
        name={theme.palette.pattern}
        color={pattern}
        height={size ?? windowHeight * PATTERN_HEIGHT_RATIO}
        isAnimated={isMotionEnabled && !isStatic}
      />
    </View>
  );
});
