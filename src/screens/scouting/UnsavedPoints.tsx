import {type ReactElement, useCallback} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {Game} from '../../domain/scouting/scoutingEvent';
import {joinLabels} from '../../domain/text/joinLabels';
import {useServices} from '../../services/ServicesContext';
import {useFocusedQuery} from '../common/useFocusedQuery';
import {useAppNavigation} from '../routes';
import {ResumeButton} from './ResumeButton';

interface Props {
  /** Defaults to all games. */
  includesGame?: (game: Game) => boolean;
  buttonStyle?: StyleProp<ViewStyle>;
}

/** One button for each point that was left unsaved, by process death or by the game switcher. */
export function UnsavedPoints({includesGame = () => true, buttonStyle}: Props): ReactElement[] {
  const {pointDraftRepository} = useServices();
  const navigation = useAppNavigation();
  const query = useFocusedQuery(
    useCallback(() => pointDraftRepository.observeDrafts(), [pointDraftRepository]),
  );
  const drafts = query.value?.filter(draft => includesGame(draft.game)) ?? [];

  return drafts.map(({gameId, pointId, team, game}) => (
    <ResumeButton
      key={pointId ?? gameId}
      label="Resume unsaved point"
      detail={joinLabels([team.name, game.label])}
      onPress={() => navigation.navigate('ScoutBoard', {gameId, pointId})}
      style={buttonStyle}
    />
  ));
}
