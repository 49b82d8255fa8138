import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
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
  const primaryProps = {fill: 'accent', size: 'large', style: layoutStyles.fill} as const;
  const pauseProps = {
    isPaused: practiceStore.isPaused,
    onToggle: () => practiceStore.togglePause(),
    style: layoutStyles.fill,
  };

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
            <PauseToggle {...pauseProps} />
            <CancelButton />
          </>
        );
      case 'live':
        return (
          <>
            <PauseToggle {...pauseProps} />
            <Button
              {...primaryProps}
              label="Stop"
              icon="stop"
              fill="error"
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

/** Has the position of "Stop" before the horn, when there is nothing to log. */
export function CancelButton({fill}: {fill?: ColorName}): ReactElement {
  const {practiceStore, tapGuard} = useServices();
  return (
    <Button
      size="large"
      style={layoutStyles.fill}
      label="Cancel"
      icon="close"
      fill={fill}
      onPress={tapGuard.guardHandler(() => practiceStore.discardRep())}
    />
  );
}

const styles = StyleSheet.create({
  tallRow: {minHeight: 84},
});
