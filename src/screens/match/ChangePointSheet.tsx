import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {Sheet, SheetContent} from '../../components/Sheet';
import {useScreenLayout} from '../../components/useScreenLayout';
import {getMatch} from '../../domain/match/deckState';
import type {TeamSide} from '../../domain/match/matchRecord';
import type {MatchIndex} from '../../domain/match/matchSetup';
import {useServices} from '../../services/ServicesContext';
import {CLOCK_CONTROL_SIZE} from '../../theme/layout';
import {type ChangeablePoint, LAST_POINT} from './changeablePoints';
import {getTeamColor} from './teamColors';
import {useMatchValue} from './useMatchValue';

interface Props {
  matchIndex: MatchIndex;
  target?: ChangeablePoint;
  onClose: () => void;
}

export const ChangePointSheet = observer(function ChangePointSheet({
  matchIndex,
  target = LAST_POINT,
  onClose,
}: Props) {
  const {matchStore, tapGuard} = useServices();
  const {isNarrow} = useScreenLayout();
  const currentWinner = useMatchValue(
    ({deck}) => getMatch(deck, matchIndex).points.at(target.offset)?.winner,
  );
  const teamNames = matchStore.setup.teamNames[matchIndex];
  const closeSheet = tapGuard.guardHandler(onClose);
  const changePoint = tapGuard.guardHandler((team: TeamSide | null) => {
    matchStore.sendAction({type: 'changePoint', matchIndex, pointOffset: target.offset, team});
    onClose();
  });

  function renderOption(team: TeamSide | null): ReactElement {
    return (
      <Button
        label={team === null ? 'Nobody' : teamNames[team]}
        icon={team === currentWinner ? 'check-bold' : undefined}
        aria-selected={team === currentWinner}
        fill={team === null ? 'control' : getTeamColor(team)}
        maxLineCount={4}
        size={isNarrow ? 'small' : 'medium'}
        onPress={() => changePoint(team)}
        style={team === null ? styles.nobodyOption : styles.teamOption}
      />
    );
  }

  return (
    <Sheet onDismiss={closeSheet}>
      <SheetContent title={`Give ${target.name.toLowerCase()} to`} onClose={closeSheet}>
        <Row align="stretch">
          {renderOption('A')}
          {renderOption('B')}
        </Row>
        {renderOption(null)}
      </SheetContent>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  teamOption: {flex: 1, minHeight: 88},
  nobodyOption: {minHeight: CLOCK_CONTROL_SIZE},
});
