import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';

import {COUNTDOWN_MS} from '../domain/cues/cue';
import {getCountdownSeconds} from '../domain/time/duration';
import {spacing} from '../theme/layout';
import {useAppTheme} from '../theme/useAppTheme';
import {AppText} from './AppText';
import {ClockDigits} from './ClockDigits';
import {PulseView} from './PulseView';
import {Screen} from './Screen';
import {SegmentBar} from './SegmentBar';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  remainingSeconds: number;
  header: ReactNode;
  /** The controls. The screen is filled with the accent, so they use `onFill` and `accentControl`. */
  children: ReactNode;
}

/** The full-screen board for the last 10 s before a horn. A paused countdown shows its clock's ordinary screen. */
export function BoardCountdown({remainingSeconds, header, children}: Props): ReactElement {
  const {dark} = useAppTheme();
  const {isLandscape, isShort, isTall} = useScreenLayout();
  return (
    <Screen fill="board" header={header} isScrollable={false} isFullWidth={isLandscape}>
      <StatusBar barStyle={dark ? 'dark-content' : 'light-content'} />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={[styles.board, !isShort && styles.tallBoard]}>
          <AppText role="status" variant="button" color="onFill" isCentered style={styles.caption}>
            Get ready
          </AppText>
          <PulseView value={remainingSeconds} style={[styles.digit, isTall && styles.largeDigit]}>
            <ClockDigits text={String(remainingSeconds)} accessibilityLabel="Countdown" color="onFill" />
          </PulseView>
          <SegmentBar
            segmentCount={getCountdownSeconds(COUNTDOWN_MS)}
            filledCount={remainingSeconds}
            color="onFill"
            trackColor="accentControl"
          />
        </View>
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: spacing.section},
  landscapeBody: {flexDirection: 'row'},
  board: {flex: 1, justifyContent: 'center', gap: spacing.gap},
  tallBoard: {gap: 40},
  caption: {letterSpacing: 3},
  digit: {flex: 1, maxHeight: 340},
  largeDigit: {maxHeight: 600},
  controls: {gap: spacing.gap},
  landscapeControls: {flex: 1, justifyContent: 'flex-end'},
});
