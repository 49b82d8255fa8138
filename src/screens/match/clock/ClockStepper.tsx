import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {formatCount} from '../../../domain/text/numbers';
import {formatCountdown, SECOND_MS} from '../../../domain/time/duration';
import {spacing} from '../../../theme/layout';

const MINUTE_STEP_S = 60;
const SECOND_STEPS_S = [-10, -1, 1, 10];

interface Props {
  gameTime: string;
  onStep: (seconds: number) => void;
}

export function ClockStepper({gameTime, onStep}: Props): ReactElement {
  function renderStep(seconds: number): ReactElement {
    return (
      <Button
        key={seconds}
        label={`${seconds < 0 ? '−' : '+'}${formatCountdown(Math.abs(seconds) * SECOND_MS)}`}
        accessibilityLabel={`${seconds < 0 ? 'Remove' : 'Add'} ${formatCount(Math.abs(seconds), 'second')}`}
        size="small"
        onPress={() => onStep(seconds)}
        style={styles.step}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      <Row gap={6}>
        {renderStep(-MINUTE_STEP_S)}
        <View style={styles.value}>
          <AppText variant="label" color="secondaryText" isCentered>
            Set clock to
          </AppText>
          <AppText variant="number" isCentered>
            {gameTime}
          </AppText>
        </View>
        {renderStep(MINUTE_STEP_S)}
      </Row>
      <Row gap={6}>{SECOND_STEPS_S.map(renderStep)}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {gap: 6, paddingVertical: spacing.small},
  // With the gap between them, it is as wide as the two buttons below it.
  value: {flexGrow: 2, flexBasis: 6},
  step: {flex: 1, minWidth: 0, paddingHorizontal: 0},
});
