import {untracked} from 'mobx';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {ToolButton} from '../../../components/ToolButton';
import {getMatch} from '../../../domain/match/deckState';
import {getFlagHoldMs} from '../../../domain/match/flagHold';
import type {TeamSide} from '../../../domain/match/matchRecord';
import {formatDuration} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {FlagHoldBar} from '../FlagHoldBar';
import {getTeamColor} from '../teamColors';
import {useMatchValue} from '../useMatchValue';
import {useMatchAction} from './useMatchAction';

const LiveFlagHold = observer(function LiveFlagHold({isCompact}: {isCompact: boolean}) {
  const {matchStore} = useServices();
  // The segments change at every tick, so the displayed seconds decide when to render.
  useMatchValue(({match}) =>
    (['A', 'B', null] as const).map(holder => formatDuration(getFlagHoldMs(match.flagSegments, holder))),
  );
  return (
    <FlagHoldBar segments={untracked(() => getMatch(matchStore.deck).flagSegments)} isCompact={isCompact} />
  );
});

const FlagToggle = observer(function FlagToggle({team}: {team: TeamSide | null}) {
  const {label, onPress} = useMatchAction({type: 'setFlag', team});
  const {name, isSelected} = useMatchValue(({teamNames, match}) => ({
    name: team === null ? 'None' : teamNames[team],
    isSelected: match.flagHolder === team,
  }));
  const teamIcon = isSelected ? 'flag-variant' : 'flag-variant-outline';
  return (
    <ToolButton
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      label={name}
      icon={team === null ? 'flag-variant-off-outline' : teamIcon}
      fill={isSelected ? getTeamColor(team) : 'control'}
      color={isSelected ? 'onFill' : getTeamColor(team)}
      onPress={onPress}
    />
  );
});

export function FlagPanel({isCompact}: {isCompact: boolean}): ReactElement {
  const Container = isCompact ? View : Card;
  return (
    <Container style={styles.panel}>
      <LiveFlagHold isCompact={isCompact} />
      <Row role="radiogroup" aria-label="Flag" align="stretch">
        <FlagToggle team="A" />
        <FlagToggle team={null} />
        <FlagToggle team="B" />
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.small},
});
