import {observer} from 'mobx-react-lite';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button, type ButtonProps} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ToolButton, type ToolButtonProps} from '../../../components/ToolButton';
import {formatMatchup} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {useServices} from '../../../services/ServicesContext';
import type {ColorName} from '../../../theme/createColors';
import {MuteButton} from '../../common/MuteButton';
import {useMatchValue} from '../useMatchValue';
import {useMatchAction} from './useMatchAction';

export const HeaderButtons = memo(function HeaderButtons({
  onLock,
  color,
}: {
  onLock: () => void;
  color?: ColorName;
}) {
  return (
    <>
      <MuteButton color={color} />
      <IconButton
        icon="lock-open-variant-outline"
        color={color}
        accessibilityLabel="Lock screen"
        onPress={onLock}
      />
    </>
  );
});

function usePauseAction() {
  const isPaused = useMatchValue(({deck}) => deck.isPaused);
  return {
    ...useMatchAction({type: isPaused ? 'resume' : 'pause'}),
    icon: isPaused ? 'play' : 'pause',
    fill: isPaused ? 'live' : 'text',
  } as const;
}

export const PauseButton = observer(function PauseButton(buttonProps: Partial<ButtonProps>) {
  return <Button {...usePauseAction()} {...buttonProps} />;
});

export const PauseTool = observer(function PauseTool() {
  return <ToolButton {...usePauseAction()} style={styles.pauseTool} />;
});

export const NoPointTool = observer(function NoPointTool() {
  const action = useMatchAction({type: 'scorePoint', team: null});
  return action.disabled ? null : <ToolButton {...action} icon="cancel" />;
});

export const RestartTool = observer(function RestartTool() {
  const action = useMatchAction({type: 'resumeWithCountdown'});
  return action.disabled ? null : (
    <ToolButton {...action} icon="timer-play-outline" style={styles.wideTool} />
  );
});

export const SkipBreakButton = observer(function SkipBreakButton(buttonProps: Partial<ButtonProps>) {
  return <Button {...useMatchAction({type: 'skipBreak'})} icon="skip-next" fill="accent" {...buttonProps} />;
});

export const SkipBreakTool = observer(function SkipBreakTool() {
  const action = useMatchAction({type: 'skipBreak'});
  return action.disabled ? null : (
    <ToolButton {...action} icon="skip-next" fill="accent" style={styles.wideTool} />
  );
});

export const ResetPointTool = observer(function ResetPointTool() {
  const {matchStore, confirmationStore, tapGuard} = useServices();

  const resetPoint = tapGuard.guardHandler(async () => {
    if (MODE_TRAITS[matchStore.setup.mode].tracksFlag) {
      const isConfirmed = await confirmationStore.requestConfirmation({
        title: 'Reset this point?',
        message:
          'The game clock and both flag times go back to the last score, or to the start if nobody has scored.',
        confirmLabel: 'Reset',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    matchStore.sendAction({type: 'resetPoint'});
  });

  return <ToolButton label="Reset Point" icon="restart" onPress={resetPoint} />;
});

export function AdjustTool(props: Pick<ToolButtonProps, 'onPress' | 'style'>): ReactElement {
  return <ToolButton {...props} label="Adjust" icon="tune-variant" />;
}

export function CancelTool({fill}: Pick<ToolButtonProps, 'fill'>): ReactElement {
  const {matchStore, tapGuard} = useServices();
  return (
    <ToolButton
      label="Cancel"
      icon="close"
      fill={fill}
      onPress={tapGuard.guardHandler(() => matchStore.cancelMatch())}
    />
  );
}

export const EndTool = observer(function EndTool() {
  const {matchStore, confirmationStore, tapGuard} = useServices();

  const endMatch = tapGuard.guardHandler(async () => {
    const {activeIndex, matches} = matchStore.deck;
    const hasOtherMatch = matches.filter(match => match.result === null).length > 1;
    const matchup = formatMatchup(matchStore.setup.teamNames[activeIndex]);
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: 'End this match?',
      message: `${matchup} goes to the history with its current score.${hasOtherMatch ? ' The other match plays on.' : ''}`,
      confirmLabel: 'End match',
      isDestructive: true,
    });
    if (isConfirmed) matchStore.sendAction({type: 'endMatch', matchIndex: activeIndex});
  });

  return <ToolButton label="End" icon="stop" onPress={endMatch} />;
});

const styles = StyleSheet.create({
  wideTool: {flexBasis: 84},
  pauseTool: {flexGrow: 0, flexBasis: 60},
});
