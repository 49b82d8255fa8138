import {observer} from 'mobx-react-lite';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet, SheetContent} from '../../components/Sheet';
import {getMatch} from '../../domain/match/deckState';
import {TEAM_SIDES, type TeamSide} from '../../domain/match/matchRecord';
import type {MatchIndex} from '../../domain/match/matchSetup';
import {useServices} from '../../services/ServicesContext';
import {getTeamColor} from './teamColors';
import {useMatchValue} from './useMatchValue';

interface Props {
  matchIndex: MatchIndex;
  onClose: () => void;
}

export const ChangePointSheet = observer(function ChangePointSheet({matchIndex, onClose}: Props) {
  const {matchStore, tapGuard} = useServices();
  const currentWinner = useMatchValue(({deck}) => getMatch(deck, matchIndex).points.at(-1)?.winner);
  const teamNames = matchStore.setup.teamNames[matchIndex];
  const closeSheet = tapGuard.guardHandler(onClose);
  const changePoint = tapGuard.guardHandler((team: TeamSide | null) => {
    matchStore.sendAction({type: 'changePoint', matchIndex, team});
    onClose();
  });

  return (
    <Sheet onDismiss={closeSheet}>
      <SheetContent title="Change last point" onClose={closeSheet}>
        <AppText color="secondaryText">Who gets the point?</AppText>
        {[...TEAM_SIDES, null].map(team => (
          <Button
            key={team ?? 'none'}
            label={team === null ? 'Nobody' : teamNames[team]}
            icon={team === currentWinner ? 'check-bold' : undefined}
            aria-selected={team === currentWinner}
            fill={team === null ? 'control' : getTeamColor(team)}
            size="large"
            onPress={() => changePoint(team)}
          />
        ))}
      </SheetContent>
    </Sheet>
  );
});
