import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ColorName, ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {Backdrop} from './Backdrop';
import {layoutStyles} from './layoutStyles';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, under the thumb. It holds the primary action. */
  footer?: ReactNode;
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
  isScrollable = true,
  isFullWidth,
  backdropColor,
  fill = 'background',
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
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
      {backdropColor && <Backdrop color={backdropColor} />}
      <View style={columnStyle}>{header}</View>
      {isScrollable ? (
        <ScrollView
          // Otherwise iOS drags content that fits, which cancels a tap that slips.
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, layoutStyles.fill]}>{children}</View>
      )}
      {footer ? <View style={[columnStyle, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  column: {paddingHorizontal: spacing.margin, gap: spacing.gap},
  scrollContent: {flexGrow: 1},
  footer: {paddingTop: spacing.gap},
});
