import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {layoutStyles} from '../../components/layoutStyles';
import {PointDiagram} from '../../components/scouting/PointDiagram';
import {RESULT_COLORS} from '../../components/scouting/resultColors';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenLayout} from '../../components/useScreenLayout';
import type {EventData} from '../../domain/scouting/eventData';
import {RESULT_LABELS, SIDE_LABELS} from '../../domain/scouting/pointResults';
import type {MarkedPoint} from '../../domain/scouting/scoutPoint';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatCount} from '../../domain/text/numbers';
import {spacing} from '../../theme/layout';
import {QueryView} from '../common/QueryView';
import {type ScreenProps, useAppNavigation} from '../routes';
import {useEventData} from './useEventData';

const THUMBNAIL_SIZE = {width: 120, maxHeight: 150};
/** With less room beside the thumbnail, the text goes below it. */
const MIN_TEXT_WIDTH = 90;

/** The points behind one row of Analytics. */
export function AnalyticsPointsScreen({navigation, route}: ScreenProps<'AnalyticsPoints'>): ReactElement {
  const {eventId, cardTitle, rowLabel, pointIds} = route.params;
  const query = useEventData(eventId);
  const points = useMemo(() => {
    const idSet = new Set(pointIds);
    return query.value?.points.filter(point => idSet.has(point.id));
  }, [query.value, pointIds]);
  const subtitle = joinLabels([cardTitle, formatCount((points ?? pointIds).length, 'point')]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={rowLabel} subtitle={subtitle} onBack={navigation.goBack} />}
    >
      <QueryView query={query}>
        {data =>
          data && (
            <FlashList
              data={points}
              keyExtractor={point => point.id}
              renderItem={({item}) => <PointRow data={data} point={item} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PointRow({data: {event, teams, games}, point}: {data: EventData; point: MarkedPoint}): ReactElement {
  const navigation = useAppNavigation();
  const {fontScale, isNarrow} = useScreenLayout();
  const game = games.find(({id}) => id === point.gameId);
  const team = teams.find(({id}) => id === game?.teamId);
  const title = `Point ${point.number}`;
  return (
    <TouchableCard
      accessibilityLabel={[team?.name, game?.label, title, RESULT_LABELS[point.result]].join(', ')}
      accessibilityHint="Opens the point on the Scout Board"
      onPress={() => navigation.push('ScoutBoard', {gameId: point.gameId, pointId: point.id})}
      style={styles.row}
    >
      <PointDiagram layout={event.layout} marks={point} {...THUMBNAIL_SIZE} />
      <View style={[layoutStyles.fill, {minWidth: MIN_TEXT_WIDTH * fontScale}]}>
        <AppText variant="overline" color={RESULT_COLORS[point.result]}>
          {RESULT_LABELS[point.result]}
        </AppText>
        <AppText variant="title">{title}</AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {team?.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {game?.label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {SIDE_LABELS[point.side]}
        </AppText>
      </View>
      {!isNarrow && <Icon name="chevron-right" color="secondaryText" />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.small,
    marginBottom: spacing.small,
  },
});
