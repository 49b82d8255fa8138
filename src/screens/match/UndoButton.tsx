import {observer} from 'mobx-react-lite';

import {ToolButton, type ToolButtonProps} from '../../components/ToolButton';
import type {MatchAction} from '../../domain/match/matchCommands';
import {formatAction} from '../../domain/match/matchLabels';
import {findUndoableCommand, wouldUndoExpireClock} from '../../domain/match/matchUndo';
import {useServices} from '../../services/ServicesContext';
import {useMatchValue} from './useMatchValue';

const SHORT_ACTION_LABELS: Partial<Record<MatchAction['type'], string>> = {
  resetPoint: 'Reset',
  skipBreak: 'Go to 10',
  resumeWithCountdown: 'Restart',
  callTimeout: 'Timeout',
  setFlag: 'Flag',
};

export const UndoButton = observer(function UndoButton(buttonProps: Pick<ToolButtonProps, 'fill' | 'style'>) {
  const {matchStore, confirmationStore, tapGuard} = useServices();
  const command = useMatchValue(({deck}) => findUndoableCommand(matchStore.timeline, deck));
  const accessibilityLabel = command ? `Undo ${formatAction(command)}` : 'Undo';

  const undoCommand = tapGuard.guardHandler(async () => {
    if (wouldUndoExpireClock(matchStore.timeline, matchStore.deck)) {
      const isConfirmed = await confirmationStore.requestConfirmation({
        title: `${accessibilityLabel}?`,
        message: 'The clock catches up as if that never happened, and by now it has run out.',
        confirmLabel: 'Undo anyway',
      });
      if (!isConfirmed) return;
    }
    matchStore.undoCommand();
  });

  return (
    <ToolButton
      {...buttonProps}
      icon="undo"
      label="Undo"
      detail={command ? (SHORT_ACTION_LABELS[command.type] ?? formatAction(command)) : undefined}
      accessibilityLabel={accessibilityLabel}
      disabled={!command}
      onPress={undoCommand}
    />
  );
});
