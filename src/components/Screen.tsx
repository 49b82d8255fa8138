import {type ReactElement, type ReactNode, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ColorName, ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {Backdrop} from './Backdrop';
import {FormScrollView} from './FormScrollView';
import {layoutStyles} from './layoutStyles';
import {ScreenBar} from './ScreenBar';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, under the thumb. It holds the primary action. */
  footer?: ReactNode;
  /** The space above the footer. */
  footerGap?: number;
  /** Pass false when the content is a list, or lays itself out to fill the screen. */
  isScrollable?: boolean;
  /** Removes the maximum content width, for landscape clocks and boards. */
  isFullWidth?: boolean;
  backdropColor?: ToneColor;
  fill?: ColorName;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, margins, maximum width and scrolling. */
export function Screen({
  header,
  footer,
  footerGap = spacing.gap,
  isScrollable = true,
  isFullWidth,
  backdropColor,
  fill = 'background',
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  // A tap that changes the phase is answered first. The decoration follows in a later render.
  const deferredBackdropColor = useDeferredValue(backdropColor);
  const frameStyle = {
    backgroundColor: colors[fill],
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.gap),
    paddingLeft: insets.left,
  };
  const columnStyle = [styles.column, !isFullWidth && layoutStyles.contentColumn];

  return (
    <View style={[styles.frame, frameStyle]}>
      {deferredBackdropColor && <Backdrop color={deferredBackdropColor} />}
      <ScreenBar style={columnStyle}>{header}</ScreenBar>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={[columnStyle, styles.scrollContent]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[columnStyle, layoutStyles.fill]}>{children}</View>
      )}
      <ScreenBar style={[columnStyle, {paddingTop: footerGap}]}>{footer}</ScreenBar>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  column: {paddingHorizontal: spacing.margin, gap: spacing.gap},
  scrollContent: {flexGrow: 1},
});
