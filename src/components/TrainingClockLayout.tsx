import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {Row} from './Row';
import {Screen} from './Screen';
import {useScreenLayout} from './useScreenLayout';

interface Props {
  color: ToneColor;
  header: ReactNode;
  /** Takes the space that the other parts leave. */
  clock: ReactNode;
  details: ReactNode;
  controls: ReactNode;
}

/** The screen of the practice clock and of the drill runner: one column in portrait, two in landscape. */
export function TrainingClockLayout({color, header, clock, details, controls}: Props): ReactElement {
  const {isLandscape} = useScreenLayout();
  if (!isLandscape) {
    return (
      <Screen backdropColor={color} header={header} footer={controls}>
        <View style={styles.clock}>{clock}</View>
        {details}
      </Screen>
    );
  }
  return (
    <Screen backdropColor={color} isScrollable={false} isFullWidth>
      <Row gap={spacing.section} align="stretch" style={styles.columns}>
        <View style={styles.clockColumn}>{clock}</View>
        <View style={styles.controlColumn}>
          {header}
          <ScrollView contentContainerStyle={styles.details}>{details}</ScrollView>
          {controls}
        </View>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: {flexGrow: 1},
  columns: {flex: 1},
  clockColumn: {flex: 1, paddingTop: spacing.margin},
  controlColumn: {flex: 1, minWidth: 300, maxWidth: 420, paddingTop: spacing.tiny},
  details: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.gap, paddingBottom: spacing.gap},
});
