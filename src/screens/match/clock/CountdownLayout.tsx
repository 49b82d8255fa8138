import {observer} from 'mobx-react-lite';

import {AppText} from '../../../components/AppText';
import {BoardCountdown} from '../../../components/BoardCountdown';
import {Row} from '../../../components/Row';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ToolButton} from '../../../components/ToolButton';
import {getMatch} from '../../../domain/match/deckState';
import {formatPointLabel, MODE_LABELS} from '../../../domain/match/matchLabels';
import {formatCountdown, getCountdownSeconds} from '../../../domain/time/duration';
import {useAppNavigation} from '../../routes';
import {ScoreLine} from '../ScoreLine';
import {useMatchValue} from '../useMatchValue';
import {HeaderButtons} from './ClockButtons';
import type {ClockLayoutProps} from './ClockLayoutProps';
import {PauseRow} from './PauseRow';
import {WaitingMatchStrip} from './WaitingMatchStrip';

export const CountdownLayout = observer(function CountdownLayout({onLock, onChangePoint}: ClockLayoutProps) {
  const navigation = useAppNavigation();
  const board = useMatchValue(({setup, deck, match, teamNames}) => ({
    remainingSeconds: getCountdownSeconds(deck.timeToHornMs ?? 0),
    pointLabel: formatPointLabel(setup, match),
    clockLabel: `${MODE_LABELS[setup.mode].clockNoun} clock`,
    gameTime: formatCountdown(match.gameRemainingMs),
    hasLastPoint: getMatch(deck, deck.lastPlayedMatchIndex).points.length > 0,
    score: match.score,
    teamNames,
  }));

  const header = (
    <ScreenHeader
      title={board.pointLabel}
      color="onFill"
      onBack={navigation.goBack}
      actions={<HeaderButtons color="onFill" onLock={onLock} />}
    />
  );
  const changeTool = (
    <ToolButton
      label="Change"
      icon="swap-horizontal"
      fill="accentControl"
      disabled={!board.hasLastPoint}
      onPress={onChangePoint}
    />
  );

  return (
    <BoardCountdown remainingSeconds={board.remainingSeconds} header={header}>
      <Row accessible aria-label={`${board.clockLabel}, ${board.gameTime}`} justify="center">
        <AppText variant="overline" color="onFill">
          {board.clockLabel}
        </AppText>
        <AppText variant="number" color="onFill">
          {board.gameTime}
        </AppText>
      </Row>
      <ScoreLine teamNames={board.teamNames} score={board.score} color="onFill" />
      <WaitingMatchStrip />
      <PauseRow isOnBoard lastTool={changeTool} />
    </BoardCountdown>
  );
});
