import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button, type ButtonProps} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldThumbnail} from '../../../components/field/FieldThumbnail';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {EventOverview} from '../../../domain/scouting/eventData';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {useAppNavigation} from '../../routes';

interface Props {
  overview: EventOverview;
  style?: StyleProp<ViewStyle>;
}

/** Describes the layout until there is a point to analyse. */
export function EventSummaryCard({overview: {event, teams, games, points}, style}: Props): ReactElement {
  const navigation = useAppNavigation();
  const {colors} = useAppTheme();
  const {bunkers, gaps, zones} = event.layout;
  const thumbnailWidth = useScreenLayout().isShort ? 88 : 104;
  const openLayout = (): void => navigation.navigate('EventLayout', {eventId: event.id});
  const openAnalytics = (): void => navigation.navigate('Analytics', {eventId: event.id});
  return (
    <Card style={[styles.card, style]}>
      <Touchable accessibilityLabel="Field layout" onPress={openLayout} style={styles.layoutButton}>
        <FieldThumbnail layout={event.layout} maxWidth={thumbnailWidth} maxHeight={thumbnailWidth * 1.25} />
        <View style={[styles.editBadge, {backgroundColor: colors.control}]}>
          <Icon name="pencil-outline" size={16} />
        </View>
      </Touchable>
      {points.length === 0 ? (
        <Details
          headline={formatCount(bunkers.length, 'bunker')}
          counts={[formatCount(gaps.length, 'gap'), formatCount(zones.length, 'zone')]}
          action={{label: 'Edit layout', icon: 'vector-square-edit', onPress: openLayout}}
        />
      ) : (
        <Details
          headline={formatCount(points.length, 'point')}
          counts={[formatCount(teams.length, 'team'), formatCount(games.length, 'game')]}
          action={{label: 'Analytics', icon: 'chart-bar', onPress: openAnalytics}}
        />
      )}
    </Card>
  );
}

interface DetailsProps {
  headline: string;
  counts: string[];
  action: ButtonProps;
}

function Details({headline, counts, action}: DetailsProps): ReactElement {
  const {isShort} = useScreenLayout();
  return (
    <View style={styles.details}>
      <View style={styles.counts}>
        <AppText variant={isShort ? 'number' : 'numberLarge'}>{headline}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinLabels(counts)}
        </AppText>
      </View>
      <Button {...action} size="small" color="accent" />
    </View>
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
