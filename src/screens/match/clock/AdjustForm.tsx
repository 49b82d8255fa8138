import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {Button} from '../../../components/Button';
import {FormCard} from '../../../components/FormCard';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Stepper} from '../../../components/Stepper';
import {getMatch} from '../../../domain/match/deckState';
import {TEAM_SIDES, type TeamSide} from '../../../domain/match/matchRecord';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {adjustMatch, type Adjustment} from '../../../domain/match/matchState';
import {formatCountdown, SECOND_MS} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {MatchSelector} from '../MatchSelector';
import {getTeamColor} from '../teamColors';
import {useMatchValue} from '../useMatchValue';
import {ClockStepper} from './ClockStepper';

const NO_ADJUSTMENT: Adjustment = {scoreDelta: {A: 0, B: 0}, clockDeltaMs: 0};

/** Collects the steps into one command, so that a score passed on the way cannot end the match. */
export const AdjustForm = observer(function AdjustForm({onClose}: {onClose: () => void}) {
  const {matchStore, tapGuard} = useServices();
  const {activeIndex, canSelectMatch} = useMatchValue(({deck}) => ({
    activeIndex: deck.activeIndex,
    canSelectMatch: deck.matches.filter(match => match.result === null).length > 1,
  }));
  const [matchIndex, setMatchIndex] = useState(activeIndex);
  const [adjustments, setAdjustments] = useState(new Map<MatchIndex, Adjustment>());
  const adjustment = adjustments.get(matchIndex) ?? NO_ADJUSTMENT;
  const preview = useMatchValue(({setup, deck}) => {
    const {score, gameRemainingMs} = adjustMatch(setup, getMatch(deck, matchIndex), adjustment);
    return {score, gameTime: formatCountdown(gameRemainingMs)};
  });

  function updateAdjustment(changes: Partial<Adjustment>): void {
    setAdjustments(new Map(adjustments).set(matchIndex, {...adjustment, ...changes}));
  }

  function stepScore(team: TeamSide, delta: number): void {
    updateAdjustment({scoreDelta: {...adjustment.scoreDelta, [team]: adjustment.scoreDelta[team] + delta}});
  }

  function stepClock(seconds: number): void {
    const match = getMatch(matchStore.deck, matchIndex);
    const clockDeltaMs = adjustment.clockDeltaMs + seconds * SECOND_MS;
    const adjustedMatch = adjustMatch(matchStore.setup, match, {...adjustment, clockDeltaMs});
    // Steps beyond the clock's limits do not accumulate.
    updateAdjustment({clockDeltaMs: adjustedMatch.gameRemainingMs - match.gameRemainingMs});
  }

  function applyAdjustments(): void {
    adjustments.forEach((changes, index) =>
      matchStore.sendAction({type: 'adjustMatch', matchIndex: index, ...changes}),
    );
    onClose();
  }

  return (
    <>
      {canSelectMatch && <MatchSelector value={matchIndex} onChange={setMatchIndex} />}
      <FormCard>
        {TEAM_SIDES.map(team => (
          <Stepper
            key={team}
            label={matchStore.setup.teamNames[matchIndex][team]}
            labelColor={getTeamColor(team)}
            valueText={String(preview.score[team])}
            onDecrease={preview.score[team] > 0 ? () => stepScore(team, -1) : undefined}
            onIncrease={() => stepScore(team, 1)}
          />
        ))}
        <ClockStepper gameTime={preview.gameTime} onStep={stepClock} />
      </FormCard>
      <Row>
        <Button label="Cancel" onPress={tapGuard.guardHandler(onClose)} style={layoutStyles.fill} />
        <Button
          label="Apply"
          fill="accent"
          onPress={tapGuard.guardHandler(applyAdjustments)}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
});
