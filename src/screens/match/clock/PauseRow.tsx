import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {isBeforeFirstHorn} from '../../../domain/match/deckState';
import {useServices} from '../../../services/ServicesContext';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {EndTool, PauseButton} from './ClockButtons';

interface Props {
  isOnBoard?: boolean;
  /** Defaults to "End". "Cancel" replaces it until the first horn. */
  lastTool?: ReactElement;
}

/** The bottom row of every portrait phase, so that "Pause" never moves under the finger. */
export const PauseRow = observer(function PauseRow({isOnBoard, lastTool = <EndTool />}: Props) {
  const {matchStore, tapGuard} = useServices();
  const canCancel = useMatchValue(({deck}) => isBeforeFirstHorn(deck));
  const toolFill = isOnBoard ? 'accentControl' : 'control';
  const pauseColors = isOnBoard && ({fill: 'onFill', color: 'board'} as const);
  const cancelMatch = tapGuard.guardHandler(() => matchStore.cancelMatch());
  return (
    <Row align="stretch">
      <UndoButton fill={toolFill} />
      <PauseButton {...pauseColors} size="large" style={styles.pauseButton} />
      {canCancel ? (
        <ToolButton label="Cancel" icon="close" fill={toolFill} onPress={cancelMatch} />
      ) : (
        lastTool
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  pauseButton: {flexGrow: 3, flexShrink: 1, flexBasis: 80},
});
