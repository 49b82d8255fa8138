import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {PointLegend} from '../../../components/scouting/PointLegend';
import {useHasSidePanel} from '../../../components/SidePanelScreen';
import {useMeasuredSize} from '../../../components/useMeasuredSize';
import type {GameData} from '../../../domain/scouting/eventData';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {GameSummaryCard} from './GameSummaryCard';
import {PointCard} from './PointCard';

const MAX_COLUMN_WIDTH = 230;
const CELL_MARGIN = spacing.tiny;

interface Props {
  data: GameData;
  onMenuPress: (point: MarkedPoint) => void;
}

export const PointGrid = memo(function PointGrid({data, onMenuPress}: Props) {
  const navigation = useAppNavigation();
  const hasSidePanel = useHasSidePanel();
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
          ListHeaderComponent={hasSidePanel ? null : <GameSummaryCard data={data} />}
          ListHeaderComponentStyle={styles.cell}
          ListFooterComponent={hasSidePanel ? null : <PointLegend />}
          ListFooterComponentStyle={styles.legend}
          maintainVisibleContentPosition={{disabled: true}}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {flex: 1, marginHorizontal: -CELL_MARGIN},
  cell: {paddingHorizontal: CELL_MARGIN, paddingBottom: 2 * CELL_MARGIN},
  legend: {padding: spacing.small},
});
