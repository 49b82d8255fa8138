import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FormCard} from '../../../components/FormCard';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Stepper} from '../../../components/Stepper';
import {getMatch} from '../../../domain/match/deckState';
import {TEAM_SIDES, type TeamSide} from '../../../domain/match/matchRecord';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {adjustMatch, type Adjustment} from '../../../domain/match/matchState';
import {formatCount} from '../../../domain/text/numbers';
import {formatCountdown, SECOND_MS} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {MatchSelector} from '../MatchSelector';
import {getTeamColor} from '../teamColors';
import {useMatchValue} from '../useMatchValue';

const NO_ADJUSTMENT: Adjustment = {scoreDelta: {A: 0, B: 0}, clockDeltaMs: 0};
const CLOCK_STEPS_S = [-10, -1, 1, 10];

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

function ClockStepper({
  gameTime,
  onStep,
}: {
  gameTime: string;
  onStep: (seconds: number) => void;
}): ReactElement {
  return (
    <View style={styles.clockStepper}>
      <Row justify="space-between">
        <AppText>Set clock to</AppText>
        <AppText variant="number">{gameTime}</AppText>
      </Row>
      <Row gap={6}>
        {CLOCK_STEPS_S.map(seconds => (
          <Button
            key={seconds}
            label={`${seconds < 0 ? '−' : '+'}${formatCountdown(Math.abs(seconds) * SECOND_MS)}`}
            accessibilityLabel={`${seconds < 0 ? 'Remove' : 'Add'} ${formatCount(Math.abs(seconds), 'second')}`}
            size="small"
            onPress={() => onStep(seconds)}
            style={styles.clockStep}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  clockStepper: {gap: spacing.tiny, paddingTop: spacing.tiny, paddingBottom: spacing.small},
  clockStep: {flex: 1, paddingHorizontal: 0},
});
