import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import type {ColorName} from '../../../theme/createColors';
import {PauseToggle} from '../../common/PauseToggle';
import {useTimerStart} from '../../common/useTimerStart';
import type {TimeLimitField} from './useTimeLimit';

interface Props {
  timeLimit: TimeLimitField;
  onLogPress: () => void;
}

export const RepControls = observer(function RepControls({timeLimit, onLogPress}: Props) {
  const {practiceStore, tapGuard} = useServices();
  const {isShort} = useScreenLayout();
  const startTimer = useTimerStart();
  const primaryProps = {fill: 'accent', size: 'large', style: styles.primaryButton} as const;
  const pauseProps = {isPaused: practiceStore.isPaused, onToggle: () => practiceStore.togglePause()};

  function renderButtons(): ReactElement {
    switch (practiceStore.phase) {
      case 'idle':
        return (
          <Button
            {...primaryProps}
            label="Start"
            icon="play"
            disabled={timeLimit.error !== undefined}
            onPress={() => startTimer(() => practiceStore.startRep(timeLimit.value))}
          />
        );
      case 'countdown':
        return (
          <>
            <CancelTool />
            <PauseToggle {...pauseProps} />
          </>
        );
      case 'live':
        return (
          <>
            <PauseToggle {...pauseProps} style={styles.pauseButton} />
            <Button
              {...primaryProps}
              label="Stop"
              icon="stop"
              onPress={tapGuard.guardHandler(() => practiceStore.stopRep())}
            />
          </>
        );
      case 'ended':
        return (
          <Button
            {...primaryProps}
            label="Log this rep"
            icon="pencil"
            onPress={tapGuard.guardHandler(onLogPress)}
          />
        );
    }
  }

  return (
    <Row align="stretch" style={!isShort && styles.tallRow}>
      {renderButtons()}
    </Row>
  );
});

/** Before the horn there is nothing to log. */
export function CancelTool({fill}: {fill?: ColorName}): ReactElement {
  const {practiceStore, tapGuard} = useServices();
  return (
    <ToolButton
      label="Cancel"
      icon="close"
      fill={fill}
      onPress={tapGuard.guardHandler(() => practiceStore.discardRep())}
    />
  );
}

const styles = StyleSheet.create({
  tallRow: {minHeight: 84},
  primaryButton: {flex: 5},
  pauseButton: {flex: 4},
});
