import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {layoutStyles} from './layoutStyles';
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
    <Screen backdropColor={color} header={header} isScrollable={false} isFullWidth>
      <Row gap={spacing.section} align="stretch" style={layoutStyles.fill}>
        <View style={layoutStyles.halfColumn}>{clock}</View>
        <View style={[layoutStyles.halfColumn, styles.controlColumn]}>
          <ScrollView contentContainerStyle={styles.details}>{details}</ScrollView>
          {controls}
        </View>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: {flexGrow: 1},
  controlColumn: {minWidth: 300, maxWidth: 420},
  details: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.gap, paddingBottom: spacing.gap},
});
