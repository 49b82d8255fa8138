import {type ReactElement, useCallback} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {layoutStyles} from '../../components/layoutStyles';
import {Touchable} from '../../components/Touchable';
import type {Game} from '../../domain/scouting/scoutingEvent';
import {joinLabels} from '../../domain/text/joinLabels';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../theme/layout';
import {useAppNavigation} from '../routes';
import {useFocusedQuery} from './useFocusedQuery';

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

  return drafts.map(({gameId, pointId, team, game}) => {
    const gameName = joinLabels([team.name, game.label]);
    return (
      <Touchable
        key={pointId ?? gameId}
        accessibilityLabel={`Resume unsaved point, ${gameName}`}
        fill="break"
        onPress={() => navigation.navigate('ScoutBoard', {gameId, pointId})}
        style={[styles.button, buttonStyle]}
      >
        <Icon name="progress-pencil" color="onFill" />
        <View style={layoutStyles.fill}>
          <AppText variant="titleSmall" color="onFill">
            Resume unsaved point
          </AppText>
          <AppText variant="label" color="onFill" numberOfLines={1}>
            {gameName}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onFill" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.margin,
    borderRadius: radius.card,
  },
});
