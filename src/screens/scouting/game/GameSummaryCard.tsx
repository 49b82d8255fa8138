import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ToolButton} from '../../../components/ToolButton';
import type {GameData} from '../../../domain/scouting/eventData';
import {formatResults, formatScore} from '../../../domain/scouting/pointResults';
import {formatCount} from '../../../domain/text/numbers';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';

export function GameSummaryCard({data: {game, points}}: {data: GameData}): ReactElement {
  const navigation = useAppNavigation();
  const {eventId, teamId, id: gameId} = game;
  return (
    <Card style={styles.summary}>
      <View accessible aria-label={formatResults(points)} style={styles.score}>
        <AppText variant="numberLarge">{formatScore(points)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatCount(points.length, 'point')}
        </AppText>
      </View>
      <ToolButton
        label="Analytics"
        icon="chart-bar"
        onPress={() => navigation.navigate('Analytics', {eventId, teamId, gameId})}
        style={styles.action}
      />
      <ToolButton
        label="Export"
        icon="share-variant-outline"
        onPress={() => navigation.navigate('Export', {kind: 'game', gameId})}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', gap: spacing.small, padding: spacing.small},
  score: {flex: 1, paddingLeft: spacing.small, paddingBottom: spacing.tiny},
  action: {flexGrow: 0, flexBasis: 76},
});
