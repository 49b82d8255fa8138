import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldThumbnail} from '../../../components/field/FieldThumbnail';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {EventOverview} from '../../../domain/scouting/eventData';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {useAppNavigation} from '../../routes';

export function EventSummaryCard({
  overview: {event, teams, games, points},
}: {
  overview: EventOverview;
}): ReactElement {
  const navigation = useAppNavigation();
  const {colors} = useAppTheme();
  const eventId = event.id;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel="Field layout"
        onPress={() => navigation.navigate('EventLayout', {eventId})}
        style={styles.layoutButton}
      >
        <FieldThumbnail layout={event.layout} maxWidth={104} maxHeight={130} />
        <View style={[styles.editBadge, {backgroundColor: colors.control}]}>
          <Icon name="pencil-outline" size={16} />
        </View>
      </Touchable>
      <View style={styles.details}>
        <View style={styles.counts}>
          <AppText variant="numberLarge">{formatCount(points.length, 'point')}</AppText>
          <AppText variant="caption" color="secondaryText">
            {joinLabels([formatCount(teams.length, 'team'), formatCount(games.length, 'game')])}
          </AppText>
        </View>
        <Button
          label="Analytics"
          icon="chart-bar"
          size="small"
          color="accent"
          onPress={() => navigation.navigate('Analytics', {eventId})}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.small, padding: spacing.small},
  layoutButton: {alignSelf: 'center'},
  editBadge: {
    position: 'absolute',
    right: spacing.tiny,
    bottom: spacing.tiny,
    padding: 6,
    borderRadius: radius.pill,
  },
  details: {flex: 1, justifyContent: 'space-between', gap: spacing.small},
  counts: {paddingHorizontal: spacing.small},
});
