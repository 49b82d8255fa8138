import {FlashList} from '@shopify/flash-list';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PointLegend} from '../../../components/scouting/PointLegend';
import {ToolButton} from '../../../components/ToolButton';
import {useMeasuredSize} from '../../../components/useMeasuredSize';
import type {GameData} from '../../../domain/scouting/eventData';
import {formatResults, formatScore} from '../../../domain/scouting/pointResults';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {formatCount} from '../../../domain/text/numbers';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {PointCard} from './PointCard';

const MAX_COLUMN_WIDTH = 230;
const CELL_MARGIN = spacing.tiny;

interface Props {
  data: GameData;
  onMenuPress: (point: MarkedPoint) => void;
}

export const PointGrid = memo(function PointGrid({data, onMenuPress}: Props) {
  const navigation = useAppNavigation();
  const [size, handleLayout] = useMeasuredSize();
  const columnCount = size ? Math.ceil(size.width / MAX_COLUMN_WIDTH) : 0;
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {size && (
        <FlashList
          data={data.points}
          numColumns={columnCount}
          keyExtractor={point => point.id}
          renderItem={({item: point}) => (
            <View style={styles.cell}>
              <PointCard
                layout={data.event.layout}
                point={point}
                width={size.width / columnCount - 2 * CELL_MARGIN}
                onPress={() => navigation.navigate('ScoutBoard', {gameId: point.gameId, pointId: point.id})}
                onMenuPress={() => onMenuPress(point)}
              />
            </View>
          )}
          ListHeaderComponent={<GameSummaryCard data={data} />}
          ListHeaderComponentStyle={styles.cell}
          ListFooterComponent={<PointLegend />}
          ListFooterComponentStyle={styles.legend}
          maintainVisibleContentPosition={{disabled: true}}
        />
      )}
    </View>
  );
});

function GameSummaryCard({data: {game, points}}: {data: GameData}): ReactElement {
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
        onPress={() => navigation.navigate('Export', {kind: 'game', eventId, gameId})}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, marginHorizontal: -CELL_MARGIN},
  cell: {paddingHorizontal: CELL_MARGIN, paddingBottom: 2 * CELL_MARGIN},
  legend: {padding: spacing.small},
  summary: {flexDirection: 'row', gap: spacing.small, padding: spacing.small},
  score: {flex: 1, paddingLeft: spacing.small, paddingBottom: spacing.tiny},
  action: {flexGrow: 0, flexBasis: 76},
});
