import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FittedLabel} from '../../../components/FittedLabel';
import {FormCard} from '../../../components/FormCard';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {MenuRow} from '../../../components/MenuRow';
import {Row} from '../../../components/Row';
import {GameScore} from '../../../components/scouting/GameScore';
import {ToolButton} from '../../../components/ToolButton';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {formatResults} from '../../../domain/scouting/pointResults';
import type {Game, Team} from '../../../domain/scouting/scoutingEvent';
import type {ScoutPoint} from '../../../domain/scouting/scoutPoint';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';

interface Props {
  team: Team;
  games: readonly Game[];
  pointsByGameId: ReadonlyMap<string, ScoutPoint[]>;
  onAddGamePress: () => void;
  onMenuPress: () => void;
}

export function TeamCard({team, games, pointsByGameId, onAddGamePress, onMenuPress}: Props): ReactElement {
  const navigation = useAppNavigation();
  const {isNarrow} = useScreenLayout();
  const points = games.flatMap(game => pointsByGameId.get(game.id) ?? []);
  return (
    <View style={styles.item}>
      <FormCard>
        <Row gap={0} style={styles.header}>
          <View style={layoutStyles.fill}>
            <FittedLabel
              isCentered={false}
              role="heading"
              variant={isNarrow ? 'titleSmall' : 'title'}
              maxLineCount={4}
            >
              {team.name}
            </FittedLabel>
            <AppText variant="caption" color="secondaryText">
              {points.length === 0 ? 'No points yet' : formatResults(points)}
            </AppText>
          </View>
          {points.length > 0 && (
            <ToolButton
              label="Report"
              icon="clipboard-text-outline"
              color="accent"
              accessibilityLabel={`${team.name} scouting report`}
              onPress={() => navigation.navigate('ScoutingReport', {eventId: team.eventId, teamId: team.id})}
              style={styles.reportButton}
            />
          )}
          <IconButton
            icon="dots-vertical"
            color="secondaryText"
            accessibilityLabel={`${team.name} options`}
            onPress={onMenuPress}
          />
        </Row>
        {games.map(game => (
          <GameRow key={game.id} team={team} game={game} points={pointsByGameId.get(game.id) ?? []} />
        ))}
        {games.length === 0 && (
          <MenuRow label="Add their first game" icon="plus" trailing={null} onPress={onAddGamePress} />
        )}
      </FormCard>
    </View>
  );
}

function GameRow({team, game, points}: {team: Team; game: Game; points: ScoutPoint[]}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityLabel={`${team.name}, ${game.label}`}
      accessibilityHint={formatResults(points)}
      onPress={() => navigation.navigate('Game', {gameId: game.id})}
      style={styles.gameRow}
    >
      <FittedLabel isCentered={false} style={layoutStyles.fill}>
        {game.label}
      </FittedLabel>
      <GameScore points={points} />
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.gap},
  header: {paddingVertical: spacing.small, marginRight: -spacing.gap},
  gameRow: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  reportButton: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: 'auto',
    minHeight: 52,
    paddingHorizontal: spacing.small,
  },
});
