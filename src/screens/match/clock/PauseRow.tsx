import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '../../../components/Row';
import {isBeforeFirstHorn} from '../../../domain/match/deckState';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {CancelTool, EndTool, PauseButton} from './ClockButtons';

interface Props {
  isOnBoard?: boolean;
  /** Defaults to "End". "Cancel" replaces it until the first horn. */
  lastTool?: ReactElement;
}

/** The bottom row of every portrait phase, so that "Pause" never moves under the finger. */
export const PauseRow = observer(function PauseRow({isOnBoard, lastTool = <EndTool />}: Props) {
  const canCancel = useMatchValue(({deck}) => isBeforeFirstHorn(deck));
  const toolFill = isOnBoard ? 'accentControl' : 'control';
  const pauseColors = isOnBoard && ({fill: 'onFill', color: 'board'} as const);
  return (
    <Row align="stretch">
      <UndoButton fill={toolFill} />
      <PauseButton {...pauseColors} size="large" style={styles.pauseButton} />
      {canCancel ? <CancelTool fill={toolFill} /> : lastTool}
    </Row>
  );
});

const styles = StyleSheet.create({
  pauseButton: {flexGrow: 3, flexShrink: 1, flexBasis: 80},
});
